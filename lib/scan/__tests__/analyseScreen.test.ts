import type { Pixels } from '@/lib/detection/image';
import { getIntersection } from '@/lib/detection/region/rectangles';
import { shiftCentre } from '@/scripts/screen/generateLayout';
import { drawPlayerControls } from '@/scripts/screen/interfaceParts';
import { ScreenCanvas } from '@/scripts/screen/ScreenCanvas';
import { drawPost, drawScene, encodePng, POST_SLOT, renderPost } from '@/test/support/mockScreens';
import { scanMockScreen } from '@/test/support/scanMockScreen';

import { createCaptureRequest } from '../analyseScreen';

const SCROLLED_SLOT = { ...POST_SLOT, y: POST_SLOT.y + 137 };

let scene: Buffer;
let post: Pixels;
let scrolledPost: Pixels;

function playVideo(frameIndex: number, screen = post, slot = POST_SLOT): Pixels {
  return shiftCentre(screen, slot, 8 * frameIndex);
}

beforeAll(async () => {
  scene = await encodePng(drawScene(1));
  post = await renderPost(scene);
  scrolledPost = await renderPost(scene, { slot: SCROLLED_SLOT });
});

describe('createCaptureRequest', () => {
  it.each([
    ['QUICK', 8, null],
    ['STANDARD', 16, null],
    ['DEEP', 32, 50],
  ] as const)('requests %s as %i frames at 4 fps', (depth, frameCount, sampleIntervalMs) => {
    expect(createCaptureRequest(depth)).toMatchObject({
      frameCount,
      frameIntervalMs: 250,
      sampleIntervalMs,
    });
  });
});

describe('analyseScreen', () => {
  it('scores the five crops of a static picture once, and counts every frame', async () => {
    const scan = await scanMockScreen(() => post);

    expect(scan.scoredFrames).toEqual([{ region: POST_SLOT, cropIndices: [0, 1, 2, 3, 4] }]);
    expect(scan.videoInputs).toEqual(['depthNotDeep']);
    expect(scan.savedRecords).toMatchObject([{ framesAnalysed: 8 }]);
    expect([...new Set(scan.progress.map(({ count }) => count))]).toEqual([
      0, 1, 2, 3, 4, 5, 6, 7, 8,
    ]);
    expect(scan.progress.at(-1)?.signalKey).toBe('primaryClassifier');
    expect(scan.unreleasedFrameCount).toBe(0);
  });

  it('uses the content region as the thumbnail', async () => {
    const scan = await scanMockScreen(() => post);

    expect(scan.lastItem?.thumbnail).toMatchObject({ width: 960, height: 721 });
  });

  it('gives each frame of a video one crop in rotation', async () => {
    const scan = await scanMockScreen(playVideo);

    const cropIndices = scan.scoredFrames.map((frame) => frame.cropIndices);
    expect(cropIndices).toEqual([[0], [1], [2], [3], [4], [0], [1], [2]]);
    expect(scan.unreleasedFrameCount).toBe(0);
  });

  it('covers the remaining crops when a video stops after two frames', async () => {
    const scan = await scanMockScreen((index) => playVideo(Math.min(1, index)));

    expect(scan.scoredFrames.map((frame) => frame.cropIndices)).toEqual([[0], [1], [2, 3, 4]]);
  });

  it('passes noMotion for a static picture at DEEP', async () => {
    const scan = await scanMockScreen(() => post, { depth: 'DEEP' });

    expect(scan.videoInputs).toEqual(['noMotion']);
  });

  it('passes the sampler at DEEP when a paused video resumes after 2 s', async () => {
    const resumedPost = playVideo(1);

    const scan = await scanMockScreen((index) => (index < 8 ? post : resumedPost), {
      depth: 'DEEP',
    });

    expect(scan.videoInputs).toMatchObject([{ sampler: {}, contentRegion: POST_SLOT }]);
  });

  it('keeps an animated masked region out of the crops and does not take it for motion', async () => {
    const pill = { x: 240, y: 470, width: 600, height: 130 };
    const screens = await Promise.all(
      ['#202020', '#F0A000'].map((color) => {
        const canvas = drawPost();
        canvas.drawPicture(scene, POST_SLOT);
        canvas.drawControl(pill, color);
        return canvas.render();
      }),
    );

    const scan = await scanMockScreen((index) => screens[index % 2], { maskedRegions: [pill] });

    expect(scan.scoredFrames).toHaveLength(1);
    expect(getIntersection(scan.scoredFrames[0].region, pill)).toBeNull();
  });

  it('does not take the scrolling of a static picture for motion', async () => {
    const scan = await scanMockScreen((index) => (index < 1 ? post : scrolledPost));

    expect(scan.scoredFrames).toEqual([{ region: POST_SLOT, cropIndices: [0, 1, 2, 3, 4] }]);
  });

  it('follows a video when the feed scrolls', async () => {
    const scan = await scanMockScreen((index) =>
      index < 4 ? playVideo(index) : playVideo(index, scrolledPost, SCROLLED_SLOT),
    );

    expect(scan.scoredFrames.map(({ region }) => region)).toEqual([
      ...Array(4).fill(POST_SLOT),
      ...Array(4).fill(SCROLLED_SLOT),
    ]);
  });

  it('does not score another picture that scrolls into view', async () => {
    const nextPost = await renderPost(await encodePng(drawScene(2)), { slot: SCROLLED_SLOT });

    const scan = await scanMockScreen((index) => (index < 5 ? playVideo(index) : nextPost));

    expect(scan.scoredFrames.map(({ region }) => region)).toEqual(Array(5).fill(POST_SLOT));
    expect(scan.savedRecords).toMatchObject([{ framesAnalysed: 8 }]);
  });

  it('follows a video when the screen rotates', async () => {
    const canvas = new ScreenCanvas({ width: 2400, height: 1080 }, '#000000');
    const slot = { x: 480, y: 0, width: 1440, height: 1080 };
    canvas.drawPicture(scene, slot);
    drawPlayerControls(canvas, slot);
    const landscape = await canvas.render();

    const scan = await scanMockScreen((index) =>
      index < 4 ? playVideo(index) : playVideo(index, landscape, slot),
    );

    expect(scan.scoredFrames.at(-1)?.region).toEqual(slot);
    expect(scan.unreleasedFrameCount).toBe(0);
  });

  it.each([1, 3])('releases every frame after Cancel at scored frame %i', async (cancelAtCount) => {
    const scan = await scanMockScreen(playVideo, {
      onFrameScored: (controller, count) => count === cancelAtCount && controller.cancel(),
    });

    expect(scan.outcome).toMatchObject({ status: 'cancelled' });
    expect(scan.savedRecords).toEqual([]);
    expect(scan.unreleasedFrameCount).toBe(0);
  });

  it('releases every frame when the engine fails', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);

    const scan = await scanMockScreen(playVideo, {
      onFrameScored: () => {
        throw new Error('inference failed');
      },
    });

    warn.mockRestore();
    expect(scan.outcome).toMatchObject({ status: 'failed', errorCode: 'unexpected' });
    expect(scan.unreleasedFrameCount).toBe(0);
  });
});
