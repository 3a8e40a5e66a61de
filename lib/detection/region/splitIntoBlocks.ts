// A recursive XY-cut. An interface is drawn on flat colours, so flat rows and columns separate its
// elements; what cannot be cut any further is a line of text, an icon or (part of) a picture.
import { getShortSide, type Rectangle } from '../image';
import { getFlatLuma, getLine, type Line } from './lines';
import type { LumaPlane } from './lumaPlane';
import { getCrossAxis, getSpan, replaceSpan, type Axis } from './rectangles';

/** Anything thinner is text, an icon or a divider. */
const MIN_BLOCK_FRACTION_OF_SHORT_SIDE = 0.08;
const MIN_TEXT_HEIGHT_PX = 2;
const MIN_INK_CONTRAST_LEVELS = 20;
const MIN_INK_FRACTION_OF_SHORT_SIDE = 0.05;

/** A thin band of marks on a flat background: text, or a row of icons. */
export interface TextLine {
  box: Rectangle;
  backgroundLuma: number;
  /** The number of separate marks that its middle row crosses. */
  strokeCount: number;
}

export interface Blocks {
  blocks: Rectangle[];
  textLines: TextLine[];
}

interface Band {
  box: Rectangle;
  /** The luma of the flat lines beside the band; null if there are none or the two sides differ. */
  backgroundLuma: number | null;
}

/** Returns the parts of `box` between the flat lines along `axis`. */
function findBands(plane: LumaPlane, box: Rectangle, axis: Axis, tolerance: number): Band[] {
  const { start, end } = getSpan(box, axis);
  const bands: Band[] = [];
  let bandStart = start;
  let lumaBefore: number | null = null;
  for (let position = start; position <= end; position++) {
    const luma =
      position < end ? getFlatLuma(getLine(plane, box, axis, position), tolerance) : null;
    if (luma === null && position < end) continue;
    if (position > bandStart) {
      const isAmbiguous =
        luma !== null && lumaBefore !== null && Math.abs(luma - lumaBefore) > tolerance;
      bands.push({
        box: replaceSpan(box, axis, { start: bandStart, end: position }),
        backgroundLuma: isAmbiguous ? null : (luma ?? lumaBefore),
      });
    }
    bandStart = position + 1;
    lumaBefore = luma;
  }
  return bands;
}

function measureInk({ data, offset, length }: Line, backgroundLuma: number): [number, number] {
  let inkCount = 0;
  let strokeCount = 0;
  let wasInk = false;
  for (let index = offset; index < offset + length; index++) {
    const isInk = Math.abs(data[index] - backgroundLuma) > MIN_INK_CONTRAST_LEVELS;
    if (isInk) inkCount++;
    if (isInk && !wasInk) strokeCount++;
    wasInk = isInk;
  }
  return [inkCount, strokeCount];
}

function parseTextLine(plane: LumaPlane, { box, backgroundLuma }: Band): TextLine | null {
  if (backgroundLuma === null || box.height < MIN_TEXT_HEIGHT_PX) return null;
  const middleRow = getLine(plane, box, 'y', box.y + (box.height >> 1));
  const [inkCount, strokeCount] = measureInk(middleRow, backgroundLuma);
  const hasInk = inkCount >= getShortSide(plane) * MIN_INK_FRACTION_OF_SHORT_SIDE;
  return hasInk ? { box, backgroundLuma, strokeCount } : null;
}

/** Cuts `area` along the lines whose luma varies by at most `tolerance`. */
export function splitIntoBlocks(plane: LumaPlane, area: Rectangle, tolerance: number): Blocks {
  const minBlockSide = getShortSide(plane) * MIN_BLOCK_FRACTION_OF_SHORT_SIDE;
  const result: Blocks = { blocks: [], textLines: [] };

  function splitBox(box: Rectangle, axis: Axis, hasTriedCrossAxis: boolean): void {
    for (const band of findBands(plane, box, axis, tolerance)) {
      const isUncut = band.box.width === box.width && band.box.height === box.height;
      if (getShortSide(band.box) < minBlockSide) {
        const textLine = axis === 'y' && parseTextLine(plane, band);
        if (textLine) result.textLines.push(textLine);
      } else if (isUncut && hasTriedCrossAxis) {
        result.blocks.push(box);
      } else {
        splitBox(band.box, getCrossAxis(axis), true);
      }
    }
  }

  splitBox(area, 'y', false);
  return result;
}
