import { createScenarioRecord } from '@/dev/scenarios/records';

import { describeVerdict, getScalePosition } from '../verdictText';

test('places the marker at pAi', () => {
  const record = createScenarioRecord({ verdict: 'LEANS_AI' });

  expect(getScalePosition(record)).toBe(record.pAi);
});

test('keeps the marker of a capped verdict inside the LEANS band', () => {
  const record = createScenarioRecord({ verdict: 'AI_GENERATED', qualityFlag: 'lowRes' });

  expect(record.pAi).toBeGreaterThan(0.8);
  expect(getScalePosition(record)).toBeCloseTo(0.78);
});

test('gives unscannable content no marker and no confidence', () => {
  const record = createScenarioRecord({ verdict: 'UNSCANNABLE' });

  expect(getScalePosition(record)).toBeNull();
  expect(describeVerdict(record)).toBe('unscannable');
});
