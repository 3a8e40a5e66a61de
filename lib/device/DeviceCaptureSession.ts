import { Aborted } from '@/lib/detection/abort';
import type { VideoSample } from '@/lib/detection/Engine';
import type { Rectangle, Size } from '@/lib/detection/image';
import { planResizeSteps } from '@/lib/detection/resizePlan';
import type { CapturedFrame, CaptureSession } from '@/lib/scan/ScreenCapture';
import { screenCaptureModule, type FrameEvent, type SampleEvent } from '@/modules/screen-capture';

import { AsyncQueue } from './AsyncQueue';
import { BitmapImage } from './BitmapImage';

/** About 10 s of samples. They have no backpressure, so this bounds their memory. */
export const MAX_QUEUED_SAMPLES = 160;

/** The frames and samples of one native capture session, as async iterables. */
export class DeviceCaptureSession implements CaptureSession {
  readonly frames = new AsyncQueue<CapturedFrame>();
  readonly samples = new AsyncQueue<VideoSample>(MAX_QUEUED_SAMPLES);
  private isStopped = false;

  constructor(readonly id: number) {}

  setSampleRegion({ x, y, width, height }: Rectangle, outputSize: Size): void {
    const region = { x, y, width, height };
    screenCaptureModule.setSampleRegion(this.id, region, planResizeSteps(region, outputSize));
  }

  stop(): void {
    this.abort(new Aborted(`capture session ${this.id} was stopped`));
  }

  addFrame({ bitmap, timestampMs, isWarmUp, maskedRegions }: FrameEvent): void {
    const image = new BitmapImage(bitmap, () => screenCaptureModule.acknowledgeFrame(this.id));
    if (this.isStopped) image.release();
    else this.frames.push({ image, timestampMs, isWarmUp, maskedRegions });
  }

  addSample({ data, width, height, region, timestampMs }: SampleEvent): void {
    if (this.isStopped) return;
    this.samples.push({ pixels: { data, width, height }, region, timestampMs });
  }

  /** The last frame has been captured. The foreground service runs on until `stop`. */
  complete(): void {
    this.frames.close();
    this.samples.close();
  }

  /** Makes `frames` throw `error`. Only the first call has an effect. */
  abort(error: Error): void {
    if (this.isStopped) return;
    this.isStopped = true;
    screenCaptureModule.stopSession(this.id);
    this.samples.abort();
    for (const frame of this.frames.abort(error)) frame.image.release();
  }
}
