import { getBounds, type Rectangle, type Size } from '../image';
import { getChangedShare, readMaskedLuma, type LumaPlane } from './lumaPlane';
import { getEdge, getIntersection, replaceSpan, SIDES, type Side } from './rectangles';
import { getSearchArea, type ScreenImage } from './screenLayout';

const CONTENT_SIZE: Size = { width: 64, height: 64 };
/** A scroll moves picture or text pixels into a strip of this thickness beside the picture. */
const BORDER_THICKNESS_PX = 72;
const BORDER_LINE_COUNT = 6;
const BORDER_BAND_COUNT = 24;
/** Half of one line of the strip. */
const MIN_SCROLLED_SHARE = 0.5 / BORDER_LINE_COUNT;

/** Small copies of a picture and of what surrounds it, for comparison with a later frame. */
export interface PictureSnapshot {
  region: Rectangle;
  screenSize: Size;
  maskedRegions: Rectangle[];
  content: LumaPlane;
  borders: LumaPlane[];
}

async function readBorder(
  screen: ScreenImage,
  region: Rectangle,
  side: Side,
): Promise<LumaPlane | null> {
  const start = getEdge(region, side) + (side.outward < 0 ? -BORDER_THICKNESS_PX : 1);
  const strip = replaceSpan(region, side.axis, { start, end: start + BORDER_THICKNESS_PX });
  const visibleStrip = getIntersection(strip, getSearchArea(screen));
  if (!visibleStrip) return null;
  const bands = getBounds({ width: BORDER_BAND_COUNT, height: BORDER_BAND_COUNT });
  const size = replaceSpan(bands, side.axis, { start: 0, end: BORDER_LINE_COUNT });
  return readMaskedLuma(screen.image, visibleStrip, size, screen.maskedRegions);
}

export async function readSnapshot(
  screen: ScreenImage,
  region: Rectangle,
): Promise<PictureSnapshot> {
  const { image, maskedRegions } = screen;
  const content = await readMaskedLuma(image, region, CONTENT_SIZE, maskedRegions);
  const borders: LumaPlane[] = [];
  for (const side of SIDES) {
    const border = await readBorder(screen, region, side);
    if (border) borders.push(border);
  }
  const screenSize = { width: image.width, height: image.height };
  return { region, screenSize, maskedRegions, content, borders };
}

export function hasSameBorders(first: PictureSnapshot, second: PictureSnapshot): boolean {
  return (
    first.borders.length === second.borders.length &&
    first.borders.every(
      (border, index) => getChangedShare(border, second.borders[index]) < MIN_SCROLLED_SHARE,
    )
  );
}

/** Whether the two contents show the same part of the screen, so that a difference is motion. */
export function hasSameGeometry(first: PictureSnapshot, second: PictureSnapshot): boolean {
  const serializeGeometry = ({ region, maskedRegions }: PictureSnapshot): string =>
    JSON.stringify([region, ...maskedRegions.filter((mask) => getIntersection(mask, region))]);
  return serializeGeometry(first) === serializeGeometry(second);
}

export function getMeanDifference(first: PictureSnapshot, second: PictureSnapshot): number {
  const secondData = second.content.data;
  const sum = first.content.data.reduce(
    (total, luma, index) => total + Math.abs(luma - secondData[index]),
    0,
  );
  return sum / secondData.length;
}
