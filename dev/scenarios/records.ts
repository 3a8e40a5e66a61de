import { CROP_POSITIONS } from '@/lib/detection/crops';
import {
  createNotApplicableScore,
  createSignalScore,
  SIGNAL_KEYS,
  STILL_SIGNAL_KEYS,
  type NotApplicableReason,
} from '@/lib/detection/signalScore';
import type { QualityFlag, Verdict } from '@/lib/detection/verdict';
import { shippedEvaluation } from '@/lib/presentation/shippedEvaluation';
import type { Analysis } from '@/lib/scan/analysis';
import { createRecord } from '@/lib/scan/createRecord';
import { DEPTH_PROFILES, type Depth } from '@/lib/scan/depth';
import type { Provenance, ScanRecord, ScanSource } from '@/lib/scan/scanRecord';

/** Illustrative scores in `SIGNAL_KEYS` order. They are not measurements of any picture. */
const STILL_SCORES: Record<Exclude<Verdict, 'UNSCANNABLE'>, number[]> = {
  ORGANIC: [0.04, 0.21, 0.12, 0.33, 0.18, 0.44],
  LEANS_ORGANIC: [0.17, 0.38, 0.29, 0.52, 0.35, 0.43],
  UNCLEAR: [0.54, 0.84, 0.17, 0.48, 0.61, 0.52],
  LEANS_AI: [0.94, 0.71, 0.77, 0.48, 0.66, 0.36],
  AI_GENERATED: [0.99, 0.91, 0.88, 0.69, 0.84, 0.67],
};
const CROP_OFFSETS = [-0.03, 0.06, 0.08, -0.14, 0.03];
const IMAGE_SCAN_DURATION_MS = 1400;

export interface RecordOptions {
  verdict: Verdict;
  source?: ScanSource;
  depth?: Depth;
  qualityFlag?: QualityFlag;
  /** The three video scores, or the reason for their absence. */
  video?: number[] | NotApplicableReason;
  provenance?: Provenance;
  modelVersion?: string;
  ageMinutes?: number;
}

function createAnalysis(options: RecordOptions, framesAnalysed: number): Analysis {
  const { verdict, source, qualityFlag = 'none', provenance } = options;
  if (verdict === 'UNSCANNABLE') return { kind: 'blank', framesAnalysed };
  const video = options.video ?? (source === 'screen' ? 'depthNotDeep' : 'stillImage');
  const signals = SIGNAL_KEYS.map((key, index) => {
    if (index >= STILL_SIGNAL_KEYS.length) {
      return typeof video === 'string'
        ? createNotApplicableScore(key, video)
        : createSignalScore(key, video[index - STILL_SIGNAL_KEYS.length]);
    }
    const score = STILL_SCORES[verdict][index];
    const cropScores = CROP_POSITIONS.map((_, cropIndex) =>
      Math.min(1, Math.max(0, score + CROP_OFFSETS[cropIndex])),
    );
    return { ...createSignalScore(key, score), cropScores };
  });
  const contentRegion = { x: 0, y: 0, width: 1, height: 1 };
  const thumbnail = { ...contentRegion, source: { uri: '' }, release() {} };
  return {
    kind: 'scored',
    framesAnalysed,
    signals,
    qualityFlag,
    contentRegion,
    thumbnail,
    provenance,
  };
}

/** Builds a record through the app's own fusion, so that its numbers and texts agree. */
export function createScenarioRecord(options: RecordOptions): ScanRecord {
  const { source = 'image', depth = 'STANDARD', ageMinutes = 0 } = options;
  const { frameCount, durationMs } =
    source === 'image'
      ? { frameCount: 1, durationMs: IMAGE_SCAN_DURATION_MS }
      : DEPTH_PROFILES[depth];
  const header = {
    id: crypto.randomUUID(),
    createdAt: new Date(Date.now() - ageMinutes * 60_000).toISOString(),
    source,
    depth,
    durationMs,
    modelVersion: options.modelVersion ?? shippedEvaluation.modelVersion,
  };
  return createRecord(header, createAnalysis(options, frameCount));
}
