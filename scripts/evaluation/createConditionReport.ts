import type {
  ConditionReport,
  GroupAccuracy,
  Label,
  Separation,
} from '@/lib/detection/evaluationReport';
import { roundScore } from '@/lib/detection/fusion';
import { SIGNAL_KEYS, type SignalScore } from '@/lib/detection/signalScore';
import { SCORED_VERDICTS, type ScoredVerdict, type Verdict } from '@/lib/detection/verdict';
import type { ScanRecord } from '@/lib/scan/scanRecord';

import { groupBy, type LabelledFile } from './labels';
import {
  computeAuc,
  computeBalancedAccuracy,
  computeShare,
  estimateMetric,
  isCorrect,
  selectLabel,
  type Observation,
} from './metrics';

export interface ScannedFile extends LabelledFile {
  /** Null when the scan ended in an error. */
  record: ScanRecord | null;
}

interface ScoredFile extends LabelledFile, Observation {
  verdict: Verdict;
  signals: SignalScore[];
}

function hasBothLabels(observations: Observation[]): boolean {
  return new Set(observations.map(({ label }) => label)).size === 2;
}

function measureSeparation(observations: Observation[]): Separation {
  return {
    auc: estimateMetric(observations, computeAuc),
    balancedAccuracy: estimateMetric(observations, computeBalancedAccuracy),
  };
}

function measureSignals(files: ScoredFile[]): ConditionReport['signals'] {
  const entries = SIGNAL_KEYS.flatMap((key) => {
    const observations = files.flatMap(({ label, source, signals }) => {
      const score = signals.find((signal) => signal.key === key)?.score ?? null;
      return score === null ? [] : [{ label, source, score }];
    });
    return hasBothLabels(observations) ? [[key, measureSeparation(observations)]] : [];
  });
  return Object.fromEntries(entries);
}

function measureGroups(
  files: ScoredFile[],
  field: 'source' | 'generator' | 'content',
): GroupAccuracy[] {
  return [...groupBy(files, (file) => `${file.label} ${file[field]}`).values()]
    .map((group) => ({
      name: group[0][field],
      label: group[0].label,
      itemCount: group.length,
      accuracy: roundScore(computeShare(group, isCorrect)),
    }))
    .sort((first, second) => first.accuracy - second.accuracy);
}

function countVerdicts(files: ScoredFile[], label: Label): Record<ScoredVerdict, number> {
  const verdicts = selectLabel(files, label).map(({ verdict }) => verdict);
  const entries = SCORED_VERDICTS.map((verdict) => [
    verdict,
    verdicts.filter((value) => value === verdict).length,
  ]);
  return Object.fromEntries(entries);
}

export function createConditionReport(scannedFiles: ScannedFile[]): ConditionReport {
  const files = scannedFiles.flatMap(({ record, ...file }): ScoredFile[] =>
    record === null || record.pAi === null
      ? []
      : [{ ...file, score: record.pAi, verdict: record.verdict, signals: record.signals }],
  );
  if (!hasBothLabels(files)) {
    throw new RangeError(`${files.length} scored files do not include both labels, real and ai`);
  }
  const estimateShare = (subset: ScoredFile[], verdicts: Verdict[]) =>
    estimateMetric(subset, (items) =>
      computeShare(items, ({ verdict }) => verdicts.includes(verdict)),
    );

  return {
    itemCount: files.length,
    unscoredCount: scannedFiles.length - files.length,
    sourceCount: new Set(files.map(({ source }) => source)).size,
    ...measureSeparation(files),
    realCalledAiGenerated: estimateShare(selectLabel(files, 'real'), ['AI_GENERATED']),
    aiCalledOrganic: estimateShare(selectLabel(files, 'ai'), ['ORGANIC']),
    unclearShare: estimateShare(files, ['UNCLEAR']),
    fullVerdictShare: estimateShare(files, ['ORGANIC', 'AI_GENERATED']),
    verdictCounts: { real: countVerdicts(files, 'real'), ai: countVerdicts(files, 'ai') },
    signals: measureSignals(files),
    sources: measureGroups(files, 'source'),
    generators: measureGroups(selectLabel(files, 'ai'), 'generator'),
    contentKinds: measureGroups(files, 'content'),
  };
}
