import { calibrateLogit, convertToLogit, type Calibration } from './calibration';
import { roundScore } from './fusion';
import {
  createSignalScore,
  STILL_SIGNAL_KEYS,
  type SignalScore,
  type StillSignalKey,
} from './signalScore';
import { computeMean } from './statistics';

export type CropLogits = Record<StillSignalKey, number>;

/**
 * Turns raw measurements into the nine calibrated scores. A still-image signal is averaged over
 * the frames of each crop and then over the crops, so that every area counts equally.
 */
export function poolSignalScores(
  logitsByCrop: CropLogits[][],
  videoScores: SignalScore[],
  calibration: Pick<Calibration, 'still' | 'deep'>,
): SignalScore[] {
  if (logitsByCrop.every((frames) => frames.length === 0)) {
    throw new RangeError('logitsByCrop is empty: no frame had a crop to score');
  }
  const scales = videoScores.some(({ applicable }) => applicable)
    ? calibration.deep
    : calibration.still;

  const stillScores = STILL_SIGNAL_KEYS.map((key) => {
    const cropScores = logitsByCrop.map((frames) =>
      frames.length === 0
        ? null
        : roundScore(computeMean(frames.map((logits) => calibrateLogit(logits[key], scales[key])))),
    );
    const score = roundScore(computeMean(cropScores.filter((value) => value !== null)));
    return { ...createSignalScore(key, score), cropScores };
  });
  const calibratedVideoScores = videoScores.map((signal) => {
    if (signal.score === null) return signal;
    const score = calibrateLogit(convertToLogit(signal.score), calibration.deep[signal.key]);
    return { ...signal, score: roundScore(score) };
  });
  return [...stillScores, ...calibratedVideoScores];
}
