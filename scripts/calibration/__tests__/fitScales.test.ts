import { calibrateLogit } from '@/lib/detection/calibration';

import { fitScales, type CalibrationSample } from '../fitScales';

const PRIOR = { primaryClassifier: { slope: 1, offset: 0 } };

function createSamples(label: 'real' | 'ai', logits: number[]): CalibrationSample[] {
  return logits.map((logit) => ({
    label,
    weight: 1 / logits.length,
    allowsFullVerdict: true,
    logits: { primaryClassifier: [logit] },
  }));
}

test('moves the score of a biased signal to 0.5 midway between the labels', () => {
  const samples = [...createSamples('real', [0, 1, 2.5]), ...createSamples('ai', [1.5, 3, 4])];

  const { primaryClassifier } = fitScales([samples], PRIOR, 0);

  expect(calibrateLogit(2, primaryClassifier)).toBeCloseTo(0.5, 1);
});

test('keeps a confident false alarm below AI GENERATED', () => {
  const samples = [
    ...createSamples('real', [...Array(19).fill(-2), 2]),
    ...createSamples('ai', [2, 2]),
  ];

  const { primaryClassifier } = fitScales([samples], PRIOR, 0);

  expect(calibrateLogit(2, primaryClassifier)).toBeLessThan(0.8);
});
