import sharp from 'sharp';
import workerpool from 'workerpool';

import type { Calibration } from '@/lib/detection/calibration';
import { createEngine } from '@/lib/detection/createEngine';
import type { Engine } from '@/lib/detection/Engine';
import type { ScanRecord } from '@/lib/scan/scanRecord';
import { createNodeModelRuntime } from '@/scripts/node/nodeModelRuntime';

import { CONDITION_SCANS, type ScanCondition } from './conditions';

// The pool has one process per core.
sharp.concurrency(1);
let engine: Engine | undefined;

/** The first call's `calibration` holds for the life of the worker. */
export async function scanFile(
  filePath: string,
  condition: ScanCondition,
  calibration?: Calibration,
): Promise<ScanRecord | null> {
  engine ??= createEngine(createNodeModelRuntime(1), calibration ?? undefined);
  await engine.load();
  const outcome = await CONDITION_SCANS[condition](engine, filePath).catch((error: Error) => {
    console.warn(`${filePath} has no ${condition} copy: ${error.message}`);
    return null;
  });
  return outcome?.status === 'completed' ? outcome.record : null;
}

workerpool.worker({ scanFile });
