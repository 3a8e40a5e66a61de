import type { NotApplicableReason, VideoSignalKey } from '../signalScore';
import { clamp } from '../statistics';
import { computeBlinkLogLikelihoodRatio, countBlinks } from './blinks';
import type { FaceObservation } from './faceObservation';
import { computeFlicker, estimatePulse } from './pulse';
import type { VideoSeries } from './recordVideoSeries';
import { measureTextureConsistency } from './textureConsistency';
import type { Measurement } from './videoHead';

const MIN_SAMPLE_COUNT = 10;
/** Fewer changes than this are a redrawn control or a video that paused at once. */
const MIN_CHANGED_SAMPLE_COUNT = 3;
/** A face in fewer samples than this is a false detection. */
const MIN_DETECTION_COUNT = 3;
/** A longer gap is a pause or a lost face, and does not count as observed time. */
const MAX_GAP_MS = 250;

/** A pulse is unmeasurable in under one slow cycle, and needs several to be trusted. */
const MIN_PULSE_DURATION_MS = 1500;
const FULL_PULSE_DURATION_MS = 6000;
/** Below this rate, short blinks fall between the samples and a fast pulse aliases. */
const FULL_SAMPLE_RATE_HZ = 10;

export type VideoMeasurements = Record<VideoSignalKey, Measurement | NotApplicableReason>;

/** Returns `faces` on a time axis that starts at 0 and has no gap above `MAX_GAP_MS`. */
function closeGaps(faces: FaceObservation[]): FaceObservation[] {
  let timestampMs = 0;
  return faces.map((face, index) => {
    const gapMs = face.timestampMs - faces[Math.max(0, index - 1)].timestampMs;
    timestampMs += Math.min(gapMs, MAX_GAP_MS);
    return { ...face, timestampMs };
  });
}

function measureFaceSignals(
  faces: FaceObservation[],
): Omit<VideoMeasurements, 'textureOpticalFlow'> {
  if (faces.length < MIN_SAMPLE_COUNT) {
    const reason = faces.length < MIN_DETECTION_COUNT ? 'noFace' : 'tooFewSamples';
    return { rppgHeartbeat: reason, blinkRate: reason };
  }
  const durationMs = faces[faces.length - 1].timestampMs;
  const rateReliability = Math.min(1, (1000 * faces.length) / durationMs / FULL_SAMPLE_RATE_HZ);
  const durationReliability = clamp(
    (durationMs - MIN_PULSE_DURATION_MS) / (FULL_PULSE_DURATION_MS - MIN_PULSE_DURATION_MS),
    0,
    1,
  );
  const logLikelihoodRatio = computeBlinkLogLikelihoodRatio(countBlinks(faces), durationMs);
  return {
    rppgHeartbeat: {
      features: { flicker: computeFlicker(estimatePulse(faces)) },
      reliability: rateReliability * durationReliability,
    },
    blinkRate: { features: { logLikelihoodRatio }, reliability: rateReliability },
  };
}

/** Returns each video signal's features, or the reason why it is not applicable. */
export function measureVideoSignals(series: VideoSeries): VideoMeasurements {
  const isTooShort = series.sampleCount < MIN_SAMPLE_COUNT;
  if (isTooShort || series.changedSampleCount < MIN_CHANGED_SAMPLE_COUNT) {
    const reason = isTooShort ? 'tooFewSamples' : 'noMotion';
    return { rppgHeartbeat: reason, textureOpticalFlow: reason, blinkRate: reason };
  }
  return {
    ...measureFaceSignals(closeGaps(series.faces)),
    textureOpticalFlow: measureTextureConsistency(series.textures),
  };
}
