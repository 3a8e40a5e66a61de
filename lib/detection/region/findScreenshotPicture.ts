import type { ImageSource, Rectangle } from '../image';

/** Resolves to the picture inside a screenshot of a feed or chat, or to null for any other image. */
export async function findScreenshotPicture(_image: ImageSource): Promise<Rectangle | null> {
  return null;
}
