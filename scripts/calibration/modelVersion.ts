import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { CalibrationScales } from '@/lib/detection/calibration';
import { MODEL_DIRECTORY } from '@/scripts/node/nodeModelRuntime';

const DERIVED_FILES = ['calibration.json', 'evaluation.json'];
const DIGEST_LENGTH = 10;

function computeDigest(parts: (string | Buffer)[]): string {
  const hash = createHash('sha256');
  parts.forEach((part) => hash.update(part));
  return hash.digest('hex').slice(0, DIGEST_LENGTH);
}

/** Hashes the models and the fitted heads: the files that a raw logit depends on. */
export function hashModelFiles(): string {
  const fileNames = readdirSync(MODEL_DIRECTORY)
    .filter((fileName) => /\.(onnx|json)$/.test(fileName) && !DERIVED_FILES.includes(fileName))
    .sort();
  return computeDigest(fileNames.map((name) => readFileSync(path.join(MODEL_DIRECTORY, name))));
}

/** Hashes the model files and the calibration: everything that a score depends on. */
export function computeModelVersion({ still, deep, face }: CalibrationScales): string {
  return computeDigest([hashModelFiles(), JSON.stringify([still, deep, face])]);
}
