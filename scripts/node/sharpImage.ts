import sharp, { type Sharp } from 'sharp';

import type {
  DisplaySource,
  ImageDecoder,
  ImageSource,
  Pixels,
  Rectangle,
  Size,
} from '@/lib/detection/image';
import { planResizeSteps } from '@/lib/detection/resizePlan';

/** Maps pixel centres onto each other, as Android and canvas do. */
const PIXEL_CENTRE_OFFSETS = { idx: 0.5, idy: 0.5, odx: -0.5, ody: -0.5 };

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

/**
 * sharp's `resize` antialiases a reduction and the phone does not, so reductions use `affine`.
 * The input is rendered without alpha first, which halves the cost of the transform.
 */
async function resizeBilinear(input: Sharp, { width, height }: Size): Promise<Sharp> {
  const { data, info } = await input.removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const pipeline = sharp(data, { raw: { width: info.width, height: info.height, channels: 3 } });
  return width <= info.width && height <= info.height
    ? pipeline.affine([width / info.width, 0, 0, height / info.height], {
        interpolator: 'bilinear',
        ...PIXEL_CENTRE_OFFSETS,
      })
    : pipeline.resize(width, height, { kernel: 'linear', fit: 'fill' });
}

export class SharpImage implements ImageSource {
  readonly width: number;
  readonly height: number;
  private pixels: Pixels | null;

  constructor(pixels: Pixels) {
    this.width = pixels.width;
    this.height = pixels.height;
    this.pixels = pixels;
  }

  async extractRegion(region: Rectangle, outputSize: Size): Promise<ImageSource> {
    return new SharpImage(await this.readRegion(region, outputSize));
  }

  async readRegion(region: Rectangle, outputSize: Size): Promise<Pixels> {
    const { x: left, y: top, width, height } = region;
    let pipeline = this.open().extract({ left, top, width, height });
    for (const size of planResizeSteps(region, outputSize)) {
      pipeline = await resizeBilinear(pipeline, size);
    }
    return renderPixels(pipeline);
  }

  async getDisplaySource(): Promise<DisplaySource> {
    const jpeg = await this.open().jpeg({ optimiseCoding: false }).toBuffer();
    return { uri: `data:image/jpeg;base64,${jpeg.toString('base64')}` };
  }

  release(): void {
    this.pixels = null;
  }

  private open(): Sharp {
    if (!this.pixels) throw new Error(`${this.width}x${this.height} image was used after release`);
    return openPixels(this.pixels);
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
