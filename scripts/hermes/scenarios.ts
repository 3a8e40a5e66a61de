/** The scans that run on both Node and Hermes. Nothing here may depend on either host. */
import { FakeCaptureSession } from '@/dev/fakes/FakeCaptureSession';
import { createEngine } from '@/lib/detection/createEngine';
import type { ImageSource, Pixels } from '@/lib/detection/image';
import type { ModelRuntime } from '@/lib/detection/modelRuntime';
import { analyseScreen, createCaptureRequest } from '@/lib/scan/analyseScreen';
import { createRecord } from '@/lib/scan/createRecord';
import type { Depth } from '@/lib/scan/depth';
import type { ScanRecord } from '@/lib/scan/scanRecord';
import { SyntheticImages } from '@/test/support/SyntheticImages';

const VIDEO_SIZE = { width: 360, height: 360 };
const PAN_PX = 30;

/** Scans a static feed at QUICK, and a camera pan over `portrait` at DEEP. */
export async function runScenarios(runtime: ModelRuntime, portrait: Pixels): Promise<ScanRecord[]> {
  const engine = createEngine(runtime);
  const images = new SyntheticImages();

  async function scanScreen(
    depth: Depth,
    getImage: (timestampMs: number) => Promise<ImageSource>,
  ): Promise<ScanRecord> {
    const request = { ...createCaptureRequest(depth), movesAppToBackground: false };
    const session = new FakeCaptureSession(request, { getImage }, () => {});
    // AbortController is React Native's, not the VM's.
    const abortSignal = { aborted: false } as AbortSignal;
    const analysis = await analyseScreen(session, depth, {
      engine,
      abortSignal,
      reportProgress() {},
    });
    const { modelVersion } = engine;
    return createRecord(
      { id: depth, createdAt: '', source: 'screen', depth, durationMs: 0, modelVersion },
      analysis,
    );
  }

  return [
    await scanScreen('QUICK', async () => images.create('feed')),
    await scanScreen('DEEP', (timestampMs) => {
      const x = Math.round(PAN_PX * (2 + Math.sin(timestampMs / 900)));
      return images.wrapPixels(portrait).extractRegion({ x, y: 0, ...VIDEO_SIZE }, VIDEO_SIZE);
    }),
  ];
}
