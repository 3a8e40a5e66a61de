import { getShortSide, type Rectangle } from '../image';
import type { LumaPlane } from './lumaPlane';
import { getCrossAxis, getSpan, type Axis } from './rectangles';

/** Part of one row or column of a plane. */
export interface Line {
  data: Uint8Array;
  offset: number;
  stride: number;
  length: number;
}

/** Rounded corners and scroll bars lie within this distance of a line's ends. */
const IGNORED_END_FRACTION_OF_SHORT_SIDE = 0.05;
const MAX_IGNORED_END_FRACTION_OF_LINE = 0.12;
/** Lets the descenders of a line of text or a thin connector cross a flat line. */
const MAX_OUTLIER_SHARE = 0.03;

/** Returns the line at `position` along `axis` that crosses `box`, without its two ends. */
export function getLine(plane: LumaPlane, box: Rectangle, axis: Axis, position: number): Line {
  const { start, end } = getSpan(box, getCrossAxis(axis));
  const inset = Math.floor(
    Math.min(
      getShortSide(plane) * IGNORED_END_FRACTION_OF_SHORT_SIDE,
      (end - start) * MAX_IGNORED_END_FRACTION_OF_LINE,
    ),
  );
  const { data, width } = plane;
  const length = end - start - 2 * inset;
  return axis === 'y'
    ? { data, offset: position * width + start + inset, stride: 1, length }
    : { data, offset: (start + inset) * width + position, stride: width, length };
}

/** Counts the pixels that are further than `tolerance` from `luma`, stopping above `limit`. */
function countOutliers(line: Line, luma: number, tolerance: number, limit: number): number {
  const { data, offset, stride, length } = line;
  const min = luma - tolerance;
  const max = luma + tolerance;
  let outlierCount = 0;
  for (let index = offset, end = offset + length * stride; index < end; index += stride) {
    const value = data[index];
    if ((value < min || value > max) && ++outlierCount > limit) break;
  }
  return outlierCount;
}

export function getMatchingShare(line: Line, luma: number, tolerance: number): number {
  return 1 - countOutliers(line, luma, tolerance, line.length) / line.length;
}

/** Returns the luma of a line whose pixels are all but equal, or null for any other line. */
export function getFlatLuma(line: Line, tolerance: number): number | null {
  const { data, offset, stride, length } = line;
  const first = data[offset];
  const middle = data[offset + (length >> 1) * stride];
  const last = data[offset + (length - 1) * stride];
  const median = Math.max(Math.min(first, middle), Math.min(Math.max(first, middle), last));
  const limit = length * MAX_OUTLIER_SHARE;
  return countOutliers(line, median, tolerance, limit) <= limit ? median : null;
}
