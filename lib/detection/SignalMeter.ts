import faceHeads from '@/assets/models/faceHeads.json';
import signalHeads from '@/assets/models/signalHeads.json';

import { throwIfAborted } from './abort';
import { CROP_POSITIONS } from './crops';
import { visitCrops, type CropViews } from './cropViews';
import { EngineUnavailable, type Frame, type ScoreOptions } from './Engine';
import { loadFaceModels, type FaceModels } from './face/faceModels';
import type { Model, ModelRuntime } from './modelRuntime';
import type { Measurements, StillLogits } from './poolSignalScores';
import { FEATURE_EXTRACTORS } from './signals/classicalSignals';
import { createCropPlanes } from './signals/cropPlanes';
import { computeHeadLogit } from './signals/fittedHead';
import { computeClassifierLogit } from './signals/primaryClassifier';
import {
  CLASSICAL_SIGNAL_KEYS,
  createNotApplicableScore,
  VIDEO_SIGNAL_KEYS,
  type ClassicalSignalKey,
  type SignalKey,
  type SignalScore,
} from './signalScore';
import { cutFaceTiles, measureFaceFeatures } from './swap/faceFeatures';
import { readFaceView } from './swap/faceView';
import { computeFaceLogit } from './swap/faceClassifier';
import { scoreVideoSignals } from './video/scoreVideoSignals';

/** Moving content has time for the face only on some frames: one every 2 s. */
const FACE_FRAME_INTERVAL = 8;

type Frames = AsyncIterable<Frame> | Iterable<Frame>;
type ClassicalLogits = Record<ClassicalSignalKey, number>;

interface Models {
  classifier: Model;
  faceClassifier: Model;
  faceModels: FaceModels;
}

async function loadModels(runtime: ModelRuntime): Promise<Models> {
  try {
    return {
      classifier: await runtime.loadModel('classifier'),
      faceClassifier: await runtime.loadModel('faceClassifier'),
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

/** Runs every signal on the frames of a scan, and returns the results before calibration. */
export class SignalMeter {
  private models: Promise<Models> | null = null;

  constructor(private readonly runtime: ModelRuntime) {}

  async load(): Promise<void> {
    await this.getModels();
  }

  async measure(frames: Frames, options: ScoreOptions = {}): Promise<Measurements> {
    const models = await this.getModels();
    const videoScores = scoreVideo(models.faceModels, options);
    // A video failure surfaces after the frames: the caller releases them once `measure` settles.
    videoScores.catch(() => undefined);
    const frameLogits = await this.measureFrames(models, frames, options);
    return { ...frameLogits, videoScores: await videoScores };
  }

  /** A failed load is not cached, since its cause (low memory, a full disk) can pass. */
  private getModels(): Promise<Models> {
    this.models ??= loadModels(this.runtime).catch((error: unknown) => {
      this.models = null;
      throw error;
    });
    return this.models;
  }

  private async measureFrames(
    models: Models,
    frames: Frames,
    { abortSignal, onSignalStart }: ScoreOptions,
  ): Promise<Omit<Measurements, 'videoScores'>> {
    const logitsByCrop = CROP_POSITIONS.map((): StillLogits[] => []);
    const faceLogits: StillLogits[] = [];
    let frameIndex = 0;
    for await (const frame of frames) {
      const { image, region, cropIndices } = frame;
      await visitCrops(image, region, cropIndices, async (views, cropIndex) => {
        const logits = await this.measureCrop(models, views, (key) => {
          throwIfAborted(abortSignal);
          onSignalStart?.(key, cropIndices.indexOf(cropIndex) + 1);
        });
        logitsByCrop[cropIndex].push(logits);
      });
      if (frameIndex++ % FACE_FRAME_INTERVAL === 0) {
        const logits = await this.measureFace(models, frame, abortSignal);
        if (logits) faceLogits.push(logits);
      }
    }
    return { logitsByCrop, faceLogits };
  }

  private measureCrop(
    { classifier }: Models,
    views: CropViews,
    startSignal: (key: SignalKey) => void,
  ): Promise<StillLogits> {
    const planes = createCropPlanes(views);
    return this.runSignals(
      () => computeClassifierLogit(classifier, views),
      async (key) => {
        const features = await FEATURE_EXTRACTORS[key](planes, () =>
          this.runtime.yieldToEventLoop(),
        );
        return computeHeadLogit(signalHeads[key], features);
      },
      startSignal,
    );
  }

  private async measureFace(
    { faceModels, faceClassifier }: Models,
    { image, region }: Frame,
    abortSignal: AbortSignal | undefined,
  ): Promise<StillLogits | null> {
    throwIfAborted(abortSignal);
    const view = await readFaceView(faceModels, image, region);
    if (!view) return null;
    const tiles = cutFaceTiles(view);
    return this.runSignals(
      () => computeFaceLogit(faceClassifier, view),
      (key) => computeHeadLogit(faceHeads[key], measureFaceFeatures(key, tiles)),
      () => throwIfAborted(abortSignal),
    );
  }

  /** On the phone a network runs on native threads, so the classical signals run meanwhile. */
  private async runSignals(
    runNetwork: () => Promise<number>,
    computeClassicalLogit: (key: ClassicalSignalKey) => number | Promise<number>,
    startSignal: (key: SignalKey) => void,
  ): Promise<StillLogits> {
    const runClassicalSignals = async (): Promise<ClassicalLogits> => {
      const logits = {} as ClassicalLogits;
      for (const key of CLASSICAL_SIGNAL_KEYS) {
        await this.runtime.yieldToEventLoop();
        startSignal(key);
        logits[key] = await computeClassicalLogit(key);
      }
      return logits;
    };
    startSignal('primaryClassifier');
    const [primaryClassifier, logits] = await Promise.all([runNetwork(), runClassicalSignals()]);
    return { primaryClassifier, ...logits };
  }
}
