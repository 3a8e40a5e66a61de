import { throwIfAborted } from '@/lib/detection/abort';
import type { VideoSample, VideoSampler } from '@/lib/detection/Engine';
import type { ImageSource, Rectangle } from '@/lib/detection/image';
import { ContentTracker } from '@/lib/detection/region/ContentTracker';

import type { CapturedFrame, CaptureSession } from '../ScreenCapture';

/** A frame that shows the picture with content that no earlier frame had. */
export interface PictureFrame {
  image: ImageSource;
  region: Rectangle;
}

/** Reads a capture session, counts its frames and hands out those that add evidence. */
export class PictureReader {
  frameCount = 0;
  blankFrameCount = 0;

  private readonly tracker = new ContentTracker();
  private readonly frames: AsyncIterator<CapturedFrame>;
  private readonly heldImages = new Set<ImageSource>();
  private lastUndisplacedTimestampMs = 0;

  constructor(
    private readonly session: CaptureSession,
    private readonly abortSignal: AbortSignal,
    private readonly onFrameCounted: () => void,
  ) {
    this.frames = session.frames[Symbol.asyncIterator]();
  }

  /**
   * Resolves to the next frame with new content, which stays valid until `releaseFrame`, or to null
   * at the end of the capture or after `maxSkippedCount` counted frames without any.
   */
  async readPicture(maxSkippedCount = Infinity): Promise<PictureFrame | null> {
    const maxFrameCount = this.frameCount + maxSkippedCount;
    while (this.frameCount < maxFrameCount) {
      const { done, value: frame } = await this.frames.next();
      if (done) break;
      this.heldImages.add(frame.image);
      throwIfAborted(this.abortSignal);
      const region = await this.inspectFrame(frame);
      if (region) return { image: frame.image, region };
      this.releaseFrame(frame);
    }
    return null;
  }

  releaseFrame({ image }: { image: ImageSource }): void {
    if (this.heldImages.delete(image)) image.release();
  }

  releaseAllFrames(): void {
    this.heldImages.forEach((image) => this.releaseFrame({ image }));
  }

  /** The session's samples up to a scroll or a rotation, after which they show something else. */
  createSampler(): VideoSampler {
    return {
      samples: this.generateUndisplacedSamples(),
      setSampleRegion: (region, outputSize) => this.session.setSampleRegion(region, outputSize),
    };
  }

  private async *generateUndisplacedSamples(): AsyncGenerator<VideoSample> {
    for await (const sample of this.session.samples) {
      if (this.tracker.isDisplaced && sample.timestampMs > this.lastUndisplacedTimestampMs) return;
      yield sample;
    }
  }

  /** Resolves to the region to score, or to null if `frame` adds no evidence. */
  private async inspectFrame(frame: CapturedFrame): Promise<Rectangle | null> {
    if (frame.isWarmUp) {
      await this.tracker.addPreview(frame);
      return null;
    }
    this.frameCount++;
    this.onFrameCounted();
    const observation = await this.tracker.observeFrame(frame);
    if (!this.tracker.isDisplaced) this.lastUndisplacedTimestampMs = frame.timestampMs;
    if (observation.kind === 'blank') this.blankFrameCount++;
    return observation.kind === 'new' ? observation.region : null;
  }
}
