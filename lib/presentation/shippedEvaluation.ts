import evaluation from '@/assets/models/evaluation.json';
import type { EvaluationReport } from '@/lib/detection/evaluationReport';

/** The only source of the accuracy figures that the app shows. */
export const shippedEvaluation = evaluation as EvaluationReport;
