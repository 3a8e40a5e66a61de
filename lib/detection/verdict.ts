/** The verdicts that have a score, in order of increasing pAi. */
export const SCORED_VERDICTS = [
  'ORGANIC',
  'LEANS_ORGANIC',
  'UNCLEAR',
  'LEANS_AI',
  'AI_GENERATED',
] as const;
export const VERDICTS = [...SCORED_VERDICTS, 'UNSCANNABLE'] as const;
export const QUALITY_FLAGS = ['none', 'lowRes', 'compressed'] as const;

export type ScoredVerdict = (typeof SCORED_VERDICTS)[number];
export type Verdict = (typeof VERDICTS)[number];
export type QualityFlag = (typeof QUALITY_FLAGS)[number];

/** Maps pAi to its verdict. Low-quality input is capped at LEANS. */
export function getVerdict(pAi: number, qualityFlag: QualityFlag = 'none'): ScoredVerdict {
  const allowsFullVerdict = qualityFlag === 'none';
  if (pAi >= 0.8 && allowsFullVerdict) return 'AI_GENERATED';
  if (pAi >= 0.6) return 'LEANS_AI';
  if (pAi > 0.4) return 'UNCLEAR';
  if (pAi <= 0.2 && allowsFullVerdict) return 'ORGANIC';
  return 'LEANS_ORGANIC';
}
