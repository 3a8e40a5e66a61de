import type { Pixels, Point, Rectangle } from '../image';
import type { InputTensor, Model } from '../modelRuntime';
import {
  createAlignedCrop,
  createFace,
  getBoundingBox,
  getCentre,
  type Face,
  type SquareCrop,
} from './faceGeometry';
import type { FaceModels } from './faceModels';

const MIN_DETECTION_SCORE = 0.5;
/** The detector alone accepts some animals, so the landmark model has to confirm a face. */
const MIN_PRESENCE_SCORE = 0.5;

/** `pixels` shows `region`. Crops and landmarks are in the coordinate system of `region`. */
export interface RegionPixels {
  pixels: Pixels;
  region: Rectangle;
}

/** Returns the crop's x axis, scaled to half of its side. */
function getHalfAxis({ side, angleRadians }: SquareCrop): { cosine: number; sine: number } {
  return {
    cosine: (Math.cos(angleRadians) * side) / 2,
    sine: (Math.sin(angleRadians) * side) / 2,
  };
}

/** Maps a point from the coordinates of `crop`, which run from -1 to 1. */
export function mapFromCrop(crop: SquareCrop, { x, y }: Point): Point {
  const { cosine, sine } = getHalfAxis(crop);
  return { x: crop.centre.x + cosine * x - sine * y, y: crop.centre.y + sine * x + cosine * y };
}

/** Every face graph cuts, rotates and normalises its own input, in coordinates from -1 to 1. */
export function createCropInputs(
  { pixels, region }: RegionPixels,
  crop: SquareCrop,
): Record<string, InputTensor> {
  const { cosine, sine } = getHalfAxis(crop);
  const { centre } = crop;
  const regionCentre = getCentre(region);
  const transform = Float32Array.from([
    ...[cosine, -sine, centre.x - regionCentre.x].map((value) => (2 * value) / region.width),
    ...[sine, cosine, centre.y - regionCentre.y].map((value) => (2 * value) / region.height),
  ]);
  return {
    pixels: { data: pixels.data, dimensions: [1, pixels.height, pixels.width, 4] },
    transform: { data: transform, dimensions: [1, 2, 3] },
  };
}

async function runOnCrop(
  model: Model,
  view: RegionPixels,
  crop: SquareCrop,
): Promise<{ points: Point[]; score: number }> {
  const outputs = await model.run(createCropInputs(view, crop));
  const points: Point[] = [];
  for (let index = 0; index < outputs.points.length; index += 2) {
    points.push(mapFromCrop(crop, { x: outputs.points[index], y: outputs.points[index + 1] }));
  }
  return { points, score: outputs.score[0] };
}

/** Returns the face inside `crop`, or null when the landmark model sees none there. */
export async function locateFace(
  models: FaceModels,
  view: RegionPixels,
  crop: SquareCrop,
): Promise<Face | null> {
  const { points, score } = await runOnCrop(models.landmarks, view, crop);
  return score > MIN_PRESENCE_SCORE ? createFace(points) : null;
}

/**
 * Returns the face with the highest detection score, or null. The graphs do not antialias their
 * 192 px input, so `view.pixels` should be at most 384 px on its long side.
 */
export async function findFace(models: FaceModels, view: RegionPixels): Promise<Face | null> {
  const { region } = view;
  const { points, score } = await runOnCrop(models.detector, view, {
    centre: getCentre(region),
    side: Math.max(region.width, region.height),
    angleRadians: 0,
  });
  if (score <= MIN_DETECTION_SCORE) return null;

  const [topLeft, bottomRight, firstEye, secondEye] = points;
  const box = getBoundingBox([topLeft, bottomRight]);
  return locateFace(models, view, createAlignedCrop(box, firstEye, secondEye));
}
