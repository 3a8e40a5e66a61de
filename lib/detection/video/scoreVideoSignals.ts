import videoHeads from '@/assets/models/videoSignals.json';

import type { VideoInput } from '../Engine';
import type { FaceModels } from '../face/faceModels';
import { roundScore } from '../fusion';
import {
  createNotApplicableScore,
  createSignalScore,
  VIDEO_SIGNAL_KEYS,
  type SignalScore,
  type VideoSignalKey,
} from '../signalScore';
import { measureVideoSignals } from './measureVideoSignals';
import { recordVideoSeries } from './recordVideoSeries';
import { scoreMeasurement } from './videoHead';

const SAMPLES_PER_SIGNAL_REPORT = 20;

export interface VideoScoreOptions {
  abortSignal?: AbortSignal;
  /** Called about once a second with the next of the signals that are being measured. */
  onSignalStart?(signalKey: VideoSignalKey): void;
}

/** Consumes the samples of `video` and resolves to three scores in `VIDEO_SIGNAL_KEYS` order. */
export async function scoreVideoSignals(
  faceModels: FaceModels,
  video: VideoInput,
  { abortSignal, onSignalStart }: VideoScoreOptions = {},
): Promise<SignalScore[]> {
  const series = await recordVideoSeries(faceModels, video, {
    abortSignal,
    onSample(sampleIndex, hasFace) {
      const reportIndex = sampleIndex / SAMPLES_PER_SIGNAL_REPORT;
      if (!Number.isInteger(reportIndex)) return;
      const key = VIDEO_SIGNAL_KEYS[reportIndex % VIDEO_SIGNAL_KEYS.length];
      onSignalStart?.(hasFace ? key : 'textureOpticalFlow');
    },
  });
  const measurements = measureVideoSignals(series);
  return VIDEO_SIGNAL_KEYS.map((key) => {
    const measurement = measurements[key];
    return typeof measurement === 'string'
      ? createNotApplicableScore(key, measurement)
      : createSignalScore(key, roundScore(scoreMeasurement(videoHeads[key], measurement)));
  });
}
