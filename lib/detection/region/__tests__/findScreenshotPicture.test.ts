import type { Sharp } from 'sharp';

import { openPixels, sharpDecoder, SharpImage } from '@/scripts/node/sharpImage';
import { drawPostFooter, drawPostHeader, THEMES } from '@/scripts/screen/interfaceParts';
import { ScreenCanvas } from '@/scripts/screen/ScreenCanvas';
import {
  drawScene,
  encodePng,
  POST_SLOT,
  renderPost,
  renderTextPage,
} from '@/test/support/mockScreens';

import { findScreenshotPicture } from '../findScreenshotPicture';
import { getIntersectionOverUnion } from '../rectangles';

let scene: Buffer;

async function drawPoster(height: number): Promise<Sharp> {
  const canvas = new ScreenCanvas({ width: 1080, height }, '#FFFFFF');
  canvas.drawText('WHEN THE BUILD', { x: 60, y: 130 }, 110, '#000000');
  canvas.drawPicture(scene, { x: 0, y: 200, width: 1080, height: height - 400 });
  canvas.drawText('FINALLY PASSES', { x: 60, y: height - 60 }, 110, '#000000');
  return openPixels(await canvas.render());
}

beforeAll(async () => {
  scene = await encodePng(drawScene(1));
});

describe('findScreenshotPicture', () => {
  it.each(['light', 'dark'] as const)('finds the picture in a JPEG of a %s feed', async (name) => {
    const screenshot = openPixels(await renderPost(scene, { theme: THEMES[name] }));
    const image = await sharpDecoder.decode(await screenshot.resize(720).jpeg().toBuffer());

    const region = await findScreenshotPicture(image);

    const expectedRegion = { x: 0, y: 335, width: 720, height: 541 };
    expect(getIntersectionOverUnion(region!, expectedRegion)).toBeGreaterThan(0.98);
  });

  it('finds the largest picture in a long screenshot', async () => {
    const canvas = new ScreenCanvas({ width: 1080, height: 9000 }, '#FFFFFF');
    const slots = [300, 2400, 4500, 6600].map((y) => ({
      ...POST_SLOT,
      y,
      height: y === 4500 ? 1350 : 811,
    }));
    for (const slot of slots) {
      drawPostHeader(canvas, { x: 0, y: slot.y - 140 }, THEMES.light);
      canvas.drawPicture(scene, slot);
      drawPostFooter(canvas, { ...slot, y: slot.y + slot.height, height: 500 }, THEMES.light);
    }

    expect(await findScreenshotPicture(new SharpImage(await canvas.render()))).toEqual(slots[2]);
  });

  it.each([
    ['a photo', async () => drawScene(1)],
    ['a panorama', async () => drawScene(2, { width: 3000, height: 500 })],
    [
      'a product on white',
      async () =>
        drawScene(3).extend({
          top: 700,
          bottom: 700,
          left: 100,
          right: 100,
          background: '#FFFFFF',
        }),
    ],
    ['a meme', () => drawPoster(1200)],
    ['a poster', () => drawPoster(1920)],
    ['a screenshot of text', async () => openPixels(await renderTextPage(THEMES.light))],
  ])('returns null for %s', async (_name, drawImage) => {
    const image = await sharpDecoder.decode(await encodePng(await drawImage()));

    expect(await findScreenshotPicture(image)).toBeNull();
  });
});
