import type { ScreenSource } from '@/dev/fakes/FakeScreenCapture';
import { createNodeModelRuntime } from '@/scripts/node/nodeModelRuntime';
import { SharpImage } from '@/scripts/node/sharpImage';
import { createFaceVideo, FACE_VIDEO_SIZE } from '@/test/support/faceVideo';

import { Aborted } from '../../abort';
import type { VideoInput, VideoSample } from '../../Engine';
import { loadFaceModels, type FaceModels } from '../../face/faceModels';
import { getBounds, type Rectangle, type Size } from '../../image';
import { countBlinks } from '../blinks';
import { estimatePulse } from '../pulse';
import { MAX_SAMPLE_COUNT, recordVideoSeries } from '../recordVideoSeries';

const contentRegion = getBounds(FACE_VIDEO_SIZE);
/** As on the phone, a region change takes effect some samples after the request. */
const REGION_DELAY_MS = 150;

let models: FaceModels;
beforeAll(async () => {
  models = await loadFaceModels(createNodeModelRuntime(1));
});

function playVideo(screen: ScreenSource, durationMs: number) {
  const requests: { region: Rectangle; outputSize: Size; effectiveMs: number }[] = [];
  let timestampMs = -REGION_DELAY_MS;
  async function* generateSamples(): AsyncGenerator<VideoSample> {
    for (timestampMs = 0; timestampMs < durationMs; timestampMs += 50) {
      const [{ region, outputSize }] = requests
        .filter(({ effectiveMs }) => effectiveMs <= timestampMs)
        .slice(-1);
      const image = await screen.getImage(timestampMs);
      yield { pixels: await image.readRegion(region, outputSize), region, timestampMs };
    }
  }
  const video: VideoInput = {
    contentRegion,
    sampler: {
      samples: generateSamples(),
      setSampleRegion(region, outputSize) {
        requests.push({ region, outputSize, effectiveMs: timestampMs + REGION_DELAY_MS });
      },
    },
  };
  return { video, requests };
}

function hideBetween(screen: ScreenSource, startMs: number, endMs: number): ScreenSource {
  const data = new Uint8Array(4 * contentRegion.width * contentRegion.height).fill(255);
  return {
    getImage: async (ms) =>
      ms >= startMs && ms < endMs
        ? new SharpImage({ ...FACE_VIDEO_SIZE, data })
        : screen.getImage(ms),
  };
}

describe('recordVideoSeries', () => {
  it('recovers the pulse and the blinks of a moving face from its pixels', async () => {
    const script = { bpm: 96, blinkStartsMs: [900, 2600, 4400], panPx: 60 };
    const { video } = playVideo(await createFaceVideo(script), 6000);

    const { faces } = await recordVideoSeries(models, video);

    expect(Math.abs(estimatePulse(faces).bpm - script.bpm)).toBeLessThanOrEqual(5);
    expect(countBlinks(faces)).toBe(script.blinkStartsMs.length);
  });

  it('stops at MAX_SAMPLE_COUNT when the capture lasts longer', async () => {
    const whiteScreen = hideBetween(await createFaceVideo(), 0, Infinity);
    const { video } = playVideo(whiteScreen, 20_000);

    const { sampleCount } = await recordVideoSeries(models, video);

    expect(sampleCount).toBe(MAX_SAMPLE_COUNT);
  });

  it('follows a face inside the content with one detector run', async () => {
    const { video, requests } = playVideo(await createFaceVideo({ panPx: 75 }), 1500);
    const run = jest.fn(models.detector.run);

    const { faces } = await recordVideoSeries({ ...models, detector: { run } }, video);

    expect(run).toHaveBeenCalledTimes(1);
    expect(faces).toHaveLength(30);
    expect(requests.length).toBeGreaterThan(2);
    for (const { region } of requests.slice(1)) {
      expect(region.width).toBeLessThan(contentRegion.width);
      expect(Math.min(region.x, region.y)).toBeGreaterThanOrEqual(0);
      expect(region.x + region.width).toBeLessThanOrEqual(contentRegion.width);
    }
  });

  it('samples the whole content when the face is gone, and finds it again', async () => {
    const { video, requests } = playVideo(hideBetween(await createFaceVideo(), 300, 1300), 2200);

    const { faces } = await recordVideoSeries(models, video);

    expect(requests.filter(({ region }) => region === contentRegion)).toHaveLength(2);
    expect(faces.at(-1)?.timestampMs).toBe(2150);
  });

  it('measures nothing new on the repeats of a paused video', async () => {
    const screen = await createFaceVideo();
    const { video } = playVideo({ getImage: () => screen.getImage(0) }, 1000);

    const series = await recordVideoSeries(models, video);

    expect(series).toMatchObject({ sampleCount: 20, changedSampleCount: 0, textures: [] });
    expect(series.faces.length).toBeLessThanOrEqual(2);
  });

  it('rejects with Aborted at the first sample after an abort', async () => {
    const { video } = playVideo(await createFaceVideo(), 8000);
    const controller = new AbortController();
    const onSample = jest.fn(() => controller.abort());

    const series = recordVideoSeries(models, video, { abortSignal: controller.signal, onSample });

    await expect(series).rejects.toThrow(Aborted);
    expect(onSample).toHaveBeenCalledTimes(1);
  });
});
