import type { Verdict } from '@/lib/detection/verdict';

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
