import { createScenarioRecord } from '@/dev/scenarios/records';

import { verdictColors } from '../colors';
import { describeProvenance, suggestNextStep } from '../resultText';
import { getScoreColor } from '../signalText';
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

test('colours a score by its displayed value', () => {
  expect(getScoreColor(0.598)).toBe(verdictColors.LEANS_AI);
  expect(getScoreColor(0.594)).toBe(verdictColors.UNCLEAR);
});

test('reduces a generator name to one short line without splitting a character', () => {
  const text = describeProvenance({ declaresAi: true, generator: `a\n\nb ${'🙂'.repeat(500)}` });

  expect(text).toContain(`a b ${'🙂'.repeat(36)}…`);
});

test('names no tool when the file names none', () => {
  expect(describeProvenance({ declaresAi: true, generator: null })).not.toContain('Tool');
});

test.each([
  [{ source: 'screen' }, /try DEEP/],
  [{ qualityFlag: 'compressed' }, /Find the original/],
  [{ source: 'screen', depth: 'DEEP', video: 'noMotion' }, /play it/],
] as const)('suggests a next step for a record with %j', (options, expectedText) => {
  const record = createScenarioRecord({ verdict: 'UNCLEAR', ...options });

  expect(suggestNextStep(record)).toMatch(expectedText);
});
