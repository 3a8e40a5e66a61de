/**
 * Measures how light falls off and how edges are formed. A lens blurs and sharpens every edge by
 * the same rules; generated images set crisp, clean outlines against unnaturally even shading.
 */
import type { CropPlanes, Plane } from './cropPlanes';
import {
  createLevelTable,
  createResidualTable,
  normalizeHistogram,
  RESIDUAL_QUANTIZATION,
} from './histograms';

const { MAX_RESIDUAL, RESIDUAL_LEVEL_COUNT } = RESIDUAL_QUANTIZATION;
const GRADIENT_THRESHOLDS = [2, 5, 12, 30, 75];
const GRADIENT_LEVELS = createLevelTable(511, GRADIENT_THRESHOLDS);
const GRADIENT_LEVEL_COUNT = GRADIENT_THRESHOLDS.length + 1;
const BRIGHTNESS_LEVEL_COUNT = 4;
const CURVATURE_LEVELS = createResidualTable(4, 24);
const COHERENCE_LEVEL_COUNT = 5;
const CELL_SIDE = 8;

/**
 * Histograms the gradient magnitude against the brightness (shading), the gradient at three times
 * the distance (edge sharpness), the Laplacian (halos) and each cell's structure-tensor coherence.
 */
function describeEdges(planes: Plane[], cellStep: number): number[] {
  const shadingCounts = new Int32Array(GRADIENT_LEVEL_COUNT * BRIGHTNESS_LEVEL_COUNT);
  const sharpnessCounts = new Int32Array(GRADIENT_LEVEL_COUNT * GRADIENT_LEVEL_COUNT);
  const curvatureCounts = new Int32Array(GRADIENT_LEVEL_COUNT * RESIDUAL_LEVEL_COUNT);
  const coherenceCounts = new Int32Array(GRADIENT_LEVEL_COUNT * COHERENCE_LEVEL_COUNT);
  const { abs } = Math;

  function measureCell(luma: Uint8Array, side: number, cellIndex: number): void {
    let xx = 0;
    let yy = 0;
    let xy = 0;
    for (let y = 0; y < CELL_SIDE; y += 2) {
      const rowIndex = cellIndex + y * side;
      for (let index = rowIndex; index < rowIndex + CELL_SIDE; index += 2) {
        const left = luma[index - 1];
        const right = luma[index + 1];
        const above = luma[index - side];
        const below = luma[index + side];
        const dx = right - left;
        const dy = below - above;
        const level = GRADIENT_LEVELS[abs(dx) + abs(dy)];
        const wideGradient =
          abs(luma[index + 3] - luma[index - 3]) +
          abs(luma[index + 3 * side] - luma[index - 3 * side]);
        const laplacian = 4 * luma[index] - left - right - above - below;
        shadingCounts[level * BRIGHTNESS_LEVEL_COUNT + (luma[index] >> 6)]++;
        sharpnessCounts[level * GRADIENT_LEVEL_COUNT + GRADIENT_LEVELS[wideGradient]]++;
        curvatureCounts[
          level * RESIDUAL_LEVEL_COUNT + CURVATURE_LEVELS[laplacian + MAX_RESIDUAL]
        ]++;
        xx += dx * dx;
        yy += dy * dy;
        xy += dx * dy;
      }
    }
    const coherence = Math.hypot(xx - yy, 2 * xy) / (xx + yy + 1);
    const rootMeanSquare = Math.floor(Math.sqrt(xx + yy) / (CELL_SIDE / 2));
    coherenceCounts[
      GRADIENT_LEVELS[rootMeanSquare] * COHERENCE_LEVEL_COUNT +
        Math.floor(coherence * coherence * COHERENCE_LEVEL_COUNT)
    ]++;
  }

  const margin = CELL_SIDE / 2;
  for (const { luma, side } of planes) {
    for (let top = margin; top + CELL_SIDE + margin <= side; top += cellStep) {
      for (let left = margin; left + CELL_SIDE + margin <= side; left += cellStep) {
        measureCell(luma, side, top * side + left);
      }
    }
  }
  return [shadingCounts, sharpnessCounts, curvatureCounts, coherenceCounts].flatMap(
    normalizeHistogram,
  );
}

export function measureTileEdges(tiles: Plane[]): number[] {
  return describeEdges(tiles, 8);
}

export function measureLightingEdgeConsistency({ tiles, content }: CropPlanes): number[] {
  return [...describeEdges([content], 9), ...measureTileEdges(tiles)];
}
