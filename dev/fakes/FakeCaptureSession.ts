import { Aborted } from '@/lib/detection/abort';
import type { VideoSample } from '@/lib/detection/Engine';
import type { ImageSource, Rectangle, Size } from '@/lib/detection/image';
import { ScanError } from '@/lib/scan/ScanError';
import {
  MAX_UNRELEASED_FRAMES,
  type CapturedFrame,
  type CaptureRequest,
  type CaptureSession,
} from '@/lib/scan/ScreenCapture';

export interface ScreenSource {
  /** Called when a session begins. */
  start?(): void;
  /**
   * Returns the whole screen as it was `timestampMs` after the first frame; the session releases
   * it. Frames and video samples each ask in increasing order, and the two sequences interleave.
   */
  getImage(timestampMs: number): Promise<ImageSource>;
  getMaskedRegions?(): Rectangle[];
  /** Paces the capture. Without it, every frame and sample is available immediately. */
  waitUntil?(timestampMs: number): Promise<void>;
}

function getFrameTimestampsMs(request: CaptureRequest): number[] {
  const { warmUpFrameCount, warmUpIntervalMs, frameCount, frameIntervalMs } = request;
  const warmUpMs = warmUpFrameCount * warmUpIntervalMs;
  return [
    ...Array.from({ length: warmUpFrameCount }, (_, index) => index * warmUpIntervalMs),
    ...Array.from({ length: frameCount }, (_, index) => warmUpMs + index * frameIntervalMs),
  ];
}

/** Captures on demand at scheduled timestamps, so a scan does not depend on the CPU's speed. */
export class FakeCaptureSession implements CaptureSession {
  readonly frames = this.generateFrames();
  readonly samples = this.generateSamples();

  private readonly unreleasedImages = new Set<ImageSource>();
  private readonly frameTimestampsMs: number[];
  private latestFrameTimestampMs = 0;
  private hasDeliveredAllFrames = false;
  private sampling: { region: Rectangle; outputSize: Size; startMs: number } | null = null;
  private endError: Error | null = null;
  private changeListeners: (() => void)[] = [];

  constructor(
    private readonly request: CaptureRequest,
    private readonly screen: ScreenSource,
    private readonly onEnd: () => void,
  ) {
    this.frameTimestampsMs = getFrameTimestampsMs(request);
    screen.start?.();
  }

  get unreleasedFrameCount(): number {
    return this.unreleasedImages.size;
  }

  setSampleRegion(region: Rectangle, outputSize: Size): void {
    const startMs = this.sampling?.startMs ?? this.latestFrameTimestampMs;
    this.sampling = { region, outputSize, startMs };
    this.notifyChange();
  }

  stop(): void {
    this.end(new Aborted('the capture session was stopped'));
  }

  fail(): void {
    this.end(new ScanError('captureFailed', 'the capture session failed'));
  }

  private end(error: Error): void {
    if (this.endError) return;
    this.endError = error;
    this.notifyChange();
    this.onEnd();
  }

  private notifyChange(): void {
    this.changeListeners.splice(0).forEach((listener) => listener());
  }

  /** Resolves when `isMet` returns true or the session ends. */
  private async waitForCondition(isMet: () => boolean): Promise<void> {
    while (!this.endError && !isMet()) {
      await new Promise<void>((resolve) => this.changeListeners.push(resolve));
    }
  }

  /** Resolves to null when the session ends first. */
  private async captureScreen(timestampMs: number): Promise<ImageSource | null> {
    let isDue = !this.screen.waitUntil;
    void this.screen.waitUntil?.(timestampMs).then(() => {
      isDue = true;
      this.notifyChange();
    });
    await this.waitForCondition(() => isDue);
    if (this.endError) return null;

    const image = await this.screen.getImage(timestampMs);
    if (!this.endError) return image;
    image.release();
    return null;
  }

  private trackRelease(image: ImageSource): ImageSource {
    const trackedImage: ImageSource = {
      width: image.width,
      height: image.height,
      extractRegion: (region, outputSize) => image.extractRegion(region, outputSize),
      readRegion: (region, outputSize) => image.readRegion(region, outputSize),
      getDisplaySource: () => image.getDisplaySource(),
      release: () => {
        if (!this.unreleasedImages.delete(trackedImage)) return;
        image.release();
        this.notifyChange();
      },
    };
    this.unreleasedImages.add(trackedImage);
    return trackedImage;
  }

  private async *generateFrames(): AsyncGenerator<CapturedFrame> {
    for (const [index, timestampMs] of this.frameTimestampsMs.entries()) {
      await this.waitForCondition(() => this.unreleasedFrameCount < MAX_UNRELEASED_FRAMES);
      const image = await this.captureScreen(timestampMs);
      if (!image) throw this.endError;

      this.latestFrameTimestampMs = timestampMs;
      this.hasDeliveredAllFrames = index === this.frameTimestampsMs.length - 1;
      this.notifyChange();
      yield {
        image: this.trackRelease(image),
        timestampMs,
        isWarmUp: index < this.request.warmUpFrameCount,
        maskedRegions: this.screen.getMaskedRegions?.() ?? [],
      };
    }
  }

  private async *generateSamples(): AsyncGenerator<VideoSample> {
    const { sampleIntervalMs } = this.request;
    if (sampleIntervalMs === null) return;
    await this.waitForCondition(() => this.sampling !== null || this.hasDeliveredAllFrames);
    if (!this.sampling) return;

    const { startMs } = this.sampling;
    const endMs = Math.max(...this.frameTimestampsMs);
    for (let timestampMs = startMs; timestampMs <= endMs; timestampMs += sampleIntervalMs) {
      const image = await this.captureScreen(timestampMs);
      if (!image) return;
      const { region, outputSize } = this.sampling;
      const pixels = await image.readRegion(region, outputSize).finally(() => image.release());
      yield { pixels, region, timestampMs };
    }
  }
}
