// The overview places an edge only to within a few pixels and hides the gutters of a grid. Both are
// resolved on profiles: reads that keep the full resolution along one axis only.
import { getBounds, getShortSide, type ImageSource, type Rectangle } from '../image';
import { MIN_PICTURE_FRACTION_OF_SHORT_SIDE } from './findPictures';
import { getFlatLuma, getLine, getMatchingShare, type Line } from './lines';
import { readLuma } from './lumaPlane';
import {
  AXES,
  expandRectangle,
  getCrossAxis,
  getEdge,
  getSpan,
  replaceEdge,
  replaceSpan,
  SIDES,
  type Axis,
  type Side,
  type Span,
} from './rectangles';
import type { ScreenLayout } from './screenLayout';

const PROFILE_BAND_COUNT = 12;
const MAX_PROFILE_LENGTH_PX = 6000;
const GUTTER_TOLERANCE_LEVELS = 4;
const MAX_GUTTER_WIDTH_PX = 12;
const MAX_GUTTER_MATCHING_SHARE = 0.5;
const EDGE_SEARCH_RADIUS_OVERVIEW_PX = 2;
const MIN_EDGE_STEP_LEVELS = 3;
/** Of two steps, as at a hairline border, the inner one wins unless it is this much weaker. */
const MIN_INNER_STEP_RATIO = 0.4;
/** The diagonal depth of a corner with a radius of about 80 px. */
const MAX_CORNER_DEPTH_PX = 24;
const CORNER_TOLERANCE_LEVELS = 2;

/** Resolves to a function from a screen position along `axis` to the line of band means there. */
async function readProfile(
  image: ImageSource,
  region: Rectangle,
  axis: Axis,
): Promise<(position: number) => Line> {
  const bands = { start: 0, end: PROFILE_BAND_COUNT };
  const profile = await readLuma(image, region, replaceSpan(region, getCrossAxis(axis), bands));
  const { start } = getSpan(region, axis);
  return (position) => getLine(profile, getBounds(profile), axis, position - start);
}

async function findCells(
  image: ImageSource,
  region: Rectangle,
  axis: Axis,
  { backgroundLumas, searchArea }: ScreenLayout,
): Promise<Span[]> {
  const minCellSide = Math.ceil(getShortSide(searchArea) * MIN_PICTURE_FRACTION_OF_SHORT_SIDE);
  const { start, end } = getSpan(region, axis);
  if (end - start <= minCellSide || end - start > MAX_PROFILE_LENGTH_PX) return [{ start, end }];

  const getProfileLine = await readProfile(image, region, axis);
  const getGutterLuma = (position: number): number | undefined => {
    const luma = getFlatLuma(getProfileLine(position), GUTTER_TOLERANCE_LEVELS);
    if (luma === null) return undefined;
    return backgroundLumas.find((other) => Math.abs(other - luma) <= GUTTER_TOLERANCE_LEVELS);
  };
  const cells: Span[] = [];
  let cellStart = start;
  const margin = 2 * MAX_GUTTER_WIDTH_PX;
  for (let position = start + margin; position < end - margin; position++) {
    const luma = getGutterLuma(position);
    if (luma === undefined) continue;
    const gutterStart = position;
    while (position < end - margin && getGutterLuma(position) === luma) position++;
    const isPictureAt = (neighbor: number): boolean =>
      getMatchingShare(getProfileLine(neighbor), luma, 2 * GUTTER_TOLERANCE_LEVELS) <=
      MAX_GUTTER_MATCHING_SHARE;
    const isThin = position - gutterStart <= MAX_GUTTER_WIDTH_PX;
    if (!isThin || !(isPictureAt(gutterStart - 2) || isPictureAt(position + 1))) continue;
    cells.push({ start: cellStart, end: gutterStart });
    cellStart = position;
  }
  cells.push({ start: cellStart, end });
  const largeCells = cells.filter((cell) => cell.end - cell.start >= minCellSide);
  return largeCells.length > 0 ? largeCells : [{ start, end }];
}

/** Resolves to the parts of `region` between thin gutters, or to null if it has no gutter. */
export async function splitAtGutters(
  image: ImageSource,
  region: Rectangle,
  layout: ScreenLayout,
): Promise<Rectangle[] | null> {
  if (layout.backgroundLumas.length === 0) return null;
  for (const axis of AXES) {
    const cells = await findCells(image, region, axis, layout);
    const { start, end } = getSpan(region, axis);
    if (cells[0].start > start || cells[0].end < end) {
      return cells.map((cell) => replaceSpan(region, axis, cell));
    }
  }
  return null;
}

function getMeanStep(first: Line, second: Line): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) {
    const offset = index * first.stride;
    sum += Math.abs(first.data[first.offset + offset] - second.data[second.offset + offset]);
  }
  return sum / first.length;
}

/** Moves `side` of `region` to the luma step that is closest to the picture. */
async function refineSide(
  image: ImageSource,
  region: Rectangle,
  side: Side,
  { searchArea, overview }: ScreenLayout,
): Promise<Rectangle> {
  const edge = getEdge(region, side);
  if (edge === getEdge(searchArea, side)) return region;
  const radius = Math.ceil((EDGE_SEARCH_RADIUS_OVERVIEW_PX * searchArea.width) / overview.width);
  const limits = getSpan(searchArea, side.axis);
  const start = Math.max(limits.start, edge - radius);
  const end = Math.min(limits.end, edge + radius + 1);
  const strip = replaceSpan(region, side.axis, { start, end });
  const getProfileLine = await readProfile(image, strip, side.axis);

  const innermost = side.outward < 0 ? end - 1 : start;
  const steps = Array.from({ length: end - start - 1 }, (_, index) => {
    const position = innermost + index * side.outward;
    return getMeanStep(getProfileLine(position), getProfileLine(position + side.outward));
  });
  const minStep = Math.max(MIN_EDGE_STEP_LEVELS, MIN_INNER_STEP_RATIO * Math.max(...steps));
  const stepIndex = steps.findIndex((step) => step >= minStep);
  return stepIndex < 0 ? region : replaceEdge(region, side, innermost + stepIndex * side.outward);
}

/** Returns how far the background reaches into the deepest rounded corner, along its diagonal. */
async function measureCornerDepth(
  image: ImageSource,
  region: Rectangle,
  backgroundLumas: number[],
): Promise<number> {
  const side = MAX_CORNER_DEPTH_PX;
  if (backgroundLumas.length === 0 || getShortSide(region) < 4 * side) return 0;
  const depths: number[] = [];
  for (const isRight of [false, true]) {
    for (const isBottom of [false, true]) {
      const x = isRight ? region.x + region.width - side : region.x;
      const y = isBottom ? region.y + region.height - side : region.y;
      const corner = { x, y, width: side, height: side };
      const { data } = await readLuma(image, corner, corner);
      const diagonal = Array.from({ length: side }, (_, depth) => {
        const mirroredDepth = side - 1 - depth;
        return data[(isBottom ? mirroredDepth : depth) * side + (isRight ? mirroredDepth : depth)];
      });
      const depth = diagonal.findIndex((luma) =>
        backgroundLumas.every((other) => Math.abs(other - luma) > CORNER_TOLERANCE_LEVELS),
      );
      // Without an end, the picture itself has the background's colour in this corner.
      if (depth >= 0) depths.push(depth);
    }
  }
  // A dark or overexposed spot can resemble one rounded corner, but rarely two.
  const [, secondDeepest = 0] = depths.sort((first, second) => second - first);
  return secondDeepest > 0 ? secondDeepest + 1 : 0;
}

/** Moves the edges of `region` to the exact pixel, and in far enough to clear rounded corners. */
export async function refineEdges(
  image: ImageSource,
  region: Rectangle,
  layout: ScreenLayout,
): Promise<Rectangle> {
  let refined = region;
  for (const side of SIDES) refined = await refineSide(image, refined, side, layout);
  const cornerDepth = await measureCornerDepth(image, refined, layout.backgroundLumas);
  return expandRectangle(refined, -cornerDepth);
}
