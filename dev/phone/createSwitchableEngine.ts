import { createEngine } from '@/lib/detection/createEngine';
import type { Engine } from '@/lib/detection/Engine';

import { createWebModelRuntime } from '../browser/webModelRuntime';
import { createStubEngine } from '../fakes/stubEngine';
import type { DeviceOptions } from './deviceOptions';

/** Delegates each call to the engine that the side panel has selected. */
export function createSwitchableEngine(getOptions: () => DeviceOptions): Engine {
  const runtime = createWebModelRuntime();
  const engines = {
    real: createEngine(runtime),
    failing: createEngine({
      ...runtime,
      loadModel: (name) => Promise.reject(new Error(`simulated failure to load ${name}`)),
    }),
  };

  function getEngine(): Engine {
    const { engineMode, stubPAi } = getOptions();
    return engineMode === 'stub' ? createStubEngine(stubPAi) : engines[engineMode];
  }

  return {
    get modelVersion() {
      return getEngine().modelVersion;
    },
    load: () => getEngine().load(),
    score: (frames, options) => getEngine().score(frames, options),
  };
}
