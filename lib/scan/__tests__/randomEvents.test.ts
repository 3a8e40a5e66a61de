import * as fc from 'fast-check';
import sharp from 'sharp';

import { createStubEngine } from '@/dev/fakes/stubEngine';
import type { Engine } from '@/lib/detection/Engine';
import {
  flushPromises,
  launchServices,
  type LaunchedServices,
} from '@/test/support/launchServices';

import { DEPTHS, type Depth } from '../depth';

const SEED = 20_260_101;
const RUN_COUNT = 60;
const MAX_FRAME_COUNT = 64;

interface Run extends LaunchedServices {
  /** Resolves the waits of the frames that the capture has been asked for. */
  deliverFrames(count: number): Promise<void>;
  violations: string[];
}

let fileBytes: Uint8Array;

const EVENTS = {
  tap: (run: Run) => run.services.overlay.scanScreen(),
  grant: (run: Run) => run.screenCapture.grant(),
  refuse: (run: Run) => run.screenCapture.refuse(),
  deliverOneFrame: (run: Run) => run.deliverFrames(1),
  deliverSixFrames: (run: Run) => run.deliverFrames(6),
  deliverAllFrames: (run: Run) => run.deliverFrames(MAX_FRAME_COUNT),
  cancel: (run: Run) => run.services.scan.cancel(),
  stopCapture: (run: Run) => run.screenCapture.stopFromSystem(),
  failCapture: (run: Run) => run.screenCapture.failCapture(),
  stopOverlay: (run: Run) => run.overlay.stopFromSystem(),
  shareImage: (run: Run) => run.shareIntake.shareFile(fileBytes),
  shareLink: (run: Run) => run.shareIntake.shareLink(),
  switchApp: (run: Run) => run.lifecycle.setForeground(!run.lifecycle.isForeground()),
  closePanel: (run: Run) => run.overlay.emit('onPanelClose'),
};
type EventName = keyof typeof EVENTS;

/** `microtaskCount` lets the next event land at any await inside a scan. */
const anyStep = fc.record({
  names: fc.oneof(
    { weight: 1, arbitrary: fc.constant<EventName[]>(['tap', 'grant']) },
    { weight: 4, arbitrary: fc.tuple(fc.constantFrom(...(Object.keys(EVENTS) as EventName[]))) },
  ),
  microtaskCount: fc.oneof(fc.nat(12), fc.nat(200)),
});

async function startRun(depth: Depth): Promise<Run> {
  const violations: string[] = [];
  const stubEngine = createStubEngine(0.65);
  let scoringCount = 0;
  const engine: Engine = {
    ...stubEngine,
    score(frames, options) {
      if (++scoringCount > 1) violations.push('two scans ran at once');
      return stubEngine.score(frames, options).finally(() => scoringCount--);
    },
  };
  const phone = await launchServices({ engine });
  await phone.services.settings.update({ defaultDepth: depth });
  await phone.services.overlay.setEnabled(true);

  const frameWaits: (() => void)[] = [];
  phone.screenCapture.screen.waitUntil = () => new Promise((resolve) => frameWaits.push(resolve));
  async function deliverFrames(count: number): Promise<void> {
    for (let index = 0; index < count && frameWaits.length > 0; index++) {
      frameWaits.splice(0).forEach((resolve) => resolve());
      if (index < count - 1) await flushPromises();
    }
  }
  return { ...phone, deliverFrames, violations };
}

function checkWindows({ overlay, lifecycle, violations }: Run): void {
  const { bubble, pill, panel } = overlay.store.getState();
  const windowCount = [bubble, pill, panel].filter(Boolean).length;
  if (windowCount > (lifecycle.isForeground() ? 0 : 1)) {
    violations.push(`${windowCount} native windows, isForeground ${lifecycle.isForeground()}`);
  }
}

/** Lets the running scan and every queued share finish. */
async function finishRun(run: Run): Promise<void> {
  run.screenCapture.refuse();
  await flushPromises();
  await run.deliverFrames(MAX_FRAME_COUNT);
  await flushPromises();
}

beforeAll(async () => {
  const create = { width: 360, height: 400, channels: 3, background: 'gray' } as const;
  fileBytes = await sharp({ create }).png().toBuffer();
});

it('runs one scan at a time, saves only completed scans and releases every image', async () => {
  const warn = jest.spyOn(console, 'warn');
  const seenOutcomes = new Set<string>();
  const anySteps = fc.array(anyStep, { maxLength: 30, size: 'max' });

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...DEPTHS), anySteps, async (depth, steps) => {
      const run = await startRun(depth);
      const { scan } = run.services;
      const completedIds = new Set<string>();
      scan.store.subscribe(({ scan: state }, { scan: previousState }) => {
        if (state.status !== 'idle') seenOutcomes.add(`${state.source} ${state.status}`);
        if (state.status !== 'completed' || state === previousState) return;
        completedIds.add(state.record.id);
        if (previousState.status !== 'scanning') {
          run.violations.push(`completed followed ${previousState.status}`);
        }
      });

      for (const { names, microtaskCount } of steps) {
        for (const name of names) await EVENTS[name](run);
        checkWindows(run);
        for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
      }
      await finishRun(run);

      expect(run.violations).toEqual([]);
      expect(warn).not.toHaveBeenCalled();
      expect(scan.isScanning()).toBe(false);
      expect(run.screenCapture.store.getState().activeSession).toBeNull();
      expect(run.storage.historyStore.rows.map(({ id }) => id)).toEqual([...completedIds]);
      expect(run.images.unreleasedCount).toBe(scan.store.getState().lastItem?.thumbnail ? 1 : 0);
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  );

  // The property is vacuous unless the runs reach each outcome.
  expect([...seenOutcomes]).toEqual(
    expect.arrayContaining([
      'screen completed',
      'screen cancelled',
      'screen failed',
      'image completed',
      'image cancelled',
      'image failed',
    ]),
  );
});
