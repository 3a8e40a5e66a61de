import { getDirectionNote, UNSCANNABLE_NOTE } from '@/lib/detection/directionNote';
import { fuseSignals, getConfidence } from '@/lib/detection/fusion';
import { getVerdict } from '@/lib/detection/verdict';

import type { Analysis } from './analysis';
import type { ScanRecord } from './scanRecord';

type RecordHeader = Pick<
  ScanRecord,
  'id' | 'createdAt' | 'source' | 'depth' | 'durationMs' | 'modelVersion'
>;

/** Fuses an analysis into its verdict. */
export function createRecord(header: RecordHeader, analysis: Analysis): ScanRecord {
  const { framesAnalysed } = analysis;
  if (analysis.kind === 'blank') {
    return {
      ...header,
      framesAnalysed,
      pAi: null,
      confidence: null,
      verdict: 'UNSCANNABLE',
      directionNote: UNSCANNABLE_NOTE,
      qualityFlag: 'none',
      signals: [],
    };
  }
  const { signals, qualityFlag, provenance } = analysis;
  const pAi = fuseSignals(signals);
  const verdict = getVerdict(pAi, qualityFlag);
  return {
    ...header,
    framesAnalysed,
    pAi,
    confidence: getConfidence(pAi),
    verdict,
    directionNote: getDirectionNote(verdict, qualityFlag, signals),
    qualityFlag,
    signals,
    ...(provenance && { provenance }),
  };
}
