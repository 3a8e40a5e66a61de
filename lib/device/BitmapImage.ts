import { ImageManipulator } from 'expo-image-manipulator';

import {
  getBounds,
  type DisplaySource,
  type ImageDecoder,
  type ImageSource,
  type Pixels,
  type Rectangle,
  type Size,
} from '@/lib/detection/image';
import { planResizeSteps } from '@/lib/detection/resizePlan';
import { bitmapPixelsModule, type BitmapRef } from '@/modules/bitmap-pixels';

/** 68 MB as a bitmap. It admits 16-megapixel photos and 4096 x 4096 images at full resolution. */
export const MAX_DECODED_PIXEL_COUNT = 17_000_000;

/** An ImageSource over a native bitmap. Nothing here writes a file. */
export class BitmapImage implements ImageSource {
  readonly width: number;
  readonly height: number;
  private bitmap: BitmapRef | null;

  constructor(
    bitmap: BitmapRef,
    private readonly onRelease?: () => void,
  ) {
    this.width = bitmap.width;
    this.height = bitmap.height;
    this.bitmap = bitmap;
  }

  /** A no-op crop can share this image's bitmap, which is safe because no release recycles it. */
  async extractRegion(region: Rectangle, outputSize: Size): Promise<ImageSource> {
    const context = ImageManipulator.manipulate(this.getBitmap());
    try {
      const { x: originX, y: originY, width, height } = region;
      // Android copies a mutable bitmap even when the crop covers all of it.
      if (width !== this.width || height !== this.height) {
        context.crop({ originX, originY, width, height });
      }
      for (const size of planResizeSteps(region, outputSize)) context.resize(size);
      return new BitmapImage(await context.renderAsync());
    } finally {
      context.release();
    }
  }

  async readRegion(region: Rectangle, outputSize: Size): Promise<Pixels> {
    const { width, height } = outputSize;
    if (width === region.width && height === region.height) {
      const bounds = { x: region.x, y: region.y, width, height };
      return { width, height, data: await bitmapPixelsModule.readPixels(this.getBitmap(), bounds) };
    }
    const scaledImage = await this.extractRegion(region, outputSize);
    try {
      return await scaledImage.readRegion(getBounds(outputSize), outputSize);
    } finally {
      scaledImage.release();
    }
  }

  async getDisplaySource(): Promise<DisplaySource> {
    return this.getBitmap();
  }

  release(): void {
    if (!this.bitmap) return;
    this.bitmap.release();
    this.bitmap = null;
    this.onRelease?.();
  }

  private getBitmap(): BitmapRef {
    if (!this.bitmap) throw new Error(`${this.width}x${this.height} image was used after release`);
    return this.bitmap;
  }
}

export const bitmapDecoder: ImageDecoder = {
  async decode(bytes) {
    return new BitmapImage(await bitmapPixelsModule.decode(bytes, MAX_DECODED_PIXEL_COUNT));
  },
};
