import calibration from '@/assets/models/calibration.json';

import type { Engine } from './Engine';
import type { ModelRuntime } from './modelRuntime';
import { poolSignalScores } from './poolSignalScores';
import { SignalMeter } from './SignalMeter';

export function createEngine(runtime: ModelRuntime): Engine {
  const meter = new SignalMeter(runtime);
  return {
    modelVersion: calibration.modelVersion,
    load: () => meter.load(),
    score: async (frames, options) =>
      poolSignalScores(await meter.measure(frames, options), calibration),
  };
}
