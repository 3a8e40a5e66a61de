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

/**
 * Counts the triples of quantised Laplacian residuals along every `lineStep`-th row and column,
 * and collects the mean residual magnitude of each run of `RUN_LENGTH_PX` pixels.
 */
function describeResiduals(planes: Plane[], levels: Uint8Array, lineStep: number): number[] {
  const tripleCounts = new Int32Array(TRIPLE_COUNT);
  const runMagnitudes: number[] = [];

  function scanLine(luma: Uint8Array, side: number, start: number, stride: number): void {
    let triple = (TRIPLE_COUNT - 1) / 2;
    let index = start;
    for (let run = Math.floor((side - 2) / RUN_LENGTH_PX); run > 0; run--) {
      let magnitude = 0;
      for (const end = index + RUN_LENGTH_PX * stride; index < end; index += stride) {
        const residual =
          4 * luma[index] -
          luma[index - 1] -
          luma[index + 1] -
          luma[index - side] -
          luma[index + side];
        triple = SHIFTED_TRIPLES[triple] + levels[residual + MAX_RESIDUAL];
        tripleCounts[triple]++;
        magnitude += residual < 0 ? -residual : residual;
      }
      runMagnitudes.push(magnitude / RUN_LENGTH_PX);
    }
  }

  for (const { luma, side } of planes) {
    for (let line = 1; line < side - 1; line += lineStep) {
      scanLine(luma, side, line * side + 1, 1);
      scanLine(luma, side, side + line, side);
    }
  }
  return [
    ...normalizeHistogram(mergeOppositeSigns(tripleCounts)),
    ...getLogPercentiles(runMagnitudes),
  ];
}

export function measureTileNoise(tiles: Plane[]): number[] {
  return describeResiduals(tiles, TILE_LEVELS, 1);
}

export function measureNoiseResidual({ tiles, content }: CropPlanes): number[] {
  return [...measureTileNoise(tiles), ...describeResiduals([content], CONTENT_LEVELS, 3)];
}
