import type {
  Condition,
  ConditionReport,
  EvaluationReport,
} from '@/lib/detection/evaluationReport';
import type { Verdict } from '@/lib/detection/verdict';

import type { Measurement, SignalFigures, Unmeasured, VerdictFigures } from './accuracy';
import { formatPercent, pointsToAi, VERDICT_LABELS } from './verdictText';

export const CONDITION_TEXTS: Record<Condition, { title: string; items: string }> = {
  original: { title: 'Original images', items: 'original images' },
  social: { title: 'Compressed copies', items: 'small, compressed images' },
  screen: { title: 'Pictures on screen', items: 'pictures on screen' },
  clips: { title: 'Video at DEEP', items: 'videos' },
};

const UNMEASURED_TEXTS: Record<Unmeasured['status'], string> = {
  otherModel:
    'This result came from a different version of the detector, so our test figures don’t apply to it.',
  notMeasured: 'We have no test figures for this kind of scan.',
};

const STRENGTH_LABELS: Record<SignalFigures['strength'], string> = {
  strong: 'Strong',
  moderate: 'Moderate',
  weak: 'Weak',
};

export interface TitledText {
  title: string;
  text: string;
}

export function describeSignalReliability(measurement: Measurement<SignalFigures>): TitledText {
  if (measurement.status !== 'measured') {
    return { title: 'Reliability: no figures', text: UNMEASURED_TEXTS[measurement.status] };
  }
  const { strength, balancedAccuracy, isAboveChance, condition } = measurement;
  const comparison = isAboveChance ? 'Guessing gets 50%.' : 'That may be no better than guessing.';
  return {
    title: `Reliability: ${STRENGTH_LABELS[strength].toLowerCase()}`,
    text: `On its own, it was right ${formatPercent(balancedAccuracy)} of the time in our tests on ${CONDITION_TEXTS[condition].items}. ${comparison}`,
  };
}

function describeErrorRate(errorRate: number): string {
  const errorsPerHundred = Math.round(errorRate * 100);
  return errorsPerHundred <= 1
    ? 'Wrong about 1 time in 100 or less'
    : `Wrong about ${errorsPerHundred} times in 100`;
}

export function summariseVerdictReliability(measurement: Measurement<VerdictFigures>): string {
  return measurement.status === 'measured' && measurement.errorRate !== null
    ? `${describeErrorRate(measurement.errorRate)} in our tests`
    : 'Its limits, and what to do next';
}

export function describeVerdictReliability(
  measurement: Measurement<VerdictFigures>,
  verdict: Verdict,
): TitledText {
  if (measurement.status !== 'measured') {
    return { title: 'No figures for this result', text: UNMEASURED_TEXTS[measurement.status] };
  }
  const { errorRate, itemCount, condition } = measurement;
  const tests = `our tests on ${itemCount.toLocaleString('en')} ${CONDITION_TEXTS[condition].items}`;
  if (verdict === 'UNCLEAR') {
    return {
      title: 'No answer either way',
      text: `Askance says UNCLEAR rather than guess. This is how often it did so in ${tests}.`,
    };
  }
  if (errorRate === null) {
    return {
      title: 'Too rare to rate',
      text: `${VERDICT_LABELS[verdict]} came up too seldom in ${tests} to give an error rate.`,
    };
  }
  return {
    title: describeErrorRate(errorRate),
    text: `That is how ${VERDICT_LABELS[verdict]} did in ${tests}, counting real and AI equally. Where AI is ${pointsToAi(verdict) ? 'rare' : 'common'}, it is wrong more often.`,
  };
}

export function summariseAccuracy({ conditions }: EvaluationReport): string {
  if (!conditions.original) return 'This version has no test figures. Any verdict can be wrong.';
  const accuracy = formatPercent(conditions.original.balancedAccuracy.value);
  return `Right ${accuracy} of the time on original images in our tests. Poor quality and compression lower that.`;
}

export function listMeasuredConditions({
  conditions,
}: EvaluationReport): [Condition, ConditionReport][] {
  return (Object.keys(CONDITION_TEXTS) as Condition[]).flatMap((condition) => {
    const conditionReport = conditions[condition];
    return conditionReport ? [[condition, conditionReport]] : [];
  });
}

/** Keeps a rare event from reading as one that never happened. */
export function formatRate(fraction: number): string {
  return fraction > 0 && fraction < 0.005 ? '<1%' : formatPercent(fraction);
}
