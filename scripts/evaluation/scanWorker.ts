import sharp from 'sharp';
import workerpool from 'workerpool';

import { createEngine } from '@/lib/detection/createEngine';
import type { ScanRecord } from '@/lib/scan/scanRecord';
import { createNodeModelRuntime } from '@/scripts/node/nodeModelRuntime';

import { scanUnderCondition, type ScanCondition } from './conditions';

// The pool has one process per core.
sharp.concurrency(1);
const engine = createEngine(createNodeModelRuntime(1));

export async function scanFile(
  filePath: string,
  condition: ScanCondition,
): Promise<ScanRecord | null> {
  await engine.load();
  const outcome = await scanUnderCondition(engine, filePath, condition);
  return outcome?.status === 'completed' ? outcome.record : null;
}

workerpool.worker({ scanFile });
