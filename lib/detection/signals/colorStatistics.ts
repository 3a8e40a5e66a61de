/**
 * Measures the palette and how the colour channels vary together. Generators favour graded,
 * saturated palettes and invent fine chroma detail that a sensor's colour filter cannot record.
 */
import type { CropPlanes, Plane } from './cropPlanes';
import {
  createLevelTable,
  createResidualTable,
  mergeOppositeSigns,
  normalizeHistogram,
  RESIDUAL_QUANTIZATION,
} from './histograms';

const { MAX_RESIDUAL, RESIDUAL_LEVEL_COUNT } = RESIDUAL_QUANTIZATION;
const TONE_THRESHOLDS = [3, 12, 32, 64, 112, 160, 200, 232, 246, 253];
const TONE_LEVELS = createLevelTable(256, TONE_THRESHOLDS);
const BRIGHTNESS_LEVELS = createLevelTable(256, [70, 170]);
const BRIGHTNESS_LEVEL_COUNT = 3;
const CHROMA_LEVELS = createResidualTable(4, 22);
const PAIR_COUNT = RESIDUAL_LEVEL_COUNT ** 2;
const LUMA_DETAIL_LEVELS = createResidualTable(3, 14);
const CHROMA_DETAIL_LEVELS = createResidualTable(2, 4);

/** Histograms the chroma in shadows, midtones and highlights, and the clipping of the channels. */
function describePalette({ rgba, luma, side }: Plane): number[] {
  const chromaCounts = new Int32Array(BRIGHTNESS_LEVEL_COUNT * PAIR_COUNT);
  const minimumCounts = new Int32Array(TONE_THRESHOLDS.length + 1);
  const maximumCounts = new Int32Array(TONE_THRESHOLDS.length + 1);
  for (let y = 2; y < side; y += 4) {
    for (let index = y * side + 2; index < (y + 1) * side; index += 4) {
      const red = rgba[4 * index];
      const green = rgba[4 * index + 1];
      const blue = rgba[4 * index + 2];
      chromaCounts[
        BRIGHTNESS_LEVELS[luma[index]] * PAIR_COUNT +
          CHROMA_LEVELS[red - green + MAX_RESIDUAL] * RESIDUAL_LEVEL_COUNT +
          CHROMA_LEVELS[blue - green + MAX_RESIDUAL]
      ]++;
      minimumCounts[TONE_LEVELS[Math.min(red, green, blue)]]++;
      maximumCounts[TONE_LEVELS[Math.max(red, green, blue)]]++;
    }
  }
  return [chromaCounts, minimumCounts, maximumCounts].flatMap(normalizeHistogram);
}

/** Histograms the joint second differences of green, red minus green and blue minus green. */
function describeChromaDetail(planes: Plane[], distancePx: number, pixelStep: number): number[] {
  const counts = new Int32Array(RESIDUAL_LEVEL_COUNT * PAIR_COUNT);
  for (const { rgba, side } of planes) {
    // The neighbours are diagonal, so that one difference responds to both axes.
    const reach = 4 * distancePx * (side + 1);
    for (let y = distancePx; y < side - distancePx; y++) {
      const end = 4 * ((y + 1) * side - distancePx);
      const start = 4 * (y * side + distancePx + (y % pixelStep));
      for (let offset = start; offset < end; offset += 4 * pixelStep) {
        const before = offset - reach;
        const after = offset + reach;
        const red = 2 * rgba[offset] - rgba[before] - rgba[after];
        const green = 2 * rgba[offset + 1] - rgba[before + 1] - rgba[after + 1];
        const blue = 2 * rgba[offset + 2] - rgba[before + 2] - rgba[after + 2];
        counts[
          LUMA_DETAIL_LEVELS[green + MAX_RESIDUAL] * PAIR_COUNT +
            CHROMA_DETAIL_LEVELS[red - green + MAX_RESIDUAL] * RESIDUAL_LEVEL_COUNT +
            CHROMA_DETAIL_LEVELS[blue - green + MAX_RESIDUAL]
        ]++;
      }
    }
  }
  return normalizeHistogram(mergeOppositeSigns(counts));
}

export function measureTileColors(tiles: Plane[]): number[] {
  return [...describeChromaDetail(tiles, 1, 3), ...describeChromaDetail(tiles, 3, 5)];
}

export function measureColorStatistics({ tiles, content }: CropPlanes): number[] {
  return [
    ...describePalette(content),
    ...measureTileColors(tiles),
    ...describeChromaDetail([content], 1, 7),
  ];
}
