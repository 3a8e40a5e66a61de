import { getBounds, getShortSide, type ImageSource, type Rectangle } from '../image';
import { readLuma, reduceSize } from './lumaPlane';
import { findBest, getArea, getIntersection } from './rectangles';
import { readScreenLayout, type ScreenLayout } from './screenLayout';
import { selectPicture } from './selectPicture';

const MIN_SCREENSHOT_SHORT_SIDE_PX = 320;
const PROBE_SHORT_SIDE_PX = 48;
const PROBE_MAX_PIXEL_COUNT = 12_000;
const MIN_FLAT_PIXEL_SHARE = 0.06;
/** A 16:9 screen without its system bars. A squarer image needs more evidence. */
const MIN_PHONE_ASPECT_RATIO = 1.58;
const MIN_CROPPED_PICTURE_AREA_SHARE = 0.1;
const MAX_PICTURE_AREA_SHARE = 0.85;
/** The text of a poster or a meme is larger than that of an interface. */
const MAX_TEXT_HEIGHT_FRACTION_OF_SHORT_SIDE = 0.06;
const MIN_PHONE_TEXT_LINE_COUNT = 2;
const MIN_TEXT_LINE_COUNT = 5;
const MIN_STRAIGHT_SIDE_COUNT = 2;

/** Rejects most photos on a few thousand pixels: an interface has areas of exactly one luma. */
async function hasFlatAreas(image: ImageSource): Promise<boolean> {
  const size = reduceSize(image, PROBE_SHORT_SIDE_PX, PROBE_MAX_PIXEL_COUNT);
  const { data } = await readLuma(image, getBounds(image), size);
  let flatCount = 0;
  for (let index = 2; index < data.length; index++) {
    if (data[index] === data[index - 1] && data[index] === data[index - 2]) flatCount++;
  }
  return flatCount >= MIN_FLAT_PIXEL_SHARE * data.length;
}

function isScreenshot({ overview, pictures, textLines }: ScreenLayout): boolean {
  const picture = findBest(pictures, ({ box }) => getArea(box));
  if (!picture || getArea(picture.box) > MAX_PICTURE_AREA_SHARE * getArea(overview)) return false;

  const maxTextHeight = getShortSide(overview) * MAX_TEXT_HEIGHT_FRACTION_OF_SHORT_SIDE;
  const interfaceLines = textLines
    .map(({ box }) => box)
    .filter((box) => box.height <= maxTextHeight && !getIntersection(box, picture.box));
  const hasStraightEdges = picture.straightSideCount >= MIN_STRAIGHT_SIDE_COUNT;
  const isSurroundedByText =
    interfaceLines.length >= MIN_TEXT_LINE_COUNT &&
    interfaceLines.some(({ y }) => y < picture.box.y) &&
    interfaceLines.some(({ y }) => y > picture.box.y);
  if (overview.height < MIN_PHONE_ASPECT_RATIO * overview.width) {
    const isLarge = getArea(picture.box) >= MIN_CROPPED_PICTURE_AREA_SHARE * getArea(overview);
    return isLarge && hasStraightEdges && isSurroundedByText;
  }
  return (
    isSurroundedByText || (hasStraightEdges && interfaceLines.length >= MIN_PHONE_TEXT_LINE_COUNT)
  );
}

/** Resolves to the picture inside a screenshot of a feed or chat, or to null for any other image. */
export async function findScreenshotPicture(image: ImageSource): Promise<Rectangle | null> {
  if (getShortSide(image) < MIN_SCREENSHOT_SHORT_SIDE_PX) return null;
  if (!(await hasFlatAreas(image))) return null;
  const layout = await readScreenLayout({ image, maskedRegions: [] });
  return isScreenshot(layout) ? selectPicture(image, layout) : null;
}
