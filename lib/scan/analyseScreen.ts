import { CROP_COUNT } from '@/lib/detection/crops';
import type { Frame } from '@/lib/detection/Engine';
import { getBounds } from '@/lib/detection/image';
import { measureQuality } from '@/lib/detection/quality/measureQuality';

import { createThumbnail, type Analysis, type AnalysisContext } from './analysis';
import { DEPTH_PROFILES, type Depth } from './depth';
import { ScanError } from './ScanError';
import type { CaptureRequest, CaptureSession } from './ScreenCapture';

const WARM_UP_FRAME_COUNT = 3;
const WARM_UP_INTERVAL_MS = 150;
const SAMPLE_INTERVAL_MS = 50;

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

/** Scores the frames of `session` as they arrive. */
export async function analyseScreen(
  session: CaptureSession,
  depth: Depth,
  { engine, abortSignal, reportProgress }: AnalysisContext,
): Promise<Analysis> {
  const total = DEPTH_PROFILES[depth].frameCount;
  const iterator = session.frames[Symbol.asyncIterator]();
  const first = await iterator.next();
  if (first.done) throw new ScanError('captureFailed', 'session.frames yielded no frame');
  const contentRegion = getBounds(first.value.image);
  const qualityFlag = await measureQuality(first.value.image, contentRegion);
  const thumbnail = await createThumbnail(first.value.image, contentRegion);
  first.value.image.release();

  let count = 0;
  async function* selectFrames(): AsyncGenerator<Frame> {
    for await (const { image, isWarmUp } of { [Symbol.asyncIterator]: () => iterator }) {
      try {
        if (!isWarmUp) yield { image, region: contentRegion, cropIndices: [count++ % CROP_COUNT] };
      } finally {
        image.release();
      }
    }
  }
  try {
    const signals = await engine.score(selectFrames(), {
      abortSignal,
      video: depth === 'DEEP' ? { sampler: session, contentRegion } : 'depthNotDeep',
      onSignalStart: (signalKey) => reportProgress({ unit: 'frames', count, total, signalKey }),
    });
    return { kind: 'scored', framesAnalysed: count, signals, qualityFlag, contentRegion, thumbnail };
  } catch (error) {
    thumbnail.release();
    throw error;
  }
}
