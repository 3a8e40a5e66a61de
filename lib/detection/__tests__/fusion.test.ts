import { fuseCropScores, fuseSignals, getConfidence } from '../fusion';
import { createNotApplicableScore, createSignalScore, STILL_SIGNAL_KEYS } from '../signalScore';

describe('fuseSignals', () => {
  test('weights primaryClassifier three times', () => {
    const signals = [
      createSignalScore('primaryClassifier', 1),
      createSignalScore('noiseResidual', 0),
    ];

    expect(fuseSignals(signals)).toBe(0.75);
  });

  test('excludes a signal that is not applicable', () => {
    const signals = [
      createSignalScore('noiseResidual', 0.9),
      createNotApplicableScore('blinkRate', 'noFace'),
    ];

    expect(fuseSignals(signals)).toBe(0.9);
  });

  test.each([0.2, 0.4, 0.6, 0.8])('returns exactly %f when every signal scores it', (score) => {
    expect(fuseSignals(STILL_SIGNAL_KEYS.map((key) => createSignalScore(key, score)))).toBe(score);
  });

  test('throws when no signal is applicable', () => {
    expect(() => fuseSignals([createNotApplicableScore('blinkRate', 'noFace')])).toThrow(
      RangeError,
    );
  });

  test('throws when a score is NaN', () => {
    const signals = [
      createSignalScore('primaryClassifier', 0.9),
      createSignalScore('noiseResidual', NaN),
    ];

    expect(() => fuseSignals(signals)).toThrow(RangeError);
  });
});

test('fuseCropScores fuses each crop and leaves an uncovered one null', () => {
  const signals = [
    { ...createSignalScore('primaryClassifier', 0.5), cropScores: [1, 0, 0.5, 1, null] },
    { ...createSignalScore('noiseResidual', 0.5), cropScores: [0, 1, 0.5, 1, null] },
    createSignalScore('blinkRate', 0.9),
  ];

  expect(fuseCropScores(signals)).toEqual([0.75, 0.25, 0.5, 1, null]);
});

test.each([
  [0.5, 0],
  [0.65, 0.3],
  [0.1, 0.8],
])('getConfidence maps pAi %f to %f', (pAi, expected) => {
  expect(getConfidence(pAi)).toBe(expected);
});
