import calibration from '@/assets/models/calibration.json';
import { fuseSignals } from '@/lib/detection/fusion';
import { poolSignalScores, type StillLogits } from '@/lib/detection/poolSignalScores';
import { STILL_SIGNAL_KEYS } from '@/lib/detection/signalScore';

import { computePAi, createSamples } from '../createSamples';
import type { MeasuredFile } from '../measureFiles';

function createLogits(firstLogit: number): StillLogits {
  const entries = STILL_SIGNAL_KEYS.map((key, index) => [key, firstLogit + index / 4]);
  return Object.fromEntries(entries);
}

function createFile(source: string): MeasuredFile {
  return {
    path: 'portrait.jpg',
    label: 'real',
    source,
    generator: 'camera',
    content: 'face',
    qualityFlag: 'none',
    measurements: {
      logitsByCrop: [-2, -1, -0.5, 0, 1].map((logit) => [createLogits(logit)]),
      faceLogits: [1, 3].map(createLogits),
      videoScores: [],
    },
  };
}

test("gives a sample the engine's pAi", () => {
  const file = createFile('first');

  const [sample] = createSamples([file]);

  const expected = fuseSignals(poolSignalScores(file.measurements, calibration));
  expect(computePAi(sample, calibration.still, calibration.face)).toBeCloseTo(expected, 3);
});

test('weights a source by the square root of its file count', () => {
  const files = ['small', 'large', 'large', 'large', 'large'].map(createFile);

  const samples = createSamples(files);

  expect(samples.map(({ weight }) => weight)).toEqual([1 / 3, 1 / 6, 1 / 6, 1 / 6, 1 / 6]);
});
