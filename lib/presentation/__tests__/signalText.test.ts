import { verdictColors } from '../colors';
import { getScoreColor } from '../signalText';

test('colours a score by its displayed value', () => {
  expect(getScoreColor(0.598)).toBe(verdictColors.LEANS_AI);
  expect(getScoreColor(0.594)).toBe(verdictColors.UNCLEAR);
});
