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
const OFFSET_BACKOFF_STEP = 0.1;
const ROUNDING_TOLERANCE = 1e-9;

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

function lowerOffsets<Key extends SignalKey>(scales: Scales<Key>): Scales<Key> {
  const lowered = { ...scales };
  for (const key of Object.keys(scales) as Key[]) {
    lowered[key] = { ...scales[key], offset: scales[key].offset - OFFSET_BACKOFF_STEP };
  }
  return lowered;
}

/**
 * Fits the face logits' scales for `swapSamples`, with the whole-picture scales `still` fixed. On
 * the ordinary pictures of `samplesByCondition`, faces never lower the balanced accuracy, and are
 * penalised for making more than a few real portraits UNCLEAR or AI GENERATED.
 */
export function fitFaceScales<Key extends SignalKey>(
  samplesByCondition: SamplesByCondition,
  swapSamples: CalibrationSample[],
  still: Scales<Key>,
  { prior, priorStrength }: { prior: Scales<Key>; priorStrength: number },
): Scales<Key> {
  const realFaces = [...Object.values(samplesByCondition).flat(), ...swapSamples].filter(
    (sample) => sample.label === 'real' && hasFace(sample),
  );
  function summarise(face?: PartialScales) {
    const conditions = summariseConditions(samplesByCondition, still, face);
    const scores = realFaces.map((sample) => computePAi(sample, still, face));
    return {
      loss: computeMean(conditions.map(({ loss }) => loss)),
      errorShare: computeMean(conditions.map(({ exactErrorShare }) => exactErrorShare)),
      unclearRealFaces: computeMean(scores.map((pAi) => getSoftStep(pAi - 0.4))),
      aiGeneratedRealFaces: computeMean(scores.map((pAi) => getSoftStep(pAi - 0.8))),
    };
  }
  const baseline = summarise();

  function computeLoss(face: Scales<Key>, penalty: number): number {
    const { loss, errorShare, unclearRealFaces, aiGeneratedRealFaces } = summarise(face);
    const swaps = summariseScores(swapSamples, (sample) => computePAi(sample, still, face));
    const excess =
      getExcess(errorShare, baseline.errorShare) +
      getExcess(unclearRealFaces, baseline.unclearRealFaces + MAX_REAL_FACES_MADE_UNCLEAR) +
      getExcess(aiGeneratedRealFaces, MAX_REAL_CALLED_AI_GENERATED);
    return swaps.logLoss + loss + penalty * excess;
  }

  // At the full penalty the first misclassified picture would end the search, so it rises in steps.
  let face = prior;
  for (const penalty of [TARGET_PENALTY, LIMIT_PENALTY]) {
    const options = { prior, priorStrength, start: face };
    face = searchScales((scales) => computeLoss(scales, penalty), options);
  }
  // The error count has plateaus, on which the search can stop short of the limit.
  while (summarise(face).errorShare > baseline.errorShare + ROUNDING_TOLERANCE) {
    face = lowerOffsets(face);
  }
  return face;
}
