import sharp, { type OverlayOptions } from 'sharp';

import type { Pixels, Point, Rectangle, Size } from '@/lib/detection/image';
import { renderPixels } from '@/scripts/node/sharpImage';

export const PHONE_SCREEN: Size = { width: 1080, height: 2400 };

interface PictureLayer {
  bytes: Uint8Array;
  rectangle: Rectangle;
  cornerRadius: number;
}

function createSvg({ width, height }: Size, elements: string[]): Buffer {
  const attributes = `xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"`;
  return Buffer.from(`<svg ${attributes}>${elements.join('')}</svg>`);
}

/** Scales and crops an encoded image to cover `rectangle`. */
export async function renderPicture({
  bytes,
  rectangle,
  cornerRadius,
}: PictureLayer): Promise<Pixels> {
  const { width, height } = rectangle;
  const picture = sharp(bytes, { autoOrient: true })
    .flatten({ background: '#FFFFFF' })
    .toColourspace('srgb')
    .resize(width, height, { kernel: 'linear' });
  if (cornerRadius === 0) return renderPixels(picture);
  const outline = `<rect width="${width}" height="${height}" rx="${cornerRadius}"/>`;
  return renderPixels(
    picture.composite([{ input: createSvg(rectangle, [outline]), blend: 'dest-in' }]),
  );
}

/** Draws a mock screen in three layers: surfaces, then pictures, then text and controls. */
export class ScreenCanvas {
  private readonly surfaces: string[] = [];
  private readonly pictures: PictureLayer[] = [];
  private readonly controls: string[] = [];

  constructor(
    readonly size: Size,
    backgroundColor: string,
  ) {
    this.drawSurface({ x: 0, y: 0, ...size }, backgroundColor);
  }

  drawSurface({ x, y, width, height }: Rectangle, fill: string, cornerRadius = 0): void {
    this.surfaces.push(
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${fill}"/>`,
    );
  }

  /** Covers the surfaces drawn so far with a faint line pattern, like a chat's wallpaper. */
  drawWallpaper(strokeColor: string): void {
    this.surfaces.push(
      `<pattern id="wallpaper" width="131" height="113" patternUnits="userSpaceOnUse">
        <path d="M8 20q30-25 45 12t40-18M15 60l30 40h-38zM70 55h45v48h-45zM60 0v12M122 8v40"
          fill="none" stroke="${strokeColor}" stroke-width="4"/>
      </pattern>`,
    );
    this.drawSurface({ x: 0, y: 0, ...this.size }, 'url(#wallpaper)');
  }

  /** Scales and crops the encoded image `bytes` to cover `rectangle`, which must be on screen. */
  drawPicture(bytes: Uint8Array, rectangle: Rectangle, cornerRadius = 0): void {
    this.pictures.push({ bytes, rectangle, cornerRadius });
  }

  /** `origin` is the left end of the baseline. `text` is not escaped. */
  drawText(text: string, origin: Point, fontSize: number, fill: string): void {
    this.controls.push(
      `<text x="${origin.x}" y="${origin.y}" font-family="Liberation Sans, sans-serif" font-size="${fontSize}" fill="${fill}">${text}</text>`,
    );
  }

  drawControl({ x, y, width, height }: Rectangle, fill: string, cornerRadius = 0): void {
    this.controls.push(
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${fill}"/>`,
    );
  }

  drawIcon({ x, y }: Point, color: string, radius = 26): void {
    this.controls.push(
      `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${color}" stroke-width="6"/>`,
      `<path d="M${x - radius / 3} ${y - radius / 2}v${radius}l${radius * 0.9} ${-radius / 2}z" fill="${color}"/>`,
    );
  }

  async render(): Promise<Pixels> {
    const layers: OverlayOptions[] = [];
    for (const picture of this.pictures) {
      const { data, width, height } = await renderPicture(picture);
      const { x: left, y: top } = picture.rectangle;
      layers.push({ input: Buffer.from(data), raw: { width, height, channels: 4 }, left, top });
    }
    layers.push({ input: createSvg(this.size, this.controls) });
    return renderPixels(sharp(createSvg(this.size, this.surfaces)).composite(layers));
  }
}
