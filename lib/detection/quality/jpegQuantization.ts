// JPEG rounds each DCT coefficient of an 8 x 8 block to a multiple of a step that grows as quality
// falls. Until the picture is scaled, the step can be read back from the pixels.
import type { ImageSource, Point, Rectangle } from '../image';
import { readLuma, type LumaPlane } from '../region/lumaPlane';
import { centreWindow } from './detailPoints';

const BLOCK_SIDE_PX = 8;
const TILE_SIDE_PX = 48;
/** The step of the two lowest AC coefficients is 12 or 13 at quality 45, and 6 at quality 75. */
const MIN_HEAVY_STEP = 12;
/** A larger step is found through one of its divisors. */
const MAX_STEP = 64;
const MAX_COEFFICIENT = 200;
/** The mean cosine of the coefficients' phase on the lattice: 1 when exact, 0 when unrelated. */
const MIN_LATTICE_FIT = 0.55;
const MIN_LATTICE_Z_SCORE = 5;

/** The orthonormal DCT basis of the lowest AC coefficient, applied to the sums of 8 pixels. */
const BASIS = Float32Array.from(
  { length: BLOCK_SIDE_PX },
  (_, index) => Math.cos(((2 * index + 1) * Math.PI) / 16) / (4 * Math.SQRT2),
);

/** The distances between neighbouring pixels of a tile along the measured axis and across it. */
type Strides = [along: number, across: number];

/** Sums each run of 8 pixels across the axis; the runs start at `crossPhase`. */
function sumBlockLines(
  tile: LumaPlane,
  [along, across]: Strides,
  crossPhase: number,
): Int32Array[] {
  const { data } = tile;
  const lines: Int32Array[] = [];
  for (let start = crossPhase; start + BLOCK_SIDE_PX <= TILE_SIDE_PX; start += BLOCK_SIDE_PX) {
    const sums = new Int32Array(TILE_SIDE_PX);
    for (let position = 0; position < TILE_SIDE_PX; position++) {
      let sum = 0;
      let index = position * along + start * across;
      for (let count = 0; count < BLOCK_SIDE_PX; count++, index += across) sum += data[index];
      sums[position] = sum;
    }
    lines.push(sums);
  }
  return lines;
}

function countCoefficients(lines: Int32Array[], phase: number): Int32Array {
  const histogram = new Int32Array(MAX_COEFFICIENT + 1);
  for (const sums of lines) {
    for (let start = phase; start + BLOCK_SIDE_PX <= TILE_SIDE_PX; start += BLOCK_SIDE_PX) {
      let coefficient = 0;
      for (let index = 0; index < BLOCK_SIDE_PX; index++) {
        coefficient += BASIS[index] * sums[start + index];
      }
      const magnitude = Math.round(Math.abs(coefficient));
      if (magnitude <= MAX_COEFFICIENT) histogram[magnitude]++;
    }
  }
  return histogram;
}

function fitsLattice(histogram: Int32Array, step: number): boolean {
  let count = 0;
  let cosineSum = 0;
  // Coefficients near zero fit every step.
  for (let magnitude = (step + 1) >> 1; magnitude <= MAX_COEFFICIENT; magnitude++) {
    if (histogram[magnitude] === 0) continue;
    count += histogram[magnitude];
    cosineSum += histogram[magnitude] * Math.cos((2 * Math.PI * magnitude) / step);
  }
  return (
    cosineSum > MIN_LATTICE_FIT * count && cosineSum > MIN_LATTICE_Z_SCORE * Math.sqrt(count / 2)
  );
}

function hasHeavyStep(
  tiles: LumaPlane[],
  strides: Strides,
  phase: number,
  crossPhase: number,
): boolean {
  const lines = tiles.flatMap((tile) => sumBlockLines(tile, strides, crossPhase));
  const histogram = countCoefficients(lines, phase);
  for (let step = MIN_HEAVY_STEP; step <= MAX_STEP; step++) {
    if (fitsLattice(histogram, step)) return true;
  }
  return false;
}

/** Whether `region` holds the unscaled pixels of a JPEG of about quality 45 or lower. */
export async function hasHeavyQuantization(
  image: ImageSource,
  region: Rectangle,
  detailPoints: Point[],
): Promise<boolean> {
  const tiles: LumaPlane[] = [];
  for (const point of detailPoints) {
    const window = centreWindow(region, point, { width: TILE_SIDE_PX, height: TILE_SIDE_PX });
    const x = window.x - ((window.x - region.x) % BLOCK_SIDE_PX);
    const y = window.y - ((window.y - region.y) % BLOCK_SIDE_PX);
    tiles.push(await readLuma(image, { ...window, x, y }, window));
  }
  // The block grid starts at the file's origin, which the EXIF orientation can put in any corner.
  const getPhases = (length: number): number[] => [...new Set([0, length % BLOCK_SIDE_PX])];
  return getPhases(region.width).some((phaseX) =>
    getPhases(region.height).some(
      (phaseY) =>
        hasHeavyStep(tiles, [1, TILE_SIDE_PX], phaseX, phaseY) &&
        hasHeavyStep(tiles, [TILE_SIDE_PX, 1], phaseY, phaseX),
    ),
  );
}
