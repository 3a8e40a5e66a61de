import type { CalibrationScales } from '@/lib/detection/calibration';
import { fuseSignals } from '@/lib/detection/fusion';
import { poolSignalScores } from '@/lib/detection/poolSignalScores';
import { getVerdict, type ScoredVerdict } from '@/lib/detection/verdict';
import {
  computeAuc,
  computeBalancedAccuracy,
  computeShare,
  selectLabel,
} from '@/scripts/evaluation/metrics';

import type { MeasuredFile } from './measureFiles';

function removeFaces(file: MeasuredFile): MeasuredFile {
  return { ...file, measurements: { ...file.measurements, faceLogits: [] } };
}

function computeFigures(files: MeasuredFile[], scales: CalibrationScales): Record<string, number> {
  const scans = files.map(({ label, source, measurements, qualityFlag }) => {
    const signals = poolSignalScores(measurements, scales);
    const score = fuseSignals(signals);
    const verdict = getVerdict(score, qualityFlag);
    return { label, source, score, verdict, classifierScore: Number(signals[0].score) };
  });
  const getShare = (items: typeof scans, ...verdicts: ScoredVerdict[]): number =>
    computeShare(items, ({ verdict }) => verdicts.includes(verdict));
  const figures = {
    files: scans.length,
    AUC: computeAuc(scans),
    'classifier AUC': computeAuc(scans.map((scan) => ({ ...scan, score: scan.classifierScore }))),
    accuracy: computeBalancedAccuracy(scans),
    'false AI': getShare(selectLabel(scans, 'real'), 'AI_GENERATED'),
    'false organic': getShare(selectLabel(scans, 'ai'), 'ORGANIC'),
    unclear: getShare(scans, 'UNCLEAR'),
    full: getShare(scans, 'ORGANIC', 'AI_GENERATED'),
  };
  return Object.fromEntries(
    Object.entries(figures).map(([name, value]) => [name, Number(value.toFixed(3))]),
  );
}

/** Prints the figures of each group of files through the engine's pooling, with and without faces. */
export function printFigures(
  filesByGroup: Record<string, MeasuredFile[]>,
  scales: CalibrationScales,
): void {
  const rows = Object.entries(filesByGroup).flatMap(([group, files]) => [
    [group, computeFigures(files, scales)],
    [`${group}, faces ignored`, computeFigures(files.map(removeFaces), scales)],
  ]);
  console.table(Object.fromEntries(rows));
}
