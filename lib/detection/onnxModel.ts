import type { InferenceSession, TensorConstructor } from 'onnxruntime-common';

import type { Model } from './modelRuntime';

/** Adapts a session of any ONNX Runtime package (React Native, web or Node) to `Model`. */
export function createOnnxModel(session: InferenceSession, Tensor: TensorConstructor): Model {
  return {
    async run(inputs) {
      const feeds = Object.entries(inputs).map(([name, { data, dimensions }]) => {
        // onnxruntime-react-native ignores the offset, and would read the wrong bytes.
        if (data.byteOffset !== 0)
          throw new RangeError(`input ${name} has byteOffset ${data.byteOffset}, not 0`);
        return [
          name,
          new Tensor(data instanceof Uint8Array ? 'uint8' : 'float32', data, dimensions),
        ];
      });
      const outputs = await session.run(Object.fromEntries(feeds));
      return Object.fromEntries(
        Object.entries(outputs).map(([name, tensor]) => [name, tensor.data as Float32Array]),
      );
    },
  };
}
