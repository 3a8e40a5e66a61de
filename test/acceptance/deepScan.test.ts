import type { ScreenSource } from '@/dev/fakes/FakeScreenCapture';
import { createEngine } from '@/lib/detection/createEngine';
import { SIGNAL_KEYS, VIDEO_SIGNAL_KEYS } from '@/lib/detection/signalScore';
import type { ScanProgress } from '@/lib/scan/analysis';
import { createNodeModelRuntime } from '@/scripts/node/nodeModelRuntime';
import { createFaceVideo } from '@/test/support/faceVideo';
import { launchServices } from '@/test/support/launchServices';

// A scan runs the real models on 32 frames and about 160 samples.
jest.setTimeout(180_000);

const engine = createEngine(createNodeModelRuntime());

async function scanAtDeep(screen: ScreenSource) {
  const { services, screenCapture } = await launchServices({ engine });
  await services.settings.update({ defaultDepth: 'DEEP' });
  screenCapture.screen = screen;
  screenCapture.consentMode = 'grant';
  const progress: ScanProgress[] = [];
  services.scan.store.subscribe(({ scan }) => {
    if (scan.status === 'scanning') progress.push(scan.progress);
  });

  const outcome = await services.scan.scanScreen();

  if (outcome?.status !== 'completed') throw new Error(`outcome is ${JSON.stringify(outcome)}`);
  return { record: outcome.record, progress, screenCapture };
}

describe('DEEP screen scan', () => {
  it('counts to 32/32 on a face video and scores rPPG, optical flow and blink', async () => {
    const screen = await createFaceVideo({ blinkStartsMs: [1500, 4200, 6900] });

    const { record, progress, screenCapture } = await scanAtDeep(screen);

    expect(progress.at(-1)).toMatchObject({ unit: 'frames', count: 32, total: 32 });
    expect(progress.map(({ signalKey }) => signalKey)).toEqual(
      expect.arrayContaining([...VIDEO_SIGNAL_KEYS]),
    );
    expect(record).toMatchObject({ depth: 'DEEP', framesAnalysed: 32 });
    expect(record.signals).toMatchObject(
      SIGNAL_KEYS.map((key) => ({ key, applicable: true, score: expect.any(Number) })),
    );
    expect(screenCapture.unreleasedFrameCount).toBe(0);
  });

  it('scores optical flow but neither rPPG nor blink on a video without a face', async () => {
    const screen = await createFaceVideo({ excludesFace: true });

    const { record } = await scanAtDeep(screen);

    expect(record.signals.slice(-3)).toMatchObject([
      { key: 'rppgHeartbeat', score: null, notApplicableReason: 'noFace' },
      { key: 'textureOpticalFlow', score: expect.any(Number) },
      { key: 'blinkRate', score: null, notApplicableReason: 'noFace' },
    ]);
  });

  it('reports no motion for the three video signals when the video is paused', async () => {
    const video = await createFaceVideo();

    const { record } = await scanAtDeep({ getImage: () => video.getImage(0) });

    expect(record.signals.slice(-3)).toMatchObject(
      VIDEO_SIGNAL_KEYS.map((key) => ({ key, score: null, notApplicableReason: 'noMotion' })),
    );
  });
});
