import { CONTENT_SIDE, TILE_BYTE_LENGTH, TILE_SIDE, type CropViews } from '../cropViews';
import { computeLuma } from '../luma';

/** Two tiles from each row and column of the 3 x 3 grid: all nine take too long without a JIT. */
export const MEASURED_TILE_INDICES = [0, 1, 3, 5, 7, 8];

/** A square image in the two forms that the classical signals read. */
export interface Plane {
  side: number;
  rgba: Uint8Array;
  luma: Uint8Array;
}

export interface CropPlanes {
  content: Plane;
  tiles: Plane[];
}

export function createPlane(rgba: Uint8Array, side: number): Plane {
  return { side, rgba, luma: computeLuma(rgba) };
}

export function createCropPlanes({ content, tiles }: Omit<CropViews, 'scaledTiles'>): CropPlanes {
  return {
    content: createPlane(content, CONTENT_SIDE),
    tiles: MEASURED_TILE_INDICES.map((index) =>
      createPlane(
        tiles.subarray(index * TILE_BYTE_LENGTH, (index + 1) * TILE_BYTE_LENGTH),
        TILE_SIDE,
      ),
    ),
  };
}
