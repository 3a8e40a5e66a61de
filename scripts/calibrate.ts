import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { program } from 'commander';

import type { Calibration, CalibrationScales } from '@/lib/detection/calibration';
import { roundScore } from '@/lib/detection/fusion';
import { STILL_SIGNAL_KEYS, VIDEO_SIGNAL_KEYS, type SignalKey } from '@/lib/detection/signalScore';

import { createSamples } from './calibration/createSamples';
import { fitFaceScales, fitScales } from './calibration/fitScales';
import { measureFiles, type MeasuredFile } from './calibration/measureFiles';
import { computeModelVersion } from './calibration/modelVersion';
import { printFigures } from './calibration/printFigures';
import type { Scales } from './calibration/searchScales';
import { groupBy, limitPerSource, readLabels, type LabelledFile } from './evaluation/labels';
import { exitWithError, parsePositiveInteger, resolveArgumentPath } from './node/commandLine';
import { MODEL_DIRECTORY } from './node/nodeModelRuntime';

/** There are far fewer clips than images, so DEEP stays close to the still-image calibration. */
const PRIOR_STRENGTHS = { still: 0.003, face: 0.001, deep: 0.1 };
/** The face heads are trained on equal classes, but about one face in twenty is swapped. */
const FACE_PRIOR_OFFSET = -3;

interface Options {
  imageCount: number;
  clipCount: number;
  swapCount: number;
  jobs?: number;
}

type TuningFiles = Record<'original' | 'social' | 'screen' | 'clips' | 'swaps', MeasuredFile[]>;

function createPrior<Key extends SignalKey>(keys: readonly Key[], offset = 0): Scales<Key> {
  return Object.fromEntries(keys.map((key) => [key, { slope: 1, offset }])) as Scales<Key>;
}

function roundScales(scales: CalibrationScales): CalibrationScales {
  return JSON.parse(JSON.stringify(scales), (_, value) =>
    typeof value === 'number' ? roundScore(value) : value,
  );
}

/** Reads about `fileCount` rows, the same number from each source. */
function readSubset(csvPath: string, fileCount: number): LabelledFile[] {
  const files = readLabels(resolveArgumentPath(csvPath));
  return limitPerSource(files, Math.ceil(fileCount / groupBy(files, (file) => file.source).size));
}

function fitCalibration({
  original,
  social,
  screen,
  clips,
  swaps,
}: TuningFiles): CalibrationScales {
  const imageSamples = {
    original: createSamples(original),
    social: createSamples(social),
    screen: createSamples(screen),
  };
  const still = fitScales(imageSamples, createPrior(STILL_SIGNAL_KEYS), PRIOR_STRENGTHS.still);
  const face = fitFaceScales(imageSamples, createSamples(swaps), still, {
    prior: createPrior(STILL_SIGNAL_KEYS, FACE_PRIOR_OFFSET),
    priorStrength: PRIOR_STRENGTHS.face,
  });

  const deepClips = clips.filter(({ measurements }) =>
    measurements.videoScores.some(({ applicable }) => applicable),
  );
  const deepPrior = { ...still, ...createPrior(VIDEO_SIGNAL_KEYS) };
  const deep = fitScales(
    { clips: createSamples(deepClips) },
    deepPrior,
    PRIOR_STRENGTHS.deep,
    face,
  );
  return roundScales({ still, deep, face });
}

/** Groups the files by the name of their source without its last word: `dfdc-ai`, `dfdc-real`. */
function groupSwaps(swaps: MeasuredFile[]): Record<string, MeasuredFile[]> {
  return Object.fromEntries(groupBy(swaps, ({ source }) => source.replace(/-[^-]*$/, ' swaps')));
}

async function calibrateSignals(
  imageCsvPath: string,
  clipCsvPath: string,
  swapCsvPath: string,
  { imageCount, clipCount, swapCount, jobs }: Options,
): Promise<void> {
  const imageFiles = readSubset(imageCsvPath, imageCount);
  const clipFiles = readSubset(clipCsvPath, clipCount);
  const swapFiles = readSubset(swapCsvPath, swapCount);
  const files: TuningFiles = {
    original: await measureFiles(imageFiles, 'original', jobs),
    social: await measureFiles(imageFiles, 'social', jobs),
    screen: await measureFiles(imageFiles, 'screen', jobs),
    clips: await measureFiles(clipFiles, 'clips', jobs),
    swaps: await measureFiles(swapFiles, 'original', jobs),
  };

  const scales = fitCalibration(files);
  const calibration: Calibration = { modelVersion: computeModelVersion(scales), ...scales };
  writeFileSync(
    path.join(MODEL_DIRECTORY, 'calibration.json'),
    `${JSON.stringify(calibration, null, 2)}\n`,
  );
  const { swaps, ...filesByCondition } = files;
  printFigures({ ...filesByCondition, ...groupSwaps(swaps) }, scales);
  console.log(
    `Wrote the calibration of model ${calibration.modelVersion}. Run npm run evaluate next.`,
  );
}

program
  .name('npm run -s calibrate --')
  .description("Fits the signals' slopes and offsets jointly. Never pass files that you report on.")
  .argument('<images.csv>', 'labels of the tuning images')
  .argument('<clips.csv>', 'labels of the tuning clips')
  .argument('<swaps.csv>', 'labels of swapped and real faces')
  .option('--image-count <count>', 'images to scan per condition', parsePositiveInteger, 1700)
  .option('--clip-count <count>', 'clips to scan', parsePositiveInteger, 220)
  .option('--swap-count <count>', 'rows of swaps.csv to scan', parsePositiveInteger, 400)
  .option('--jobs <count>', 'number of processes (default: one per core)', parsePositiveInteger)
  .showHelpAfterError()
  .action(calibrateSignals)
  .parseAsync()
  .catch(exitWithError);
