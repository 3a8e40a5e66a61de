import sharp, { type Sharp } from 'sharp';

import type { Pixels, Rectangle, Size } from '@/lib/detection/image';
import {
  drawBars,
  drawParagraph,
  drawPlayerControls,
  drawPostFooter,
  drawPostHeader,
  POST_HEADER_HEIGHT,
  THEMES,
  type Theme,
} from '@/scripts/screen/interfaceParts';
import { Random } from '@/scripts/screen/random';
import { PHONE_SCREEN, ScreenCanvas } from '@/scripts/screen/ScreenCanvas';

export const POST_SLOT: Rectangle = { x: 0, y: 503, width: 1080, height: 811 };

/** Draws overlapping shaded discs of all sizes, whose statistics resemble those of a photo. */
export function drawScene(
  seed: number,
  { width, height }: Size = { width: 800, height: 600 },
): Sharp {
  const random = new Random(seed);
  const drawColor = (): string => `rgb(${[0, 1, 2].map(() => random.drawInteger(10, 245)).join()})`;
  const gradients = Array.from(
    { length: 24 },
    (_, index) =>
      `<linearGradient id="g${index}" y2="1"><stop stop-color="${drawColor()}"/>` +
      `<stop offset="1" stop-color="${drawColor()}"/></linearGradient>`,
  );
  const discs = Array.from({ length: 600 }, (_, index) => {
    const centre = `cx="${random.drawInteger(0, width)}" cy="${random.drawInteger(0, height)}"`;
    const radius = width / (3 + index / 6);
    return `<circle ${centre} r="${radius}" fill="url(#g${index % gradients.length})"/>`;
  });
  const backdrop = '<rect width="100%" height="100%" fill="url(#g0)"/>';
  const elements = [...gradients, backdrop, ...discs].join('');
  return sharp(Buffer.from(`<svg width="${width}" height="${height}">${elements}</svg>`));
}

export function encodePng(image: Sharp): Promise<Buffer> {
  return image.png({ compressionLevel: 1 }).toBuffer();
}

/** Encodes a black sky, over nine tenths of the picture, above a dim strip of ground. */
export async function createNightPhoto(): Promise<Buffer> {
  const ground = await encodePng(
    drawScene(7, { width: 800, height: 70 }).removeAlpha().linear(0.2, 0),
  );
  return encodePng(sharp(ground).extend({ top: 530, background: '#000000' }));
}

interface PostOptions {
  theme?: Theme;
  slot?: Rectangle;
  cornerRadius?: number;
}

/** Draws a feed with one post, and leaves the post's slot empty. */
export function drawPost({
  theme = THEMES.light,
  slot = POST_SLOT,
}: PostOptions = {}): ScreenCanvas {
  const canvas = new ScreenCanvas(PHONE_SCREEN, theme.page);
  const { width } = PHONE_SCREEN;
  drawPostHeader(canvas, { x: 0, y: slot.y - POST_HEADER_HEIGHT }, theme);
  drawPostFooter(canvas, { x: 0, y: slot.y + slot.height, width, height: 240 }, theme);
  drawBars(canvas, theme);
  return canvas;
}

export function renderPost(picture: Uint8Array, options: PostOptions = {}): Promise<Pixels> {
  const canvas = drawPost(options);
  canvas.drawPicture(picture, options.slot ?? POST_SLOT, options.cornerRadius);
  return canvas.render();
}

/** Draws a feed whose player is black, as protected playback is captured, under its controls. */
export function drawProtectedPost(theme: Theme = THEMES.light): ScreenCanvas {
  const canvas = drawPost({ theme });
  canvas.drawSurface(POST_SLOT, '#000000');
  drawPlayerControls(canvas, POST_SLOT);
  return canvas;
}

export function renderTextPage(theme: Theme): Promise<Pixels> {
  const canvas = new ScreenCanvas(PHONE_SCREEN, theme.page);
  drawParagraph(canvas, { x: 32, y: 260, width: 1000, height: 1100 }, theme.text);
  drawBars(canvas, theme);
  return canvas.render();
}
