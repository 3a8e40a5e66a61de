import {
  calibrateOdds,
  convertOddsToScore,
  convertToLogit,
  type LogitScale,
} from '@/lib/detection/calibration';
import type { Label } from '@/lib/detection/evaluationReport';
import type { Measurements } from '@/lib/detection/poolSignalScores';
import { getSignalWeight, STILL_SIGNAL_KEYS, type SignalKey } from '@/lib/detection/signalScore';
import { computeMean } from '@/lib/detection/statistics';
import { groupBy } from '@/scripts/evaluation/labels';

import type { MeasuredFile } from './measureFiles';

export type PartialScales = Partial<Record<SignalKey, LogitScale>>;

interface SignalLogits {
  key: SignalKey;
  /** One per scored crop, or one for a video signal. */
  logits: number[];
  faceLogit?: number;
}

/** A scan in the flat form that a fit can score thousands of times. */
export interface CalibrationSample {
  label: Label;
  /** The weights of each label's samples sum to 1 within a condition. */
  weight: number;
  /** False when a quality flag caps the verdict. */
  allowsFullVerdict: boolean;
  /** The applicable signals. */
  signals: SignalLogits[];
}

function listSignalLogits({ logitsByCrop, faceLogits, videoScores }: Measurements): SignalLogits[] {
  return [
    ...STILL_SIGNAL_KEYS.map((key) => ({
      key,
      logits: logitsByCrop.flat().map((logits) => logits[key]),
      faceLogit: faceLogits.length ? computeMean(faceLogits.map((face) => face[key])) : undefined,
    })),
    ...videoScores.flatMap(({ key, score }) =>
      score === null ? [] : [{ key, logits: [convertToLogit(score)] }],
    ),
  ];
}

/** A source's total weight is the square root of its file count, so that none dominates. */
export function createSamples(files: MeasuredFile[]): CalibrationSample[] {
  return [...groupBy(files, (file) => file.label).values()].flatMap((labelFiles) => {
    const sources = [...groupBy(labelFiles, (file) => file.source).values()];
    const totalWeight = sources.reduce((sum, source) => sum + Math.sqrt(source.length), 0);
    return sources.flatMap((source) =>
      source.map(({ label, measurements, qualityFlag }) => ({
        label,
        weight: 1 / Math.sqrt(source.length) / totalWeight,
        allowsFullVerdict: qualityFlag === 'none',
        signals: listSignalLogits(measurements),
      })),
    );
  });
}

export function hasFace({ signals }: CalibrationSample): boolean {
  return signals.some(({ faceLogit }) => faceLogit !== undefined);
}

/** The engine's pAi without its rounding. Without `faceScales`, the face is ignored. */
export function computePAi(
  { signals }: CalibrationSample,
  scales: PartialScales,
  faceScales?: PartialScales,
): number {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const { key, logits, faceLogit } of signals) {
    const scale = scales[key]!;
    const faceOdds =
      faceScales && faceLogit !== undefined ? calibrateOdds(faceLogit, faceScales[key]!) : 0;
    let scoreSum = 0;
    for (const logit of logits) {
      scoreSum += convertOddsToScore(calibrateOdds(logit, scale) + faceOdds);
    }
    const weight = getSignalWeight(key);
    weightedSum += (weight * scoreSum) / logits.length;
    totalWeight += weight;
  }
  return weightedSum / totalWeight;
}
