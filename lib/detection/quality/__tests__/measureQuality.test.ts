import sharp, { type Sharp } from 'sharp';

import { sharpDecoder } from '@/scripts/node/sharpImage';
import { drawScene, encodePng } from '@/test/support/mockScreens';

import { getBounds } from '../../image';
import { measureQuality } from '../measureQuality';

let scene: Buffer;

/** Measures an encoded image, scaled to `shownWidth` as a screen would if that is given. */
async function measureFile(file: Sharp, shownWidth?: number) {
  const image = await sharpDecoder.decode(await file.toBuffer());
  const width = shownWidth ?? image.width;
  const size = { width, height: Math.round((width * image.height) / image.width) };
  return measureQuality(await image.extractRegion(getBounds(image), size), getBounds(size));
}

function resizeScene(shortSide: number): Sharp {
  return sharp(scene).resize({ height: shortSide });
}

beforeAll(async () => {
  scene = await encodePng(drawScene(1, { width: 1203, height: 901 }));
});

describe('measureQuality', () => {
  it.each([
    [255, 'lowRes'],
    [256, 'none'],
  ])('gives a short side of %i px the flag %s', async (shortSide, flag) => {
    expect(await measureFile(resizeScene(shortSide))).toBe(flag);
  });

  it.each([
    [100, 'lowRes'],
    [200, 'lowRes'],
    [320, 'none'],
    [512, 'none'],
  ])('gives a %i px source shown 1080 px wide the flag %s', async (shortSide, flag) => {
    expect(await measureFile(resizeScene(shortSide), 1080)).toBe(flag);
  });

  it('does not flag a sharp subject on a blurred background', async () => {
    const subject = await sharp(scene)
      .extract({ left: 0, top: 0, width: 300, height: 400 })
      .toBuffer();

    const flag = await measureFile(
      sharp(scene)
        .blur(12)
        .composite([{ input: subject }]),
    );

    expect(flag).toBe('none');
  });

  it('does not flag an image of one colour', async () => {
    const create = { width: 400, height: 400, channels: 3, background: '#808080' } as const;

    expect(await measureFile(sharp({ create }).png())).toBe('none');
  });

  it.each([
    [90, 'none'],
    [75, 'none'],
    [45, 'compressed'],
    [20, 'compressed'],
    [5, 'compressed'],
  ])('gives JPEG quality %i the flag %s', async (quality, flag) => {
    expect(await measureFile(resizeScene(512).jpeg({ quality }))).toBe(flag);
  });

  it.each([3, 6, 8])('flags JPEG quality 40 in EXIF orientation %i', async (orientation) => {
    const file = sharp(scene).jpeg({ quality: 40 }).withMetadata({ orientation });

    expect(await measureFile(file)).toBe('compressed');
  });

  it.each([
    [75, 'none'],
    [10, 'compressed'],
  ])('gives JPEG quality %i shown 1080 px wide the flag %s', async (quality, flag) => {
    expect(await measureFile(resizeScene(512).jpeg({ quality }), 1080)).toBe(flag);
  });

  it('measures only the given region', async () => {
    const image = await sharpDecoder.decode(scene);

    expect(await measureQuality(image, { x: 50, y: 50, width: 600, height: 200 })).toBe('lowRes');
  });
});
