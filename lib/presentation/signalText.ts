import type { CropPosition } from '@/lib/detection/crops';
import {
  CLASSICAL_SIGNAL_KEYS,
  type NotApplicableReason,
  type SignalKey,
  type SignalScore,
} from '@/lib/detection/signalScore';
import { getVerdict, type ScoredVerdict } from '@/lib/detection/verdict';

import { colors, verdictColors } from './colors';

export const SIGNAL_LABELS: Record<SignalKey, string> = {
  primaryClassifier: 'Image classifier',
  frequencySpectrum: 'Frequency pattern',
  noiseResidual: 'Sensor noise',
  compressionConsistency: 'Compression',
  colorStatistics: 'Colour',
  lightingEdgeConsistency: 'Light and edges',
  rppgHeartbeat: 'Heartbeat',
  textureOpticalFlow: 'Texture motion',
  blinkRate: 'Blinking',
};

/** Shown under the signal's name while it runs. */
export const SIGNAL_ACTIVITIES: Record<SignalKey, string> = {
  primaryClassifier: 'Comparing with known real and AI images',
  frequencySpectrum: 'Looking for patterns that generators repeat',
  noiseResidual: 'Looking for the grain a camera leaves',
  compressionConsistency: 'Checking the traces that saving leaves',
  colorStatistics: 'Checking how the colours are spread',
  lightingEdgeConsistency: 'Checking shading and outlines',
  rppgHeartbeat: 'Looking for a pulse in the skin',
  textureOpticalFlow: 'Following fine detail as it moves',
  blinkRate: 'Watching the eyes',
};

const SIGNAL_DESCRIPTIONS: Record<SignalKey, string> = {
  primaryClassifier:
    'A neural network trained on real and AI images. It looks at the scene and its finest detail, and checks whether the clearest face is swapped or generated. It counts three times as much as any other signal.',
  frequencySpectrum:
    'Fine, regular patterns that the eye can’t see. Generators often leave them when they build up an image.',
  noiseResidual:
    'The faint grain that a camera sensor leaves in a photo. Generated images tend to be smoother, or grainy in a different way.',
  compressionConsistency:
    'The traces that saving leaves in an image. Camera photos and generated images tend to carry different ones.',
  colorStatistics:
    'How vivid the colours are, and how they vary with brightness. Generators mix colour differently from a camera.',
  lightingEdgeConsistency:
    'How sharp the edges are and how light fades across surfaces. A lens and a generator blur in different ways.',
  rppgHeartbeat:
    'The tiny change in skin colour that comes with each heartbeat. A generated or swapped face may lack it.',
  textureOpticalFlow:
    'Whether fine detail moves with the surface it is on. In generated video it can slide or shimmer.',
  blinkRate:
    'How often the eyes close. Some fake faces blink oddly, but a real person can also go 8 seconds without a blink.',
};

const FACE_COMPARISON_TEXT =
  'To spot a swap, it also compares the clearest face with the hair and neck.';

export const NO_MOTION_TEXT =
  'Nothing moved during the scan. If the video was paused, play it and scan again.';

const NOT_APPLICABLE_TEXTS: Record<NotApplicableReason, { tag: string; detail: string }> = {
  stillImage: {
    tag: 'video only',
    detail: 'This signal needs moving video, and this was a still image.',
  },
  depthNotDeep: {
    tag: 'needs DEEP',
    detail: 'This signal runs only at DEEP. Choose DEEP, then scan the video while it plays.',
  },
  noFace: {
    tag: 'no face',
    detail: 'This signal needs a face, and none was clearly in view.',
  },
  noMotion: { tag: 'no motion', detail: NO_MOTION_TEXT },
  tooFewSamples: {
    tag: 'too few frames',
    detail: 'Too few frames could be measured. Scan again and keep the video playing and in view.',
  },
};

export const CROP_LABELS: Record<CropPosition, string> = {
  topLeft: 'Top left',
  topRight: 'Top right',
  centre: 'Centre',
  bottomLeft: 'Lower left',
  bottomRight: 'Lower right',
};

const SCORE_MEANINGS: Record<ScoredVerdict, string> = {
  ORGANIC: 'This signal points clearly to an organic source.',
  LEANS_ORGANIC: 'This signal leans towards an organic source.',
  UNCLEAR: 'This signal found little evidence either way.',
  LEANS_AI: 'This signal leans towards AI.',
  AI_GENERATED: 'This signal points clearly to AI.',
};

export function describeSignal(key: SignalKey): string {
  const comparesFace = CLASSICAL_SIGNAL_KEYS.some((classicalKey) => classicalKey === key);
  const description = SIGNAL_DESCRIPTIONS[key];
  return comparesFace ? `${description} ${FACE_COMPARISON_TEXT}` : description;
}

export function formatScore(score: number | null): string {
  return score === null ? 'n/a' : score.toFixed(2);
}

/** Returns the band of `score` as displayed, so that equal numbers never differ in colour. */
function getDisplayedBand(score: number): ScoredVerdict {
  return getVerdict(Number(formatScore(score)));
}

/** One signal or crop shows only a direction: the two outer colours belong to verdicts. */
export function getScoreColor(score: number | null): string {
  if (score === null) return colors.mutedText;
  const band = getDisplayedBand(score);
  if (band === 'ORGANIC') return verdictColors.LEANS_ORGANIC;
  return verdictColors[band === 'AI_GENERATED' ? 'LEANS_AI' : band];
}

export function explainScore({ score, notApplicableReason }: SignalScore): string {
  if (score !== null) {
    return `${SCORE_MEANINGS[getDisplayedBand(score)]} 0 is organic, 0.5 is no evidence and 1 is AI.`;
  }
  const reason = notApplicableReason ? `${NOT_APPLICABLE_TEXTS[notApplicableReason].detail} ` : '';
  return `${reason}It was left out of the verdict.`;
}

export function getSignalTag({ weight, notApplicableReason }: SignalScore): string | undefined {
  if (notApplicableReason) return NOT_APPLICABLE_TEXTS[notApplicableReason].tag;
  return weight === 1 ? undefined : `counts ${weight}×`;
}
