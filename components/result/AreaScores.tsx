import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { selectStyles } from '@/components/ui/selectStyles';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/components/ui/theme';
import { useIsTextLarge } from '@/components/ui/useIsTextLarge';
import { CROP_POSITIONS, getCrops } from '@/lib/detection/crops';
import { fuseCropScores } from '@/lib/detection/fusion';
import { getBounds } from '@/lib/detection/image';
import { CROP_LABELS, formatScore, getScoreColor } from '@/lib/presentation/signalText';
import type { Thumbnail } from '@/lib/scan/analysis';
import type { LastItem } from '@/lib/scan/scanState';

import { ThumbnailImage } from './ThumbnailImage';

export function AreaScores({ record, thumbnail }: LastItem): ReactElement | null {
  const isTextLarge = useIsTextLarge();
  const scores = fuseCropScores(record.signals);
  if (scores.every((score) => score === null)) return null;
  return (
    <Section title="By area" caption="A fake face would raise all five.">
      <Card style={styles.card}>
        {CROP_POSITIONS.map((position, index) => (
          <View
            key={position}
            accessible
            aria-label={`${CROP_LABELS[position]}, ${formatScore(scores[index])}`}
            style={selectStyles(styles, 'area', isTextLarge ? 'inTwoColumns' : 'inOneRow')}
          >
            {thumbnail && <CropImage thumbnail={thumbnail} cropIndex={index} />}
            <Text variant="calloutStrong" color={getScoreColor(scores[index])}>
              {formatScore(scores[index])}
            </Text>
            <Text variant="micro" color={colors.mutedText} isCentered>
              {CROP_LABELS[position]}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

/** Shows one crop by offsetting the whole thumbnail inside a clipping square. */
function CropImage({ thumbnail, cropIndex }: { thumbnail: Thumbnail; cropIndex: number }) {
  const crop = getCrops(getBounds(thumbnail))[cropIndex];
  const convertToPercent = (lengthPx: number) => `${(100 * lengthPx) / crop.width}%` as const;
  const frame = {
    left: convertToPercent(-crop.x),
    top: convertToPercent(-crop.y),
    width: convertToPercent(thumbnail.width),
    height: convertToPercent(thumbnail.height),
  };
  return (
    <View style={styles.crop}>
      <ThumbnailImage thumbnail={thumbnail} contentFit="fill" style={[styles.image, frame]} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  area: { alignItems: 'center' },
  inOneRow: { flex: 1 },
  inTwoColumns: { width: '48%' },
  crop: {
    width: '100%',
    aspectRatio: 1,
    marginBottom: 6,
    borderRadius: spacing.sm,
    overflow: 'hidden',
  },
  image: { position: 'absolute' },
});
