import sharp, { type Sharp } from 'sharp';

import type {
  DisplaySource,
  ImageDecoder,
  ImageSource,
  Pixels,
  Rectangle,
  Size,
} from '@/lib/detection/image';

import { resizeRegion } from './resizeRegion';

export function openPixels({ data, width, height }: Pixels): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } });
}

export async function renderPixels(pipeline: Sharp): Promise<Pixels> {
  const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return {
    data: new Uint8Array(data.buffer, data.byteOffset, data.length),
    width: info.width,
    height: info.height,
  };
}

export class SharpImage implements ImageSource {
  readonly width: number;
  readonly height: number;
  private pixels: Pixels | null;

  constructor(
    pixels: Pixels,
    private readonly onRelease?: () => void,
  ) {
    this.width = pixels.width;
    this.height = pixels.height;
    this.pixels = pixels;
  }

  async extractRegion(region: Rectangle, outputSize: Size): Promise<ImageSource> {
    return new SharpImage(await this.readRegion(region, outputSize));
  }

  async readRegion(region: Rectangle, outputSize: Size): Promise<Pixels> {
    return resizeRegion(this.getPixels(), region, outputSize);
  }

  async getDisplaySource(): Promise<DisplaySource> {
    const jpeg = await openPixels(this.getPixels()).jpeg({ optimiseCoding: false }).toBuffer();
    return { uri: `data:image/jpeg;base64,${jpeg.toString('base64')}` };
  }

  release(): void {
    if (this.pixels) this.onRelease?.();
    this.pixels = null;
  }

  private getPixels(): Pixels {
    if (!this.pixels) throw new Error(`${this.width}x${this.height} image was used after release`);
    return this.pixels;
  }
}

export const sharpDecoder: ImageDecoder = {
  async decode(bytes) {
    const pipeline = sharp(bytes, { autoOrient: true, failOn: 'truncated' })
      .flatten({ background: '#FFFFFF' })
      .toColourspace('srgb');
    return new SharpImage(await renderPixels(pipeline));
  },
};
