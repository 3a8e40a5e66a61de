import type { Label } from '@/lib/detection/evaluationReport';
import { scoreMeasurement } from '@/lib/detection/video/videoHead';

import { fitVideoHead, type MeasuredClip } from '../fitVideoHead';

function createClips(label: Label, values: number[]): MeasuredClip[] {
  return values.map((value) => ({ label, source: label, features: { value }, reliability: 1 }));
}

function scoreValue(clips: MeasuredClip[], value: number, reliability = 1): number {
  return scoreMeasurement(fitVideoHead(clips), { features: { value }, reliability });
}

const separatedClips = [...createClips('real', [0, 1, 2]), ...createClips('ai', [4, 5, 6])];

describe('fitVideoHead', () => {
  it('scores each class on its side of 0.5', () => {
    expect(scoreValue(separatedClips, 1)).toBeLessThan(0.3);
    expect(scoreValue(separatedClips, 5)).toBeGreaterThan(0.7);
  });

  it('scores 0.5 between the classes when one has ten times the clips', () => {
    const clips = [...createClips('real', Array(20).fill(1)), ...createClips('ai', [5, 5])];

    expect(scoreValue(clips, 3)).toBeCloseTo(0.5);
  });

  it('gives no weight to a feature that separates in the opposite direction', () => {
    const clips = [...createClips('real', [4, 5, 6]), ...createClips('ai', [0, 1, 2])];

    expect(scoreValue(clips, 0)).toBe(0.5);
  });

  it('scores an unreliable measurement 0.5', () => {
    expect(scoreValue(separatedClips, 6, 0)).toBe(0.5);
  });

  it('bounds the evidence of a value far outside the training range', () => {
    expect(scoreValue(separatedClips, 1000)).toBe(scoreValue(separatedClips, 100));
  });

  it('rejects clips of one label', () => {
    expect(() => fitVideoHead(createClips('real', [1, 2]))).toThrow('real and ai labels');
  });
});
