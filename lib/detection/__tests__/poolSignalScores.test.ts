import { assert, double, property } from 'fast-check';

import { convertToLogit } from '../calibration';
import { poolSignalScores, type Measurements, type StillLogits } from '../poolSignalScores';
import {
  createNotApplicableScore,
  createSignalScore,
  SIGNAL_KEYS,
  STILL_SIGNAL_KEYS,
  type SignalScore,
} from '../signalScore';

function fillKeys<Value>(keys: readonly string[], value: Value) {
  return Object.fromEntries(keys.map((key) => [key, value])) as Record<
    (typeof SIGNAL_KEYS)[number],
    Value
  >;
}

function createLogits(probability: number): StillLogits {
  return fillKeys(STILL_SIGNAL_KEYS, convertToLogit(probability));
}

function poolScores(measurements: Partial<Measurements>): SignalScore[] {
  return poolSignalScores(
    { logitsByCrop: [[createLogits(0.75)]], faceLogits: [], videoScores: [], ...measurements },
    {
      still: fillKeys(STILL_SIGNAL_KEYS, { slope: 1, offset: 0 }),
      deep: fillKeys(SIGNAL_KEYS, { slope: 2, offset: 0 }),
      face: fillKeys(STILL_SIGNAL_KEYS, { slope: 1, offset: Math.log(1 / 9) }),
    },
  );
}

test('averages the five crop scores of a signal', () => {
  const logitsByCrop = [0.1, 0.2, 0.3, 0.4, 0.9].map((score) => [createLogits(score)]);

  const [classifier] = poolScores({ logitsByCrop });

  expect(classifier).toMatchObject({ score: 0.38, cropScores: [0.1, 0.2, 0.3, 0.4, 0.9] });
});

test('gives a crop the same weight however many frames covered it', () => {
  const logitsByCrop = [[0.9, 0.9, 0.9].map(createLogits), [createLogits(0.1)], [], [], []];

  const [classifier] = poolScores({ logitsByCrop });

  expect(classifier.score).toBe(0.5);
});

test('applies the deep calibration when a video signal has a score', () => {
  const signals = poolScores({ videoScores: [createSignalScore('textureOpticalFlow', 0.75)] });

  expect(signals.map(({ score }) => score)).toEqual(Array(7).fill(0.9));
});

test('applies the still calibration when no video signal has a score', () => {
  const videoScores = [createNotApplicableScore('textureOpticalFlow', 'noMotion')];

  const [classifier] = poolScores({ videoScores });

  expect(classifier.score).toBe(0.75);
});

test('adds the calibrated odds of a swap to the odds of each signal', () => {
  const signals = poolScores({ faceLogits: [createLogits(0.9)] });

  expect(signals.map(({ score }) => score)).toEqual(Array(6).fill(0.8));
});

test('averages the face logits over frames, so that one frame does not decide', () => {
  const signals = poolScores({ faceLogits: [0.99, 0.01].map(createLogits) });

  expect(signals).toEqual(poolScores({ faceLogits: [createLogits(0.5)] }));
});

test('keeps a score between its value without the face and 1, for any face logit', () => {
  const probability = double({ min: 0, max: 1, noNaN: true });
  const logit = double({ min: -1000, max: 1000, noNaN: true });

  assert(
    property(probability, logit, (cropScore, faceLogit) => {
      const logitsByCrop = [[createLogits(cropScore)]];
      const faceLogits = [fillKeys(STILL_SIGNAL_KEYS, faceLogit)];

      const [{ score }] = poolScores({ logitsByCrop, faceLogits });

      expect(score).toBeGreaterThanOrEqual(Number(poolScores({ logitsByCrop })[0].score));
      expect(score).toBeLessThanOrEqual(1);
    }),
    { seed: 1 },
  );
});
