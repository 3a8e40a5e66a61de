import type { Label } from '@/lib/detection/evaluationReport';
import type { Verdict } from '@/lib/detection/verdict';

import { selectLabel } from './metrics';

interface ScannedVerdict {
  path: string;
  label: Label;
  record: { verdict: Verdict } | null;
}

export interface MovedVerdicts {
  /** The real files that have a record both as stored and altered. */
  realCount: number;
  /** Those that are AI GENERATED only when altered. */
  movedCount: number;
}

/** Compares each real file's verdict in `alteredScans` with its verdict in `originalScans`. */
export function countMovedVerdicts(
  originalScans: ScannedVerdict[],
  alteredScans: ScannedVerdict[],
): MovedVerdicts {
  const originalRecords = new Map(originalScans.map(({ path, record }) => [path, record]));
  const pairs = selectLabel(alteredScans, 'real').flatMap(({ path, record }) => {
    const original = originalRecords.get(path);
    return original && record ? [{ original: original.verdict, altered: record.verdict }] : [];
  });
  const movedPairs = pairs.filter(
    ({ original, altered }) => original !== 'AI_GENERATED' && altered === 'AI_GENERATED',
  );
  return { realCount: pairs.length, movedCount: movedPairs.length };
}
