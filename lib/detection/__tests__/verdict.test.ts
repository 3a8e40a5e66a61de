import { getDirectionNote } from '../directionNote';
import { createSignalScore } from '../signalScore';
import { getVerdict } from '../verdict';

describe('getVerdict', () => {
  test.each([
    [0, 'ORGANIC'],
    [0.2, 'ORGANIC'],
    [0.2001, 'LEANS_ORGANIC'],
    [0.4, 'LEANS_ORGANIC'],
    [0.4001, 'UNCLEAR'],
    [0.5999, 'UNCLEAR'],
    [0.6, 'LEANS_AI'],
    [0.7999, 'LEANS_AI'],
    [0.8, 'AI_GENERATED'],
    [1, 'AI_GENERATED'],
  ])('maps pAi %f to %s', (pAi, expected) => {
    expect(getVerdict(pAi, 'none')).toBe(expected);
  });

  test.each(['lowRes', 'compressed'] as const)('caps the verdict at LEANS_AI for %s', (flag) => {
    expect(getVerdict(0.95, flag)).toBe('LEANS_AI');
  });

  test.each(['lowRes', 'compressed'] as const)(
    'caps the verdict at LEANS_ORGANIC for %s',
    (flag) => {
      expect(getVerdict(0.05, flag)).toBe('LEANS_ORGANIC');
    },
  );
});

describe('getDirectionNote', () => {
  test('mentions the image quality when qualityFlag is set', () => {
    expect(getDirectionNote('LEANS_AI', 'compressed', [])).toBe(
      'Evidence leans synthetic; low-quality source',
    );
  });

  test('attributes UNCLEAR to disagreement when signals are in both outer bands', () => {
    const signals = [
      createSignalScore('primaryClassifier', 0.9),
      createSignalScore('noiseResidual', 0.1),
    ];

    expect(getDirectionNote('UNCLEAR', 'none', signals)).toBe(
      'The signals point in opposite directions',
    );
  });

  test('attributes UNCLEAR to weak evidence when the signals are near 0.5', () => {
    const signals = [
      createSignalScore('primaryClassifier', 0.55),
      createSignalScore('noiseResidual', 0.45),
    ];

    expect(getDirectionNote('UNCLEAR', 'none', signals)).toBe('Too little evidence either way');
  });
});
