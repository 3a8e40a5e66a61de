// Turns the blocks of an XY-cut into pictures. The cut also removes a picture's own flat parts (a
// clear sky, a studio backdrop), so each block grows back until it meets the interface.
import { getBounds, getShortSide, type Rectangle } from '../image';
import { getFlatLuma, getLine, getMatchingShare, type Line } from './lines';
import { computeHistogram, getMode, type LumaPlane } from './lumaPlane';
import {
  AXES,
  getArea,
  getEdge,
  getIntersection,
  getSpan,
  replaceEdge,
  SIDES,
  type Side,
} from './rectangles';
import { splitIntoBlocks, type TextLine } from './splitIntoBlocks';

/** Excludes avatars, emoji and buttons. */
export const MIN_PICTURE_FRACTION_OF_SHORT_SIDE = 0.17;
/** The reduction blends an edge over one line, so the second line is the first pure one. */
const EDGE_DEPTH_PX = 2;
const MIN_STRAIGHT_EDGE_SHARE = 0.6;
/** A margin keeps exactly the same luma over this distance; a sky does not. */
const MARGIN_DEPTH_PX = 8;
const MIN_BACKGROUND_TEXT_LINE_COUNT = 2;
const MIN_BACKGROUND_STROKE_COUNT = 5;
const LETTERBOX_LUMA = 0;
/** A phone's screen is this elongated, and hardly any picture is. */
const MIN_LETTERBOXED_ASPECT_RATIO = 1.9;
const MAX_OVERHANG_FRACTION = 0.6;
const MIN_OVERHANG_BACKGROUND_SHARE = 0.55;
/** A control has a background, a fill and a glyph. */
const CONTROL_TONE_COUNT = 3;
const MAX_SHADING_STEP_LEVELS = 16;
const MIN_SHADED_SHARE_OF_SMALLEST_PICTURE = 0.25;

export interface Picture {
  box: Rectangle;
  /** The number of sides that form a straight edge against a flat colour. */
  straightSideCount: number;
}

export interface PictureSearch {
  pictures: Picture[];
  textLines: TextLine[];
  /** The lumas of the flat colours that the interface is drawn on. */
  backgroundLumas: number[];
}

interface Surface {
  plane: LumaPlane;
  area: Rectangle;
  tolerance: number;
}

/** Returns the line `distance` steps outside `side` of `box`, or null beyond the surface's area. */
function getOuterLine(surface: Surface, box: Rectangle, side: Side, distance: number): Line | null {
  const position = getEdge(box, side) + distance * side.outward;
  const { start, end } = getSpan(surface.area, side.axis);
  const isInside = position >= start && position < end;
  return isInside ? getLine(surface.plane, box, side.axis, position) : null;
}

function getOuterLuma(surface: Surface, box: Rectangle, side: Side, distance = 1): number | null {
  const line = getOuterLine(surface, box, side, distance);
  return line && getFlatLuma(line, surface.tolerance);
}

/** Returns the flat luma outside `side` if most of that side contrasts with it, else null. */
function getStraightEdgeLuma(surface: Surface, box: Rectangle, side: Side): number | null {
  const luma = getOuterLuma(surface, box, side);
  const innerLine = getOuterLine(surface, box, side, 1 - EDGE_DEPTH_PX);
  if (luma === null || !innerLine) return null;
  const contrastingShare = 1 - getMatchingShare(innerLine, luma, surface.tolerance + 4);
  return contrastingShare >= MIN_STRAIGHT_EDGE_SHARE ? luma : null;
}

function isBesideMargin(surface: Surface, box: Rectangle, side: Side): boolean {
  // A strip that is too thin for a picture is the lit ground of a night scene, not all of it.
  if (getShortSide(box) < getMinPictureSide(surface.plane)) return false;
  if (getStraightEdgeLuma(surface, box, side) === null) return false;
  const nearLuma = getOuterLuma(surface, box, side, EDGE_DEPTH_PX);
  const farLine = getOuterLine(surface, box, side, MARGIN_DEPTH_PX);
  return nearLuma !== null && farLine !== null && getFlatLuma(farLine, 0) === nearLuma;
}

/** Whether both ends of an elongated screen are black, whatever the edges of its picture are. */
function isLetterboxed(surface: Surface): boolean {
  const { area } = surface;
  const axis = area.height > area.width ? 'y' : 'x';
  return (
    area.height * area.width >= MIN_LETTERBOXED_ASPECT_RATIO * getShortSide(area) ** 2 &&
    SIDES.filter((side) => side.axis === axis).every(
      (side) => getOuterLuma(surface, area, side, 0) === LETTERBOX_LUMA,
    )
  );
}

/** Returns the lumas that carry text, and those that frame a block on two opposite sides. */
function findBackgroundLumas(
  surface: Surface,
  blocks: Rectangle[],
  textLines: TextLine[],
): number[] {
  const isSameLuma = (first: number, second: number): boolean =>
    Math.abs(first - second) <= surface.tolerance;
  const textLumas = textLines
    .filter(
      ({ backgroundLuma, strokeCount }) =>
        strokeCount >= MIN_BACKGROUND_STROKE_COUNT ||
        textLines.filter((other) => isSameLuma(other.backgroundLuma, backgroundLuma)).length >=
          MIN_BACKGROUND_TEXT_LINE_COUNT,
    )
    .map(({ backgroundLuma }) => backgroundLuma);
  const frameLumas = blocks
    .filter((block) => getShortSide(block) >= getMinPictureSide(surface.plane))
    .flatMap((block) =>
      AXES.flatMap((axis) => {
        const before = getStraightEdgeLuma(surface, block, { axis, outward: -1 });
        const after = getStraightEdgeLuma(surface, block, { axis, outward: 1 });
        return before !== null && after !== null && isSameLuma(before, after) ? [before] : [];
      }),
    );
  const letterboxLumas = isLetterboxed(surface) ? [LETTERBOX_LUMA] : [];
  return [...new Set([...textLumas, ...frameLumas, ...letterboxLumas])];
}

function growSide(surface: Surface, block: Rectangle, side: Side, lumas: number[]): Rectangle {
  let box = block;
  while (getOuterLine(surface, box, side, 1)) {
    const luma = getOuterLuma(surface, box, side);
    if (luma !== null) {
      const isBackground = lumas.some((other) => Math.abs(other - luma) <= surface.tolerance);
      if (isBackground || isBesideMargin(surface, box, side)) break;
    }
    box = replaceEdge(box, side, getEdge(box, side) + side.outward);
  }
  return box;
}

/** Moves `side` in to the picture's own edge when a button or a subtitle widened the block. */
function trimOverhang(surface: Surface, box: Rectangle, side: Side, lumas: number[]): Rectangle {
  const { plane, tolerance } = surface;
  const { start, end } = getSpan(box, side.axis);
  const maxDepth = Math.floor((end - start) * MAX_OVERHANG_FRACTION);
  const getPosition = (depth: number): number => getEdge(box, side) - depth * side.outward;
  for (const luma of new Set([...lumas, LETTERBOX_LUMA])) {
    const getShare = (depth: number): number =>
      getMatchingShare(getLine(plane, box, side.axis, getPosition(depth)), luma, tolerance);
    let depth = 0;
    while (depth < maxDepth && getShare(depth) >= MIN_OVERHANG_BACKGROUND_SHARE) depth++;
    if (depth > 0 && getShare(depth - 1) - getShare(depth + 1) >= MIN_STRAIGHT_EDGE_SHARE) {
      return replaceEdge(box, side, getPosition(depth));
    }
  }
  return box;
}

function getMinPictureSide(plane: LumaPlane): number {
  return getShortSide(plane) * MIN_PICTURE_FRACTION_OF_SHORT_SIDE;
}

/** Text and controls consist of a few flat tones and their hard edges; a picture has shading. */
function hasShading(plane: LumaPlane, box: Rectangle): boolean {
  const step = 2;
  const histogram = computeHistogram(plane, box, 2 * step);
  for (let toneIndex = 0; toneIndex < CONTROL_TONE_COUNT; toneIndex++) {
    const mode = getMode(histogram);
    histogram.fill(-1, Math.max(0, mode - 1), mode + 2);
  }
  const { data, width } = plane;
  let missingCount = MIN_SHADED_SHARE_OF_SMALLEST_PICTURE * (getMinPictureSide(plane) / step) ** 2;
  for (let y = box.y; y < box.y + box.height - 1 && missingCount > 0; y += step) {
    const start = y * width + box.x;
    for (let index = start; index < start + box.width - 1; index += step) {
      const luma = data[index];
      if (histogram[luma] < 0) continue;
      const gradient = Math.abs(data[index + 1] - luma) + Math.abs(data[index + width] - luma);
      if (gradient <= MAX_SHADING_STEP_LEVELS) missingCount--;
    }
  }
  return missingCount <= 0;
}

/** Finds the pictures of `plane`, treating lumas within `tolerance` of each other as one colour. */
export function findPictures(plane: LumaPlane, tolerance: number): PictureSearch {
  const area = getBounds(plane);
  const surface = { plane, area, tolerance };
  const { blocks, textLines } = splitIntoBlocks(plane, area, tolerance);
  const backgroundLumas = findBackgroundLumas(surface, blocks, textLines);

  const grownBoxes: Rectangle[] = [];
  for (const block of blocks.sort((first, second) => getArea(second) - getArea(first))) {
    if (grownBoxes.some((box) => getIntersection(box, block))) continue;
    grownBoxes.push(
      SIDES.reduce((box, side) => growSide(surface, box, side, backgroundLumas), block),
    );
  }
  const pictures = grownBoxes
    .filter((box) => getShortSide(box) >= getMinPictureSide(plane) && hasShading(plane, box))
    .map((grownBox) => ({
      box: SIDES.reduce((box, side) => trimOverhang(surface, box, side, backgroundLumas), grownBox),
      straightSideCount: SIDES.filter(
        (side) => getStraightEdgeLuma(surface, grownBox, side) !== null,
      ).length,
    }));
  return { pictures, textLines, backgroundLumas };
}
