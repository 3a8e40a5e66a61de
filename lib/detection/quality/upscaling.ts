// An enlarged picture has no detail finer than its source pixels. That alone also describes a soft
// photo, so a borderline case needs the periodic trace that interpolation leaves.
import { getShortSide, type ImageSource, type Point, type Rectangle } from '../image';
import { readLuma, type LumaPlane } from '../region/lumaPlane';
import { computeMean } from '../statistics';
import { centreWindow } from './detailPoints';
import { computeDifferenceProfile, findSpectralPeak } from './periodicity';

export const MIN_SHORT_SIDE_PX = 256;

/** Sharpness is measured with the short side reduced to this, just above `MIN_SHORT_SIDE_PX`. */
const SHARPNESS_SHORT_SIDE_PX = 320;
const TILE_SIDE_PX = 48;
/** The median sharpness is 0.36 for originals, and 0.15 after enlargement from 200 px. */
const MAX_UPSCALED_SHARPNESS = 0.145;
const MAX_BORDERLINE_SHARPNESS = 0.23;
const TRACE_WINDOW = { width: 224, height: 96 };
const TRACE_ROW_COUNT = 48;
const MAX_TRACE_DIFFERENCE_LEVELS = 12;
const MIN_TRACE_FREQUENCY = 0.06;
const NYQUIST_FREQUENCY = 0.5;
const MIN_TRACE_MODULATION_DEPTH = 0.3;
/** A smaller source is not borderline, so a longer period is the block grid of a codec. */
const MIN_TRACED_SHORT_SIDE_PX = 140;
/** The error of the estimated source size, so that a source of exactly 256 px passes. */
const SOURCE_SIZE_ERROR_PX = 4;

/** Returns the energy of second differences at a lag of one pixel over that at a lag of two. */
function measureSharpness({ data, width, height }: LumaPlane): number {
  let fineEnergy = 0;
  let coarseEnergy = 0;
  let sampleCount = 0;
  for (let y = 2; y < height - 2; y++) {
    // Every other pixel, in a checkerboard, is enough.
    const end = (y + 1) * width - 2;
    for (let index = y * width + 2 + (y & 1); index < end; index += 2, sampleCount += 2) {
      const doubled = 2 * data[index];
      const fineX = data[index - 1] + data[index + 1] - doubled;
      const fineY = data[index - width] + data[index + width] - doubled;
      const coarseX = data[index - 2] + data[index + 2] - doubled;
      const coarseY = data[index - 2 * width] + data[index + 2 * width] - doubled;
      fineEnergy += fineX * fineX + fineY * fineY;
      coarseEnergy += coarseX * coarseX + coarseY * coarseY;
    }
  }
  // The offsets make a featureless tile count as sharp: it is no evidence of enlargement.
  return (fineEnergy / sampleCount + 0.25) / (coarseEnergy / sampleCount + 0.5);
}

/** The second difference of interpolated pixels peaks once per source pixel (Gallagher, 2005). */
async function hasLowResolutionTrace(
  image: ImageSource,
  region: Rectangle,
  point: Point,
): Promise<boolean> {
  const window = centreWindow(region, point, TRACE_WINDOW);
  const plane = await readLuma(image, window, { width: window.width, height: TRACE_ROW_COUNT });
  const profile = computeDifferenceProfile([plane], 2, MAX_TRACE_DIFFERENCE_LEVELS);
  const { frequency, amplitude } = findSpectralPeak(
    profile,
    MIN_TRACE_FREQUENCY,
    NYQUIST_FREQUENCY,
  );
  const sourceShortSide = frequency * getShortSide(region);
  return (
    amplitude > MIN_TRACE_MODULATION_DEPTH * computeMean(profile) &&
    sourceShortSide > MIN_TRACED_SHORT_SIDE_PX &&
    sourceShortSide < MIN_SHORT_SIDE_PX - SOURCE_SIZE_ERROR_PX
  );
}

/** Whether `region`, at least `MIN_SHORT_SIDE_PX` large, was enlarged from less than that. */
export async function isUpscaled(
  image: ImageSource,
  region: Rectangle,
  detailPoints: Point[],
): Promise<boolean> {
  const reduction = Math.max(1, getShortSide(region) / SHARPNESS_SHORT_SIDE_PX);
  const side = Math.round(TILE_SIDE_PX * reduction);
  let maxSharpness = 0;
  for (const point of detailPoints) {
    const window = centreWindow(region, point, { width: side, height: side });
    const tile = await readLuma(image, window, { width: TILE_SIDE_PX, height: TILE_SIDE_PX });
    maxSharpness = Math.max(maxSharpness, measureSharpness(tile));
    if (maxSharpness > MAX_BORDERLINE_SHARPNESS) return false;
  }
  if (maxSharpness < MAX_UPSCALED_SHARPNESS) return true;
  return hasLowResolutionTrace(image, region, detailPoints[0]);
}
