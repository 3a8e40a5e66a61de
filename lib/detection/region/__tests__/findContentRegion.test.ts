import sharp from 'sharp';

import { SharpImage } from '@/scripts/node/sharpImage';
import {
  findLayoutRegion,
  generateLayout,
  getBestIou,
  MIN_CORRECT_IOU,
  shiftCentre,
} from '@/scripts/screen/generateLayout';
import { THEMES } from '@/scripts/screen/interfaceParts';
import { drawPost, drawScene, encodePng, POST_SLOT, renderPost } from '@/test/support/mockScreens';

import { getBounds, type Pixels } from '../../image';
import { findContentRegion, readPreview } from '../findContentRegion';
import { getIntersection, getIntersectionOverUnion } from '../rectangles';

const LAYOUT_SEEDS = Array.from({ length: 24 }, (_, seed) => seed);

let scenes: Buffer[];

async function findRegion(...frames: Pixels[]) {
  const screens = frames.map((pixels) => ({ image: new SharpImage(pixels), maskedRegions: [] }));
  const previews = await Promise.all(screens.map(readPreview));
  const content = await findContentRegion(screens[screens.length - 1], previews);
  if (content.kind !== 'picture') throw new Error(`content.kind is ${content.kind}`);
  return content.region;
}

beforeAll(async () => {
  scenes = await Promise.all([1, 2, 3, 4].map((seed) => encodePng(drawScene(seed))));
});

describe('findContentRegion', () => {
  it.each(LAYOUT_SEEDS)('finds the picture of generated layout %i', async (seed) => {
    const layout = await generateLayout(seed, async (random) => random.drawItem(scenes));

    const region = await findLayoutRegion(layout);

    expect(getBestIou(layout, region)).toBeGreaterThanOrEqual(MIN_CORRECT_IOU);
  });

  it.each(['light', 'black'] as const)('finds the exact edges in the %s theme', async (name) => {
    const slot = { x: 153, y: 487, width: 893, height: 671 };
    const screen = await renderPost(scenes[0], { theme: THEMES[name], slot });

    expect(await findRegion(screen)).toEqual(slot);
  });

  it('keeps rounded corners out of the region', async () => {
    const slot = { x: 153, y: 487, width: 893, height: 671 };
    const screen = await renderPost(scenes[0], { slot, cornerRadius: 42 });

    const region = await findRegion(screen);

    expect(getIntersection(region, slot)).toEqual(region);
    expect(region.x - slot.x).toBeGreaterThanOrEqual(42 * (1 - Math.SQRT1_2));
    expect(getIntersectionOverUnion(region, slot)).toBeGreaterThan(0.9);
  });

  it('returns the whole of a small player with a moving centre, not a larger photo', async () => {
    const player = { x: 40, y: 1650, width: 640, height: 360 };
    const canvas = drawPost();
    canvas.drawPicture(scenes[0], POST_SLOT);
    canvas.drawPicture(scenes[1], player);
    const screen = await canvas.render();

    expect(await findRegion(screen, shiftCentre(screen, player, 12))).toEqual(player);
    expect(await findRegion(screen, screen)).toEqual(POST_SLOT);
  });

  it('includes the flat backdrop of a product shot', async () => {
    const product = await encodePng(drawScene(1, { width: 300, height: 300 }));
    const disc = Buffer.from(
      '<svg width="300" height="300"><circle cx="150" cy="150" r="150"/></svg>',
    );
    const cutout = await encodePng(sharp(product).composite([{ input: disc, blend: 'dest-in' }]));
    const backdrop = { width: 800, height: 600, channels: 3, background: '#E8E8E8' } as const;
    const shot = await encodePng(sharp({ create: backdrop }).composite([{ input: cutout }]));

    expect(await findRegion(await renderPost(shot))).toEqual(POST_SLOT);
  });

  it('returns the whole frame when it has no interface', async () => {
    const { data, info } = await drawScene(1).raw().toBuffer({ resolveWithObject: true });

    expect(await findRegion({ ...info, data })).toEqual(getBounds(info));
  });
});
