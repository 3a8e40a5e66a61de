import { getCentre, type SquareCrop } from '../face/faceGeometry';
import type { FaceModels } from '../face/faceModels';
import { findFace } from '../face/findFace';
import { fitWithin, getShortSide, type ImageSource, type Pixels, type Rectangle } from '../image';
import { clamp } from '../statistics';

export const FACE_VIEW_SIDE = 320;

const VIEW_TO_FACE_RATIO = 1.6;
const DETECTION_LONG_SIDE_PX = 384;
/** A smaller face shows no trace of a swap, so its score would only add false alarms. */
const MIN_FACE_SIDE_PX = 48;

/** A face and its surroundings at one size. training/swaps/geometry.py must match it. */
export interface FaceView {
  /** An upright square of `FACE_VIEW_SIDE`. */
  pixels: Pixels;
  /** The eye-aligned square on the face's bounding box, in the coordinates of `pixels`. */
  face: SquareCrop;
}

/** Returns the view of the most confidently detected face in `region`, or null. */
export async function readFaceView(
  models: FaceModels,
  image: ImageSource,
  region: Rectangle,
): Promise<FaceView | null> {
  const reduced = await image.readRegion(region, fitWithin(region, DETECTION_LONG_SIDE_PX));
  const face = await findFace(models, { pixels: reduced, region });
  if (!face) return null;
  const faceSide = Math.max(face.box.width, face.box.height);
  if (faceSide < MIN_FACE_SIDE_PX) return null;

  const centre = getCentre(face.box);
  const side = Math.min(Math.round(VIEW_TO_FACE_RATIO * faceSide), getShortSide(region));
  const x = clamp(Math.round(centre.x - side / 2), region.x, region.x + region.width - side);
  const y = clamp(Math.round(centre.y - side / 2), region.y, region.y + region.height - side);
  const scale = FACE_VIEW_SIDE / side;
  return {
    pixels: await image.readRegion(
      { x, y, width: side, height: side },
      { width: FACE_VIEW_SIDE, height: FACE_VIEW_SIDE },
    ),
    face: {
      centre: { x: (centre.x - x) * scale, y: (centre.y - y) * scale },
      side: faceSide * scale,
      angleRadians: face.crop.angleRadians,
    },
  };
}
