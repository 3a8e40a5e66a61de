/**
 * blinkRate. A talking person blinks about 26 times a minute. Generated faces spread more widely:
 * one animated from a photo may never blink, and the eyes of an unstable swap flutter.
 */
import { computeMedian } from '../statistics';
import type { FaceObservation } from './faceObservation';

/** The open-eye baseline is local, because gaze, pose and smiles change it within seconds. */
const BASELINE_RADIUS_MS = 1000;
/** Fractions of the baseline. The gap between the two keeps jitter from counting twice. */
const CLOSED_OPENNESS = 0.75;
const REOPENED_OPENNESS = 0.9;
/** A longer closure is a downward glance or a squint. */
const MAX_BLINK_DURATION_MS = 700;

const MEAN_BLINKS_PER_MINUTE = 26;
/** Shapes of the gamma distributions of blink rates. A lower shape is a wider spread. */
const HUMAN_RATE_SHAPE = 4;
const GENERATED_RATE_SHAPE = 1;

export type EyeObservation = Omit<FaceObservation, 'skinColors'>;

/**
 * Returns each observation's openness as a fraction of the local baseline. The face mesh closes its
 * eyelids only partly on a closed eye, so the eye aspect ratio is multiplied by the eye's darkness.
 */
function computeOpenness(observations: EyeObservation[]): number[] {
  const values = observations.map(
    ({ eyeAspectRatio, eyeDarkness }) => eyeAspectRatio * eyeDarkness,
  );
  let [start, end] = [0, 0];
  return observations.map(({ timestampMs }, index) => {
    while (observations[start].timestampMs < timestampMs - BASELINE_RADIUS_MS) start++;
    while (observations[end]?.timestampMs <= timestampMs + BASELINE_RADIUS_MS) end++;
    return values[index] / computeMedian(values.slice(start, end));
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

/** The negative binomial distribution: a Poisson count whose rate is gamma distributed. */
function computeLogLikelihood(blinkCount: number, expectedCount: number, shape: number): number {
  const total = expectedCount + shape;
  let logLikelihood = shape * Math.log(shape / total);
  for (let count = 1; count <= blinkCount; count++) {
    logLikelihood += Math.log(((shape + count - 1) / count) * (expectedCount / total));
  }
  return logLikelihood;
}

/** Positive when `blinkCount` is more likely of a generated face than of a person. */
export function computeBlinkLogLikelihoodRatio(blinkCount: number, durationMs: number): number {
  const expectedCount = (MEAN_BLINKS_PER_MINUTE * durationMs) / 60_000;
  return (
    computeLogLikelihood(blinkCount, expectedCount, GENERATED_RATE_SHAPE) -
    computeLogLikelihood(blinkCount, expectedCount, HUMAN_RATE_SHAPE)
  );
}
