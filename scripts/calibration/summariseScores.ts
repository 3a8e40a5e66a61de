import { calibrateLogit } from '@/lib/detection/calibration';

import type { CalibrationSample } from './createSamples';

/** Smooths each threshold, so that a search sees a slope, and a near miss counts in part. */
const THRESHOLD_SCALE = { slope: 1 / 0.015, offset: 0 };

/** Every figure gives the two labels equal weight, except for the two false-verdict shares. */
export interface ScoreSummary {
  logLoss: number;
  /** At exactly 0.5. The other shares use smoothed thresholds. */
  exactErrorShare: number;
  errorShare: number;
  unclearShare: number;
  fullVerdictShare: number;
  realCalledAiGenerated: number;
  aiCalledOrganic: number;
}

/** Returns about 1 for a positive `margin` of pAi over a threshold, and about 0 for a negative. */
export function getSoftStep(margin: number): number {
  return calibrateLogit(margin, THRESHOLD_SCALE);
}

export function summariseScores(
  samples: CalibrationSample[],
  getPAi: (sample: CalibrationSample) => number,
): ScoreSummary {
  const summary: ScoreSummary = {
    logLoss: 0,
    exactErrorShare: 0,
    errorShare: 0,
    unclearShare: 0,
    fullVerdictShare: 0,
    realCalledAiGenerated: 0,
    aiCalledOrganic: 0,
  };
  for (const sample of samples) {
    const { label, weight, allowsFullVerdict } = sample;
    const pAi = getPAi(sample);
    const pWrong = label === 'ai' ? 1 - pAi : pAi;
    const distance = Math.abs(pAi - 0.5);
    summary.logLoss -= (weight * Math.log(1 - pWrong)) / 2;
    if (pWrong > 0.5) summary.exactErrorShare += weight / 2;
    summary.errorShare += (weight * getSoftStep(pWrong - 0.5)) / 2;
    summary.unclearShare += (weight * getSoftStep(0.1 - distance)) / 2;
    if (!allowsFullVerdict) continue;
    summary.fullVerdictShare += (weight * getSoftStep(distance - 0.3)) / 2;
    const falseVerdict = label === 'ai' ? 'aiCalledOrganic' : 'realCalledAiGenerated';
    summary[falseVerdict] += weight * getSoftStep(pWrong - 0.8);
  }
  return summary;
}
