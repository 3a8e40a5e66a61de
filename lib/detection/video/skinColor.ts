import { getEyeSpan } from '../face/faceGeometry';
import type { RegionPixels } from '../face/findFace';
import type { Pixels, Point } from '../image';

export type Rgb = [red: number, green: number, blue: number];

/** Face mesh indices of the forehead and the two cheeks, where skin is thin and moves least. */
const SKIN_PATCH_LANDMARKS = [151, 50, 280];
const PATCH_RADIUS_TO_EYE_SPAN = 0.2;
/** Bounds the cost of a patch when the face fills the sample. */
const MAX_PATCH_RADIUS_PX = 22;

/** Weights fall to 0 at `radius`, so that the mean is smooth under sub-pixel motion. */
function computeDiscMean({ data, width, height }: Pixels, centre: Point, radius: number): Rgb {
  const left = Math.max(0, Math.ceil(centre.x - radius));
  const right = Math.min(width - 1, centre.x + radius);
  const bottom = Math.min(height - 1, centre.y + radius);
  let [red, green, blue, totalWeight] = [0, 0, 0, 0];
  for (let y = Math.max(0, Math.ceil(centre.y - radius)); y <= bottom; y++) {
    const rowWeight = radius * radius - (y - centre.y) * (y - centre.y);
    for (let x = left; x <= right; x++) {
      const weight = rowWeight - (x - centre.x) * (x - centre.x);
      if (weight <= 0) continue;
      const offset = 4 * (y * width + x);
      red += weight * data[offset];
      green += weight * data[offset + 1];
      blue += weight * data[offset + 2];
      totalWeight += weight;
    }
  }
  return totalWeight > 0 ? [red / totalWeight, green / totalWeight, blue / totalWeight] : [0, 0, 0];
}

/** Returns the mean colour of each skin patch. A patch outside the sample is black. */
export function measureSkinColors({ pixels, region }: RegionPixels, landmarks: Point[]): Rgb[] {
  const scaleX = pixels.width / region.width;
  const scaleY = pixels.height / region.height;
  const radius = PATCH_RADIUS_TO_EYE_SPAN * getEyeSpan(landmarks) * scaleX;
  return SKIN_PATCH_LANDMARKS.map((index) => {
    const { x, y } = landmarks[index];
    const centre = { x: (x - region.x) * scaleX - 0.5, y: (y - region.y) * scaleY - 0.5 };
    return computeDiscMean(pixels, centre, Math.min(radius, MAX_PATCH_RADIUS_PX));
  });
}
