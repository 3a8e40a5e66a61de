import type { Pixels, Point, Rectangle } from '../image';
import type { Model } from '../modelRuntime';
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

/** Both graphs cut, rotate and normalise their own input, and use coordinates from -1 to 1. */
async function runOnCrop(
  model: Model,
  { pixels, region }: RegionPixels,
  { centre, side, angleRadians }: SquareCrop,
): Promise<{ points: Point[]; score: number }> {
  const cosine = (Math.cos(angleRadians) * side) / 2;
  const sine = (Math.sin(angleRadians) * side) / 2;
  const regionCentre = getCentre(region);
  const transform = Float32Array.from([
    ...[cosine, -sine, centre.x - regionCentre.x].map((value) => (2 * value) / region.width),
    ...[sine, cosine, centre.y - regionCentre.y].map((value) => (2 * value) / region.height),
  ]);

  const outputs = await model.run({
    pixels: { data: pixels.data, dimensions: [1, pixels.height, pixels.width, 4] },
    transform: { data: transform, dimensions: [1, 2, 3] },
  });

  const points: Point[] = [];
  for (let index = 0; index < outputs.points.length; index += 2) {
    const x = outputs.points[index];
    const y = outputs.points[index + 1];
    points.push({ x: centre.x + cosine * x - sine * y, y: centre.y + sine * x + cosine * y });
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
