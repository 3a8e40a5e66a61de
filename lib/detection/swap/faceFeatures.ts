/**
 * Measures a face against its surroundings. One camera renders both alike; a swapped face differs
 * from the hair and the neck in sharpness, noise, compression and chroma detail.
 */
import { cutTiles, TILE_SIDE } from '../cropViews';
import { mapFromCrop } from '../face/findFace';
import type { Point } from '../image';
import { TILE_FEATURE_EXTRACTORS } from '../signals/classicalSignals';
import { createPlane, type Plane } from '../signals/cropPlanes';
import type { ClassicalSignalKey } from '../signalScore';
import { clamp } from '../statistics';
import type { FaceView } from './faceView';

/** An eye and the mouth, in the coordinates of the face's square, which run from -1 to 1. */
const FACE_TILE_CENTRES: Point[] = [
  { x: -0.3, y: -0.3 },
  { x: 0.15, y: 0.35 },
];
/** The hair and the neck: unlike the background, they are about as well focused as the face. */
const SURROUNDING_TILE_CENTRES: Point[] = [
  { x: 0, y: -1.32 },
  { x: 0, y: 1.32 },
];

export interface FaceTiles {
  face: Plane[];
  surroundings: Plane[];
}

function cutTile({ pixels, face }: FaceView, centreInFace: Point): Plane {
  const { x, y } = mapFromCrop(face, centreInFace);
  const left = clamp(Math.round(x - TILE_SIDE / 2), 0, pixels.width - TILE_SIDE);
  const top = clamp(Math.round(y - TILE_SIDE / 2), 0, pixels.height - TILE_SIDE);
  return createPlane(cutTiles(pixels, [left], [top]), TILE_SIDE);
}

export function cutFaceTiles(view: FaceView): FaceTiles {
  return {
    face: FACE_TILE_CENTRES.map((centre) => cutTile(view, centre)),
    surroundings: SURROUNDING_TILE_CENTRES.map((centre) => cutTile(view, centre)),
  };
}

/** Returns the feature vector that the face head of the signal `key` scores. */
export function measureFaceFeatures(key: ClassicalSignalKey, tiles: FaceTiles): number[] {
  return [tiles.face, tiles.surroundings].flatMap((planes) => TILE_FEATURE_EXTRACTORS[key](planes));
}
