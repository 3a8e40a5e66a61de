import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { ThumbnailImage } from '@/components/result/ThumbnailImage';
import { VerdictLabel } from '@/components/result/VerdictLabel';
import { VerdictScale } from '@/components/result/VerdictScale';
import { VerdictSurface } from '@/components/result/VerdictSurface';
import { Text } from '@/components/ui/Text';
import { colors, radius, spacing } from '@/components/ui/theme';
import { useCurrentDate } from '@/components/useCurrentDate';
import { formatAge } from '@/lib/presentation/dateText';
import { describeVerdict, formatPercent } from '@/lib/presentation/verdictText';
import type { LastItem } from '@/lib/scan/scanState';

interface LastScanCardProps extends LastItem {
  onPress(): void;
}

export function LastScanCard({ record, thumbnail, onPress }: LastScanCardProps): ReactElement {
  const age = formatAge(record.createdAt, useCurrentDate());
  return (
    <Pressable
      role="button"
      aria-label={`Last scan, ${age}: ${describeVerdict(record)}`}
      onPress={onPress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <VerdictSurface verdict={record.verdict}>
        <View style={styles.summary}>
          <View style={styles.texts}>
            <Text variant="caption" color={colors.secondaryText}>
              Last scan · {age}
            </Text>
            <VerdictLabel verdict={record.verdict} />
            <Text>
              {record.confidence === null
                ? record.directionNote
                : `${formatPercent(record.confidence)} confidence`}
            </Text>
          </View>
          {thumbnail && <ThumbnailImage thumbnail={thumbnail} style={styles.thumbnail} />}
        </View>
        <VerdictScale record={record} />
      </VerdictSurface>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  texts: { flexShrink: 1, gap: 2 },
  thumbnail: { width: 76, height: 76, borderRadius: radius.banner },
});
