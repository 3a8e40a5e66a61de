import sharp from 'sharp';

import type { Pixels, Rectangle } from '@/lib/detection/image';

import {
  APP_BAR_BOTTOM,
  drawBars,
  drawPostFooter,
  drawPostHeader,
  POST_HEADER_HEIGHT,
  TAB_BAR_HEIGHT,
  THEMES,
} from './interfaceParts';
import { PHONE_SCREEN, renderPicture, ScreenCanvas } from './ScreenCanvas';

const FEED_JPEG_QUALITY = 80;
const MAX_PICTURE_HEIGHT_PX = 1760;
const PICTURE_TOP_PX = APP_BAR_BOTTOM + POST_HEADER_HEIGHT;
const ROW_BYTE_LENGTH = 4 * PHONE_SCREEN.width;

export interface FeedScreen {
  pixels: Pixels;
  pictureRegion: Rectangle;
}

/** Drawing the interface costs more than a scan, so it is drawn once, without a picture. */
let emptyFeed: Promise<Pixels> | undefined;

function renderEmptyFeed(): Promise<Pixels> {
  const theme = THEMES.light;
  const { width, height } = PHONE_SCREEN;
  const canvas = new ScreenCanvas(PHONE_SCREEN, theme.card);
  drawPostHeader(canvas, { x: 0, y: APP_BAR_BOTTOM }, theme);
  drawPostFooter(
    canvas,
    { x: 0, y: PICTURE_TOP_PX, width, height: height - PICTURE_TOP_PX },
    theme,
  );
  drawBars(canvas, theme);
  return canvas.render();
}

/** Inserts a full-width `picture` under the post's header, which pushes its footer down. */
function insertPicture(feed: Pixels, picture: Pixels): Pixels {
  const pictureOffset = PICTURE_TOP_PX * ROW_BYTE_LENGTH;
  const tabBarOffset = (feed.height - TAB_BAR_HEIGHT) * ROW_BYTE_LENGTH;
  const data = feed.data.slice();
  data.copyWithin(
    pictureOffset + picture.data.length,
    pictureOffset,
    tabBarOffset - picture.data.length,
  );
  data.set(picture.data, pictureOffset);
  return { ...feed, data };
}

/**
 * Recompresses an image as JPEG quality 80 and shows it 1080 px wide in a 1080 x 2400 feed. As in a
 * real feed, an image that is too tall for the screen is cropped at the top and bottom.
 */
export async function renderFeedScreen(imageBytes: Uint8Array): Promise<FeedScreen> {
  const { data: jpeg, info } = await sharp(imageBytes, { autoOrient: true })
    .flatten({ background: '#FFFFFF' })
    .jpeg({ quality: FEED_JPEG_QUALITY, optimiseCoding: false })
    .toBuffer({ resolveWithObject: true });
  const { width } = PHONE_SCREEN;
  const height = Math.min(MAX_PICTURE_HEIGHT_PX, Math.ceil((width * info.height) / info.width));
  const pictureRegion = { x: 0, y: PICTURE_TOP_PX, width, height };
  const picture = await renderPicture({ bytes: jpeg, rectangle: pictureRegion, cornerRadius: 0 });
  emptyFeed ??= renderEmptyFeed();
  return { pixels: insertPicture(await emptyFeed, picture), pictureRegion };
}
