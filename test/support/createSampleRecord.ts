import {
  createNotApplicableScore,
  createSignalScore,
  STILL_SIGNAL_KEYS,
  VIDEO_SIGNAL_KEYS,
} from '@/lib/detection/signalScore';
import type { ScanRecord } from '@/lib/scan/scanRecord';

const FIRST_RECORD_TIME_MS = Date.UTC(2026, 0, 1);
const RECORD_INTERVAL_MS = 60_000;

/** An image record of typical size. A higher `index` is newer. */
export function createSampleRecord(index: number): ScanRecord {
  const cropScores = [0.6137, 0.7291, 0.6554, 0.5862, 0.6656];
  return {
    id: `record-${index}`,
    createdAt: new Date(FIRST_RECORD_TIME_MS + index * RECORD_INTERVAL_MS).toISOString(),
    source: 'image',
    depth: 'STANDARD',
    framesAnalysed: 1,
    pAi: 0.65,
    confidence: 0.3,
    verdict: 'LEANS_AI',
    directionNote: 'Evidence leans synthetic',
    qualityFlag: 'none',
    signals: [
      ...STILL_SIGNAL_KEYS.map((key) => ({ ...createSignalScore(key, 0.65), cropScores })),
      ...VIDEO_SIGNAL_KEYS.map((key) => createNotApplicableScore(key, 'stillImage')),
    ],
    durationMs: 1200,
    modelVersion: 'sample',
    provenance: { declaresAi: true, generator: 'ComfyUI' },
  };
}

/** Records 0 to `count` - 1, oldest first. */
export function createSampleRecords(count: number): ScanRecord[] {
  return Array.from({ length: count }, (_, index) => createSampleRecord(index));
}
