import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { program } from 'commander';

import { loadFaceModels } from '@/lib/detection/face/faceModels';
import { roundScore } from '@/lib/detection/fusion';
import { VIDEO_SIGNAL_KEYS, type VideoSignalKey } from '@/lib/detection/signalScore';
import {
  measureVideoSignals,
  type VideoMeasurements,
} from '@/lib/detection/video/measureVideoSignals';
import { scoreMeasurement, type VideoHead } from '@/lib/detection/video/videoHead';
import {
  groupBy,
  limitPerSource,
  readLabels,
  type LabelledFile,
} from '@/scripts/evaluation/labels';
import {
  computeAuc,
  estimateMetric,
  selectLabel,
  type Observation,
} from '@/scripts/evaluation/metrics';
import {
  exitWithError,
  parsePositiveInteger,
  resolveArgumentPath,
} from '@/scripts/node/commandLine';
import { createNodeModelRuntime, MODEL_DIRECTORY } from '@/scripts/node/nodeModelRuntime';

import { fitVideoHead, type MeasuredClip } from './fitVideoHead';
import { loadClipSeries } from './recordClip';

const DEFAULT_CLIPS_PER_SOURCE = 3;

interface CalibrationOptions {
  validation?: string;
  perSource: number;
  cache: string;
}

type MeasuredFile = LabelledFile & VideoMeasurements;

async function measureFiles(
  csvPaths: string[],
  { perSource, cache }: CalibrationOptions,
): Promise<MeasuredFile[]> {
  const faceModels = await loadFaceModels(createNodeModelRuntime(1));
  const files = limitPerSource(csvPaths.map(resolveArgumentPath).flatMap(readLabels), perSource);
  const measuredFiles = [];
  for (const file of files) {
    const series = await loadClipSeries(faceModels, file, resolveArgumentPath(cache));
    measuredFiles.push({ ...file, ...measureVideoSignals(series) });
    console.error(`${measuredFiles.length}/${files.length} ${file.path}`);
  }
  return measuredFiles;
}

function selectApplicable(files: MeasuredFile[], key: VideoSignalKey): MeasuredClip[] {
  return files.flatMap(({ label, source, [key]: measurement }) =>
    typeof measurement === 'string' ? [] : [{ label, source, ...measurement }],
  );
}

function scoreClips(head: VideoHead, clips: MeasuredClip[]): Observation[] {
  return clips.map((clip) => ({ ...clip, score: scoreMeasurement(head, clip) }));
}

/** Sources that share subjects share the start of their name: `dfdc-real` and `dfdc-fake`. */
function getCollection({ source }: { source: string }): string {
  return source.split('-')[0];
}

/** Scores each collection with a head that was fitted on the other collections. */
function crossValidate(clips: MeasuredClip[]): Observation[] {
  return [...groupBy(clips, getCollection)].flatMap(([collection, heldOutClips]) => {
    const head = fitVideoHead(clips.filter((clip) => getCollection(clip) !== collection));
    return scoreClips(head, heldOutClips);
  });
}

function printSeparation(title: string, observations: Observation[]): void {
  const [realCount, aiCount] = (['real', 'ai'] as const).map(
    (label) => selectLabel(observations, label).length,
  );
  if (realCount === 0 || aiCount === 0) return;
  const { value, low, high } = estimateMetric(observations, computeAuc);
  const scores = observations.map(({ score }) => score);
  console.log(
    `  ${title}: AUC ${value.toFixed(2)} (${low.toFixed(2)} to ${high.toFixed(2)}),`,
    `${realCount} real and ${aiCount} AI clips,`,
    `scores ${Math.min(...scores).toFixed(2)} to ${Math.max(...scores).toFixed(2)}`,
  );
}

async function calibrateVideo(csvPaths: string[], options: CalibrationOptions): Promise<void> {
  const trainingFiles = await measureFiles(csvPaths, options);
  const validationFiles = options.validation
    ? await measureFiles([options.validation], options)
    : [];

  const heads: Record<string, VideoHead> = {};
  for (const key of VIDEO_SIGNAL_KEYS) {
    const clips = selectApplicable(trainingFiles, key);
    heads[key] = fitVideoHead(clips);
    const heldOut = crossValidate(clips);
    console.log(key);
    printSeparation('held-out collections', heldOut);
    for (const [collection, observations] of groupBy(heldOut, getCollection)) {
      const auc = computeAuc(observations);
      if (!Number.isNaN(auc)) console.log(`    within ${collection}: AUC ${auc.toFixed(2)}`);
    }
    printSeparation('validation', scoreClips(heads[key], selectApplicable(validationFiles, key)));
  }

  const roundNumber = (_: string, value: unknown): unknown =>
    typeof value === 'number' ? roundScore(value) : value;
  const json = JSON.stringify(heads, roundNumber, 2);
  writeFileSync(path.join(MODEL_DIRECTORY, 'videoSignals.json'), `${json}\n`);
  console.log('Wrote videoSignals.json. Run npm run calibrate next.');
}

program
  .name('npm run -s calibrate:video --')
  .description("Fits the three video signals' heads, and reports their AUC on unseen sources.")
  .argument('<clips.csv...>', 'labels of the clips to fit on')
  .option('--validation <clips.csv>', 'labels of clips that are only reported on')
  .option(
    '--per-source <count>',
    'use at most this many clips of each source',
    parsePositiveInteger,
    DEFAULT_CLIPS_PER_SOURCE,
  )
  .option('--cache <directory>', "where each clip's series is kept", 'output/video-series')
  .showHelpAfterError()
  .action(calibrateVideo)
  .parseAsync()
  .catch(exitWithError);
