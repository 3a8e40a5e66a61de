import { limitPerSource } from '../labels';
import { computeAuc, computeBalancedAccuracy, estimateMetric, type Observation } from '../metrics';

function createObservations(
  label: 'real' | 'ai',
  scores: number[],
  source: string = label,
): Observation[] {
  return scores.map((score) => ({ label, source, score }));
}

test('computeAuc is the share of correctly ordered pairs', () => {
  const observations = [
    ...createObservations('real', [0.1, 0.6]),
    ...createObservations('ai', [0.4, 0.9]),
  ];

  expect(computeAuc(observations)).toBe(0.75);
});

test('computeAuc counts a tie as half', () => {
  const observations = [...createObservations('real', [0.5]), ...createObservations('ai', [0.5])];

  expect(computeAuc(observations)).toBe(0.5);
});

test('computeBalancedAccuracy weights both labels equally', () => {
  const observations = [
    ...createObservations('real', [0.1, 0.1, 0.1]),
    ...createObservations('ai', [0.1]),
  ];

  expect(computeBalancedAccuracy(observations)).toBe(0.5);
});

test('estimateMetric resamples sources, so many files from two sources give a wide interval', () => {
  const observations = [
    ...createObservations('real', Array(200).fill(0.1)),
    ...createObservations('ai', Array(200).fill(0.9), 'detected'),
    ...createObservations('ai', Array(200).fill(0.1), 'missed'),
  ];

  expect(estimateMetric(observations, computeBalancedAccuracy)).toEqual({
    value: 0.75,
    low: 0.5,
    high: 1,
  });
});

test('limitPerSource keeps evenly spaced files of each source', () => {
  const files = ['a0', 'a1', 'a2', 'a3', 'b0'].map((path) => ({
    path,
    source: path[0],
    label: 'real' as const,
    generator: 'camera',
    content: 'photo',
  }));

  expect(limitPerSource(files, 2).map(({ path }) => path)).toEqual(['a0', 'a2', 'b0']);
});
