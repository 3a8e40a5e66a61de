import type { SignalKey, StillSignalKey } from './signalScore';

export interface LogitScale {
  slope: number;
  offset: number;
}

/** Fitted jointly by `npm run calibrate`, for the fused verdict rather than signal by signal. */
export interface CalibrationScales {
  /** Applies when only the six still-image signals have a score. */
  still: Record<StillSignalKey, LogitScale>;
  /** Applies when a video signal has a score too. */
  deep: Record<SignalKey, LogitScale>;
  /** Applies to the logits of a face. Its offsets are negative, since few faces are fake. */
  face: Record<StillSignalKey, LogitScale>;
}

export interface Calibration extends CalibrationScales {
  modelVersion: string;
}

const MIN_PROBABILITY = 1e-4;

export function calibrateOdds(logit: number, { slope, offset }: LogitScale): number {
  return Math.exp(slope * logit + offset);
}

export function convertOddsToScore(odds: number): number {
  // Unlike odds / (1 + odds), this is 1 for infinite odds.
  return 1 - 1 / (1 + odds);
}

export function calibrateLogit(logit: number, scale: LogitScale): number {
  return convertOddsToScore(calibrateOdds(logit, scale));
}

export function convertToLogit(probability: number): number {
  const bounded = Math.min(1 - MIN_PROBABILITY, Math.max(MIN_PROBABILITY, probability));
  return Math.log(bounded / (1 - bounded));
}
