import type {
  ConditionReport,
  Estimate,
  EvaluationReport,
  Separation,
} from '@/lib/detection/evaluationReport';

function createEstimate(value: number, margin = 0.05): Estimate {
  return { value, low: Math.max(0, value - margin), high: value + margin };
}

function createSeparation(auc: number, balancedAccuracy: number, margin?: number): Separation {
  return {
    auc: createEstimate(auc, margin),
    balancedAccuracy: createEstimate(balancedAccuracy, margin),
  };
}

/** Has twice as many AI items as real ones, so that a rate without class balancing differs. */
const ORIGINAL_REPORT: ConditionReport = {
  ...createSeparation(0.86, 0.78),
  itemCount: 300,
  unscoredCount: 0,
  sourceCount: 20,
  realCalledAiGenerated: createEstimate(0.02),
  aiCalledOrganic: createEstimate(0.02),
  unclearShare: createEstimate(0.3),
  fullVerdictShare: createEstimate(0.2),
  verdictCounts: {
    real: { ORGANIC: 10, LEANS_ORGANIC: 48, UNCLEAR: 30, LEANS_AI: 10, AI_GENERATED: 2 },
    ai: { ORGANIC: 4, LEANS_ORGANIC: 24, UNCLEAR: 60, LEANS_AI: 60, AI_GENERATED: 52 },
  },
  signals: {
    primaryClassifier: createSeparation(0.86, 0.77),
    frequencySpectrum: createSeparation(0.74, 0.68),
    noiseResidual: createSeparation(0.66, 0.62),
  },
  sources: [],
  generators: [],
  contentKinds: [],
};

/** Invented figures, for tests of the code that reads a report. */
export const SAMPLE_EVALUATION: EvaluationReport = {
  modelVersion: 'sample-evaluation',
  conditions: {
    original: ORIGINAL_REPORT,
    clips: { ...ORIGINAL_REPORT, signals: { blinkRate: createSeparation(0.72, 0.6, 0.25) } },
  },
};
