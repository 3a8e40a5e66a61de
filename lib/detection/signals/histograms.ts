import { computeSum } from '../statistics';

/** Returns the square root of each bin's share, which evens out the variance of the bins. */
export function normalizeHistogram(counts: ArrayLike<number>): number[] {
  const total = computeSum(counts) || 1;
  return Array.from(counts, (count) => Math.sqrt(count / total));
}

export function getLogPercentiles(values: number[]): number[] {
  const sorted = Float32Array.from(values).sort();
  return [0.05, 0.25, 0.5, 0.75, 0.95].map((fraction) =>
    Math.log(1 + sorted[Math.floor(fraction * sorted.length)]),
  );
}

/** Returns a lookup table from each integer in [0, length) to the count of `thresholds` it reaches. */
export function createLevelTable(length: number, thresholds: number[]): Uint8Array {
  return Uint8Array.from(
    { length },
    (_, value) => thresholds.filter((threshold) => value >= threshold).length,
  );
}

/** The largest magnitude of a residual: four times the range of a byte. */
const MAX_RESIDUAL = 1020;
/** Destructure it at module scope: in a pixel loop, each use of an import is a property lookup. */
export const RESIDUAL_QUANTIZATION = { MAX_RESIDUAL, RESIDUAL_LEVEL_COUNT: 5 };

/** Returns a lookup table from `residual + MAX_RESIDUAL` to five levels that are symmetric about 0. */
export function createResidualTable(innerThreshold: number, outerThreshold: number): Uint8Array {
  const thresholds = [1 - outerThreshold, 1 - innerThreshold, innerThreshold, outerThreshold];
  return createLevelTable(
    2 * MAX_RESIDUAL + 1,
    thresholds.map((threshold) => threshold + MAX_RESIDUAL),
  );
}

/** Adds each bin of a histogram of residual-level tuples to the bin of the negated tuple. */
export function mergeOppositeSigns(counts: Int32Array): Int32Array {
  const lastIndex = counts.length - 1;
  return counts
    .slice(0, lastIndex / 2 + 1)
    .map((count, index) => count + counts[lastIndex - index]);
}
