import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import type { Estimate, Label } from '@/lib/detection/evaluationReport';
import { roundScore } from '@/lib/detection/fusion';

import { groupBy } from './labels';

const RESAMPLE_COUNT = 1000;
const RESAMPLE_SEED = 1;

export interface Observation {
  label: Label;
  source: string;
  score: number;
}

/** Returns the share of `items` for which `predicate` holds. */
export function computeShare<Item>(items: Item[], predicate: (item: Item) => boolean): number {
  return items.filter(predicate).length / items.length;
}

export function selectLabel<Item extends { label: Label }>(items: Item[], label: Label): Item[] {
  return items.filter((item) => item.label === label);
}

export function isCorrect({ label, score }: Observation): boolean {
  return score >= 0.5 === (label === 'ai');
}

export function computeBalancedAccuracy(observations: Observation[]): number {
  const realAccuracy = computeShare(selectLabel(observations, 'real'), isCorrect);
  const aiAccuracy = computeShare(selectLabel(observations, 'ai'), isCorrect);
  return (realAccuracy + aiAccuracy) / 2;
}

/** Returns the chance that an AI item scores above a real one, with a tie counting half. */
export function computeAuc(observations: Observation[]): number {
  const [realScores, aiScores] = (['real', 'ai'] as const).map((label) =>
    new Float64Array(selectLabel(observations, label).map(({ score }) => score)).sort(),
  );
  let belowCount = 0;
  let belowOrEqualCount = 0;
  let winCount = 0;
  for (const score of aiScores) {
    while (realScores[belowCount] < score) belowCount++;
    while (realScores[belowOrEqualCount] <= score) belowOrEqualCount++;
    winCount += (belowCount + belowOrEqualCount) / 2;
  }
  return winCount / (realScores.length * aiScores.length);
}

/** Computes `metric` with its 95% interval, resampling whole sources within each label. */
export function estimateMetric<Item extends Observation>(
  items: Item[],
  metric: (items: Item[]) => number,
): Estimate {
  const generator = xoroshiro128plus(RESAMPLE_SEED);
  const strata = [...groupBy(items, (item) => item.label).values()].map((stratum) => [
    ...groupBy(stratum, (item) => item.source).values(),
  ]);
  const values = Float64Array.from({ length: RESAMPLE_COUNT }, () => {
    const drawnSources = strata.flatMap((sources) =>
      sources.map(() => sources[uniformInt(generator, 0, sources.length - 1)]),
    );
    return metric(new Array<Item>().concat(...drawnSources));
  }).sort();
  return {
    value: roundScore(metric(items)),
    low: roundScore(values[0.025 * RESAMPLE_COUNT]),
    high: roundScore(values[0.975 * RESAMPLE_COUNT - 1]),
  };
}
