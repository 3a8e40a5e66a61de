import type { VideoInput } from '../Engine';
import type { FaceModels } from '../face/faceModels';
import {
  createNotApplicableScore,
  createSignalScore,
  VIDEO_SIGNAL_KEYS,
  type SignalScore,
  type VideoSignalKey,
} from '../signalScore';
import { recordVideoSeries } from './recordVideoSeries';

const SAMPLES_PER_SIGNAL_REPORT = 15;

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
      onSignalStart?.(hasFace ? VIDEO_SIGNAL_KEYS[reportIndex % 3] : 'textureOpticalFlow');
    },
  });
  // The heads are not fitted yet, so an applicable signal carries no evidence.
  return VIDEO_SIGNAL_KEYS.map((key) =>
    key !== 'textureOpticalFlow' && series.faces.length === 0
      ? createNotApplicableScore(key, 'noFace')
      : createSignalScore(key, 0.5),
  );
}
