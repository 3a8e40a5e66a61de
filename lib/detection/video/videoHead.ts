import { calibrateLogit } from '../calibration';
import { clamp, computeSum } from '../statistics';

/** A feature further from the training mean than this many deviations adds no more evidence. */
const MAX_STANDARD_SCORE = 2;

export interface Measurement {
  features: Record<string, number>;
  /** From 0 to 1: the share of a full observation that the features rest on. */
  reliability: number;
}

export interface HeadTerm {
  mean: number;
  deviation: number;
  weight: number;
}

/** A logistic regression with no intercept: the mean between the two classes scores 0.5. */
export type VideoHead = Record<string, HeadTerm>;

export function computeTermInput(term: HeadTerm, value: number, reliability: number): number {
  const standardScore = (value - term.mean) / term.deviation;
  return reliability * clamp(standardScore, -MAX_STANDARD_SCORE, MAX_STANDARD_SCORE);
}

export function scoreMeasurement(head: VideoHead, { features, reliability }: Measurement): number {
  const terms = Object.entries(features).map(
    ([name, value]) => head[name].weight * computeTermInput(head[name], value, reliability),
  );
  return calibrateLogit(computeSum(terms), { slope: 1, offset: 0 });
}
