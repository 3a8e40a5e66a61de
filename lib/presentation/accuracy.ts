import type {
  Condition,
  ConditionReport,
  EvaluationReport,
  Label,
  Separation,
} from '@/lib/detection/evaluationReport';
import { VIDEO_SIGNAL_KEYS, type SignalKey } from '@/lib/detection/signalScore';
import { SCORED_VERDICTS, type ScoredVerdict } from '@/lib/detection/verdict';
import type { ScanRecord } from '@/lib/scan/scanRecord';

import { pointsToAi } from './verdictText';

const MIN_STRONG_AUC = 0.85;
const MIN_MODERATE_AUC = 0.7;
const CHANCE_AUC = 0.5;
/** A verdict that the evaluation gave fewer times has no meaningful error rate. */
const MIN_VERDICT_COUNT = 20;

export type Unmeasured = { status: 'otherModel' | 'notMeasured' };
export type Measurement<Figures> =
  Unmeasured | ({ status: 'measured'; condition: Condition } & Figures);

export interface VerdictFigures {
  /** The fraction of each class that received the verdict. */
  shares: Record<Label, number>;
  /** The fraction that was wrong, with both classes equally common; null for UNCLEAR or too few. */
  errorRate: number | null;
  itemCount: number;
}

export interface SignalFigures {
  strength: 'strong' | 'moderate' | 'weak';
  balancedAccuracy: number;
  /** False when the 95% interval of the AUC reaches chance. */
  isAboveChance: boolean;
}

function isVideoSignal(key: SignalKey): boolean {
  return VIDEO_SIGNAL_KEYS.some((videoKey) => videoKey === key);
}

/** Returns the evaluation condition that is closest to how `record` was scanned. */
export function getCondition({ source, signals, qualityFlag }: ScanRecord): Condition {
  if (source === 'image') return qualityFlag === 'none' ? 'original' : 'social';
  return signals.some(({ key, applicable }) => applicable && isVideoSignal(key))
    ? 'clips'
    : 'screen';
}

function countItems(counts: Record<ScoredVerdict, number>): number {
  return SCORED_VERDICTS.reduce((total, verdict) => total + counts[verdict], 0);
}

function computeVerdictFigures(
  { real, ai }: ConditionReport['verdictCounts'],
  verdict: ScoredVerdict,
): VerdictFigures | null {
  const [realCount, aiCount] = [countItems(real), countItems(ai)];
  if (realCount === 0 || aiCount === 0) return null;
  const shares = { real: real[verdict] / realCount, ai: ai[verdict] / aiCount };
  const wrongLabel = pointsToAi(verdict) ? 'real' : 'ai';
  const hasErrorRate = verdict !== 'UNCLEAR' && real[verdict] + ai[verdict] >= MIN_VERDICT_COUNT;
  const errorRate = hasErrorRate ? shares[wrongLabel] / (shares.real + shares.ai) : null;
  return { shares, errorRate, itemCount: realCount + aiCount };
}

function computeSignalFigures({ auc, balancedAccuracy }: Separation): SignalFigures {
  const isAboveChance = auc.low > CHANCE_AUC;
  let strength: SignalFigures['strength'] = 'weak';
  if (isAboveChance && auc.value >= MIN_MODERATE_AUC) {
    strength = auc.value >= MIN_STRONG_AUC ? 'strong' : 'moderate';
  }
  return { strength, balancedAccuracy: balancedAccuracy.value, isAboveChance };
}

function readMeasurement<Figures>(
  report: EvaluationReport,
  record: ScanRecord,
  condition: Condition,
  computeFigures: (conditionReport: ConditionReport) => Figures | null,
): Measurement<Figures> {
  if (record.modelVersion !== report.modelVersion) return { status: 'otherModel' };
  const conditionReport = report.conditions[condition];
  const figures = conditionReport && computeFigures(conditionReport);
  return figures ? { status: 'measured', condition, ...figures } : { status: 'notMeasured' };
}

export function getVerdictMeasurement(
  report: EvaluationReport,
  record: ScanRecord,
): Measurement<VerdictFigures> {
  const { verdict } = record;
  return readMeasurement(report, record, getCondition(record), ({ verdictCounts }) =>
    verdict === 'UNSCANNABLE' ? null : computeVerdictFigures(verdictCounts, verdict),
  );
}

/** Video signals are measured only on clips, so those figures describe them for any record. */
export function getSignalMeasurement(
  report: EvaluationReport,
  record: ScanRecord,
  key: SignalKey,
): Measurement<SignalFigures> {
  const condition = isVideoSignal(key) ? 'clips' : getCondition(record);
  return readMeasurement(report, record, condition, ({ signals }) =>
    signals[key] ? computeSignalFigures(signals[key]) : null,
  );
}
