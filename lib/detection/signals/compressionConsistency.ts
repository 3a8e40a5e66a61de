/**
 * Measures the 8 x 8 block structure. A photo's detail fills the DCT bands as its compression
 * allows; a generated image carries its decoder's 8 px grid and detail that fits no JPEG history.
 */
import type { CropPlanes, Plane } from './cropPlanes';
import { createLevelTable, normalizeHistogram } from './histograms';

const BLOCK_SIDE = 8;
const BLOCK_AREA = BLOCK_SIDE * BLOCK_SIDE;
const MAX_COEFFICIENT = 2048;
/** Thresholds on twice a coefficient's magnitude. */
const MAGNITUDE_THRESHOLDS = [1, 2, 4, 8, 16, 40];
const MAGNITUDE_LEVELS = createLevelTable(2 * MAX_COEFFICIENT, MAGNITUDE_THRESHOLDS);
const LEVEL_COUNT = MAGNITUDE_THRESHOLDS.length + 1;
/** Thresholds on u + v. Each band is split again into coefficients on and off the axes. */
const BAND_THRESHOLDS = [3, 5, 7, 8, 10, 12];
const BANDS = createLevelTable(2 * BLOCK_SIDE, BAND_THRESHOLDS);
const BAND_COUNT = BAND_THRESHOLDS.length + 1 + 3;
const BAND_OFFSETS = Uint8Array.from({ length: BLOCK_AREA }, (_, index) => {
  const [u, v] = [index % BLOCK_SIDE, Math.floor(index / BLOCK_SIDE)];
  const isOnAxis = Math.min(u, v) === 0 && u + v >= BAND_THRESHOLDS[0];
  return LEVEL_COUNT * (BANDS[u + v] + (isOnAxis ? BAND_THRESHOLDS.length : 0));
});
/** The orthonormal DCT-II's factors: Ck = cos(k * pi / 16) / 2. */
const [, C1, C2, C3, C4, C5, C6, C7] = Array.from(
  { length: BLOCK_SIDE },
  (_, k) => Math.cos((k * Math.PI) / 16) / 2,
);

/** Writes the 8-point DCT of `input[start...]` to a column of `output`; two passes give the 2-D DCT. */
function transformLine(
  input: ArrayLike<number>,
  start: number,
  output: Float32Array,
  column: number,
): void {
  const sum0 = input[start] + input[start + 7];
  const sum1 = input[start + 1] + input[start + 6];
  const sum2 = input[start + 2] + input[start + 5];
  const sum3 = input[start + 3] + input[start + 4];
  const difference0 = input[start] - input[start + 7];
  const difference1 = input[start + 1] - input[start + 6];
  const difference2 = input[start + 2] - input[start + 5];
  const difference3 = input[start + 3] - input[start + 4];
  output[column] = C4 * (sum0 + sum1 + sum2 + sum3);
  output[column + 16] = C2 * (sum0 - sum3) + C6 * (sum1 - sum2);
  output[column + 32] = C4 * (sum0 - sum1 - sum2 + sum3);
  output[column + 48] = C6 * (sum0 - sum3) - C2 * (sum1 - sum2);
  output[column + 8] = C1 * difference0 + C3 * difference1 + C5 * difference2 + C7 * difference3;
  output[column + 24] = C3 * difference0 - C7 * difference1 - C1 * difference2 - C5 * difference3;
  output[column + 40] = C5 * difference0 - C1 * difference1 + C7 * difference2 + C3 * difference3;
  output[column + 56] = C7 * difference0 - C5 * difference1 + C3 * difference2 - C1 * difference3;
}

/** Histograms the coefficient magnitudes per band, over blocks `step` px apart from `origin`. */
function describeBlocks(planes: Plane[], origin: number, step: number): number[] {
  const counts = new Int32Array(BAND_COUNT * LEVEL_COUNT);
  const rows = new Float32Array(BLOCK_AREA);
  const coefficients = new Float32Array(BLOCK_AREA);
  for (const { luma, side } of planes) {
    for (let top = origin; top + BLOCK_SIDE <= side; top += step) {
      for (let left = origin; left + BLOCK_SIDE <= side; left += step) {
        for (let y = 0; y < BLOCK_SIDE; y++) transformLine(luma, (top + y) * side + left, rows, y);
        for (let u = 0; u < BLOCK_SIDE; u++) transformLine(rows, u * BLOCK_SIDE, coefficients, u);
        for (let index = 1; index < BLOCK_AREA; index++) {
          const value = (2 * coefficients[index]) | 0;
          counts[BAND_OFFSETS[index] + MAGNITUDE_LEVELS[value < 0 ? -value : value]]++;
        }
      }
    }
  }
  return normalizeHistogram(counts);
}

/** Returns the mean step between neighbours at each phase of the grid, relative to all phases. */
function describeGridContrast(tiles: Plane[]): number[] {
  const maxStep = 8;
  const sums = new Int32Array(BLOCK_SIDE).fill(1);
  for (const { luma, side } of tiles) {
    for (let line = 0; line < side; line += 3) {
      for (let position = 4; position < side - 4; position++) {
        const rowIndex = line * side + position;
        const columnIndex = position * side + line;
        const step =
          Math.abs(luma[rowIndex] - luma[rowIndex - 1]) +
          Math.abs(luma[columnIndex] - luma[columnIndex - side]);
        sums[position % BLOCK_SIDE] += step < maxStep ? step : maxStep;
      }
    }
  }
  return normalizeHistogram(sums);
}

function describeTileBlocks(tiles: Plane[]): number[] {
  return [...describeBlocks(tiles, 0, 16), ...describeBlocks(tiles, 4, 16)];
}

export function measureTileCompression(tiles: Plane[]): number[] {
  return [...describeTileBlocks(tiles), ...describeGridContrast(tiles)];
}

export function measureCompressionConsistency({ tiles, content }: CropPlanes): number[] {
  return [
    ...describeTileBlocks(tiles),
    ...describeBlocks([content], 0, 24),
    ...describeGridContrast(tiles),
  ];
}
