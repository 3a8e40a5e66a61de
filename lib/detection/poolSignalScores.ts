import {
  calibrateLogit,
  calibrateOdds,
  convertOddsToScore,
  convertToLogit,
  type CalibrationScales,
} from './calibration';
import { roundScore } from './fusion';
import {
  createSignalScore,
  STILL_SIGNAL_KEYS,
  type SignalScore,
  type StillSignalKey,
} from './signalScore';
import { computeMean } from './statistics';

export type StillLogits = Record<StillSignalKey, number>;

/** The results of a scan before calibration. */
export interface Measurements {
  /** For each crop position, the logits of every frame that covered it. */
  logitsByCrop: StillLogits[][];
  /** The logits for a fake face, from each frame on which a face was scored. */
  faceLogits: StillLogits[];
  videoScores: SignalScore[];
}

/**
 * Turns raw measurements into the nine calibrated scores. A still-image signal is averaged over
 * the frames of each crop and then over the crops, so that every area counts equally. The odds of a
 * fake face add to those of a generated picture, so a face can raise a score but never lower it.
 */
export function poolSignalScores(
  { logitsByCrop, faceLogits, videoScores }: Measurements,
  calibration: CalibrationScales,
): SignalScore[] {
  if (logitsByCrop.every((frames) => frames.length === 0)) {
    throw new RangeError('logitsByCrop is empty: no frame had a crop to score');
  }
  const scales = videoScores.some(({ applicable }) => applicable)
    ? calibration.deep
    : calibration.still;

  const stillScores = STILL_SIGNAL_KEYS.map((key) => {
    const faceOdds =
      faceLogits.length === 0
        ? 0
        : calibrateOdds(computeMean(faceLogits.map((face) => face[key])), calibration.face[key]);
    const scoreFrame = (logits: StillLogits): number =>
      convertOddsToScore(calibrateOdds(logits[key], scales[key]) + faceOdds);
    const cropScores = logitsByCrop.map((frames) =>
      frames.length === 0 ? null : roundScore(computeMean(frames.map(scoreFrame))),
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
