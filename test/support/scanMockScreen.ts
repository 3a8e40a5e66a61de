import { FakeScreenCapture } from '@/dev/fakes/FakeScreenCapture';
import { createStubEngine } from '@/dev/fakes/stubEngine';
import type { Engine, Frame, ScoreOptions } from '@/lib/detection/Engine';
import type { Pixels, Rectangle } from '@/lib/detection/image';
import type { ScanProgress } from '@/lib/scan/analysis';
import type { Depth } from '@/lib/scan/depth';
import { ScanController } from '@/lib/scan/ScanController';
import type { ScanRecord } from '@/lib/scan/scanRecord';
import { sharpDecoder, SharpImage } from '@/scripts/node/sharpImage';

interface MockScanOptions {
  depth?: Depth;
  maskedRegions?: Rectangle[];
  /** Runs while the engine holds a frame. */
  onFrameScored?(controller: ScanController, scoredCount: number): void;
}

/**
 * Scans a scripted screen with a stub engine, and records what the engine was given.
 * `getPixels` receives the index of the counted frame, which is 0 during the warm-up too.
 */
export async function scanMockScreen(
  getPixels: (frameIndex: number) => Pixels,
  { depth = 'QUICK', maskedRegions = [], onFrameScored }: MockScanOptions = {},
) {
  const screenCapture: FakeScreenCapture = new FakeScreenCapture(
    {
      async getImage(timestampMs) {
        const { warmUpFrameCount, warmUpIntervalMs, frameIntervalMs } = screenCapture.requests[0];
        const countedMs = Math.max(0, timestampMs - warmUpFrameCount * warmUpIntervalMs);
        return new SharpImage(getPixels(Math.floor(countedMs / frameIntervalMs)));
      },
      getMaskedRegions: () => maskedRegions,
    },
    { consentMode: 'grant' },
  );

  const scoredFrames: Omit<Frame, 'image'>[] = [];
  const videoInputs: ScoreOptions['video'][] = [];
  async function* recordFrames(frames: AsyncIterable<Frame> | Iterable<Frame>) {
    for await (const frame of frames) {
      // Rejects if the image was released too early.
      await frame.image.readRegion({ ...frame.region, height: 1 }, { ...frame.region, height: 1 });
      scoredFrames.push({ region: frame.region, cropIndices: frame.cropIndices });
      onFrameScored?.(controller, scoredFrames.length);
      yield frame;
    }
  }
  const stubEngine = createStubEngine(0.65);
  const engine: Engine = {
    ...stubEngine,
    score(frames, options) {
      videoInputs.push(options?.video);
      return stubEngine.score(recordFrames(frames), options);
    },
  };

  const savedRecords: ScanRecord[] = [];
  const controller = new ScanController({
    engine,
    screenCapture,
    imageDecoder: sharpDecoder,
    createId: () => 'record',
    getDepth: () => depth,
    saveRecord: async (record) => savedRecords.push(record) > 0,
  });
  const progress: ScanProgress[] = [];
  controller.store.subscribe(({ scan }) => {
    if (scan.status === 'scanning') progress.push(scan.progress);
  });

  const outcome = await controller.scanScreen();
  const { lastItem } = controller.store.getState();
  const { unreleasedFrameCount } = screenCapture;
  return {
    outcome,
    savedRecords,
    lastItem,
    progress,
    scoredFrames,
    videoInputs,
    unreleasedFrameCount,
  };
}
