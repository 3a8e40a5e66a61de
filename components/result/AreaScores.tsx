import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/components/ui/theme';
import { CROP_POSITIONS, getCrops } from '@/lib/detection/crops';
import { fuseCropScores } from '@/lib/detection/fusion';
import { getBounds } from '@/lib/detection/image';
import { CROP_LABELS, formatScore, getScoreColor } from '@/lib/presentation/signalText';
import type { Thumbnail } from '@/lib/scan/analysis';
import type { LastItem } from '@/lib/scan/scanState';

import { ThumbnailImage } from './ThumbnailImage';

export function AreaScores({ record, thumbnail }: LastItem): ReactElement | null {
  const scores = fuseCropScores(record.signals);
  if (scores.every((score) => score === null)) return null;
  return (
    <Section title="By area">
      <Card style={styles.card}>
        {CROP_POSITIONS.map((position, index) => (
          <View
            key={position}
            accessible
            aria-label={`${CROP_LABELS[position]}, ${formatScore(scores[index])}`}
            style={styles.area}
          >
            {thumbnail && <CropImage thumbnail={thumbnail} cropIndex={index} />}
            <Text variant="calloutStrong" color={getScoreColor(scores[index])}>
              {formatScore(scores[index])}
            </Text>
            <Text variant="micro" color={colors.mutedText}>
              {CROP_LABELS[position]}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const CROP_SIDE = 60;

/** Shows one crop by offsetting the whole thumbnail inside a clipping square. */
function CropImage({ thumbnail, cropIndex }: { thumbnail: Thumbnail; cropIndex: number }) {
  const crop = getCrops(getBounds(thumbnail))[cropIndex];
  const scale = CROP_SIDE / crop.width;
  const frame = {
    left: -crop.x * scale,
    top: -crop.y * scale,
    width: thumbnail.width * scale,
    height: thumbnail.height * scale,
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
    justifyContent: 'space-evenly',
    rowGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  area: { alignItems: 'center', minWidth: CROP_SIDE + spacing.xs, paddingHorizontal: 2 },
  crop: {
    width: CROP_SIDE,
    height: CROP_SIDE,
    marginBottom: 6,
    borderRadius: spacing.sm,
    overflow: 'hidden',
  },
  image: { position: 'absolute' },
});
