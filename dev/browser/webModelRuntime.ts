import { Asset } from 'expo-asset';
import type * as OnnxRuntime from 'onnxruntime-common';

import classifier from '@/assets/models/classifier.onnx';
import faceDetector from '@/assets/models/faceDetector.onnx';
import faceLandmarks from '@/assets/models/faceLandmarks.onnx';
import faceClassifier from '@/assets/models/faceClassifier.onnx';
import type { ModelName, ModelRuntime } from '@/lib/detection/modelRuntime';
import { createOnnxModel } from '@/lib/detection/onnxModel';

declare global {
  interface Window {
    ort: typeof OnnxRuntime;
  }
}

const MODEL_ASSETS: Record<ModelName, number> = {
  classifier,
  faceDetector,
  faceLandmarks,
  faceClassifier,
};

async function loadOnnxRuntime(): Promise<typeof OnnxRuntime> {
  const baseUrl = new URL('/ort/', window.location.href).href;
  const script = document.createElement('script');
  script.src = `${baseUrl}ort.wasm.min.js`;
  await new Promise((resolve, reject) => {
    script.onload = resolve;
    script.onerror = () => reject(new Error(`${script.src} failed to load`));
    document.head.append(script);
  });
  window.ort.env.wasm.wasmPaths = baseUrl;
  // More threads need cross-origin isolation, which Metro's server does not provide.
  window.ort.env.wasm.numThreads = 1;
  return window.ort;
}

export function createWebModelRuntime(): ModelRuntime {
  let runtime: Promise<typeof OnnxRuntime> | undefined;
  return {
    async loadModel(name) {
      const { InferenceSession, Tensor } = await (runtime ??= loadOnnxRuntime());
      const session = await InferenceSession.create(Asset.fromModule(MODEL_ASSETS[name]).uri);
      return createOnnxModel(session, Tensor);
    },
    yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve)),
  };
}
