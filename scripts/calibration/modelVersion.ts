import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Calibration } from '@/lib/detection/calibration';
import { MODEL_DIRECTORY } from '@/scripts/node/nodeModelRuntime';

const DERIVED_FILES = ['calibration.json', 'evaluation.json'];
const VERSION_LENGTH = 10;

/** Hashes the models, the fitted heads and the calibration: everything that a score depends on. */
export function computeModelVersion({ still, deep }: Omit<Calibration, 'modelVersion'>): string {
  const hash = createHash('sha256').update(JSON.stringify([still, deep]));
  for (const fileName of readdirSync(MODEL_DIRECTORY).sort()) {
    if (/\.(onnx|json)$/.test(fileName) && !DERIVED_FILES.includes(fileName)) {
      hash.update(readFileSync(path.join(MODEL_DIRECTORY, fileName)));
    }
  }
  return hash.digest('hex').slice(0, VERSION_LENGTH);
}
