import sharp from 'sharp';

import { getBounds, type Pixels, type Rectangle, type Size } from '@/lib/detection/image';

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
const PICTURE_OFFSET = PICTURE_TOP_PX * ROW_BYTE_LENGTH;
const TAB_BAR_OFFSET = (PHONE_SCREEN.height - TAB_BAR_HEIGHT) * ROW_BYTE_LENGTH;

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

/** As in a real feed, a picture that is too tall for the screen loses its top and bottom. */
export function getFeedPictureSize(size: Size): Size {
  const { width } = PHONE_SCREEN;
  const height = Math.ceil((width * size.height) / size.width);
  return { width, height: Math.min(MAX_PICTURE_HEIGHT_PX, height) };
}

/** `picture` has the size of the one that `screen` was rendered with. */
export function replaceFeedPicture(screen: Pixels, picture: Pixels): void {
  screen.data.set(picture.data, PICTURE_OFFSET);
}

/** Inserts `picture`, of a `getFeedPictureSize`, between a post's header and its footer. */
export async function renderFeed(picture: Pixels): Promise<FeedScreen> {
  const feed = await (emptyFeed ??= renderEmptyFeed());
  const pixels = { ...feed, data: feed.data.slice() };
  const { length } = picture.data;
  pixels.data.copyWithin(PICTURE_OFFSET + length, PICTURE_OFFSET, TAB_BAR_OFFSET - length);
  replaceFeedPicture(pixels, picture);
  return { pixels, pictureRegion: { ...getBounds(picture), y: PICTURE_TOP_PX } };
}

/** Recompresses an image as JPEG quality 80 and shows it 1080 px wide in a 1080 x 2400 feed. */
export async function renderFeedScreen(imageBytes: Uint8Array): Promise<FeedScreen> {
  const { data: jpeg, info } = await sharp(imageBytes, { autoOrient: true })
    .flatten({ background: '#FFFFFF' })
    .jpeg({ quality: FEED_JPEG_QUALITY, optimiseCoding: false })
    .toBuffer({ resolveWithObject: true });
  const rectangle = getBounds(getFeedPictureSize(info));
  return renderFeed(await renderPicture({ bytes: jpeg, rectangle, cornerRadius: 0 }));
}
