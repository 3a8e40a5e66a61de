import { calibrateLogit, type LogitScale } from '@/lib/detection/calibration';
import type { Label } from '@/lib/detection/evaluationReport';
import { getSignalWeight, type SignalKey } from '@/lib/detection/signalScore';

export interface CalibrationSample {
  label: Label;
  /** The weights of each label's samples sum to 1 within a condition. */
  weight: number;
  /** False when a quality flag caps the verdict. */
  allowsFullVerdict: boolean;
  /** The uncalibrated logits of each applicable signal: one per crop, or one for a video signal. */
  logits: Partial<Record<SignalKey, number[]>>;
}

type Scales<Key extends SignalKey> = Record<Key, LogitScale>;

/** Half of the product's limits (1% and 2%), as a margin for unseen sources. */
const MAX_REAL_CALLED_AI_GENERATED = 0.005;
const MAX_AI_CALLED_ORGANIC = 0.01;
const MAX_UNCLEAR_SHARE = 0.25;
const FALSE_VERDICT_PENALTY = 8;
const UNCLEAR_PENALTY = 0.3;
/** Smooths each threshold, so that the search sees a slope instead of a step. */
const THRESHOLD_WIDTH = 0.01;
/** Every signal keeps its direction, and none turns into a hard 0 or 1. */
const SLOPE_RANGE = { min: 0.25, max: 4 };
const SEARCH_STEPS = [0.4, 0.2, 0.1, 0.05, 0.02];

function computePAi({ logits }: CalibrationSample, scales: Partial<Scales<SignalKey>>): number {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const key of Object.keys(logits) as SignalKey[]) {
    const weight = getSignalWeight(key);
    const values = logits[key]!;
    for (const logit of values)
      weightedSum += (weight * calibrateLogit(logit, scales[key]!)) / values.length;
    totalWeight += weight;
  }
  return weightedSum / totalWeight;
}

function getSoftStep(margin: number): number {
  return calibrateLogit(margin, { slope: 1 / THRESHOLD_WIDTH, offset: 0 });
}

/** The class-balanced log loss of pAi, plus a penalty for each exceeded verdict limit. */
function computeConditionLoss(
  samples: CalibrationSample[],
  scales: Partial<Scales<SignalKey>>,
): number {
  let logLoss = 0;
  let unclearShare = 0;
  const falseVerdictShares = { real: 0, ai: 0 };
  for (const sample of samples) {
    const pAi = computePAi(sample, scales);
    const pWrong = sample.label === 'ai' ? 1 - pAi : pAi;
    logLoss -= (sample.weight * Math.log(1 - pWrong)) / 2;
    unclearShare += (sample.weight * getSoftStep(0.1 - Math.abs(pAi - 0.5))) / 2;
    if (sample.allowsFullVerdict)
      falseVerdictShares[sample.label] += sample.weight * getSoftStep(pWrong - 0.8);
  }
  const falseVerdictExcess =
    Math.max(0, falseVerdictShares.real - MAX_REAL_CALLED_AI_GENERATED) +
    Math.max(0, falseVerdictShares.ai - MAX_AI_CALLED_ORGANIC);
  const unclearExcess = Math.max(0, unclearShare - MAX_UNCLEAR_SHARE);
  return logLoss + FALSE_VERDICT_PENALTY * falseVerdictExcess + UNCLEAR_PENALTY * unclearExcess;
}

/** The moves of one search step: each parameter alone, and each for all signals together. */
function listNeighbours<Key extends SignalKey>(scales: Scales<Key>, step: number): Scales<Key>[] {
  const keys = Object.keys(scales) as Key[];
  const moves = [
    [step, 0],
    [-step, 0],
    [0, step],
    [0, -step],
  ];
  return [keys, ...keys.map((key) => [key])].flatMap((movedKeys) =>
    moves.map(([logSlopeChange, offsetChange]) => {
      const neighbour = { ...scales };
      for (const key of movedKeys) {
        const slope = scales[key].slope * Math.exp(logSlopeChange);
        neighbour[key] = {
          slope: Math.min(SLOPE_RANGE.max, Math.max(SLOPE_RANGE.min, slope)),
          offset: scales[key].offset + offsetChange,
        };
      }
      return neighbour;
    }),
  );
}

/**
 * Fits every signal's slope and offset at once by pattern search. `priorStrength` scales a penalty
 * on the squared distance from `prior`, which keeps a few tuning sources from deciding the result.
 */
export function fitScales<Key extends SignalKey>(
  samplesByCondition: CalibrationSample[][],
  prior: Scales<Key>,
  priorStrength: number,
): Scales<Key> {
  function computeLoss(scales: Scales<Key>): number {
    let loss = 0;
    for (const samples of samplesByCondition) {
      loss += computeConditionLoss(samples, scales) / samplesByCondition.length;
    }
    for (const key of Object.keys(prior) as Key[]) {
      const slopeDistance = Math.log(scales[key].slope / prior[key].slope);
      loss += priorStrength * (slopeDistance ** 2 + (scales[key].offset - prior[key].offset) ** 2);
    }
    return loss;
  }

  let best = { scales: prior, loss: computeLoss(prior) };
  for (const step of SEARCH_STEPS) {
    let previous;
    do {
      previous = best;
      for (const scales of listNeighbours(previous.scales, step)) {
        const loss = computeLoss(scales);
        if (loss < best.loss) best = { scales, loss };
      }
    } while (best !== previous);
  }
  return best.scales;
}
