export const DEPTHS = ['QUICK', 'STANDARD', 'DEEP'] as const;
export type Depth = (typeof DEPTHS)[number];

export const DEPTH_PROFILES: Record<Depth, { frameCount: number; durationMs: number }> = {
  QUICK: { frameCount: 8, durationMs: 2000 },
  STANDARD: { frameCount: 16, durationMs: 4000 },
  DEEP: { frameCount: 32, durationMs: 8000 },
};
