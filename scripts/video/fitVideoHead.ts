import type { Label } from '@/lib/detection/evaluationReport';
import { computeDotProduct } from '@/lib/detection/statistics';
import {
  computeTermInput,
  scoreMeasurement,
  type Measurement,
  type VideoHead,
} from '@/lib/detection/video/videoHead';
import { groupBy } from '@/scripts/evaluation/labels';

/** The L2 penalty, against a total sample weight of 1. It is strong because sources are few. */
const PENALTY = 0.15;
const LEARNING_RATE = 0.5;
const ITERATION_COUNT = 300;

export interface MeasuredClip extends Measurement {
  label: Label;
  source: string;
}

/** Each label weighs 1/2, and within it a source weighs the square root of its clip count. */
function computeClipWeights(clips: MeasuredClip[]): number[] {
  const sources = groupBy(clips, ({ source }) => source);
  const weights = clips.map(({ source }) => (sources.get(source)?.length ?? 1) ** -0.5);
  const totals = { real: 0, ai: 0 };
  clips.forEach(({ label }, index) => (totals[label] += weights[index]));
  if (!totals.real || !totals.ai) throw new RangeError('clips must include real and ai labels');
  return clips.map(({ label }, index) => weights[index] / totals[label] / 2);
}

/**
 * Fits a logistic regression by projected gradient descent. Every feature is defined to rise with
 * evidence of generation, so a negative weight could only be a shortcut and is held at 0.
 */
export function fitVideoHead(measuredClips: MeasuredClip[]): VideoHead {
  const clips = measuredClips.filter(({ reliability }) => reliability > 0);
  const weights = computeClipWeights(clips);
  const head: VideoHead = {};
  for (const name of Object.keys(clips[0].features)) {
    const values = clips.map(({ features }) => features[name]);
    const mean = computeDotProduct(weights, values);
    const squares = values.map((value) => (value - mean) ** 2);
    head[name] = { mean, deviation: Math.sqrt(computeDotProduct(weights, squares)), weight: 0 };
  }

  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const errors = clips.map(
      (clip, index) =>
        weights[index] * (scoreMeasurement(head, clip) - Number(clip.label === 'ai')),
    );
    for (const [name, term] of Object.entries(head)) {
      const inputs = clips.map((clip) =>
        computeTermInput(term, clip.features[name], clip.reliability),
      );
      const gradient = computeDotProduct(errors, inputs) + PENALTY * term.weight;
      term.weight = Math.max(0, term.weight - LEARNING_RATE * gradient);
    }
  }
  return head;
}
