import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';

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

/**
 * An ImageSource that owns a native bitmap. `release` recycles it, because Android's garbage
 * collector lets unreferenced bitmaps accumulate. Nothing here writes a file.
 */
export class BitmapImage implements ImageSource {
  readonly width: number;
  readonly height: number;
  private isReleased = false;
  private isDisplayed = false;
  private pendingCallCount = 0;

  /** `onDispose` runs once, after `release` and the last pending native call. */
  constructor(
    private readonly bitmap: BitmapRef,
    private readonly onDispose?: () => void,
  ) {
    this.width = bitmap.width;
    this.height = bitmap.height;
  }

  async extractRegion(region: Rectangle, outputSize: Size): Promise<ImageSource> {
    const { x: originX, y: originY, width, height } = region;
    const steps = planResizeSteps(region, outputSize);
    const coversImage = width === this.width && height === this.height;
    if (coversImage && steps.length > 0) return this.renderResized(steps);

    // The crop can be as large as this image, so it is rendered on its own in order to be recycled.
    const crop = await this.renderImage((context) =>
      context.crop({ originX, originY, width, height }),
    );
    if (steps.length === 0) return crop;
    return crop.renderResized(steps).finally(() => crop.release());
  }

  async readRegion(region: Rectangle, outputSize: Size): Promise<Pixels> {
    const { width, height } = outputSize;
    if (width === region.width && height === region.height) {
      const bounds = { x: region.x, y: region.y, width, height };
      const data = await this.callNative(() => bitmapPixelsModule.readPixels(this.bitmap, bounds));
      return { width, height, data };
    }
    const scaledImage = await this.extractRegion(region, outputSize);
    try {
      return await scaledImage.readRegion(getBounds(outputSize), outputSize);
    } finally {
      scaledImage.release();
    }
  }

  /** A view can draw the bitmap after `release`, so a displayed one is never recycled. */
  async getDisplaySource(): Promise<DisplaySource> {
    this.assertNotReleased();
    this.isDisplayed = true;
    return this.bitmap;
  }

  release(): void {
    if (this.isReleased) return;
    this.isReleased = true;
    this.disposeIfUnused();
  }

  private renderResized(steps: Size[]): Promise<BitmapImage> {
    return this.renderImage((context) => steps.forEach((size) => context.resize(size)));
  }

  private renderImage(transform: (context: ImageManipulatorContext) => void): Promise<BitmapImage> {
    return this.callNative(async () => {
      const context = ImageManipulator.manipulate(this.bitmap);
      try {
        transform(context);
        return new BitmapImage(await context.renderAsync());
      } finally {
        context.release();
      }
    });
  }

  /** Recycling a bitmap that another thread is reading aborts the process, so `call` defers it. */
  private async callNative<Result>(call: () => Promise<Result>): Promise<Result> {
    this.assertNotReleased();
    this.pendingCallCount++;
    try {
      return await call();
    } finally {
      this.pendingCallCount--;
      this.disposeIfUnused();
    }
  }

  private disposeIfUnused(): void {
    if (!this.isReleased || this.pendingCallCount > 0) return;
    if (!this.isDisplayed) bitmapPixelsModule.recycleBitmap(this.bitmap);
    this.bitmap.release();
    this.onDispose?.();
  }

  private assertNotReleased(): void {
    if (this.isReleased)
      throw new Error(`${this.width}x${this.height} image was used after release`);
  }
}

export const bitmapDecoder: ImageDecoder = {
  async decode(bytes) {
    return new BitmapImage(await bitmapPixelsModule.decode(bytes, MAX_DECODED_PIXEL_COUNT));
  },
};
