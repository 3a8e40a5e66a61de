import { z } from 'zod';

import { DEPTHS } from '@/lib/scan/depth';

export const RETENTIONS = [100, 500, 'all'] as const;
export type Retention = (typeof RETENTIONS)[number];

export const settingsSchema = z.object({
  defaultDepth: z.enum(DEPTHS).default('STANDARD'),
  overlayEnabled: z.boolean().default(false),
  /** The bubble's position as a fraction of its range: 0 is the left or top, 1 the opposite end. */
  overlayX: z.number().min(0).max(1).default(1),
  overlayY: z.number().min(0).max(1).default(1),
  biometricLock: z.boolean().default(false),
  retention: z.literal(RETENTIONS).default(500),
  onboardingDone: z.boolean().default(false),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
