import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { InferenceSession, Tensor } from 'onnxruntime-node';

import type { ModelRuntime } from '@/lib/detection/modelRuntime';
import { createOnnxModel } from '@/lib/detection/onnxModel';

export const MODEL_DIRECTORY = path.resolve(__dirname, '../../assets/models');

export function createNodeModelRuntime(threadCount = 2): ModelRuntime {
  return {
    async loadModel(name) {
      const session = await InferenceSession.create(path.join(MODEL_DIRECTORY, `${name}.onnx`), {
        intraOpNumThreads: threadCount,
        extra: { session: { intra_op: { allow_spinning: '0' } } },
      });
      return createOnnxModel(session, Tensor);
    },
    yieldToEventLoop: () => setImmediate(),
  };
}
