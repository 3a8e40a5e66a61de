/** ONNX Runtime does not run on a bare Hermes VM, so Node records the model outputs for it. */
import type { ModelName, ModelRuntime } from '@/lib/detection/modelRuntime';

type RecordedOutputs = [name: string, values: number[]][];
export type ModelRecording = Partial<Record<ModelName, RecordedOutputs[]>>;

export function createRecordingRuntime(
  runtime: ModelRuntime,
  recording: ModelRecording,
): ModelRuntime {
  return {
    ...runtime,
    async loadModel(modelName) {
      const model = await runtime.loadModel(modelName);
      const runs: RecordedOutputs[] = (recording[modelName] = []);
      return {
        async run(inputs) {
          const outputs = await model.run(inputs);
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
      async run() {
        const outputs = recording[modelName]?.shift();
        if (!outputs) throw new Error(`${modelName} ran more often than in the recording`);
        return Object.fromEntries(
          outputs.map(([name, values]) => [name, Float32Array.from(values)]),
        );
      },
    }),
  };
}
