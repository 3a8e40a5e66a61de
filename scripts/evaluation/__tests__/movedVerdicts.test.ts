import type { Label } from '@/lib/detection/evaluationReport';
import type { Verdict } from '@/lib/detection/verdict';

import { countMovedVerdicts } from '../movedVerdicts';

function createScans(label: Label, verdicts: (Verdict | null)[]) {
  return verdicts.map((verdict, index) => ({
    path: `${index}.jpg`,
    label,
    record: verdict && { verdict },
  }));
}

test('counts a real file that becomes AI GENERATED even when another stops being so', () => {
  const originalScans = createScans('real', ['AI_GENERATED', 'LEANS_AI']);
  const alteredScans = createScans('real', ['LEANS_AI', 'AI_GENERATED']);

  expect(countMovedVerdicts(originalScans, alteredScans)).toEqual({ realCount: 2, movedCount: 1 });
});

test('does not count a real file that was already AI GENERATED', () => {
  const scans = createScans('real', ['AI_GENERATED']);

  expect(countMovedVerdicts(scans, scans)).toEqual({ realCount: 1, movedCount: 0 });
});

test('ignores AI files', () => {
  const moved = countMovedVerdicts(
    createScans('ai', ['UNCLEAR']),
    createScans('ai', ['AI_GENERATED']),
  );

  expect(moved).toEqual({ realCount: 0, movedCount: 0 });
});

test('ignores a file whose original has no record', () => {
  const moved = countMovedVerdicts(
    createScans('real', [null]),
    createScans('real', ['AI_GENERATED']),
  );

  expect(moved).toEqual({ realCount: 0, movedCount: 0 });
});
