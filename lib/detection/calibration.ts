import type { SignalKey, StillSignalKey } from './signalScore';

export interface LogitScale {
  slope: number;
  offset: number;
}

/** Fitted jointly by `npm run calibrate`, for the fused verdict rather than signal by signal. */
export interface Calibration {
  modelVersion: string;
  /** Applies when only the six still-image signals have a score. */
  still: Record<StillSignalKey, LogitScale>;
  /** Applies when a video signal has a score too. */
  deep: Record<SignalKey, LogitScale>;
}

const MIN_PROBABILITY = 1e-4;

export function calibrateLogit(logit: number, { slope, offset }: LogitScale): number {
  return 1 / (1 + Math.exp(-(slope * logit + offset)));
}

export function convertToLogit(probability: number): number {
  const bounded = Math.min(1 - MIN_PROBABILITY, Math.max(MIN_PROBABILITY, probability));
  return Math.log(bounded / (1 - bounded));
}
