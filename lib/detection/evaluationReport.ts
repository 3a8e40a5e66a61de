import type { SignalKey } from './signalScore';
import type { ScoredVerdict } from './verdict';

/** `original`, `social` and `screen` are still images; `clips` are videos scanned at DEEP. */
export type Condition = 'original' | 'social' | 'screen' | 'clips';
export type Label = 'real' | 'ai';

/** A fraction from 0 to 1 with its 95% interval, from resampling sources. */
export interface Estimate {
  value: number;
  low: number;
  high: number;
}

export interface Separation {
  auc: Estimate;
  balancedAccuracy: Estimate;
}

export interface GroupAccuracy {
  name: string;
  label: Label;
  itemCount: number;
  accuracy: number;
}

export interface ConditionReport extends Separation {
  itemCount: number;
  /** Items that ended without a score, which no other figure includes. */
  unscoredCount: number;
  sourceCount: number;
  realCalledAiGenerated: Estimate;
  aiCalledOrganic: Estimate;
  unclearShare: Estimate;
  fullVerdictShare: Estimate;
  verdictCounts: Record<Label, Record<ScoredVerdict, number>>;
  signals: Partial<Record<SignalKey, Separation>>;
  sources: GroupAccuracy[];
  generators: GroupAccuracy[];
  contentKinds: GroupAccuracy[];
}

/** The output of `npm run evaluate`. The shipped one is `assets/models/evaluation.json`. */
export interface EvaluationReport {
  modelVersion: string;
  conditions: Partial<Record<Condition, ConditionReport>>;
}
