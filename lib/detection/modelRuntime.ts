/** The bundled models. Each is `assets/models/<name>.onnx`. */
export type ModelName = 'classifier' | 'faceClassifier' | 'faceDetector' | 'faceLandmarks';

/** `data` spans its whole ArrayBuffer and is not written to while the model runs. */
export interface InputTensor {
  data: Uint8Array | Float32Array;
  dimensions: number[];
}

export interface Model {
  run(inputs: Record<string, InputTensor>): Promise<Record<string, Float32Array>>;
}

export interface ModelRuntime {
  loadModel(name: ModelName): Promise<Model>;
  /**
   * Lets pending events, such as Cancel, run between two computations. On the phone it awaits a
   * native call: timers stop behind another app, and `setImmediate` is only a microtask.
   */
  yieldToEventLoop(): Promise<void>;
}
