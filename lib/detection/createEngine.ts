import shippedCalibration from '@/assets/models/calibration.json';
import signalHeads from '@/assets/models/signalHeads.json';

import { throwIfAborted } from './abort';
import type { Calibration } from './calibration';
import { CROP_POSITIONS } from './crops';
import { visitCrops, type CropViews } from './cropViews';
import { EngineUnavailable, type Engine, type Frame, type ScoreOptions } from './Engine';
import { loadFaceModels, type FaceModels } from './face/faceModels';
import type { Model, ModelRuntime } from './modelRuntime';
import { poolSignalScores, type CropLogits } from './poolSignalScores';
import { FEATURE_EXTRACTORS } from './signals/classicalSignals';
import { createCropPlanes } from './signals/cropPlanes';
import { computeHeadLogit } from './signals/fittedHead';
import { computeClassifierLogit } from './signals/primaryClassifier';
import {
  CLASSICAL_SIGNAL_KEYS,
  createNotApplicableScore,
  VIDEO_SIGNAL_KEYS,
  type SignalKey,
  type SignalScore,
} from './signalScore';
import { scoreVideoSignals } from './video/scoreVideoSignals';

interface Models {
  classifier: Model;
  faceModels: FaceModels;
}

async function loadModels(runtime: ModelRuntime): Promise<Models> {
  try {
    return {
      classifier: await runtime.loadModel('classifier'),
      faceModels: await loadFaceModels(runtime),
    };
  } catch (cause) {
    throw new EngineUnavailable('a bundled ONNX model failed to load', { cause });
  }
}

async function scoreVideo(
  faceModels: FaceModels,
  { video = 'stillImage', abortSignal, onSignalStart }: ScoreOptions,
): Promise<SignalScore[]> {
  if (typeof video === 'string') {
    return VIDEO_SIGNAL_KEYS.map((key) => createNotApplicableScore(key, video));
  }
  return scoreVideoSignals(faceModels, video, {
    abortSignal,
    onSignalStart: (key) => onSignalStart?.(key, 1),
  });
}

export function createEngine(
  runtime: ModelRuntime,
  calibration: Calibration = shippedCalibration,
): Engine {
  let models: Promise<Models> | null = null;

  /** A failed load is not cached, since its cause (low memory, a full disk) can pass. */
  function getModels(): Promise<Models> {
    models ??= loadModels(runtime).catch((error: unknown) => {
      models = null;
      throw error;
    });
    return models;
  }

  async function measureCrop(
    classifier: Model,
    views: CropViews,
    startSignal: (key: SignalKey) => void,
  ): Promise<CropLogits> {
    startSignal('primaryClassifier');
    const primaryClassifier = await computeClassifierLogit(classifier, views);
    const logits = { primaryClassifier } as CropLogits;
    const planes = createCropPlanes(views);
    for (const key of CLASSICAL_SIGNAL_KEYS) {
      startSignal(key);
      await runtime.yieldToEventLoop();
      logits[key] = computeHeadLogit(signalHeads[key], FEATURE_EXTRACTORS[key](planes));
    }
    return logits;
  }

  /** Returns, for each crop position, the logits of every frame that covered it. */
  async function measureFrames(
    classifier: Model,
    frames: AsyncIterable<Frame> | Iterable<Frame>,
    { abortSignal, onSignalStart }: ScoreOptions,
  ): Promise<CropLogits[][]> {
    const logitsByCrop = CROP_POSITIONS.map((): CropLogits[] => []);
    for await (const { image, region, cropIndices } of frames) {
      await visitCrops(image, region, cropIndices, async (views, cropIndex) => {
        const logits = await measureCrop(classifier, views, (key) => {
          throwIfAborted(abortSignal);
          onSignalStart?.(key, cropIndices.indexOf(cropIndex) + 1);
        });
        logitsByCrop[cropIndex].push(logits);
      });
    }
    return logitsByCrop;
  }

  return {
    modelVersion: calibration.modelVersion,
    async load() {
      await getModels();
    },
    async score(frames, options = {}) {
      const { classifier, faceModels } = await getModels();
      const videoScores = scoreVideo(faceModels, options);
      // A video failure surfaces after the frames: the caller releases them once `score` settles.
      videoScores.catch(() => undefined);
      const logitsByCrop = await measureFrames(classifier, frames, options);
      return poolSignalScores(logitsByCrop, await videoScores, calibration);
    },
  };
}
