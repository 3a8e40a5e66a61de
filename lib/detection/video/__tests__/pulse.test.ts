import * as fc from 'fast-check';

import type { Rgb } from '../faceObservation';
import { estimatePulse, type SkinObservation } from '../pulse';

const SKIN_COLOR = [190, 140, 120];
const PULSE_AMPLITUDES = [0.0013, 0.003, 0.002];

interface SkinScript {
  bpm?: number;
  intervalMs?: number;
  jitterMs?: number;
  seed?: number;
  getBrightness?(seconds: number): number;
}

/** Returns 8 s of three skin patches with sensor noise, and with a pulse when `bpm` is given. */
function createSkinSeries(script: SkinScript): SkinObservation[] {
  const { bpm = 0, intervalMs = 50, jitterMs = 0, getBrightness = () => 1 } = script;
  let state = script.seed ?? 1;
  const drawNoise = () => (state = (state * 48271) % 2147483647) / 2147483647 - 0.5;
  return Array.from({ length: 8000 / intervalMs }, (_, index) => {
    const timestampMs = index * intervalMs + jitterMs * drawNoise();
    const angle = (2 * Math.PI * bpm * timestampMs) / 60_000;
    const volume = Math.sin(angle) + 0.3 * Math.sin(2 * angle);
    const brightness = getBrightness(timestampMs / 1000);
    const createColor = () =>
      SKIN_COLOR.map(
        (level, channel) =>
          brightness * level * (1 + PULSE_AMPLITUDES[channel] * volume) + 0.3 * drawNoise(),
      ) as Rgb;
    return { timestampMs, skinColors: [createColor(), createColor(), createColor()] };
  });
}

describe('estimatePulse', () => {
  it('is within 5 bpm of any pulse from 50 to 150 bpm, at irregular intervals', () => {
    const scripts = fc.record({
      bpm: fc.integer({ min: 50, max: 150 }),
      intervalMs: fc.constantFrom(40, 50, 80),
      jitterMs: fc.integer({ min: 0, max: 35 }),
      seed: fc.integer({ min: 1, max: 1_000_000 }),
    });
    fc.assert(
      fc.property(scripts, (script) => {
        const { bpm } = estimatePulse(createSkinSeries(script));

        expect(Math.abs(bpm - script.bpm)).toBeLessThanOrEqual(5);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  it('ignores a brightness flicker that is ten times stronger than the pulse', () => {
    const getBrightness = (seconds: number) => 1 + 0.03 * Math.sin(2 * Math.PI * 2 * seconds);

    const { bpm } = estimatePulse(createSkinSeries({ bpm: 66, getBrightness }));

    expect(Math.abs(bpm - 66)).toBeLessThanOrEqual(5);
  });

  it('keeps the rate across a cut to another skin colour', () => {
    const series = createSkinSeries({ bpm: 90 });
    for (const { skinColors } of series.slice(80)) skinColors.forEach((color) => (color[1] *= 0.8));

    const { bpm } = estimatePulse(series);

    expect(Math.abs(bpm - 90)).toBeLessThanOrEqual(5);
  });

  it('separates a pulse from noise by signal-to-noise ratio and patch correlation', () => {
    const pulse = estimatePulse(createSkinSeries({ bpm: 72 }));
    const noise = estimatePulse(createSkinSeries({}));

    expect(pulse.signalToNoiseDb).toBeGreaterThan(noise.signalToNoiseDb + 5);
    expect(pulse.patchCorrelation).toBeGreaterThan(noise.patchCorrelation + 0.3);
  });

  it('returns finite values for black patches', () => {
    const series = createSkinSeries({}).map(({ timestampMs, skinColors }) => ({
      timestampMs,
      skinColors: skinColors.map((): Rgb => [0, 0, 0]),
    }));

    expect(Object.values(estimatePulse(series)).every(Number.isFinite)).toBe(true);
  });
});
