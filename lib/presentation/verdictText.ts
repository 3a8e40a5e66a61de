import { SCORED_VERDICTS, type Verdict } from '@/lib/detection/verdict';
import type { ScanRecord } from '@/lib/scan/scanRecord';

export const VERDICT_LABELS: Record<Verdict, string> = {
  ORGANIC: 'ORGANIC',
  LEANS_ORGANIC: 'LEANS ORGANIC',
  UNCLEAR: 'UNCLEAR',
  LEANS_AI: 'LEANS AI',
  AI_GENERATED: 'AI GENERATED',
  UNSCANNABLE: 'UNSCANNABLE',
};

export const SCALE_LABELS = ['Organic', 'Unclear', 'AI generated'];

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

export function pointsToAi(verdict: Verdict): boolean {
  return verdict === 'LEANS_AI' || verdict === 'AI_GENERATED';
}

/** The verdict as one phrase for screen readers, in lower case so that it is not spelled out. */
export function describeVerdict({ verdict, confidence }: ScanRecord): string {
  const label = VERDICT_LABELS[verdict].toLowerCase().replace(/\bai\b/, 'AI');
  return confidence === null ? label : `${label}, ${formatPercent(confidence)} confidence`;
}

/** The least distance between the marker and the ends of its band, as a fraction of the scale. */
const MARKER_MARGIN = 0.02;

/**
 * Returns the marker's position from 0 to 1, or null for no scale. It stays inside the verdict's
 * band, which pAi is beyond when low quality capped the verdict.
 */
export function getScalePosition({ verdict, pAi }: ScanRecord): number | null {
  if (verdict === 'UNSCANNABLE' || pAi === null) return null;
  const bandIndex = SCORED_VERDICTS.indexOf(verdict);
  const minimum = bandIndex / SCORED_VERDICTS.length + MARKER_MARGIN;
  const maximum = (bandIndex + 1) / SCORED_VERDICTS.length - MARKER_MARGIN;
  return Math.min(maximum, Math.max(minimum, pAi));
}
