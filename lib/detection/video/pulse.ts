/**
 * rppgHeartbeat, by the plane-orthogonal-to-skin method (Wang et al., 2017). Blood changes the
 * colour of the whole face periodically; a generator changes it too, but without a period.
 */
import { computeGoertzelPower } from '../goertzel';
import {
  clamp,
  computeCorrelation,
  computeDeviation,
  computeMean,
  computeMedian,
  computeSum,
  subtractMean,
} from '../statistics';
import type { FaceObservation } from './faceObservation';

const GRID_RATE_HZ = 20;
/** 1.6 s, which holds one cardiac cycle at the lowest rate. */
const PROJECTION_WINDOW_LENGTH = 32;
/** 4 s. A fixed window keeps the signal-to-noise ratio independent of the video's length. */
const SPECTRUM_WINDOW_LENGTH = 80;
const MIN_BPM = 42;
const MAX_BPM = 180;
/** The half-width of a tapered 4 s window's spectral peak. */
const PEAK_RADIUS_BPM = 15;
/** A colour step above this multiple of the median step is a cut or a tracking jump. */
const MAX_STEP_TO_MEDIAN_RATIO = 5;
/** Compressed video with no visible pulse rarely reaches this signal-to-noise ratio. */
const CLEAR_PULSE_DB = 3;
/** Keeps logarithms and ratios finite on a constant colour. */
const EPSILON = 1e-12;

export type SkinObservation = Pick<FaceObservation, 'timestampMs' | 'skinColors'>;

export interface Pulse {
  bpm: number;
  /** Power near the spectral peak against the rest of the cardiac band. */
  signalToNoiseDb: number;
  /** The mean correlation between the skin patches' waveforms. */
  patchCorrelation: number;
}

function limitSteps(values: number[]): number[] {
  const steps = values.map((value, index) => value - values[Math.max(0, index - 1)]);
  const limit = MAX_STEP_TO_MEDIAN_RATIO * computeMedian(steps.map(Math.abs));
  let level = 0;
  return steps.map((step) => (level += clamp(step, -limit, limit)));
}

/** Capture intervals are irregular, so a series is interpolated linearly onto a uniform grid. */
function resampleSeries(timestampsMs: number[], values: number[]): number[] {
  const resampled: number[] = [];
  let gridMs = timestampsMs[0];
  for (let index = 1; index < values.length; index++) {
    const [startMs, endMs] = [timestampsMs[index - 1], timestampsMs[index]];
    for (; gridMs < endMs; gridMs += 1000 / GRID_RATE_HZ) {
      const fraction = (gridMs - startMs) / (endMs - startMs);
      resampled.push(values[index - 1] + fraction * (values[index] - values[index - 1]));
    }
  }
  return resampled;
}

/** Subtracts a moving average of about one cycle at `MIN_BPM`. */
function removeTrend(values: number[]): number[] {
  const radius = PROJECTION_WINDOW_LENGTH / 2;
  return values.map((value, index) => {
    const reach = Math.min(radius, index, values.length - 1 - index);
    return value - computeMean(values.slice(index - reach, index + reach + 1));
  });
}

/** Projects logarithmic colours so that brightness and specular changes cancel, by overlap-add. */
function extractWaveform(observations: SkinObservation[], patchIndex: number): number[] {
  const timestampsMs = observations.map(({ timestampMs }) => timestampMs);
  const colors = observations.map(({ skinColors }) => skinColors[patchIndex].map(Math.log1p));
  const [first, second] = [
    colors.map(([, green, blue]) => green - blue),
    colors.map(([red, green, blue]) => green + blue - 2 * red),
  ].map((axis) => removeTrend(resampleSeries(timestampsMs, limitSteps(axis))));

  const waveform = first.map(() => 0);
  const hopLength = PROJECTION_WINDOW_LENGTH / 4;
  for (let start = -3 * hopLength; start < waveform.length; start += hopLength) {
    const [from, to] = [Math.max(0, start), start + PROJECTION_WINDOW_LENGTH];
    const [firstWindow, secondWindow] = [first.slice(from, to), second.slice(from, to)];
    const ratio = computeDeviation(firstWindow) / (computeDeviation(secondWindow) + EPSILON);
    firstWindow.forEach((value, index) => {
      waveform[from + index] += (value + ratio * secondWindow[index]) / 4;
    });
  }
  return waveform;
}

/** Returns the power at each whole bpm from `MIN_BPM` to `MAX_BPM`. */
function computeSpectrum(waveform: number[]): number[] {
  const tapered = subtractMean(waveform).map(
    (value, index) => value * Math.sin((Math.PI * (index + 0.5)) / waveform.length),
  );
  return Array.from({ length: MAX_BPM - MIN_BPM + 1 }, (_, index) =>
    computeGoertzelPower(tapered, (MIN_BPM + index) / 60 / GRID_RATE_HZ),
  );
}

function findPeakIndex(spectrum: number[]): number {
  return spectrum.indexOf(Math.max(...spectrum));
}

function computeSignalToNoiseDb(waveform: number[]): number {
  const spectrum = computeSpectrum(waveform);
  const peakIndex = findPeakIndex(spectrum);
  const signal = computeSum(
    spectrum.slice(Math.max(0, peakIndex - PEAK_RADIUS_BPM), peakIndex + PEAK_RADIUS_BPM + 1),
  );
  return 10 * Math.log10((signal + EPSILON) / (computeSum(spectrum) - signal + EPSILON));
}

/** Returns evenly spaced windows that cover `waveform`. */
function splitIntoWindows(waveform: number[]): number[][] {
  const spareLength = Math.max(0, waveform.length - SPECTRUM_WINDOW_LENGTH);
  const stepCount = Math.ceil(spareLength / (SPECTRUM_WINDOW_LENGTH / 2));
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const start = Math.round((spareLength * index) / Math.max(1, stepCount));
    return waveform.slice(start, start + SPECTRUM_WINDOW_LENGTH);
  });
}

/** `observations` has at least two entries, in time order. */
export function estimatePulse(observations: SkinObservation[]): Pulse {
  const patches = observations[0].skinColors.map((_, index) =>
    extractWaveform(observations, index),
  );
  const waveform = patches[0].map((_, index) => computeMean(patches.map((patch) => patch[index])));
  return {
    bpm: MIN_BPM + findPeakIndex(computeSpectrum(waveform)),
    signalToNoiseDb: computeMean(splitIntoWindows(waveform).map(computeSignalToNoiseDb)),
    patchCorrelation: computeMean(
      patches.map((patch, index) =>
        computeCorrelation(patch, patches[(index + 1) % patches.length]),
      ),
    ),
  };
}

/** Positive for a face-wide colour change with no period, and negative for a pulse. */
export function computeFlicker(pulse: Pulse): number {
  const aperiodicity = clamp(1 - pulse.signalToNoiseDb / CLEAR_PULSE_DB, -1, 1);
  return aperiodicity * Math.max(0, pulse.patchCorrelation);
}
