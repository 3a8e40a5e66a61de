import { ALL_CROP_INDICES, CROP_COUNT } from '@/lib/detection/crops';
import type { Frame, ScoreOptions } from '@/lib/detection/Engine';
import { measureQuality } from '@/lib/detection/quality/measureQuality';
import type { SignalKey } from '@/lib/detection/signalScore';

import { createThumbnail, type Analysis, type AnalysisContext } from './analysis';
import { DEPTH_PROFILES, type Depth } from './depth';
import { ScanError } from './ScanError';
import { PictureReader, type PictureFrame } from './screen/PictureReader';
import type { CaptureRequest, CaptureSession } from './ScreenCapture';

const WARM_UP_FRAME_COUNT = 3;
const WARM_UP_INTERVAL_MS = 100;
/** 20 fps, so that a late sample still leaves the 15 fps that a pulse and a blink need. */
const SAMPLE_INTERVAL_MS = 50;
const MIN_UNSCANNABLE_BLANK_SHARE = 0.8;
/**
 * The number of repeats after which a picture counts as static. DEEP waits 4 s, since the consent
 * dialog can pause a video and its three signals cannot start once scoring has begun.
 */
const MAX_REPEAT_COUNTS: Record<Depth, number> = { QUICK: 1, STANDARD: 2, DEEP: 16 };

export function createCaptureRequest(depth: Depth): Omit<CaptureRequest, 'movesAppToBackground'> {
  const { frameCount, durationMs } = DEPTH_PROFILES[depth];
  return {
    warmUpFrameCount: WARM_UP_FRAME_COUNT,
    warmUpIntervalMs: WARM_UP_INTERVAL_MS,
    frameCount,
    frameIntervalMs: durationMs / frameCount,
    sampleIntervalMs: depth === 'DEEP' ? SAMPLE_INTERVAL_MS : null,
  };
}

/**
 * Gives a static picture (`second` is null) all five crops at once, and each frame of a moving one
 * the next crop in rotation. The last frame covers the crops that the rotation did not reach.
 */
async function* assignCrops(
  reader: PictureReader,
  first: PictureFrame,
  second: PictureFrame | null,
): AsyncGenerator<Frame> {
  let cropCount = second ? 1 : CROP_COUNT;
  yield { ...first, cropIndices: ALL_CROP_INDICES.slice(0, cropCount) };

  let latest = first;
  for (let next = second ?? (await reader.readPicture()); next; next = await reader.readPicture()) {
    reader.releaseFrame(latest);
    latest = next;
    yield { ...latest, cropIndices: [cropCount++ % CROP_COUNT] };
  }
  if (cropCount < CROP_COUNT) yield { ...latest, cropIndices: ALL_CROP_INDICES.slice(cropCount) };
}

function isUnscannable({ frameCount, blankFrameCount }: PictureReader): boolean {
  return blankFrameCount / frameCount >= MIN_UNSCANNABLE_BLANK_SHARE;
}

async function analyseFrames(
  reader: PictureReader,
  depth: Depth,
  { engine, abortSignal }: AnalysisContext,
  onSignalStart: ScoreOptions['onSignalStart'],
): Promise<Analysis> {
  const first = await reader.readPicture();
  if (!first) {
    if (isUnscannable(reader)) return { kind: 'blank', framesAnalysed: reader.frameCount };
    throw new ScanError('noPicture', `none of ${reader.frameCount} frames shows a picture`);
  }

  const contentRegion = first.region;
  const qualityFlag = await measureQuality(first.image, contentRegion);
  const thumbnail = await createThumbnail(first.image, contentRegion);
  try {
    const second = await reader.readPicture(MAX_REPEAT_COUNTS[depth]);
    const videoInput = second && { sampler: reader.createSampler(), contentRegion: second.region };
    const video = depth === 'DEEP' ? (videoInput ?? 'noMotion') : 'depthNotDeep';
    const frames = assignCrops(reader, first, second);
    const signals = await engine.score(frames, { video, abortSignal, onSignalStart });

    const framesAnalysed = reader.frameCount;
    if (!isUnscannable(reader)) {
      return { kind: 'scored', framesAnalysed, signals, qualityFlag, contentRegion, thumbnail };
    }
    thumbnail.release();
    return { kind: 'blank', framesAnalysed };
  } catch (error) {
    thumbnail.release();
    throw error;
  }
}

/** Finds the picture on the screen and scores the frames of `session` as they arrive. */
export async function analyseScreen(
  session: CaptureSession,
  depth: Depth,
  context: AnalysisContext,
): Promise<Analysis> {
  const total = DEPTH_PROFILES[depth].frameCount;
  let signalKey: SignalKey | null = null;
  const reportProgress = (): void =>
    context.reportProgress({ unit: 'frames', count: reader.frameCount, total, signalKey });
  const reader = new PictureReader(session, context.abortSignal, reportProgress);
  try {
    return await analyseFrames(reader, depth, context, (startedKey) => {
      signalKey = startedKey;
      reportProgress();
    });
  } finally {
    reader.releaseAllFrames();
  }
}
