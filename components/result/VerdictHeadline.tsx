import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { selectStyles } from '@/components/ui/selectStyles';
import { Text } from '@/components/ui/Text';
import { colors, spacing, verdictColors } from '@/components/ui/theme';
import { useIsTextLarge } from '@/components/ui/useIsTextLarge';
import { describeVerdict, formatPercent, VERDICT_LABELS } from '@/lib/presentation/verdictText';
import type { ScanRecord } from '@/lib/scan/scanRecord';

import { VERDICT_ICONS } from './verdictIcons';

/** The verdict and its confidence, on one line when both fit. */
export function VerdictHeadline({ record }: { record: ScanRecord }): ReactElement {
  const { verdict, confidence } = record;
  const isTextLarge = useIsTextLarge();
  // A label that cannot break between words moves below the icon when the card is narrow.
  const wrapping = isTextLarge || !VERDICT_LABELS[verdict].includes(' ');
  return (
    <View accessible role="heading" aria-label={describeVerdict(record)} style={styles.headline}>
      <View style={selectStyles(styles, 'verdict', { wrapping })}>
        <Icon name={VERDICT_ICONS[verdict]} color={verdictColors[verdict]} size={24} />
        <Text variant="verdict" color={verdictColors[verdict]}>
          {VERDICT_LABELS[verdict]}
        </Text>
      </View>
      {confidence !== null && (
        <View style={styles.confidence}>
          <Text variant="figure">{formatPercent(confidence)}</Text>
          <Text variant="caption" color={colors.secondaryText}>
            confidence
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: 2,
  },
  verdict: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  wrapping: { flexWrap: 'wrap' },
  confidence: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
