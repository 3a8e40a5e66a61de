import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import type { Thumbnail } from '@/lib/scan/analysis';

interface ThumbnailImageProps extends Omit<ImageProps, 'source' | 'cachePolicy'> {
  thumbnail: Thumbnail;
}

/** Draws the in-memory thumbnail. expo-image's default cache policy would write it to disk. */
export function ThumbnailImage({ thumbnail, ...props }: ThumbnailImageProps): ReactElement {
  return <Image testID="thumbnail" {...props} source={thumbnail.source} cachePolicy="none" />;
}
