import type { Pixels, Rectangle } from '@/lib/detection/image';
import { findContentRegion, readPreview } from '@/lib/detection/region/findContentRegion';
import {
  excludeRegions,
  getArea,
  getIntersectionOverUnion,
} from '@/lib/detection/region/rectangles';
import { SharpImage } from '@/scripts/node/sharpImage';

import { getSystemBars, THEMES } from './interfaceParts';
import { LAYOUT_KINDS, type LayoutKind } from './layoutKinds';
import { Random } from './random';

const SCREEN_HEIGHTS = [1920, 2280, 2400, 2400];
const MIN_MOVING_SLOT_HEIGHT = 230;
/** Pictures of at least this share of the largest one's area are an equally correct choice. */
const TIED_AREA_SHARE = 0.93;
export const MIN_CORRECT_IOU = 0.85;

export interface GeneratedLayout {
  kind: LayoutKind;
  /** One frame for a static screen, else two. */
  frames: Pixels[];
  maskedRegions: Rectangle[];
  /** Each of these is a correct answer. */
  expectedRegions: Rectangle[];
}

/** Shifts only the middle of `region` sideways, as a talking head moves in a static scene. */
export function shiftCentre(pixels: Pixels, region: Rectangle, distance: number): Pixels {
  const data = pixels.data.slice();
  const x = region.x + Math.round(region.width * 0.35);
  const byteLength = Math.round(region.width * 0.3) * 4;
  const top = region.y + Math.round(region.height * 0.3);
  for (let y = top; y < top + region.height * 0.4; y++) {
    const offset = (y * pixels.width + x) * 4;
    data.copyWithin(offset + distance * 4, offset, offset + byteLength);
  }
  return { ...pixels, data };
}

/** Generates the screen for `seed`. The kinds of layout rotate with the seed; feeds come twice. */
export async function generateLayout(
  seed: number,
  loadPicture: (random: Random) => Promise<Uint8Array>,
): Promise<GeneratedLayout> {
  const random = new Random(seed);
  const kinds = ['feed', ...Object.keys(LAYOUT_KINDS)] as LayoutKind[];
  const kind = kinds[seed % kinds.length];
  const { canvas, slots, cornerRadius } = LAYOUT_KINDS[kind]({
    random,
    theme: random.drawItem(Object.values(THEMES)),
    size: { width: 1080, height: random.drawItem(SCREEN_HEIGHTS) },
  });
  for (const slot of slots) canvas.drawPicture(await loadPicture(random), slot, cornerRadius);

  const maskedRegions: Rectangle[] = [];
  if (random.drawBoolean()) {
    const pill = { x: (canvas.size.width >> 1) - 330, y: 90, width: 660, height: 130 };
    canvas.drawControl(pill, '#1C1C1E', 65);
    canvas.drawText('3/16 Noise pattern', { x: pill.x + 130, y: pill.y + 80 }, 40, '#FFFFFF');
    maskedRegions.push(...getSystemBars(canvas.size), pill);
  }
  const frames = [await canvas.render()];

  const largestArea = Math.max(...slots.map(getArea));
  let expectedSlots = slots.filter((slot) => getArea(slot) >= TIED_AREA_SHARE * largestArea);
  if (random.drawBoolean()) {
    expectedSlots = [
      random.drawItem(slots.filter((slot) => slot.height >= MIN_MOVING_SLOT_HEIGHT)),
    ];
    frames.push(shiftCentre(frames[0], expectedSlots[0], 12));
  }
  const expectedRegions = expectedSlots.flatMap(
    (slot) => excludeRegions(slot, maskedRegions) ?? [],
  );
  return { kind, frames, maskedRegions, expectedRegions };
}

export function getBestIou({ expectedRegions }: GeneratedLayout, region: Rectangle | null): number {
  if (!region) return 0;
  return Math.max(...expectedRegions.map((expected) => getIntersectionOverUnion(expected, region)));
}

/** Resolves to the region that a scan of `layout` would score, or to null if it finds no picture. */
export async function findLayoutRegion(layout: GeneratedLayout): Promise<Rectangle | null> {
  const { frames, maskedRegions } = layout;
  const screens = frames.map((pixels) => ({ image: new SharpImage(pixels), maskedRegions }));
  const previews = await Promise.all(screens.map(readPreview));
  const content = await findContentRegion(screens[screens.length - 1], previews);
  return content.kind === 'picture' ? excludeRegions(content.region, maskedRegions) : null;
}
