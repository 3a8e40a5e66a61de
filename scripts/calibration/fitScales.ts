import type { Condition } from '@/lib/detection/evaluationReport';
import type { SignalKey } from '@/lib/detection/signalScore';
import { computeMean } from '@/lib/detection/statistics';

import { computePAi, hasFace, type CalibrationSample, type PartialScales } from './createSamples';
import { searchScales, type Scales } from './searchScales';
import { getSoftStep, summariseScores, type ScoreSummary } from './summariseScores';

export type SamplesByCondition = Partial<Record<Condition, CalibrationSample[]>>;

/** Half of the product's limits (1% and 2%), as a margin for unseen sources. */
const MAX_REAL_CALLED_AI_GENERATED = 0.005;
const MAX_AI_CALLED_ORGANIC = 0.01;
/** The product's limits are 25% and 35% UNCLEAR, and 25% full verdicts on originals. */
const VERDICT_TARGETS: Record<Condition, { maxUnclear: number; minFullVerdicts: number }> = {
  original: { maxUnclear: 0.21, minFullVerdicts: 0.35 },
  social: { maxUnclear: 0.3, minFullVerdicts: 0 },
  screen: { maxUnclear: 0.3, minFullVerdicts: 0 },
  clips: { maxUnclear: 0.3, minFullVerdicts: 0 },
};
/** Of the real pictures with a face, the share that the face may move up to UNCLEAR or beyond. */
const MAX_REAL_FACES_MADE_UNCLEAR = 0.03;

/** The loss per unit of excess. The limits come before the targets, and both before the log loss. */
const LIMIT_PENALTY = 40;
const TARGET_PENALTY = 1;

function getExcess(value: number, limit: number): number {
  return Math.max(0, value - limit);
}

function computeConditionLoss(condition: Condition, summary: ScoreSummary): number {
  const { maxUnclear, minFullVerdicts } = VERDICT_TARGETS[condition];
  const limitExcess =
    getExcess(summary.realCalledAiGenerated, MAX_REAL_CALLED_AI_GENERATED) +
    getExcess(summary.aiCalledOrganic, MAX_AI_CALLED_ORGANIC);
  const targetExcess =
    getExcess(summary.unclearShare, maxUnclear) +
    getExcess(minFullVerdicts, summary.fullVerdictShare);
  return (
    summary.logLoss +
    summary.errorShare +
    LIMIT_PENALTY * limitExcess +
    TARGET_PENALTY * targetExcess
  );
}

function summariseConditions(
  samplesByCondition: SamplesByCondition,
  scales: PartialScales,
  faceScales?: PartialScales,
): { loss: number; exactErrorShare: number }[] {
  return Object.entries(samplesByCondition).map(([condition, samples]) => {
    const summary = summariseScores(samples, (sample) => computePAi(sample, scales, faceScales));
    const { exactErrorShare } = summary;
    return { loss: computeConditionLoss(condition as Condition, summary), exactErrorShare };
  });
}

/** Fits every signal's slope and offset at once, for the verdicts of all conditions. */
export function fitScales<Key extends SignalKey>(
  samplesByCondition: SamplesByCondition,
  prior: Scales<Key>,
  priorStrength: number,
  faceScales?: PartialScales,
): Scales<Key> {
  const computeLoss = (scales: Scales<Key>): number =>
    computeMean(
      summariseConditions(samplesByCondition, scales, faceScales).map(({ loss }) => loss),
    );
  return searchScales(computeLoss, prior, priorStrength);
}

/**
 * Fits the face logits' scales for `swapSamples`, with the whole-picture `scales` fixed. On the
 * ordinary pictures of `samplesByCondition`, faces may neither lower the balanced accuracy, nor
 * exceed a false-verdict limit, nor make more than a few real portraits UNCLEAR.
 */
export function fitFaceScales<Key extends SignalKey>(
  samplesByCondition: SamplesByCondition,
  swapSamples: CalibrationSample[],
  scales: Scales<Key>,
  prior: Scales<Key>,
  priorStrength: number,
): Scales<Key> {
  const withoutFaces = summariseConditions(samplesByCondition, scales);
  const maxErrorShare = computeMean(withoutFaces.map(({ exactErrorShare }) => exactErrorShare));
  const realFaces = [...Object.values(samplesByCondition).flat(), ...swapSamples].filter(
    (sample) => sample.label === 'real' && hasFace(sample),
  );
  const getRealFaceShare = (threshold: number, faceScales?: PartialScales): number =>
    computeMean(
      realFaces.map((sample) => getSoftStep(computePAi(sample, scales, faceScales) - threshold)),
    );
  const maxUnclearRealFaces = getRealFaceShare(0.4) + MAX_REAL_FACES_MADE_UNCLEAR;
  const maxAiGeneratedRealFaces = Math.max(getRealFaceShare(0.8), MAX_REAL_CALLED_AI_GENERATED);

  function computeLoss(faceScales: Scales<Key>): number {
    const conditions = summariseConditions(samplesByCondition, scales, faceScales);
    const swaps = summariseScores(swapSamples, (sample) => computePAi(sample, scales, faceScales));
    const errorShare = computeMean(conditions.map(({ exactErrorShare }) => exactErrorShare));
    const limitExcess =
      getExcess(errorShare, maxErrorShare) +
      getExcess(getRealFaceShare(0.4, faceScales), maxUnclearRealFaces) +
      getExcess(getRealFaceShare(0.8, faceScales), maxAiGeneratedRealFaces);
    const conditionLoss = computeMean(conditions.map(({ loss }) => loss));
    return swaps.logLoss + conditionLoss + LIMIT_PENALTY * limitExcess;
  }
  return searchScales(computeLoss, prior, priorStrength);
}
