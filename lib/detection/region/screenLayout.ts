import { getBounds, type ImageSource, type Rectangle } from '../image';
import { findPictures, type PictureSearch } from './findPictures';
import { getFlatLuma, getLine } from './lines';
import { readMaskedLuma, reduceSize, type LumaPlane } from './lumaPlane';
import { excludeRegions, getIntersection, mapRectangle } from './rectangles';

/** A fifth of a typical phone screen, which still separates lines of text. */
const OVERVIEW_SHORT_SIDE_PX = 216;
const OVERVIEW_MAX_PIXEL_COUNT = 160_000;
const FLAT_TOLERANCE_LEVELS = 2;
/** The amplitude of a chat wallpaper's pattern in the overview. */
const WALLPAPER_TOLERANCE_LEVELS = 13;
const MIN_WALLPAPER_WIDTH_FRACTION = 0.9;
const MIN_WALLPAPER_TEXT_LINE_COUNT = 3;
/** A smooth full-screen video also has even margins, and up to this many lines of text on it. */
const MAX_CAPTION_LINE_COUNT = 5;
/** A mask that spans this much of the screen's width or height is a system bar. */
const MIN_SYSTEM_BAR_FRACTION = 0.95;

export interface ScreenImage {
  image: ImageSource;
  /** The parts of `image` that belong neither to the content nor to its app. */
  maskedRegions: Rectangle[];
}

/** The pictures and text of a screen, in the coordinates of `overview`. */
export interface ScreenLayout extends PictureSearch {
  /** The part of the screen that `overview` shows. */
  searchArea: Rectangle;
  overview: LumaPlane;
}

/** Returns the screen without its system bars. */
export function getSearchArea({ image, maskedRegions }: ScreenImage): Rectangle {
  const systemBars = maskedRegions.filter(
    ({ width, height }) =>
      Math.max(width / image.width, height / image.height) >= MIN_SYSTEM_BAR_FRACTION,
  );
  return excludeRegions(getBounds(image), systemBars) ?? getBounds(image);
}

export function mapToScreen({ overview, searchArea }: ScreenLayout, box: Rectangle): Rectangle {
  return mapRectangle(box, getBounds(overview), searchArea);
}

/** Whether `box` spans the screen, whose two sides show a faint pattern and nothing else. */
function hasWallpaperMargins(overview: LumaPlane, box: Rectangle): boolean {
  const columns = [1, overview.width - 2].map((x) => getLine(overview, box, 'x', x));
  return (
    box.width >= MIN_WALLPAPER_WIDTH_FRACTION * overview.width &&
    columns.some((column) => getFlatLuma(column, FLAT_TOLERANCE_LEVELS) === null) &&
    columns.every((column) => getFlatLuma(column, WALLPAPER_TOLERANCE_LEVELS) !== null)
  );
}

/** A patterned wallpaper has few flat lines, so the strict search takes a chat for a picture. */
function searchOverview(overview: LumaPlane): PictureSearch {
  const strict = findPictures(overview, FLAT_TOLERANCE_LEVELS);
  const suspects = strict.pictures.filter(({ box }) => hasWallpaperMargins(overview, box));
  if (suspects.length === 0) return strict;

  const tolerant = findPictures(overview, WALLPAPER_TOLERANCE_LEVELS);
  const isInSuspect = ({ box }: { box: Rectangle }): boolean =>
    suspects.some((suspect) => getIntersection(suspect.box, box));
  const textLineCount = tolerant.textLines.filter(isInSuspect).length;
  const arePicturesFramed = tolerant.pictures
    .filter(isInSuspect)
    .every(({ straightSideCount }) => straightSideCount > 0);
  const isChat =
    textLineCount > MAX_CAPTION_LINE_COUNT ||
    (textLineCount >= MIN_WALLPAPER_TEXT_LINE_COUNT && arePicturesFramed);
  return isChat ? tolerant : strict;
}

export async function readScreenLayout(screen: ScreenImage): Promise<ScreenLayout> {
  const searchArea = getSearchArea(screen);
  const size = reduceSize(searchArea, OVERVIEW_SHORT_SIDE_PX, OVERVIEW_MAX_PIXEL_COUNT);
  const overview = await readMaskedLuma(screen.image, searchArea, size, screen.maskedRegions);
  return { ...searchOverview(overview), searchArea, overview };
}
