import { z } from 'zod';

export const CLASSICAL_SIGNAL_KEYS = [
  'frequencySpectrum',
  'noiseResidual',
  'compressionConsistency',
  'colorStatistics',
  'lightingEdgeConsistency',
] as const;
export const STILL_SIGNAL_KEYS = ['primaryClassifier', ...CLASSICAL_SIGNAL_KEYS] as const;
export const VIDEO_SIGNAL_KEYS = ['rppgHeartbeat', 'textureOpticalFlow', 'blinkRate'] as const;
export const SIGNAL_KEYS = [...STILL_SIGNAL_KEYS, ...VIDEO_SIGNAL_KEYS] as const;

export type ClassicalSignalKey = (typeof CLASSICAL_SIGNAL_KEYS)[number];
export type StillSignalKey = (typeof STILL_SIGNAL_KEYS)[number];
export type VideoSignalKey = (typeof VIDEO_SIGNAL_KEYS)[number];
export type SignalKey = (typeof SIGNAL_KEYS)[number];

const notApplicableReasonSchema = z.enum([
  'stillImage',
  'depthNotDeep',
  'noFace',
  'noMotion',
  'tooFewSamples',
]);
export type NotApplicableReason = z.infer<typeof notApplicableReasonSchema>;

export const probabilitySchema = z.number().min(0).max(1);

export const signalScoreSchema = z.object({
  key: z.enum(SIGNAL_KEYS),
  /** 0 is organic, 0.5 is no evidence, 1 is AI. Null when the signal is not applicable. */
  score: probabilitySchema.nullable(),
  weight: z.number(),
  applicable: z.boolean(),
  /** One score per crop in `CROP_POSITIONS` order; null for a crop that no frame covered. */
  cropScores: z.array(probabilitySchema.nullable()).optional(),
  notApplicableReason: notApplicableReasonSchema.optional(),
});
export type SignalScore = z.infer<typeof signalScoreSchema>;

export function getSignalWeight(key: SignalKey): number {
  return key === 'primaryClassifier' ? 3 : 1;
}

export function createSignalScore(key: SignalKey, score: number): SignalScore {
  return { key, score, weight: getSignalWeight(key), applicable: true };
}

export function createNotApplicableScore(key: SignalKey, reason: NotApplicableReason): SignalScore {
  const weight = getSignalWeight(key);
  return { key, score: null, weight, applicable: false, notApplicableReason: reason };
}
