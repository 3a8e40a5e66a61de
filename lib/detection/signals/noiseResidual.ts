/**
 * Measures the grain that remains when the scene is filtered out. Sensor noise and demosaicing
 * correlate neighbouring pixels in a characteristic way; a generator's grain is too smooth or too
 * regular.
 */
import type { CropPlanes, Plane } from './cropPlanes';
import {
  createResidualTable,
  getLogPercentiles,
  mergeOppositeSigns,
  normalizeHistogram,
  RESIDUAL_QUANTIZATION,
} from './histograms';

const { MAX_RESIDUAL, RESIDUAL_LEVEL_COUNT } = RESIDUAL_QUANTIZATION;
const TILE_LEVELS = createResidualTable(2, 7);
const CONTENT_LEVELS = createResidualTable(3, 14);
const TRIPLE_COUNT = RESIDUAL_LEVEL_COUNT ** 3;
/** Maps a triple's index to that of the triple with its oldest level dropped and a 0 appended. */
const SHIFTED_TRIPLES = Uint8Array.from(
  { length: TRIPLE_COUNT },
  (_, triple) => (triple * RESIDUAL_LEVEL_COUNT) % TRIPLE_COUNT,
);
const RUN_LENGTH_PX = 31;

/** One row or column of a plane, without its two end pixels. */
interface Line {
  start: number;
  /** The index distance to the next pixel along the line, and to the neighbours across it. */
  stride: number;
  reach: number;
  runCount: number;
}

interface ResidualCounts {
  tripleCounts: Int32Array;
  runMagnitudes: number[];
}

function countLine(
  luma: Uint8Array,
  { start, stride, reach, runCount }: Line,
  levels: Uint8Array,
  { tripleCounts, runMagnitudes }: ResidualCounts,
): void {
  let triple = (TRIPLE_COUNT - 1) / 2;
  let index = start;
  let previous = luma[index - stride];
  let current = luma[index];
  for (let run = 0; run < runCount; run++) {
    let magnitude = 0;
    for (const end = index + RUN_LENGTH_PX * stride; index < end; index += stride) {
      const next = luma[index + stride];
      const residual = current * 4 - previous - next - luma[index - reach] - luma[index + reach];
      triple = SHIFTED_TRIPLES[triple] + levels[residual + MAX_RESIDUAL];
      tripleCounts[triple]++;
      magnitude += residual < 0 ? -residual : residual;
      previous = current;
      current = next;
    }
    runMagnitudes.push(magnitude / RUN_LENGTH_PX);
  }
}

/**
 * Counts the triples of quantised Laplacian residuals along every `lineStep`-th row and column,
 * and collects the mean residual magnitude of each run of `RUN_LENGTH_PX` pixels.
 */
function describeResiduals(planes: Plane[], levels: Uint8Array, lineStep: number): number[] {
  const counts: ResidualCounts = { tripleCounts: new Int32Array(TRIPLE_COUNT), runMagnitudes: [] };
  for (const { luma, side } of planes) {
    const runCount = Math.floor((side - 2) / RUN_LENGTH_PX);
    for (let line = 1; line < side - 1; line += lineStep) {
      countLine(luma, { start: line * side + 1, stride: 1, reach: side, runCount }, levels, counts);
      countLine(luma, { start: side + line, stride: side, reach: 1, runCount }, levels, counts);
    }
  }
  return [
    ...normalizeHistogram(mergeOppositeSigns(counts.tripleCounts)),
    ...getLogPercentiles(counts.runMagnitudes),
  ];
}

export function measureTileNoise(tiles: Plane[]): number[] {
  return describeResiduals(tiles, TILE_LEVELS, 1);
}

export function measureNoiseResidual({ tiles, content }: CropPlanes): number[] {
  return [...measureTileNoise(tiles), ...describeResiduals([content], CONTENT_LEVELS, 3)];
}
