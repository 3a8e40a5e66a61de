import type { Point, Rectangle } from '../image';

/** Face mesh indices of each eye: a corner, two upper points, the other corner, two lower points. */
export const EYE_CONTOURS = [
  [33, 160, 158, 133, 153, 144],
  [362, 385, 387, 263, 373, 380],
] as const;
const OUTER_EYE_CORNERS = [33, 263] as const;

/** The landmark model was trained on crops of this multiple of the face's bounding box. */
const CROP_TO_BOX_RATIO = 1.5;

/** A square rotated clockwise about its centre. */
export interface SquareCrop {
  centre: Point;
  side: number;
  angleRadians: number;
}

export interface Face {
  /** The 468 points of MediaPipe's face mesh. */
  landmarks: Point[];
  box: Rectangle;
  /** The eye-aligned crop in which to locate this face in the next frame. */
  crop: SquareCrop;
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getCentre({ x, y, width, height }: Rectangle): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getBoundingBox(points: Point[]): Rectangle {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** Returns the distance between the outer corners of the eyes. */
export function getEyeSpan(landmarks: Point[]): number {
  return getDistance(landmarks[OUTER_EYE_CORNERS[0]], landmarks[OUTER_EYE_CORNERS[1]]);
}

/** `firstEye` is the eye on the left of an upright picture. */
export function createAlignedCrop(box: Rectangle, firstEye: Point, secondEye: Point): SquareCrop {
  return {
    centre: getCentre(box),
    side: CROP_TO_BOX_RATIO * Math.max(box.width, box.height),
    angleRadians: Math.atan2(secondEye.y - firstEye.y, secondEye.x - firstEye.x),
  };
}

export function createFace(landmarks: Point[]): Face {
  const box = getBoundingBox(landmarks);
  const [firstEye, secondEye] = OUTER_EYE_CORNERS.map((index) => landmarks[index]);
  return { landmarks, box, crop: createAlignedCrop(box, firstEye, secondEye) };
}
