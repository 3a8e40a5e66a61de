import { calibrateLogit } from '@/lib/detection/calibration';

import { computePAi, type CalibrationSample } from '../createSamples';
import { fitFaceScales, fitScales } from '../fitScales';

const IDENTITY = { primaryClassifier: { slope: 1, offset: 0 } };
const FACE_PRIOR = { prior: { primaryClassifier: { slope: 1, offset: -3 } }, priorStrength: 0.001 };

function createSamples(
  label: 'real' | 'ai',
  logits: number[],
  faceLogit?: number,
): CalibrationSample[] {
  return logits.map((logit) => ({
    label,
    weight: 1 / logits.length,
    allowsFullVerdict: true,
    signals: [{ key: 'primaryClassifier', logits: [logit], faceLogit }],
  }));
}

describe('fitScales', () => {
  it('moves the score of a biased signal to 0.5 between the labels', () => {
    const original = [...createSamples('real', [0, 1, 1.5]), ...createSamples('ai', [2.5, 3, 4])];

    const { primaryClassifier } = fitScales({ original }, IDENTITY, 0.003);

    expect(calibrateLogit(1.5, primaryClassifier)).toBeLessThan(0.5);
    expect(calibrateLogit(2.5, primaryClassifier)).toBeGreaterThan(0.5);
  });

  it('keeps a confident false alarm below AI GENERATED, even at the cost of full verdicts', () => {
    const original = [
      ...createSamples('real', [...Array(19).fill(-2), 2]),
      ...createSamples('ai', [2, 2]),
    ];

    const { primaryClassifier } = fitScales({ original }, IDENTITY, 0);

    expect(calibrateLogit(2, primaryClassifier)).toBeLessThan(0.8);
  });

  it('steepens a weak but correct signal until its verdicts are not UNCLEAR', () => {
    const social = [...createSamples('real', [-0.2]), ...createSamples('ai', [0.2])];

    const { primaryClassifier } = fitScales({ social }, IDENTITY, 0.1);

    expect(calibrateLogit(0.2, primaryClassifier)).toBeGreaterThan(0.6);
    expect(calibrateLogit(-0.2, primaryClassifier)).toBeLessThan(0.4);
  });
});

describe('fitFaceScales', () => {
  const [swap] = createSamples('ai', [-2], 2);

  function fitWithPortrait(portrait: CalibrationSample) {
    const original = [portrait, ...createSamples('ai', [2])];
    const swaps = [swap, ...createSamples('real', [-2], -2)];
    return fitFaceScales({ original }, swaps, IDENTITY, FACE_PRIOR);
  }

  it('raises a swap above 0.5 when real portraits have low face logits', () => {
    const [portrait] = createSamples('real', [-2], -2);

    const face = fitWithPortrait(portrait);

    expect(computePAi(swap, IDENTITY, face)).toBeGreaterThan(0.5);
  });

  it('keeps a real portrait out of UNCLEAR when its face logit equals that of a swap', () => {
    const [portrait] = createSamples('real', [-2], 2);

    const face = fitWithPortrait(portrait);

    expect(computePAi(portrait, IDENTITY, face)).toBeLessThanOrEqual(0.4);
  });

  it('does not move a correct real portrait across 0.5', () => {
    const [portrait] = createSamples('real', [-0.1], 1.5);

    const face = fitWithPortrait(portrait);

    expect(computePAi(portrait, IDENTITY, face)).toBeLessThan(0.5);
  });
});
