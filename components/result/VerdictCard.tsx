import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/components/ui/theme';
import { describeVerdict, formatPercent } from '@/lib/presentation/verdictText';
import type { Thumbnail } from '@/lib/scan/analysis';
import type { LastItem } from '@/lib/scan/scanState';

import { ThumbnailImage } from './ThumbnailImage';
import { VerdictLabel } from './VerdictLabel';
import { VerdictScale } from './VerdictScale';
import { VerdictSurface } from './VerdictSurface';

export function VerdictCard({ record, thumbnail }: LastItem): ReactElement {
  return (
    <VerdictSurface verdict={record.verdict} cover={thumbnail && <Cover thumbnail={thumbnail} />}>
      <View accessible role="heading" aria-label={describeVerdict(record)} style={styles.headline}>
        <VerdictLabel verdict={record.verdict} />
        {record.confidence !== null && (
          <View style={styles.confidence}>
            <Text variant="figure">{formatPercent(record.confidence)}</Text>
            <Text variant="caption" color={colors.secondaryText}>
              confidence
            </Text>
          </View>
        )}
      </View>
      <Text variant="callout" color={colors.secondaryText} style={styles.note}>
        {record.directionNote}
      </Text>
      <VerdictScale record={record} />
      {record.confidence !== null && (
        <Text variant="footnote" color={colors.mutedText}>
          Confidence is how strong the evidence is, not the chance that this is AI.
        </Text>
      )}
    </VerdictSurface>
  );
}

/** Shows the whole scanned picture, over a blurred copy that fills the card's width. */
function Cover({ thumbnail }: { thumbnail: Thumbnail }): ReactElement {
  return (
    <View accessible role="img" aria-label="The scanned picture" style={styles.cover}>
      <ThumbnailImage thumbnail={thumbnail} blurRadius={24} style={styles.coverBackground} />
      <ThumbnailImage thumbnail={thumbnail} contentFit="contain" style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 2.1, overflow: 'hidden' },
  coverBackground: { position: 'absolute', inset: -spacing.xxl, opacity: 0.45 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: 2,
  },
  confidence: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  note: { marginTop: -spacing.xs },
});
