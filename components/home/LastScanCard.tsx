import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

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

/** The strip shows the upper part of a tall picture, where a portrait has its face. */
const THUMBNAIL_POSITION = { top: '20%', left: '50%' } as const;
/** On a small phone, this leaves the top of the next card in view. */
const THUMBNAIL_FRACTION_OF_WINDOW_HEIGHT = 0.17;

interface LastScanCardProps extends LastItem {
  onPress(): void;
}

export function LastScanCard({ record, thumbnail, onPress }: LastScanCardProps): ReactElement {
  const age = formatAge(record.createdAt, useCurrentDate());
  const thumbnailHeight = useWindowDimensions().height * THUMBNAIL_FRACTION_OF_WINDOW_HEIGHT;
  return (
    <Pressable
      role="button"
      aria-label={`Last scan, ${age}: ${describeVerdict(record)}`}
      onPress={onPress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <VerdictSurface
        verdict={record.verdict}
        cover={
          thumbnail && (
            <ThumbnailImage
              thumbnail={thumbnail}
              contentPosition={THUMBNAIL_POSITION}
              style={{ width: '100%', height: thumbnailHeight }}
            />
          )
        }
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
  summary: { gap: 2 },
  captionLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
