import type { Verdict } from '@/lib/detection/verdict';

/** The palette lives in lib/ because the native overlay receives it without React. */
export const colors = {
  background: '#09090B',
  card: '#1C1C1E',
  raised: '#2C2C2E',
  border: '#3A3A3C',
  text: '#FFFFFF',
  secondaryText: '#C7C7CC',
  mutedText: '#98989F',
  accent: '#409CFF',
  button: '#0A6FE0',
  destructive: '#D70015',
  success: '#30D158',
  warning: '#FF9F0A',
  error: '#FF6961',
} as const;

export const verdictColors: Record<Verdict, string> = {
  ORGANIC: colors.success,
  LEANS_ORGANIC: '#63E6E2',
  UNCLEAR: colors.secondaryText,
  LEANS_AI: colors.warning,
  AI_GENERATED: colors.error,
  UNSCANNABLE: colors.mutedText,
};
