import { convertToLogit } from '../calibration';
import { poolSignalScores, type CropLogits } from '../poolSignalScores';
import {
  createNotApplicableScore,
  createSignalScore,
  SIGNAL_KEYS,
  STILL_SIGNAL_KEYS,
} from '../signalScore';

function fillKeys<Value>(keys: readonly string[], value: Value) {
  return Object.fromEntries(keys.map((key) => [key, value])) as Record<
    (typeof SIGNAL_KEYS)[number],
    Value
  >;
}

function createLogits(probability: number): CropLogits {
  return fillKeys(STILL_SIGNAL_KEYS, convertToLogit(probability));
}

const calibration = {
  still: fillKeys(STILL_SIGNAL_KEYS, { slope: 1, offset: 0 }),
  deep: fillKeys(SIGNAL_KEYS, { slope: 2, offset: 0 }),
};

test('averages the five crop scores of a signal', () => {
  const logitsByCrop = [0.1, 0.2, 0.3, 0.4, 0.9].map((score) => [createLogits(score)]);

  const [classifier] = poolSignalScores(logitsByCrop, [], calibration);

  expect(classifier).toMatchObject({ score: 0.38, cropScores: [0.1, 0.2, 0.3, 0.4, 0.9] });
});

test('gives a crop the same weight however many frames covered it', () => {
  const logitsByCrop = [[0.9, 0.9, 0.9].map(createLogits), [createLogits(0.1)], [], [], []];

  const [classifier] = poolSignalScores(logitsByCrop, [], calibration);

  expect(classifier.score).toBe(0.5);
});

test('applies the deep calibration when a video signal has a score', () => {
  const videoScores = [createSignalScore('textureOpticalFlow', 0.75)];

  const signals = poolSignalScores([[createLogits(0.75)]], videoScores, calibration);

  expect(signals.map(({ score }) => score)).toEqual(Array(7).fill(0.9));
});

test('applies the still calibration when no video signal has a score', () => {
  const videoScores = [createNotApplicableScore('textureOpticalFlow', 'noMotion')];

  const [classifier] = poolSignalScores([[createLogits(0.75)]], videoScores, calibration);

  expect(classifier.score).toBe(0.75);
});
