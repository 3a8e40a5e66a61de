import { createScenarioRecord } from '@/dev/scenarios/records';

import { describeProvenance, describeScan, suggestNextStep } from '../resultText';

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

test.each([
  ['image', 'Image · 5 crops · 1.4 s'],
  ['screen', 'Screen · 32 frames · DEEP · 8.0 s'],
] as const)('describes a DEEP %s scan as "%s"', (source, expectedText) => {
  const record = createScenarioRecord({ verdict: 'UNCLEAR', source, depth: 'DEEP' });

  expect(describeScan(record)).toBe(expectedText);
});
