import type { ImageSource, Pixels, Rectangle, Size } from './image';
import type { NotApplicableReason, SignalKey, SignalScore } from './signalScore';

/** The engine is done with `image` when it requests the next frame; the producer releases it. */
export interface Frame {
  image: ImageSource;
  /** The part of `image` to score. */
  region: Rectangle;
  /** Indices into `CROP_POSITIONS`: all five for a still, one for a frame of moving content. */
  cropIndices: number[];
}

/** A small, frequent capture of one region of the screen, for the video signals. */
export interface VideoSample {
  pixels: Pixels;
  /** The screen region that `pixels` shows. */
  region: Rectangle;
  timestampMs: number;
}

export interface VideoSampler {
  /** Starts at the first `setSampleRegion` call and ends with the last counted frame. */
  samples: AsyncIterable<VideoSample>;
  /** Later samples show `region` of the screen, scaled to `outputSize`. */
  setSampleRegion(region: Rectangle, outputSize: Size): void;
}

export interface VideoInput {
  sampler: VideoSampler;
  contentRegion: Rectangle;
}

export interface ScoreOptions {
  /** The input of the three video signals, or the reason why they do not run. */
  video?: VideoInput | NotApplicableReason;
  abortSignal?: AbortSignal;
  /** Called when a signal starts on a crop. `cropNumber` counts from 1 within the frame. */
  onSignalStart?(signalKey: SignalKey, cropNumber: number): void;
}

export interface Engine {
  /** Identifies the models and fitted parameters that produce the scores. */
  readonly modelVersion: string;
  /** Loads the models once. Rejects with `EngineUnavailable`. */
  load(): Promise<void>;
  /** Resolves to the nine signals, in `SIGNAL_KEYS` order. */
  score(
    frames: AsyncIterable<Frame> | Iterable<Frame>,
    options?: ScoreOptions,
  ): Promise<SignalScore[]>;
}

export class EngineUnavailable extends Error {
  override name = 'EngineUnavailable';
}
