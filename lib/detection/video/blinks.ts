/** Blinks from the eye aspect ratio (Soukupová and Čech, 2016). */
import { EYE_CONTOURS, getDistance } from '../face/faceGeometry';
import type { Point } from '../image';
import type { FaceObservation } from './recordVideoSeries';
import { computeMean, computeMedian } from './statistics';

/** The open-eye baseline is local, because gaze, pose and smiles change it within seconds. */
const BASELINE_RADIUS_MS = 1000;
/** Fractions of the baseline. The gap between the two keeps jitter from counting twice. */
export const CLOSED_OPENNESS = 0.7;
const REOPENED_OPENNESS = 0.85;
/** A longer closure is a downward glance or a squint. */
const MAX_BLINK_DURATION_MS = 700;

export type EyeObservation = Pick<FaceObservation, 'timestampMs' | 'eyeAspectRatios'>;

/** Returns each eye's height divided by its width. */
export function measureEyeAspectRatios(landmarks: Point[]): number[] {
  return EYE_CONTOURS.map((contour) => {
    const [corner, upper1, upper2, otherCorner, lower2, lower1] = contour.map((i) => landmarks[i]);
    const height = (getDistance(upper1, lower1) + getDistance(upper2, lower2)) / 2;
    return height / getDistance(corner, otherCorner);
  });
}

/** Returns the eye aspect ratio of each observation as a fraction of the local baseline. */
export function computeOpenness(observations: EyeObservation[]): number[] {
  const ratios = observations.map(({ eyeAspectRatios }) => computeMean(eyeAspectRatios));
  let [start, end] = [0, 0];
  return observations.map(({ timestampMs }, index) => {
    while (observations[start].timestampMs < timestampMs - BASELINE_RADIUS_MS) start++;
    while (observations[end]?.timestampMs <= timestampMs + BASELINE_RADIUS_MS) end++;
    return ratios[index] / computeMedian(ratios.slice(start, end));
  });
}

export function countBlinks(observations: EyeObservation[]): number {
  let blinkCount = 0;
  let closedAtMs: number | null = null;
  for (const [index, openness] of computeOpenness(observations).entries()) {
    const { timestampMs } = observations[index];
    if (openness < CLOSED_OPENNESS) {
      closedAtMs ??= timestampMs;
    } else if (closedAtMs !== null && openness > REOPENED_OPENNESS) {
      if (timestampMs - closedAtMs <= MAX_BLINK_DURATION_MS) blinkCount++;
      closedAtMs = null;
    }
  }
  return blinkCount;
}
