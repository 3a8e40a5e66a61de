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
  return searchScales(computeLoss, { prior, priorStrength });
}

export interface StillScales<Key extends SignalKey> {
  still: Scales<Key>;
  face: Scales<Key>;
}

/**
 * Fits the face logits' scales for `swapSamples`, and adjusts `prior.still`, which was fitted with
 * faces ignored, to them. On the ordinary pictures of `samplesByCondition`, the result may neither
 * have a lower balanced accuracy than `prior.still`, nor make more than a few real faces UNCLEAR.
 */
export function fitFaceScales<Key extends SignalKey>(
  samplesByCondition: SamplesByCondition,
  swapSamples: CalibrationSample[],
  prior: StillScales<Key>,
  priorStrengths: Record<keyof StillScales<Key>, number>,
): StillScales<Key> {
  const withoutFaces = summariseConditions(samplesByCondition, prior.still);
  const maxErrorShare = computeMean(withoutFaces.map(({ exactErrorShare }) => exactErrorShare));
  const realFaces = [...Object.values(samplesByCondition).flat(), ...swapSamples].filter(
    (sample) => sample.label === 'real' && hasFace(sample),
  );
  function summariseRealFaces(still: PartialScales, face?: PartialScales): number[] {
    const scores = realFaces.map((sample) => computePAi(sample, still, face));
    return [0.4, 0.8].map((limit) => computeMean(scores.map((pAi) => getSoftStep(pAi - limit))));
  }
  const [baseUnclearShare, baseAiGeneratedShare] = summariseRealFaces(prior.still);

  function computeLoss({ still, face }: StillScales<Key>, penalty: number): number {
    const conditions = summariseConditions(samplesByCondition, still, face);
    const swaps = summariseScores(swapSamples, (sample) => computePAi(sample, still, face));
    const errorShare = computeMean(conditions.map(({ exactErrorShare }) => exactErrorShare));
    const [unclearShare, aiGeneratedShare] = summariseRealFaces(still, face);
    const excess =
      getExcess(errorShare, maxErrorShare) +
      getExcess(unclearShare, baseUnclearShare + MAX_REAL_FACES_MADE_UNCLEAR) +
      getExcess(aiGeneratedShare, Math.max(baseAiGeneratedShare, MAX_REAL_CALLED_AI_GENERATED));
    return swaps.logLoss + computeMean(conditions.map(({ loss }) => loss)) + penalty * excess;
  }

  // At the full penalty the first misclassified picture would end the search, so it rises in steps.
  let { still, face } = prior;
  for (const penalty of [TARGET_PENALTY, LIMIT_PENALTY / 8, LIMIT_PENALTY]) {
    face = searchScales((scales) => computeLoss({ still, face: scales }, penalty), {
      prior: prior.face,
      priorStrength: priorStrengths.face,
      start: face,
    });
    still = searchScales((scales) => computeLoss({ still: scales, face }, penalty), {
      prior: prior.still,
      priorStrength: priorStrengths.still,
      start: still,
    });
  }
  return { still, face };
}
