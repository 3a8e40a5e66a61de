import type { Model, ModelRuntime } from '../modelRuntime';

/** MediaPipe's full-range face detector and face mesh, as exported by training/faces. */
export interface FaceModels {
  detector: Model;
  landmarks: Model;
}

export async function loadFaceModels(runtime: ModelRuntime): Promise<FaceModels> {
  const [detector, landmarks] = await Promise.all([
    runtime.loadModel('faceDetector'),
    runtime.loadModel('faceLandmarks'),
  ]);
  return { detector, landmarks };
}
