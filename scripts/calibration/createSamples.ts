import { convertToLogit } from '@/lib/detection/calibration';
import type { ScanRecord } from '@/lib/scan/scanRecord';
import type { ScannedFile } from '@/scripts/evaluation/createConditionReport';
import { groupBy } from '@/scripts/evaluation/labels';

import type { CalibrationSample } from './fitScales';

function getLogits({ signals }: ScanRecord): CalibrationSample['logits'] {
  const entries = signals
    .filter(({ applicable }) => applicable)
    .map(({ key, score, cropScores = [score] }) => [
      key,
      cropScores.filter((value) => value !== null).map(convertToLogit),
    ]);
  return Object.fromEntries(entries);
}

/**
 * Converts scans by an uncalibrated engine into samples. A source's total weight is the square root
 * of its file count, so that a large source does not dominate.
 */
export function createSamples(files: ScannedFile[]): CalibrationSample[] {
  const scoredFiles = files.flatMap(({ record, label, source }) =>
    record?.signals.length ? [{ record, label, source }] : [],
  );
  return [...groupBy(scoredFiles, (file) => file.label).values()].flatMap((labelFiles) => {
    const sources = [...groupBy(labelFiles, (file) => file.source).values()];
    const totalWeight = sources.reduce((sum, source) => sum + Math.sqrt(source.length), 0);
    return sources.flatMap((source) =>
      source.map(({ label, record }) => ({
        label,
        weight: 1 / Math.sqrt(source.length) / totalWeight,
        allowsFullVerdict: record.qualityFlag === 'none',
        logits: getLogits(record),
      })),
    );
  });
}
