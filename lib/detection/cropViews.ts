import { getCrops } from './crops';
import {
  getBounds,
  getShortSide,
  type ImageSource,
  type Pixels,
  type Rectangle,
  type Size,
} from './image';

export const CONTENT_SIDE = 160;
export const TILE_SIDE = 64;
export const TILE_BYTE_LENGTH = TILE_SIDE * TILE_SIDE * 4;

const SCALED_SIDE = 320;
const TILES_PER_AXIS = 3;
/** Tiles start on the grid of JPEG macroblocks, which is also that of latent diffusion decoders. */
const TILE_ALIGNMENT_PX = 16;
const MAX_SHORT_SIDE_PX = 1536;

/** The three views of one crop, as RGBA bytes. */
export interface CropViews {
  /** The whole crop at `CONTENT_SIDE`: composition, colour and light. */
  content: Uint8Array;
  /** Consecutive unscaled tiles of `TILE_SIDE`: the fine traces that resizing erases. */
  tiles: Uint8Array;
  /** Tiles of the crop at `SCALED_SIDE`: texture, at the same scale whatever the resolution. */
  scaledTiles: Uint8Array;
}

/** Halves `size` until its short side is at most `MAX_SHORT_SIDE_PX`. */
export function getAnalysisSize({ width, height }: Size): Size {
  if (getShortSide({ width, height }) <= MAX_SHORT_SIDE_PX) return { width, height };
  return getAnalysisSize({ width: Math.floor(width / 2), height: Math.floor(height / 2) });
}

/** Returns the tile offsets along one axis of a crop that starts `cropOrigin` into the picture. */
export function getTileOffsets(cropOrigin: number, cropSide: number): number[] {
  const maxOffset = cropSide - TILE_SIDE;
  const firstCell = Math.ceil(cropOrigin / TILE_ALIGNMENT_PX);
  const lastCell = Math.floor((cropOrigin + maxOffset) / TILE_ALIGNMENT_PX);
  return Array.from({ length: TILES_PER_AXIS }, (_, index) => {
    const cell = firstCell + Math.floor(((lastCell - firstCell) * index) / (TILES_PER_AXIS - 1));
    return Math.min(maxOffset, Math.max(0, cell * TILE_ALIGNMENT_PX - cropOrigin));
  });
}

/** Copies the tiles at every pair of offsets, row by row, into one buffer. */
export function cutTiles(crop: Pixels, columnOffsets: number[], rowOffsets: number[]): Uint8Array {
  const rowByteLength = TILE_SIDE * 4;
  const tiles = new Uint8Array(columnOffsets.length * rowOffsets.length * TILE_BYTE_LENGTH);
  let writeIndex = 0;
  for (const top of rowOffsets) {
    for (const left of columnOffsets) {
      for (let y = top; y < top + TILE_SIDE; y++) {
        const readIndex = (y * crop.width + left) * 4;
        tiles.set(crop.data.subarray(readIndex, readIndex + rowByteLength), writeIndex);
        writeIndex += rowByteLength;
      }
    }
  }
  return tiles;
}

async function readViews(
  image: ImageSource,
  region: Rectangle,
  crop: Rectangle,
): Promise<CropViews> {
  // A crop smaller than one tile is enlarged to it.
  const side = Math.max(crop.width, TILE_SIDE);
  const unscaled = await image.readRegion(crop, { width: side, height: side });
  const scaled = await image.readRegion(crop, { width: SCALED_SIDE, height: SCALED_SIDE });
  const content = await image.readRegion(crop, { width: CONTENT_SIDE, height: CONTENT_SIDE });
  const columnOffsets = getTileOffsets(crop.x - region.x, side);
  const rowOffsets = getTileOffsets(crop.y - region.y, side);
  const scaledOffsets = getTileOffsets(0, SCALED_SIDE);
  return {
    content: content.data,
    tiles: cutTiles(unscaled, columnOffsets, rowOffsets),
    scaledTiles: cutTiles(scaled, scaledOffsets, scaledOffsets),
  };
}

/** Calls `visit` with the views of each of `cropIndices` in turn, so one crop is held at a time. */
export async function visitCrops(
  image: ImageSource,
  region: Rectangle,
  cropIndices: number[],
  visit: (views: CropViews, cropIndex: number) => Promise<void>,
): Promise<void> {
  const analysisSize = getAnalysisSize(region);
  if (analysisSize.width < region.width) {
    const reducedImage = await image.extractRegion(region, analysisSize);
    try {
      return await visitCrops(reducedImage, getBounds(reducedImage), cropIndices, visit);
    } finally {
      reducedImage.release();
    }
  }
  const crops = getCrops(region);
  for (const cropIndex of cropIndices) {
    await visit(await readViews(image, region, crops[cropIndex]), cropIndex);
  }
}
