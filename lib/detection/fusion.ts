import { CROP_POSITIONS } from './crops';
import type { SignalScore } from './signalScore';

const DECIMAL_SCALE = 10_000;

/** Rounds to four decimals, so that floating-point error cannot cross a verdict threshold. */
export function roundScore(score: number): number {
  return Math.round(score * DECIMAL_SCALE) / DECIMAL_SCALE;
}

function computeWeightedMean(terms: { score: number | null; weight: number }[]): number | null {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const { score, weight } of terms) {
    if (score === null) continue;
    weightedSum += weight * score;
    totalWeight += weight;
  }
  return totalWeight === 0 ? null : roundScore(weightedSum / totalWeight);
}

/** Returns pAi: the weighted mean of the applicable signals' scores. */
export function fuseSignals(signals: SignalScore[]): number {
  const pAi = computeWeightedMean(signals.filter((signal) => signal.applicable));
  if (pAi === null) throw new RangeError('signals has no applicable score to fuse');
  // NaN fails every threshold comparison, and so would read as LEANS_ORGANIC.
  if (Number.isNaN(pAi)) throw new RangeError('signals has a score that is NaN');
  return pAi;
}

/** Applies the fusion formula to each crop. An entry is null when no signal scored that crop. */
export function fuseCropScores(signals: SignalScore[]): (number | null)[] {
  return CROP_POSITIONS.map((_, cropIndex) =>
    computeWeightedMean(
      signals.map(({ cropScores, weight }) => ({ score: cropScores?.[cropIndex] ?? null, weight })),
    ),
  );
}

export function getConfidence(pAi: number): number {
  return roundScore(Math.abs(pAi - 0.5) * 2);
}
