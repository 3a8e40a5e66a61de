// A block codec at a low bit rate leaves steps on a regular grid, at whatever scale it is shown.
import type { ImageSource, Rectangle } from '../image';
import { readLuma, type LumaPlane } from '../region/lumaPlane';
import { centreWindow } from './detailPoints';
import { computeDifferenceProfile, findSpectralPeak } from './periodicity';

const MAX_STRIP_WIDTH_PX = 896;
const STRIP_HEIGHT_PX = 84;
const STRIP_ROW_COUNT = 12;
const STRIP_CENTRE_FRACTIONS = [1 / 6, 1 / 2, 5 / 6];
/** Halving the width removes the beat between two pixel grids, which is periodic too. */
const REDUCTION = 2;
const MAX_STEP_LEVELS = 4;
/** From an unscaled 8 px block to one that is enlarged 4.5 times. */
const MIN_BLOCK_SIDE_PX = 7;
const MAX_BLOCK_SIDE_PX = 36;
const NOISE_FLOOR_FACTOR = 3;
const MIN_SCALED_AMPLITUDE_LEVELS = 0.1;
/** No scaling has softened the steps of an 8 px grid, so they show even at JPEG quality 75. */
const MIN_UNSCALED_AMPLITUDE_LEVELS = 0.15;
const MAX_UNSCALED_BLOCK_SIDE_PX = 9;

export async function hasVisibleBlocks(image: ImageSource, region: Rectangle): Promise<boolean> {
  const columnCount = Math.floor(Math.min(region.width, MAX_STRIP_WIDTH_PX) / REDUCTION);
  const stripSize = { width: columnCount * REDUCTION, height: STRIP_HEIGHT_PX };
  const strips: LumaPlane[] = [];
  for (const fraction of STRIP_CENTRE_FRACTIONS) {
    const centre = { x: region.x + region.width / 2, y: region.y + region.height * fraction };
    const strip = centreWindow(region, centre, stripSize);
    strips.push(await readLuma(image, strip, { width: columnCount, height: STRIP_ROW_COUNT }));
  }
  const { frequency, amplitude, medianAmplitude } = findSpectralPeak(
    computeDifferenceProfile(strips, 1, MAX_STEP_LEVELS),
    REDUCTION / MAX_BLOCK_SIDE_PX,
    REDUCTION / MIN_BLOCK_SIDE_PX,
  );
  const isUnscaled = REDUCTION / frequency <= MAX_UNSCALED_BLOCK_SIDE_PX;
  const minAmplitude = isUnscaled ? MIN_UNSCALED_AMPLITUDE_LEVELS : MIN_SCALED_AMPLITUDE_LEVELS;
  return amplitude - NOISE_FLOOR_FACTOR * medianAmplitude >= minAmplitude;
}
