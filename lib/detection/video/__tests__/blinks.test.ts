import * as fc from 'fast-check';

import { computeBlinkLogLikelihoodRatio, countBlinks, type EyeObservation } from '../blinks';

/** Returns 8 s at 20 samples a second. `getOpenness` is 1 for open eyes. */
function createEyeSeries(getOpenness: (timestampMs: number) => number): EyeObservation[] {
  return Array.from({ length: 160 }, (_, index) => ({
    timestampMs: 50 * index,
    eyeAspectRatio: 0.3 * getOpenness(50 * index),
    eyeDarkness: 2,
  }));
}

describe('countBlinks', () => {
  it('counts every scripted blink of 100 to 400 ms', () => {
    const scripts = fc.record({
      startsMs: fc.subarray([300, 1400, 2500, 3600, 4700, 5800, 6900]),
      durationMs: fc.integer({ min: 100, max: 400 }),
    });
    fc.assert(
      fc.property(scripts, ({ startsMs, durationMs }) => {
        const series = createEyeSeries((ms) =>
          startsMs.some((startMs) => ms >= startMs && ms < startMs + durationMs) ? 0.5 : 1,
        );

        expect(countBlinks(series)).toBe(startsMs.length);
      }),
      { seed: 1 },
    );
  });

  it('counts a blink that shows only in the darkness of the eyes', () => {
    const series = createEyeSeries(() => 1);
    series.slice(40, 44).forEach((observation) => (observation.eyeDarkness = 1.3));

    expect(countBlinks(series)).toBe(1);
  });

  it('counts jitter around the threshold once', () => {
    const closure = [0.7, 0.85, 0.7, 0.85, 0.7];

    expect(countBlinks(createEyeSeries((ms) => closure[ms / 50 - 40] ?? 1))).toBe(1);
  });

  it.each([850, 2000])('does not count a downward glance of %i ms', (durationMs) => {
    const series = createEyeSeries((ms) => (ms >= 3000 && ms < 3000 + durationMs ? 0.6 : 1));

    expect(countBlinks(series)).toBe(0);
  });

  it('does not count eyes that narrow gradually', () => {
    expect(countBlinks(createEyeSeries((ms) => 1 - ms / 16_000))).toBe(0);
  });
});

describe('computeBlinkLogLikelihoodRatio', () => {
  it('treats no blink in 8 s as weak evidence', () => {
    const ratio = Math.exp(computeBlinkLogLikelihoodRatio(0, 8000));

    expect(ratio).toBeGreaterThan(1);
    expect(ratio).toBeLessThan(3);
  });

  it('finds less evidence in a shorter video without a blink', () => {
    expect(computeBlinkLogLikelihoodRatio(0, 2000)).toBeLessThan(
      computeBlinkLogLikelihoodRatio(0, 8000),
    );
  });

  it('favours a generated face at twelve blinks in 8 s', () => {
    expect(computeBlinkLogLikelihoodRatio(12, 8000)).toBeGreaterThan(0);
  });

  it('favours a person at three blinks in 8 s', () => {
    expect(computeBlinkLogLikelihoodRatio(3, 8000)).toBeLessThan(0);
  });
});
