import sharp from 'sharp';

import { getBounds, type Pixels } from '@/lib/detection/image';
import { drawPlayerControls, THEMES } from '@/scripts/screen/interfaceParts';
import { PHONE_SCREEN, ScreenCanvas } from '@/scripts/screen/ScreenCanvas';
import {
  createNightPhoto,
  drawProtectedPost,
  drawScene,
  encodePng,
  renderPost,
  renderTextPage,
} from '@/test/support/mockScreens';
import { scanMockScreen } from '@/test/support/scanMockScreen';

const UNSCANNABLE_RECORD = {
  verdict: 'UNSCANNABLE',
  directionNote: 'This content blocks capture',
  pAi: null,
  confidence: null,
  signals: [],
};

function renderLandscapePlayer(): Promise<Pixels> {
  const canvas = new ScreenCanvas({ width: 2400, height: 1080 }, '#000000');
  drawPlayerControls(canvas, getBounds(canvas.size));
  return canvas.render();
}

async function renderPlayerAboveThumbnail(): Promise<Pixels> {
  const canvas = drawProtectedPost(THEMES.dark);
  canvas.drawPicture(await encodePng(drawScene(1)), { x: 32, y: 1700, width: 420, height: 236 });
  return canvas.render();
}

describe('protected playback', () => {
  it.each([
    ['a black screen', () => new ScreenCanvas(PHONE_SCREEN, '#000000').render()],
    ['a white screen', () => new ScreenCanvas(PHONE_SCREEN, '#FFFFFF').render()],
    ['a full-screen player with controls and subtitles', renderLandscapePlayer],
    ['a black player in a light feed', () => drawProtectedPost(THEMES.light).render()],
    ['a black player above a thumbnail in a dark feed', renderPlayerAboveThumbnail],
  ])('is UNSCANNABLE with no score for %s', async (_name, renderScreen) => {
    const screen = await renderScreen();

    const scan = await scanMockScreen(() => screen);

    expect(scan.savedRecords).toMatchObject([{ ...UNSCANNABLE_RECORD, framesAnalysed: 8 }]);
    expect(scan.progress.at(-1)).toMatchObject({ count: 8, total: 8 });
    expect(scan.scoredFrames).toEqual([]);
    expect(scan.unreleasedFrameCount).toBe(0);
  });

  it.each([
    [13, 'UNSCANNABLE'],
    [12, 'LEANS_AI'],
  ])('with the last %i of 16 frames black, the verdict is %s', async (blankCount, verdict) => {
    const picture = await renderPost(await encodePng(drawScene(1)));
    const blank = await drawProtectedPost().render();

    const scan = await scanMockScreen((index) => (index < 16 - blankCount ? picture : blank), {
      depth: 'STANDARD',
    });

    expect(scan.savedRecords).toMatchObject([{ verdict }]);
    expect(scan.lastItem?.thumbnail === null).toBe(verdict === 'UNSCANNABLE');
  });

  it('scores a video that fades in from black', async () => {
    const scene = await encodePng(drawScene(1).removeAlpha());
    const frames = await Promise.all(
      [0, 0.3, 1].map(async (gain) => renderPost(await encodePng(sharp(scene).linear(gain, 0)))),
    );

    const scan = await scanMockScreen((index) => frames[Math.min(2, Math.max(0, index - 3))]);

    expect(scan.savedRecords).toMatchObject([{ verdict: 'LEANS_AI' }]);
  });

  it('scores a night photo that is nine tenths black', async () => {
    const screen = await renderPost(await createNightPhoto());

    const scan = await scanMockScreen(() => screen);

    expect(scan.savedRecords).toMatchObject([{ verdict: 'LEANS_AI' }]);
  });

  it('scores a letterboxed picture that is smaller than its black bars', async () => {
    const canvas = new ScreenCanvas(PHONE_SCREEN, '#000000');
    const contentRegion = { x: 0, y: 973, width: 1080, height: 454 };
    canvas.drawPicture(await encodePng(drawScene(1)), contentRegion);
    const screen = await canvas.render();

    const scan = await scanMockScreen(() => screen);

    expect(scan.outcome).toMatchObject({ contentRegion, record: { verdict: 'LEANS_AI' } });
  });

  it.each(['light', 'dark', 'black'] as const)(
    'reports no picture, and saves no record, for a page of text in the %s theme',
    async (themeName) => {
      const screen = await renderTextPage(THEMES[themeName]);

      const scan = await scanMockScreen(() => screen);

      expect(scan.outcome).toMatchObject({ status: 'failed', errorCode: 'noPicture' });
      expect(scan.savedRecords).toEqual([]);
    },
  );
});
