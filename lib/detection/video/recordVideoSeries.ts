import { throwIfAborted } from '../abort';
import type { VideoInput, VideoSample } from '../Engine';
import type { FaceModels } from '../face/faceModels';
import type { Pixels, Rectangle } from '../image';
import { observeFace, type FaceObservation } from './faceObservation';
import { FaceTracker } from './FaceTracker';
import { buildPyramid, type Pyramid } from './opticalFlow';
import { followTextures, type TextureTrack } from './textureTracks';

/** Repeats are compared on every 13th pixel; a prime stride covers every column. */
const COMPARISON_STRIDE_BYTES = 4 * 13;
/** Optical flow is the costliest step, so it uses the first three of every five new frames. */
const FLOW_FRAME_COUNT = 3;
const FLOW_CYCLE_LENGTH = 5;
/** 8 s of samples. On a slow phone the capture lasts longer, and more would slow it further. */
export const MAX_SAMPLE_COUNT = 160;

/** The measurements that remain of a video once its samples are gone. */
export interface VideoSeries {
  sampleCount: number;
  /** Samples that differ from the preceding sample of the same region. */
  changedSampleCount: number;
  faces: FaceObservation[];
  /** The tracks of each frame that optical flow ran on. */
  textures: TextureTrack[][];
}

export interface RecordOptions {
  abortSignal?: AbortSignal;
  onSample?(sampleIndex: number, hasFace: boolean): void;
}

function isSameRectangle(first: Rectangle, second: Rectangle): boolean {
  return (['x', 'y', 'width', 'height'] as const).every((key) => first[key] === second[key]);
}

function hasSameGreen({ data: first }: Pixels, { data: second }: Pixels): boolean {
  for (let offset = 1; offset < first.length; offset += COMPARISON_STRIDE_BYTES) {
    if (first[offset] !== second[offset]) return false;
  }
  return true;
}

/** Consumes the samples as they arrive, and holds the pixels of at most four at a time. */
export async function recordVideoSeries(
  faceModels: FaceModels,
  video: VideoInput,
  { abortSignal, onSample }: RecordOptions = {},
): Promise<VideoSeries> {
  const series: VideoSeries = { sampleCount: 0, changedSampleCount: 0, faces: [], textures: [] };
  const tracker = new FaceTracker(faceModels, video);
  let previous: VideoSample | null = null;
  const pyramids: Pyramid[] = [];
  let cycleIndex = 0;

  async function addToFlow(pixels: Pixels): Promise<void> {
    if (cycleIndex < FLOW_FRAME_COUNT) pyramids[cycleIndex] = buildPyramid(pixels);
    if (cycleIndex === FLOW_FRAME_COUNT - 1) series.textures.push(followTextures(pyramids));
  }

  tracker.startSampling();
  for await (const sample of video.sampler.samples) {
    throwIfAborted(abortSignal);
    if (series.sampleCount === MAX_SAMPLE_COUNT) break;
    series.sampleCount++;
    if (previous && isSameRectangle(previous.region, sample.region)) {
      if (hasSameGreen(previous.pixels, sample.pixels)) {
        tracker.updateRegion(sample.timestampMs);
        continue;
      }
      series.changedSampleCount++;
      cycleIndex = (cycleIndex + 1) % FLOW_CYCLE_LENGTH;
    } else {
      cycleIndex = 0;
    }
    previous = sample;

    // The face model runs on native threads, so the optical flow runs meanwhile.
    const [face] = await Promise.all([tracker.trackFace(sample), addToFlow(sample.pixels)]);
    if (face) series.faces.push(observeFace(sample, face.landmarks));
    onSample?.(series.sampleCount - 1, face !== null);
  }
  throwIfAborted(abortSignal);
  return series;
}
