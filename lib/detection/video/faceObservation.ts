import type { VideoSample } from '../Engine';
import { EYE_CONTOURS, getDistance, getEyeSpan } from '../face/faceGeometry';
import type { Pixels, Point } from '../image';
import { computeMean } from '../statistics';

export type Rgb = [red: number, green: number, blue: number];

/** Face mesh indices of the forehead and the two cheeks, where skin is thin and moves least. */
const SKIN_PATCH_LANDMARKS = [151, 50, 280];
const PATCH_RADIUS_TO_EYE_SPAN = 0.2;
/** Bounds the cost of a patch when the face fills the sample. */
const MAX_PATCH_RADIUS_PX = 22;

/** Face mesh indices of opposite points on the upper and lower eyelids, three pairs per eye. */
const EYELID_PAIRS = [
  [160, 144],
  [159, 145],
  [158, 153],
  [385, 380],
  [386, 374],
  [387, 373],
];
/** The eye is probed this far from its upper lid to its lower lid, above the closed lash line. */
const EYE_PROBE_FRACTION = 0.28;
const EYE_PROBE_RADIUS_PX = 1.5;
/** Grey levels added to both terms of a brightness ratio, to damp noise in the dark. */
const BRIGHTNESS_OFFSET = 5;

/** What the pulse and blink signals keep of one sample. */
export interface FaceObservation {
  timestampMs: number;
  /** The mean colour of each skin patch. A patch outside the sample is black. */
  skinColors: Rgb[];
  /** The eyes' mean height divided by their width (Soukupová and Čech, 2016). */
  eyeAspectRatio: number;
  /** The skin's brightness divided by the upper eyes', which falls when lids cover the irises. */
  eyeDarkness: number;
}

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

function measureEyeAspectRatio(landmarks: Point[]): number {
  const ratios = EYE_CONTOURS.map((contour) => {
    const points = contour.map((index) => landmarks[index]);
    const height = (getDistance(points[1], points[5]) + getDistance(points[2], points[4])) / 2;
    return height / getDistance(points[0], points[3]);
  });
  return computeMean(ratios);
}

function getBrightness(colors: Rgb[]): number {
  return BRIGHTNESS_OFFSET + computeMean(colors.map(([, green]) => green));
}

export function observeFace(sample: VideoSample, landmarks: Point[]): FaceObservation {
  const { pixels, region, timestampMs } = sample;
  const scaleX = pixels.width / region.width;
  const scaleY = pixels.height / region.height;
  const readColor = ({ x, y }: Point, radiusPx: number): Rgb => {
    const centre = { x: (x - region.x) * scaleX - 0.5, y: (y - region.y) * scaleY - 0.5 };
    return computeDiscMean(pixels, centre, Math.min(radiusPx, MAX_PATCH_RADIUS_PX));
  };

  const patchRadiusPx = PATCH_RADIUS_TO_EYE_SPAN * getEyeSpan(landmarks) * scaleX;
  const skinColors = SKIN_PATCH_LANDMARKS.map((index) =>
    readColor(landmarks[index], patchRadiusPx),
  );
  const eyeColors = EYELID_PAIRS.map((pair) => {
    const [upper, lower] = pair.map((index) => landmarks[index]);
    const x = upper.x + EYE_PROBE_FRACTION * (lower.x - upper.x);
    const y = upper.y + EYE_PROBE_FRACTION * (lower.y - upper.y);
    return readColor({ x, y }, EYE_PROBE_RADIUS_PX);
  });
  return {
    timestampMs,
    skinColors,
    eyeAspectRatio: measureEyeAspectRatio(landmarks),
    eyeDarkness: getBrightness(skinColors) / getBrightness(eyeColors),
  };
}
