import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { program } from 'commander';

import type { Calibration, LogitScale } from '@/lib/detection/calibration';
import { roundScore } from '@/lib/detection/fusion';
import {
  SIGNAL_KEYS,
  STILL_SIGNAL_KEYS,
  VIDEO_SIGNAL_KEYS,
  type SignalKey,
} from '@/lib/detection/signalScore';

import { createSamples } from './calibration/createSamples';
import { fitScales, type CalibrationSample } from './calibration/fitScales';
import { computeModelVersion } from './calibration/modelVersion';
import type { ScanCondition } from './evaluation/conditions';
import { limitPerSource, readLabels } from './evaluation/labels';
import { scanLabelledFiles } from './evaluation/scanLabelledFiles';
import { exitWithError, parsePositiveInteger, resolveArgumentPath } from './node/commandLine';
import { MODEL_DIRECTORY } from './node/nodeModelRuntime';

const STILL_PRIOR_STRENGTH = 0.003;
/** There are far fewer clips than images, so DEEP stays close to the still-image calibration. */
const DEEP_PRIOR_STRENGTH = 0.03;

interface Options {
  imagesPerSource: number;
  clipsPerSource: number;
  jobs?: number;
}

function createIdentityScales<Key extends SignalKey>(
  keys: readonly Key[],
): Record<Key, LogitScale> {
  return Object.fromEntries(keys.map((key) => [key, { slope: 1, offset: 0 }])) as Record<
    Key,
    LogitScale
  >;
}

function roundScales<Scales>(scales: Scales): Scales {
  return JSON.parse(JSON.stringify(scales), (_, value) =>
    typeof value === 'number' ? roundScore(value) : value,
  );
}

const UNCALIBRATED: Calibration = {
  modelVersion: 'uncalibrated',
  still: createIdentityScales(STILL_SIGNAL_KEYS),
  deep: createIdentityScales(SIGNAL_KEYS),
};

async function calibrateSignals(
  imageCsvPath: string,
  clipCsvPath: string,
  { imagesPerSource, clipsPerSource, jobs }: Options,
): Promise<void> {
  async function collectSamples(
    csvPath: string,
    condition: ScanCondition,
  ): Promise<CalibrationSample[]> {
    const perSource = condition === 'clips' ? clipsPerSource : imagesPerSource;
    const files = limitPerSource(readLabels(resolveArgumentPath(csvPath)), perSource);
    return createSamples(
      await scanLabelledFiles(files, condition, { jobs, calibration: UNCALIBRATED }),
    );
  }

  const imageSamples = [];
  for (const condition of ['original', 'social', 'screen'] as const) {
    imageSamples.push(await collectSamples(imageCsvPath, condition));
  }
  const still = fitScales(imageSamples, UNCALIBRATED.still, STILL_PRIOR_STRENGTH);
  const deepPrior = { ...still, ...createIdentityScales(VIDEO_SIGNAL_KEYS) };
  const deep = fitScales(
    [await collectSamples(clipCsvPath, 'clips')],
    deepPrior,
    DEEP_PRIOR_STRENGTH,
  );

  const scales = roundScales({ still, deep });
  const calibration: Calibration = { modelVersion: computeModelVersion(scales), ...scales };
  writeFileSync(
    path.join(MODEL_DIRECTORY, 'calibration.json'),
    `${JSON.stringify(calibration, null, 2)}\n`,
  );
  console.log(
    `Wrote the calibration of model ${calibration.modelVersion}. Run npm run evaluate next.`,
  );
}

program
  .name('npm run -s calibrate --')
  .description("Fits the signals' slopes and offsets jointly. Never pass files that you report on.")
  .argument('<images.csv>', 'labels of the tuning images')
  .argument('<clips.csv>', 'labels of the tuning clips')
  .option('--images-per-source <count>', 'image limit', parsePositiveInteger, 40)
  .option('--clips-per-source <count>', 'clip limit', parsePositiveInteger, 4)
  .option('--jobs <count>', 'number of processes (default: one per core)', parsePositiveInteger)
  .showHelpAfterError()
  .action(calibrateSignals)
  .parseAsync()
  .catch(exitWithError);
