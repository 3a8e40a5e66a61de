/** ONNX Runtime does not run on a bare Hermes VM, so Node records the model outputs for it. */
import type { InputTensor, ModelName, ModelRuntime } from '@/lib/detection/modelRuntime';

type RecordedOutputs = [name: string, values: number[]][];
/** The outputs of each queue's runs, in order. */
export type ModelRecording = Record<string, RecordedOutputs[]>;

/**
 * The face tracker and the swap heads share models, and the two hosts interleave their runs
 * differently. Their inputs differ in size, which gives each its own queue.
 */
function getQueueName(modelName: ModelName, inputs: Record<string, InputTensor>): string {
  return [modelName, ...Object.values(inputs).map(({ dimensions }) => dimensions)].join(' ');
}

export function createRecordingRuntime(
  runtime: ModelRuntime,
  recording: ModelRecording,
): ModelRuntime {
  return {
    ...runtime,
    async loadModel(modelName) {
      const model = await runtime.loadModel(modelName);
      return {
        async run(inputs) {
          const outputs = await model.run(inputs);
          const runs = (recording[getQueueName(modelName, inputs)] ??= []);
          runs.push(Object.entries(outputs).map(([name, values]) => [name, Array.from(values)]));
          return outputs;
        },
      };
    },
  };
}

export function createReplayRuntime(recording: ModelRecording): ModelRuntime {
  return {
    yieldToEventLoop: () => Promise.resolve(),
    loadModel: async (modelName) => ({
      async run(inputs) {
        const queueName = getQueueName(modelName, inputs);
        const outputs = recording[queueName]?.shift();
        if (!outputs) throw new Error(`${queueName} ran more often than in the recording`);
        return Object.fromEntries(
          outputs.map(([name, values]) => [name, Float32Array.from(values)]),
        );
      },
    }),
  };
}
