/**
 * Measures how energy is spread over spatial frequencies. A lens and sensor give a smooth fall-off;
 * a generator's upsampling layers leave peaks at periods of 2, 4 and 8 px and an unusual slope.
 */
import FFT from 'fft.js';

import { TILE_SIDE } from '../cropViews';
import { computeMean } from '../statistics';
import type { CropPlanes, Plane } from './cropPlanes';

const RING_EDGES_CYCLES = [2.5, 4.5, 7.5, 11.5, 15.5, 19.5, 23.5, 27.5, 31.5, 38];
/** Near an axis, between, and near a diagonal. */
const SECTOR_COUNT = 3;
const BIN_COUNT = (RING_EDGES_CYCLES.length + 1) * SECTOR_COUNT;
/** Frequencies in eighths of a cycle per pixel: the harmonics of an 8 px period. */
const PEAK_FREQUENCIES = [
  [1, 0],
  [2, 0],
  [3, 0],
  [4, 0],
  [1, 1],
  [2, 1],
  [2, 2],
  [3, 3],
  [4, 2],
  [4, 4],
];
const CONTENT_PATCH_SIDE = 32;
/** Columns and rows in the content view's 5 x 5 grid of patches. */
const CONTENT_PATCH_CELLS = [
  [1, 1],
  [3, 1],
  [1, 3],
  [3, 3],
];

/** The windowed power spectrum of square luma patches of one size. */
class PatchSpectrum {
  private readonly fft: FFT;
  private readonly window: number[];
  private readonly binIndices: Uint8Array;
  private readonly binSizes = new Float32Array(BIN_COUNT);

  constructor(private readonly side: number) {
    this.fft = new FFT(side);
    this.window = Array.from({ length: side }, (_, x) => Math.sin((Math.PI * (x + 0.5)) / side));
    this.binIndices = Uint8Array.from({ length: side * side }, (_, index) =>
      this.getBinIndex(index),
    );
    for (const binIndex of this.binIndices) this.binSizes[binIndex]++;
  }

  private getBinIndex(index: number): number {
    const { side } = this;
    const [u, v] = [index % side, Math.floor(index / side)].map((k) => Math.min(k, side - k));
    const radius = (Math.hypot(u, v) * TILE_SIDE) / side;
    const ring = RING_EDGES_CYCLES.filter((edge) => radius >= edge).length;
    const angle = Math.atan2(Math.min(u, v), Math.max(u, v)) / (Math.PI / 4);
    return ring * SECTOR_COUNT + Math.min(SECTOR_COUNT - 1, Math.floor(angle * SECTOR_COUNT));
  }

  /** Sums the power of an even number of patches, whose rows are `stride` pixels apart. */
  computePower(patches: Uint8Array[], stride: number): Float32Array {
    const power = new Float32Array(this.side * this.side);
    for (let index = 0; index < patches.length; index += 2) {
      this.addPairPower(patches[index], patches[index + 1], stride, power);
    }
    return power;
  }

  /** Transforms two real patches at once, as the two parts of one complex signal. */
  addPairPower(first: Uint8Array, second: Uint8Array, stride: number, power: Float32Array): void {
    const { side, fft, window } = this;
    const line = new Float64Array(2 * side);
    const centreIndex = (side / 2) * (stride + 1);
    // Subtracting the centre's level keeps the brightness from leaking through the window.
    const firstLevel = first[centreIndex];
    const secondLevel = second[centreIndex];

    const rows = window.map((rowWeight, y) => {
      const start = y * stride;
      for (let x = 0; x < side; x++) {
        const weight = rowWeight * window[x];
        line[2 * x] = (first[start + x] - firstLevel) * weight;
        line[2 * x + 1] = (second[start + x] - secondLevel) * weight;
      }
      const row = new Float64Array(2 * side);
      fft.transform(row, line);
      return row;
    });

    const column = new Float64Array(2 * side);
    for (let u = 0; u < side; u++) {
      for (let y = 0; y < side; y++) {
        line[2 * y] = rows[y][2 * u];
        line[2 * y + 1] = rows[y][2 * u + 1];
      }
      fft.transform(column, line);
      for (let v = 0; v < side; v++) {
        const real = column[2 * v];
        const imaginary = column[2 * v + 1];
        power[u * side + v] += real * real + imaginary * imaginary;
      }
    }
  }

  /** Returns the mean log power, then each ring and sector's log power relative to it. */
  describeShape(power: Float32Array): number[] {
    const { binIndices, binSizes, side } = this;
    const sums = new Float64Array(BIN_COUNT);
    for (let index = 0; index < power.length; index++) sums[binIndices[index]] += power[index];
    const levels = Array.from(sums, (sum, bin) =>
      Math.log(0.01 + sum / binSizes[bin] / side / side),
    ).filter((_, bin) => binSizes[bin] > 0);
    const meanLevel = computeMean(levels);
    return [meanLevel, ...levels.map((level) => level - meanLevel)];
  }
}

/** Sums the power at (u, v) and at its mirror images and transposes. */
function getSymmetricPower(power: Float32Array, u: number, v: number): number {
  const mask = TILE_SIDE - 1;
  let sum = 1;
  for (const row of [u & mask, -u & mask]) {
    for (const column of [v & mask, -v & mask]) {
      sum += power[row * TILE_SIDE + column] + power[column * TILE_SIDE + row];
    }
  }
  return sum;
}

/** Returns the log ratio of each harmonic's power to that of the frequencies beside it. */
function describePeaks(power: Float32Array): number[] {
  return PEAK_FREQUENCIES.map((frequency) => {
    const [u, v] = frequency.map((eighths) => (eighths * TILE_SIDE) / 8);
    const neighbourPower = getSymmetricPower(power, u - 2, v) + getSymmetricPower(power, u + 2, v);
    return Math.log((2 * getSymmetricPower(power, u, v)) / neighbourPower);
  });
}

const tileSpectrum = new PatchSpectrum(TILE_SIDE);
const contentSpectrum = new PatchSpectrum(CONTENT_PATCH_SIDE);

function describeTilePower(power: Float32Array): number[] {
  return [...tileSpectrum.describeShape(power), ...describePeaks(power)];
}

function describeContent({ luma, side }: Plane): number[] {
  const patches = CONTENT_PATCH_CELLS.map(([column, row]) =>
    luma.subarray((row * side + column) * CONTENT_PATCH_SIDE),
  );
  return contentSpectrum.describeShape(contentSpectrum.computePower(patches, side));
}

/** `tiles` must have an even length. */
export function measureTileSpectrum(tiles: Plane[]): number[] {
  const patches = tiles.map((tile) => tile.luma);
  return describeTilePower(tileSpectrum.computePower(patches, TILE_SIDE));
}

/** Yields after each pair of tiles: without a JIT, all of them can block the thread for 50 ms. */
export async function measureFrequencySpectrum(
  { tiles, content }: CropPlanes,
  yieldToEventLoop?: () => Promise<void>,
): Promise<number[]> {
  const tilePower = new Float32Array(TILE_SIDE * TILE_SIDE);
  for (let index = 0; index < tiles.length; index += 2) {
    tileSpectrum.addPairPower(tiles[index].luma, tiles[index + 1].luma, TILE_SIDE, tilePower);
    await yieldToEventLoop?.();
  }
  return [...describeTilePower(tilePower), ...describeContent(content)];
}
