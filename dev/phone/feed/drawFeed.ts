import type { Rectangle, Size } from '@/lib/detection/image';

import { createCanvasContext, type CanvasContext } from '../../browser/CanvasImage';
import { DEFAULT_DISPLAY } from '../../fakes/FakeOverlay';

export const SCREEN_SIZE_PX: Size = { width: 1080, height: 2400 };
export const PIXELS_PER_DP = SCREEN_SIZE_PX.width / DEFAULT_DISPLAY.width;

const MEDIA_TOP_PX = 420;
const MAX_MEDIA_HEIGHT_PX = 1350;
const MARGIN_PX = 42;
const INK = '#111114';
const SECONDARY_INK = '#63636A';
const PLACEHOLDER = '#E4E4E8';

/** Media fills the screen's width; a tall one is cropped, as feeds do. */
export function getMediaRegion({ width, height }: Size): Rectangle {
  const scaledHeight = Math.round((SCREEN_SIZE_PX.width * height) / width);
  return {
    x: 0,
    y: MEDIA_TOP_PX,
    width: SCREEN_SIZE_PX.width,
    height: Math.min(scaledHeight, MAX_MEDIA_HEIGHT_PX),
  };
}

export function drawMedia(context: CanvasContext, media: CanvasImageSource, size: Size): void {
  const { x, y, width, height } = getMediaRegion(size);
  const sourceHeight = (height * size.width) / width;
  const sourceY = (size.height - sourceHeight) / 2;
  context.imageSmoothingQuality = size.width > width ? 'high' : 'low';
  context.drawImage(media, 0, sourceY, size.width, sourceHeight, x, y, width, height);
}

function fillPill(context: CanvasContext, color: string, { x, y, width, height }: Rectangle): void {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(x, y, width, height, height / 2);
  context.fill();
}

function drawText(
  context: CanvasContext,
  text: string,
  { x, y, font, color = INK }: { x: number; y: number; font: string; color?: string },
): void {
  context.font = `${font} sans-serif`;
  context.fillStyle = color;
  context.fillText(text, x, y);
}

function drawAuthor(context: CanvasContext, y: number, name: string, postedAt: string): void {
  fillPill(context, PLACEHOLDER, { x: MARGIN_PX, y, width: 104, height: 104 });
  drawText(context, name, { x: 176, y: y + 44, font: 'bold 38px' });
  drawText(context, postedAt, { x: 176, y: y + 92, font: '32px', color: SECONDARY_INK });
}

/** Draws the feed around a black media region. */
export function drawFeed(mediaSize: Size, caption: string): CanvasContext {
  const context = createCanvasContext(SCREEN_SIZE_PX);
  const media = getMediaRegion(mediaSize);
  const mediaBottom = media.y + media.height;
  context.fillStyle = '#FFFFFF';
  context.fillRect(0, 0, SCREEN_SIZE_PX.width, SCREEN_SIZE_PX.height);
  context.fillStyle = '#000000';
  context.fillRect(media.x, media.y, media.width, media.height);

  drawText(context, 'Feed', { x: MARGIN_PX, y: 216, font: 'bold 60px' });
  drawAuthor(context, 284, 'Nature photos', '2 hours ago');
  drawText(context, caption, { x: MARGIN_PX, y: mediaBottom + 76, font: '40px' });
  drawText(context, '1,204 likes · 87 comments', {
    x: MARGIN_PX,
    y: mediaBottom + 138,
    font: '34px',
    color: SECONDARY_INK,
  });
  drawAuthor(context, mediaBottom + 230, 'City walks', '5 hours ago');
  [960, 880, 560].forEach((width, index) => {
    const y = mediaBottom + 380 + index * 62;
    fillPill(context, PLACEHOLDER, { x: MARGIN_PX, y, width, height: 32 });
  });
  return context;
}

/** Android captures a protected video's subtitles and controls, and black for the video itself. */
export function drawPlayerControls(context: CanvasContext, mediaSize: Size): void {
  const { y, width, height } = getMediaRegion(mediaSize);
  const track = { x: MARGIN_PX, y: y + height - 44, width: width - 2 * MARGIN_PX, height: 10 };
  fillPill(context, '#55555A', track);
  fillPill(context, '#E5484D', { ...track, width: 380 });
  context.textAlign = 'center';
  drawText(context, 'You were never meant to see this.', {
    x: width / 2,
    y: track.y - 44,
    font: '38px',
    color: '#FFFFFF',
  });
}
