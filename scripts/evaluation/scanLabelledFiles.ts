import { availableParallelism } from 'node:os';
import path from 'node:path';

import { Presets, SingleBar } from 'cli-progress';
import workerpool from 'workerpool';

import type { ScanCondition } from './conditions';
import type { ScannedFile } from './createConditionReport';
import type { LabelledFile } from './labels';
import type { scanFile } from './scanWorker';

const LOG_INTERVAL_MS = 30_000;

/** Scans `files` under `condition` in a pool of processes, with a progress bar on stderr. */
export async function scanLabelledFiles(
  files: LabelledFile[],
  condition: ScanCondition,
  jobs = availableParallelism(),
): Promise<ScannedFile[]> {
  const pool = workerpool.pool(path.join(__dirname, 'scanWorker.ts'), {
    workerType: 'process',
    maxWorkers: jobs,
    forkOpts: { execArgv: process.execArgv },
  });
  const format = `${condition.padEnd(9)} {bar} {value}/{total}, {eta_formatted} left`;
  const bar = new SingleBar(
    { format, etaBuffer: 200, noTTYOutput: true, notTTYSchedule: LOG_INTERVAL_MS },
    Presets.shades_classic,
  );
  bar.start(files.length, 0);
  try {
    return await Promise.all(
      files.map(async (file) => {
        const record = await pool.exec<typeof scanFile>('scanFile', [file.path, condition]);
        bar.increment();
        return { ...file, record };
      }),
    );
  } finally {
    bar.stop();
    await pool.terminate(true);
  }
}
