import { Asset } from 'expo-asset';

import classifier from '@/assets/models/classifier.onnx';
import faceDetector from '@/assets/models/faceDetector.onnx';
import faceLandmarks from '@/assets/models/faceLandmarks.onnx';
import faceClassifier from '@/assets/models/faceClassifier.onnx';
import type { ModelName, ModelRuntime } from '@/lib/detection/modelRuntime';
import { createOnnxModel } from '@/lib/detection/onnxModel';
import { bitmapPixelsModule } from '@/modules/bitmap-pixels';

const MODEL_ASSETS: Record<ModelName, number> = {
  classifier,
  faceDetector,
  faceLandmarks,
  faceClassifier,
};

/** Leaves cores for the JS thread, the capture thread and the app that is being scanned. */
const THREAD_COUNT = 2;

export const deviceModelRuntime: ModelRuntime = {
  async loadModel(name) {
    // The import throws when the native library is missing, which must not prevent the app's start.
    const { InferenceSession, Tensor } = await import('onnxruntime-react-native');
    // A release build copies the APK's raw resource to the cache directory; it uses no network.
    const [{ localUri }] = await Asset.loadAsync(MODEL_ASSETS[name]);
    if (!localUri) throw new Error(`the ${name} model asset has no localUri`);
    const session = await InferenceSession.create(localUri, { intraOpNumThreads: THREAD_COUNT });
    return createOnnxModel(session, Tensor);
  },
  yieldToEventLoop: () => bitmapPixelsModule.yieldToEventLoop(),
};
