import { verdictColors } from '../colors';
import { describeSignal, getScoreColor } from '../signalText';

test('colours a score by its displayed value', () => {
  expect(getScoreColor(0.598)).toBe(verdictColors.LEANS_AI);
  expect(getScoreColor(0.594)).toBe(verdictColors.UNCLEAR);
});

test.each([
  ['noiseResidual', true],
  ['primaryClassifier', false],
  ['blinkRate', false],
] as const)('mentions the face comparison for %s: %s', (key, isExpected) => {
  expect(describeSignal(key).includes('hair and neck')).toBe(isExpected);
});
