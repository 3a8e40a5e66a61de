import type { VideoSampler } from '@/lib/detection/Engine';
import type { ImageSource, Rectangle } from '@/lib/detection/image';

/** Capture waits while this many delivered frames have not been released. */
export const MAX_UNRELEASED_FRAMES = 3;

export interface CaptureRequest {
  /** Uncounted frames that precede the counted ones, for finding the content region. */
  warmUpFrameCount: number;
  warmUpIntervalMs: number;
  frameCount: number;
  frameIntervalMs: number;
  /** The period of the video samples, or null for no samples. */
  sampleIntervalMs: number | null;
  /** Moves Askance to the background after consent, to capture the app behind it. */
  movesAppToBackground: boolean;
}

/** A static screen repeats its last frame on every tick of the capture timer. */
export interface CapturedFrame {
  /** The whole screen. The consumer releases it. */
  image: ImageSource;
  timestampMs: number;
  isWarmUp: boolean;
  /** The system bars and Askance's own overlay windows, in the pixels of `image`. */
  maskedRegions: Rectangle[];
}

export interface CaptureSession extends VideoSampler {
  /**
   * Yields the warm-up frames, then the counted ones. Throws `Aborted` after `stop` or a system
   * stop, and `ScanError('captureFailed')` on an error. `samples` just ends in those cases.
   */
  frames: AsyncIterable<CapturedFrame>;
  /** Ends the capture and releases the frames that were not delivered. Idempotent. */
  stop(): void;
}

export type CaptureConsent = { status: 'granted'; session: CaptureSession } | { status: 'refused' };

export interface ScreenCapture {
  /** Shows the system consent dialog. A new request resolves a pending one as refused. */
  requestSession(request: CaptureRequest): Promise<CaptureConsent>;
}
