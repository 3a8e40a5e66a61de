import { z } from 'zod';

import { provenanceSchema } from '@/lib/detection/provenance/provenanceSchema';
import { probabilitySchema, signalScoreSchema } from '@/lib/detection/signalScore';
import { QUALITY_FLAGS, VERDICTS } from '@/lib/detection/verdict';

import { DEPTHS } from './depth';

export type { Provenance } from '@/lib/detection/provenance/provenanceSchema';

export const scanRecordSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  source: z.enum(['screen', 'image']),
  depth: z.enum(DEPTHS),
  framesAnalysed: z.int(),
  /** Null when the verdict is UNSCANNABLE, as is `confidence`. */
  pAi: probabilitySchema.nullable(),
  confidence: probabilitySchema.nullable(),
  verdict: z.enum(VERDICTS),
  directionNote: z.string().max(120),
  qualityFlag: z.enum(QUALITY_FLAGS),
  /** Empty when the verdict is UNSCANNABLE. */
  signals: z.array(signalScoreSchema),
  durationMs: z.int(),
  modelVersion: z.string(),
  /** Present for a shared image. */
  provenance: provenanceSchema.optional(),
});
export type ScanRecord = z.infer<typeof scanRecordSchema>;
export type ScanSource = ScanRecord['source'];
