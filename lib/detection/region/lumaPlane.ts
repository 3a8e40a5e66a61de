import { getBounds, getShortSide, type ImageSource, type Rectangle, type Size } from '../image';
import { computeLuma } from '../luma';
import { computeSum } from '../statistics';
import { expandRectangle, getIntersection, mapRectangle } from './rectangles';

/** One byte of luma per pixel, row by row. */
export interface LumaPlane extends Size {
  data: Uint8Array;
}

/** Luma differences up to this are rounding or codec noise rather than a change of content. */
const CHANGE_THRESHOLD_LEVELS = 4;

export async function readLuma(
  image: ImageSource,
  region: Rectangle,
  { width, height }: Size,
): Promise<LumaPlane> {
  const { data } = await image.readRegion(region, { width, height });
  return { data: computeLuma(data), width, height };
}

/** Scales `size` down to a short side of `shortSide` and to at most `maxPixelCount` pixels. */
export function reduceSize(size: Size, shortSide: number, maxPixelCount: number): Size {
  const { width, height } = size;
  const scale = Math.min(
    1,
    shortSide / getShortSide(size),
    Math.sqrt(maxPixelCount / (width * height)),
  );
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/**
 * Reads `region` like `readLuma`, and overwrites each row of a masked region with the pixel beside
 * it, so that a flat row stays flat and the mask's content has no effect.
 */
export async function readMaskedLuma(
  image: ImageSource,
  region: Rectangle,
  size: Size,
  maskedRegions: Rectangle[],
): Promise<LumaPlane> {
  const plane = await readLuma(image, region, size);
  const bounds = getBounds(plane);
  for (const maskedRegion of maskedRegions) {
    if (!getIntersection(maskedRegion, region)) continue;
    // The extra pixel covers rounding and the support of the resize filter.
    const mapped = expandRectangle(mapRectangle(maskedRegion, region, bounds), 1);
    const mask = getIntersection(mapped, bounds);
    if (!mask) continue;
    const sourceX = mask.x > 0 ? mask.x - 1 : mask.width;
    for (let y = mask.y; y < mask.y + mask.height; y++) {
      const rowOffset = y * plane.width;
      const luma = sourceX < plane.width ? plane.data[rowOffset + sourceX] : 0;
      plane.data.fill(luma, rowOffset + mask.x, rowOffset + mask.x + mask.width);
    }
  }
  return plane;
}

/** Returns the share of the pixels of `box` that differ between two planes of the same size. */
export function getChangedShare(
  first: LumaPlane,
  second: LumaPlane,
  box: Rectangle = getBounds(first),
): number {
  const firstData = first.data;
  const secondData = second.data;
  let changedCount = 0;
  for (let y = box.y; y < box.y + box.height; y++) {
    const start = y * first.width + box.x;
    for (let index = start, end = start + box.width; index < end; index++) {
      const difference = firstData[index] - secondData[index];
      if (difference > CHANGE_THRESHOLD_LEVELS || difference < -CHANGE_THRESHOLD_LEVELS) {
        changedCount++;
      }
    }
  }
  return changedCount / Math.max(1, box.width * box.height);
}

/** Counts the pixels of each luma in every `step`th row and column of `box`. */
export function computeHistogram(
  { data, width }: LumaPlane,
  box: Rectangle,
  step: number,
): Int32Array {
  const histogram = new Int32Array(256);
  for (let y = box.y; y < box.y + box.height; y += step) {
    const start = y * width + box.x;
    for (let index = start, end = start + box.width; index < end; index += step) {
      histogram[data[index]]++;
    }
  }
  return histogram;
}

export function getMode(histogram: Int32Array): number {
  return histogram.indexOf(Math.max(...histogram));
}

/** Returns the share of the histogram's pixels that are within `tolerance` of `luma`. */
export function getShareNear(histogram: Int32Array, luma: number, tolerance: number): number {
  const nearCounts = histogram.subarray(Math.max(0, luma - tolerance), luma + tolerance + 1);
  return computeSum(nearCounts) / Math.max(1, computeSum(histogram));
}
