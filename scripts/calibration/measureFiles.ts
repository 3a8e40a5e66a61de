import { appendFileSync, existsSync, mkdirSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import workerpool from 'workerpool';

import type { ScanCondition } from '@/scripts/evaluation/conditions';
import type { LabelledFile } from '@/scripts/evaluation/labels';

import type { MeasuredScan, measureFile } from './measureWorker';
import { hashModelFiles } from './modelVersion';

const CACHE_DIRECTORY = path.resolve(__dirname, '../../output/calibration');

export type MeasuredFile = LabelledFile & MeasuredScan;

/** Each line of a cache file is a JSON array of a file's path and its scan. */
function readCache(cachePath: string): Map<string, MeasuredScan | null> {
  const lines = existsSync(cachePath) ? readFileSync(cachePath, 'utf8').split('\n') : [];
  return new Map(lines.slice(0, -1).map((line) => JSON.parse(line)));
}

/**
 * Measures `files` under `condition` in a pool of processes, and drops those without a score.
 * Results are cached under the hash of the model files, so a refit or a resumed run scans no file
 * twice.
 */
export async function measureFiles(
  files: LabelledFile[],
  condition: ScanCondition,
  jobs = availableParallelism(),
): Promise<MeasuredFile[]> {
  const cachePath = path.join(CACHE_DIRECTORY, hashModelFiles(), `${condition}.jsonl`);
  mkdirSync(path.dirname(cachePath), { recursive: true });
  const scans = readCache(cachePath);
  const uncachedFiles = files.filter((file) => !scans.has(file.path));
  console.error(`${condition}: scanning ${uncachedFiles.length} of ${files.length} files`);

  const pool = workerpool.pool(path.join(__dirname, 'measureWorker.ts'), {
    workerType: 'process',
    maxWorkers: jobs,
    forkOpts: { execArgv: process.execArgv },
  });
  try {
    await Promise.all(
      uncachedFiles.map(async (file) => {
        const scan = await pool.exec<typeof measureFile>('measureFile', [file.path, condition]);
        scans.set(file.path, scan);
        appendFileSync(cachePath, `${JSON.stringify([file.path, scan])}\n`);
      }),
    );
  } finally {
    await pool.terminate(true);
  }
  return files.flatMap((file) => {
    const scan = scans.get(file.path);
    return scan ? [{ ...file, ...scan }] : [];
  });
}
