import type { Point } from '../image';
import {
  createPatch,
  getPatchContrast,
  PATCH_AREA,
  trackPatch,
  type Patch,
  type Pyramid,
} from './opticalFlow';

const GRID_SIDE = 5;
/** Below this gradient, in grey levels per pixel, a patch has no texture to follow. */
const MIN_CONTRAST = 1;

/** One patch of a frame, followed into the previous and the next frame. */
export interface TextureTrack {
  backward: Point;
  forward: Point;
  /** Mean squares of the two motion-compensated residuals, and their mean product. */
  backwardEnergy: number;
  forwardEnergy: number;
  crossEnergy: number;
}

function computeMeanProduct(first: Float32Array, second: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < PATCH_AREA; index++) sum += first[index] * second[index];
  return sum / PATCH_AREA;
}

function followPatch(patch: Patch, previous: Pyramid, next: Pyramid): TextureTrack | null {
  if (getPatchContrast(patch) < MIN_CONTRAST) return null;
  const backward = trackPatch(patch, previous);
  const forward = backward && trackPatch(patch, next);
  if (!backward || !forward) return null;
  return {
    backward: backward.displacement,
    forward: forward.displacement,
    backwardEnergy: computeMeanProduct(backward.residuals, backward.residuals),
    forwardEnergy: computeMeanProduct(forward.residuals, forward.residuals),
    crossEnergy: computeMeanProduct(backward.residuals, forward.residuals),
  };
}

/**
 * Follows a grid of patches from the middle one of three frames of the same screen region. The grid
 * spans the central half, which is the face in a face region and rarely a caption or a watermark.
 */
export function followTextures([previous, middle, next]: Pyramid[]): TextureTrack[] {
  const [{ width, height }] = middle;
  const tracks: TextureTrack[] = [];
  for (let row = 0; row < GRID_SIDE; row++) {
    for (let column = 0; column < GRID_SIDE; column++) {
      const patch = createPatch(middle, {
        x: (width * (column + 2)) / (GRID_SIDE + 3),
        y: (height * (row + 2)) / (GRID_SIDE + 3),
      });
      const track = patch && followPatch(patch, previous, next);
      if (track) tracks.push(track);
    }
  }
  return tracks;
}
