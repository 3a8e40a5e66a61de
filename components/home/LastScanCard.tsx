import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { ThumbnailImage } from '@/components/result/ThumbnailImage';
import { VerdictHeadline } from '@/components/result/VerdictHeadline';
import { VerdictScale } from '@/components/result/VerdictScale';
import { VerdictSurface } from '@/components/result/VerdictSurface';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import { useCurrentDate } from '@/components/useCurrentDate';
import { formatAge } from '@/lib/presentation/dateText';
import { describeVerdict } from '@/lib/presentation/verdictText';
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
      <VerdictSurface
        verdict={record.verdict}
        cover={thumbnail && <ThumbnailImage thumbnail={thumbnail} style={styles.thumbnail} />}
      >
        <View importantForAccessibility="no-hide-descendants" style={styles.summary}>
          <View style={styles.captionLine}>
            <Text variant="caption" color={colors.secondaryText}>
              Last scan · {age}
            </Text>
            <Icon name="chevron-forward" size={18} color={colors.mutedText} />
          </View>
          <VerdictHeadline record={record} />
        </View>
        {record.verdict === 'UNSCANNABLE' && (
          <Text variant="callout" color={colors.secondaryText}>
            {record.directionNote}
          </Text>
        )}
        <VerdictScale record={record} />
      </VerdictSurface>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75 },
  thumbnail: { width: '100%', aspectRatio: 2.8 },
  summary: { gap: 2 },
  captionLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
