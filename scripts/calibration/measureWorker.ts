import sharp from 'sharp';
import workerpool from 'workerpool';

import calibration from '@/assets/models/calibration.json';
import type { Engine } from '@/lib/detection/Engine';
import { poolSignalScores, type Measurements } from '@/lib/detection/poolSignalScores';
import { SignalMeter } from '@/lib/detection/SignalMeter';
import type { QualityFlag } from '@/lib/detection/verdict';
import { scanUnderCondition, type ScanCondition } from '@/scripts/evaluation/conditions';
import { createNodeModelRuntime } from '@/scripts/node/nodeModelRuntime';

export interface MeasuredScan {
  measurements: Measurements;
  qualityFlag: QualityFlag;
}

// The pool has one process per core.
sharp.concurrency(1);
const meter = new SignalMeter(createNodeModelRuntime(1));

/** Scans a file as the app does, and returns what the engine measured, or null without a score. */
export async function measureFile(
  filePath: string,
  condition: ScanCondition,
): Promise<MeasuredScan | null> {
  await meter.load();
  let measurements: Measurements | undefined;
  const engine: Engine = {
    modelVersion: calibration.modelVersion,
    load: () => meter.load(),
    async score(frames, options) {
      measurements = await meter.measure(frames, options);
      return poolSignalScores(measurements, calibration);
    },
  };
  const outcome = await scanUnderCondition(engine, filePath, condition);
  return measurements && outcome?.status === 'completed'
    ? { measurements, qualityFlag: outcome.record.qualityFlag }
    : null;
}

workerpool.worker({ measureFile });
