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

export type CanvasContext = OffscreenCanvasRenderingContext2D;

export function createCanvasContext({ width, height }: Size): CanvasContext {
  // `willReadFrequently` selects the software renderer, whose output is the same on every GPU.
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`cannot allocate a ${width}x${height} canvas`);
  return context;
}

/** The default smoothing quality is bilinear without antialiasing, as on Android. */
function drawRegion(source: CanvasContext, region: Rectangle, size: Size): CanvasContext {
  const context = createCanvasContext(size);
  const { x, y, width, height } = region;
  context.drawImage(source.canvas, x, y, width, height, 0, 0, size.width, size.height);
  return context;
}

export class CanvasImage implements ImageSource {
  readonly width: number;
  readonly height: number;
  private context: CanvasContext | null;
  private readonly objectUrls: string[] = [];

  constructor(context: CanvasContext) {
    this.width = context.canvas.width;
    this.height = context.canvas.height;
    this.context = context;
  }

  async extractRegion(region: Rectangle, outputSize: Size): Promise<ImageSource> {
    return new CanvasImage(this.renderRegion(region, outputSize));
  }

  async readRegion(region: Rectangle, outputSize: Size): Promise<Pixels> {
    const { width, height } = outputSize;
    const { data } = this.renderRegion(region, outputSize).getImageData(0, 0, width, height);
    return { data: new Uint8Array(data.buffer), width, height };
  }

  async getDisplaySource(): Promise<DisplaySource> {
    const blob = await this.getContext().canvas.convertToBlob({ type: 'image/jpeg' });
    const uri = URL.createObjectURL(blob);
    this.objectUrls.push(uri);
    return { uri };
  }

  release(): void {
    this.objectUrls.splice(0).forEach((uri) => URL.revokeObjectURL(uri));
    // A zero width frees the bitmap without waiting for garbage collection.
    if (this.context) this.context.canvas.width = 0;
    this.context = null;
  }

  private renderRegion(region: Rectangle, outputSize: Size): CanvasContext {
    return planResizeSteps(region, outputSize).reduce(
      (context, size) => drawRegion(context, getBounds(context.canvas), size),
      drawRegion(this.getContext(), region, region),
    );
  }

  private getContext(): CanvasContext {
    if (!this.context) throw new Error(`${this.width}x${this.height} image was used after release`);
    return this.context;
  }
}

export const canvasDecoder: ImageDecoder = {
  async decode(bytes) {
    const bitmap = await createImageBitmap(new Blob([bytes.slice()]));
    const context = createCanvasContext(bitmap);
    context.fillStyle = '#FFFFFF';
    context.fillRect(0, 0, bitmap.width, bitmap.height);
    context.drawImage(bitmap, 0, 0);
    bitmap.close();
    return new CanvasImage(context);
  },
};
