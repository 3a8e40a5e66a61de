import { throwIfAborted } from '@/lib/detection/abort';
import { CROP_POSITIONS } from '@/lib/detection/crops';
import type { Engine } from '@/lib/detection/Engine';
import {
  createNotApplicableScore,
  createSignalScore,
  STILL_SIGNAL_KEYS,
  VIDEO_SIGNAL_KEYS,
} from '@/lib/detection/signalScore';

/** An engine whose six still-image signals all score `pAi`, whatever the pixels. */
export function createStubEngine(pAi: number): Engine {
  return {
    modelVersion: 'stub',
    load: () => Promise.resolve(),
    async score(frames, { abortSignal, onSignalStart, video } = {}) {
      for await (const { cropIndices } of frames) {
        throwIfAborted(abortSignal);
        cropIndices.forEach((_, index) => onSignalStart?.('primaryClassifier', index + 1));
      }
      const cropScores = CROP_POSITIONS.map(() => pAi);
      const reason = typeof video === 'object' ? 'tooFewSamples' : (video ?? 'stillImage');
      return [
        ...STILL_SIGNAL_KEYS.map((key) => ({ ...createSignalScore(key, pAi), cropScores })),
        ...VIDEO_SIGNAL_KEYS.map((key) => createNotApplicableScore(key, reason)),
      ];
    },
  };
}
