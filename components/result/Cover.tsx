import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconHalo } from '@/components/ui/Icon';
import { colors, spacing } from '@/components/ui/theme';
import type { Thumbnail } from '@/lib/scan/analysis';

import { ThumbnailImage } from './ThumbnailImage';

/** These bounds on width / height keep the verdict on the first screen of a small phone. */
const MIN_ASPECT_RATIO = 1.5;
const MAX_ASPECT_RATIO = 3;

/** Shows the whole scanned picture, over a blurred copy that fills the card's width. */
export function Cover({ thumbnail }: { thumbnail: Thumbnail }): ReactElement {
  const aspectRatio = Math.min(
    MAX_ASPECT_RATIO,
    Math.max(MIN_ASPECT_RATIO, thumbnail.width / thumbnail.height),
  );
  return (
    <View
      accessible
      role="img"
      aria-label="The scanned picture"
      style={[styles.cover, { aspectRatio }]}
    >
      <ThumbnailImage thumbnail={thumbnail} blurRadius={24} style={styles.background} />
      <ThumbnailImage thumbnail={thumbnail} contentFit="contain" style={StyleSheet.absoluteFill} />
    </View>
  );
}

/** Stands in for a capture that came back blank. */
export function BlankCover(): ReactElement {
  return (
    <View style={styles.blank}>
      <IconHalo name="videocam-off-outline" color={colors.mutedText} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', overflow: 'hidden' },
  blank: { alignItems: 'center', padding: spacing.xxl, backgroundColor: colors.background },
  background: { position: 'absolute', inset: -spacing.xxl, opacity: 0.45 },
});
