// Android captures protected playback as an exactly black rectangle, with the player's controls and
// subtitles on top of it.
import { getBounds, getShortSide, type Rectangle } from '../image';
import type { PictureSearch } from './findPictures';
import { getLine, getMatchingShare } from './lines';
import { computeHistogram, getMode, getShareNear, type LumaPlane } from './lumaPlane';
import {
  expandRectangle,
  getArea,
  getIntersection,
  getSpan,
  replaceSpan,
  type Axis,
} from './rectangles';

const BLANK_TOLERANCE_LEVELS = 2;
const MIN_UNIFORM_SHARE = 0.995;
/** The rest is left for controls and subtitles. */
export const MIN_PLAYER_BLACK_SHARE = 0.8;
const MIN_LINE_BLACK_SHARE = 0.3;
/** A seek bar or a line of subtitles interrupts the black lines for at most this distance. */
const MAX_GAP_FRACTION_OF_SHORT_SIDE = 0.05;
const MIN_PLAYER_FRACTION_OF_SHORT_SIDE = 0.3;
/** More lines of text than a player shows mean a page in a black theme. */
const MAX_PLAYER_TEXT_LINE_COUNT = 7;
/** More black than this around the rectangle means that black is the colour of the page. */
const MAX_SURROUNDING_BLACK_SHARE = 0.2;
const LETTERBOX_CONTACT_DISTANCE_PX = 2;

export function getBlackShare(plane: LumaPlane, box: Rectangle = getBounds(plane)): number {
  return getShareNear(computeHistogram(plane, box, 2), 0, BLANK_TOLERANCE_LEVELS);
}

export function isUniform(plane: LumaPlane): boolean {
  const histogram = computeHistogram(plane, getBounds(plane), 2);
  return getShareNear(histogram, getMode(histogram), BLANK_TOLERANCE_LEVELS) >= MIN_UNIFORM_SHARE;
}

/** Narrows `box` along `axis` to its longest run of lines that are largely black. */
function narrowToBlackLines(plane: LumaPlane, box: Rectangle, axis: Axis): Rectangle {
  const maxGap = getShortSide(plane) * MAX_GAP_FRACTION_OF_SHORT_SIDE;
  const { start, end } = getSpan(box, axis);
  let run = { start, end: start };
  let longestRun = run;
  for (let position = start; position < end; position += 2) {
    const line = getLine(plane, box, axis, position);
    if (getMatchingShare(line, 0, BLANK_TOLERANCE_LEVELS) < MIN_LINE_BLACK_SHARE) continue;
    const continuesRun = run.end > run.start && position - run.end <= maxGap;
    run = { start: continuesRun ? run.start : position, end: position + 1 };
    if (run.end - run.start > longestRun.end - longestRun.start) longestRun = run;
  }
  return replaceSpan(box, axis, longestRun);
}

function isPageColorBlack(plane: LumaPlane, player: Rectangle): boolean {
  const surroundingBlackArea =
    getBlackShare(plane) * getArea(plane) - getBlackShare(plane, player) * getArea(player);
  return surroundingBlackArea > MAX_SURROUNDING_BLACK_SHARE * (getArea(plane) - getArea(player));
}

/** Returns a screen of one colour or a black player, but no letterbox, black page or night scene. */
export function findBlankRegion(
  plane: LumaPlane,
  { pictures, textLines }: PictureSearch,
): Rectangle | null {
  if (pictures.length === 0 && isUniform(plane)) return getBounds(plane);

  const minSide = getShortSide(plane) * MIN_PLAYER_FRACTION_OF_SHORT_SIDE;
  const rows = narrowToBlackLines(plane, getBounds(plane), 'y');
  if (rows.height < minSide) return null;
  const player = narrowToBlackLines(plane, rows, 'x');
  if (player.width < minSide || getBlackShare(plane, player) < MIN_PLAYER_BLACK_SHARE) return null;

  const playerTextLines = textLines.filter(
    ({ box, backgroundLuma }) =>
      backgroundLuma <= BLANK_TOLERANCE_LEVELS && getIntersection(box, player),
  );
  if (playerTextLines.length > MAX_PLAYER_TEXT_LINE_COUNT) return null;
  if (pictures.length === 0) return player;

  const contactArea = expandRectangle(player, LETTERBOX_CONTACT_DISTANCE_PX);
  const touchesPicture = pictures.some(({ box }) => getIntersection(box, contactArea));
  return touchesPicture || isPageColorBlack(plane, player) ? null : player;
}
