import { computeGoertzelPower } from '../goertzel';
import type { LumaPlane } from '../region/lumaPlane';
import { computeMean } from '../statistics';

export interface SpectralPeak {
  /** In cycles per sample. */
  frequency: number;
  amplitude: number;
  /** The median amplitude of the searched band, which is the noise floor. */
  medianAmplitude: number;
}

/**
 * Returns, for each column, the mean magnitude of the horizontal difference of the given `order`.
 * Clipping at `maxMagnitude` keeps the scene's own edges from dominating.
 */
export function computeDifferenceProfile(
  planes: LumaPlane[],
  order: 1 | 2,
  maxMagnitude: number,
): Float32Array {
  const length = planes[0].width - order;
  const sums = new Float32Array(length);
  let rowCount = 0;
  for (const { data, width, height } of planes) {
    for (let y = 0; y < height; y++, rowCount++) {
      for (let x = 0, index = y * width; x < length; x++, index++) {
        let difference = data[index + 1] - data[index];
        if (order === 2) difference -= data[index + 2] - data[index + 1];
        if (difference < 0) difference = -difference;
        sums[x] += difference < maxMagnitude ? difference : maxMagnitude;
      }
    }
  }
  return sums.map((sum) => sum / rowCount);
}

/** Returns the amplitude of one frequency of zero-mean `samples`. */
function computeAmplitude(samples: Float32Array, frequency: number): number {
  const power = computeGoertzelPower(samples, frequency);
  return (2 * Math.sqrt(Math.max(0, power))) / samples.length;
}

export function findSpectralPeak(
  profile: Float32Array,
  minFrequency: number,
  maxFrequency: number,
): SpectralPeak {
  const mean = computeMean(profile);
  const samples = profile.map((value) => value - mean);
  const frequencyStep = 0.5 / samples.length;
  const amplitudes: number[] = [];
  for (let frequency = minFrequency; frequency <= maxFrequency; frequency += frequencyStep) {
    amplitudes.push(computeAmplitude(samples, frequency));
  }
  const amplitude = Math.max(...amplitudes);
  return {
    frequency: minFrequency + amplitudes.indexOf(amplitude) * frequencyStep,
    amplitude,
    medianAmplitude: Float32Array.from(amplitudes).sort()[amplitudes.length >> 1],
  };
}
