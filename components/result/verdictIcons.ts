import type { IconName } from '@/components/ui/Icon';
import type { Verdict } from '@/lib/detection/verdict';

export const VERDICT_ICONS: Record<Verdict, IconName> = {
  ORGANIC: 'camera',
  LEANS_ORGANIC: 'camera-outline',
  UNCLEAR: 'help',
  LEANS_AI: 'sparkles-outline',
  AI_GENERATED: 'sparkles',
  UNSCANNABLE: 'eye-off-outline',
};
