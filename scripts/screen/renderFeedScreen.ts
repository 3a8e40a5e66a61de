import sharp from 'sharp';

import type { Pixels, Rectangle } from '@/lib/detection/image';

import {
  APP_BAR_BOTTOM,
  drawBars,
  drawPostFooter,
  drawPostHeader,
  POST_HEADER_HEIGHT,
  THEMES,
  type Theme,
} from './interfaceParts';
import { PHONE_SCREEN, ScreenCanvas } from './ScreenCanvas';

const FEED_JPEG_QUALITY = 80;
const MAX_PICTURE_HEIGHT_PX = 1760;

export interface FeedScreen {
  pixels: Pixels;
  pictureRegion: Rectangle;
}

/**
 * Recompresses an image as JPEG quality 80 and shows it 1080 px wide in a 1080 x 2400 feed. As in a
 * real feed, an image that is too tall for the screen is cropped at the top and bottom.
 */
export async function renderFeedScreen(
  imageBytes: Uint8Array,
  theme: Theme = THEMES.light,
): Promise<FeedScreen> {
  const { data: jpeg, info } = await sharp(imageBytes, { autoOrient: true })
    .flatten({ background: '#FFFFFF' })
    .jpeg({ quality: FEED_JPEG_QUALITY, optimiseCoding: false })
    .toBuffer({ resolveWithObject: true });
  const { width } = PHONE_SCREEN;
  const height = Math.min(MAX_PICTURE_HEIGHT_PX, Math.ceil((width * info.height) / info.width));
  const pictureRegion = { x: 0, y: APP_BAR_BOTTOM + POST_HEADER_HEIGHT, width, height };
  const footerY = pictureRegion.y + height;

  const canvas = new ScreenCanvas(PHONE_SCREEN, theme.card);
  drawPostHeader(canvas, { x: 0, y: APP_BAR_BOTTOM }, theme);
  canvas.drawPicture(jpeg, pictureRegion);
  drawPostFooter(canvas, { x: 0, y: footerY, width, height: PHONE_SCREEN.height - footerY }, theme);
  drawBars(canvas, theme);
  return { pixels: await canvas.render(), pictureRegion };
}
