import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { Option, program } from 'commander';

import calibration from '@/assets/models/calibration.json';
import type { ConditionReport } from '@/lib/detection/evaluationReport';

import { CONDITION_SCANS, type ScanCondition } from './evaluation/conditions';
import { createConditionReport, type ScannedFile } from './evaluation/createConditionReport';
import { formatMovedVerdicts, formatReport } from './evaluation/formatReport';
import { limitPerSource, readLabels } from './evaluation/labels';
import { countMovedVerdicts } from './evaluation/movedVerdicts';
import { scanLabelledFiles } from './evaluation/scanLabelledFiles';
import { exitWithError, parsePositiveInteger, resolveArgumentPath } from './node/commandLine';

type ConditionReports = Record<string, ConditionReport>;

interface Options {
  condition: ScanCondition[];
  source?: string[];
  perSource?: number;
  jobs?: number;
  output?: string;
  minAuc?: string;
}

const { modelVersion } = calibration;

/** Keeps the conditions that `outputPath` already holds for the same model. */
function mergeIntoFile(outputPath: string, conditions: ConditionReports): ConditionReports {
  const previous = existsSync(outputPath) ? JSON.parse(readFileSync(outputPath, 'utf8')) : null;
  const merged = {
    ...(previous?.modelVersion === modelVersion && previous.conditions),
    ...conditions,
  };
  writeFileSync(outputPath, `${JSON.stringify({ modelVersion, conditions: merged })}\n`);
  return merged;
}

/** Prints nothing unless `original` and another condition were both scanned. */
function printMovedVerdicts({ original, ...altered }: Record<string, ScannedFile[]>): void {
  const alteredEntries = Object.entries(altered);
  if (!original || alteredEntries.length === 0) return;
  console.log(
    formatMovedVerdicts(
      alteredEntries.map(([condition, scans]) => [condition, countMovedVerdicts(original, scans)]),
    ),
  );
}

async function evaluateLabels(csvPath: string, options: Options): Promise<void> {
  const labelledFiles = readLabels(resolveArgumentPath(csvPath));
  const files = limitPerSource(
    labelledFiles.filter(({ source }) => options.source?.includes(source) ?? true),
    options.perSource,
  );
  const scans: Record<string, ScannedFile[]> = {};
  let conditions: ConditionReports = {};
  for (const condition of options.condition) {
    scans[condition] = await scanLabelledFiles(files, condition, options.jobs);
    conditions[condition] = createConditionReport(scans[condition]);
    if (options.output) conditions = mergeIntoFile(resolveArgumentPath(options.output), conditions);
  }
  console.log(`# Evaluation of model ${modelVersion}\n\n${formatReport(conditions)}`);
  printMovedVerdicts(scans);

  for (const condition of options.condition) {
    const { value } = conditions[condition].auc;
    if (options.minAuc && !(value >= Number(options.minAuc))) {
      throw new Error(`${condition} AUC ${value} is below --min-auc ${options.minAuc}`);
    }
  }
}

program
  .name('npm run -s evaluate --')
  .description("Scans labelled files with the app's engine and prints the metrics as Markdown.")
  .argument(
    '<labels.csv>',
    'columns path and label (real or ai); optionally source, generator, content',
  )
  .addOption(
    new Option('--condition <name...>', 'how the files are scanned; "clips" is for videos')
      .choices(Object.keys(CONDITION_SCANS))
      .default(['original', 'social', 'screen']),
  )
  .option('--source <name...>', 'scan only the files of these sources')
  .option(
    '--per-source <count>',
    'scan at most this many files of each source',
    parsePositiveInteger,
  )
  .option('--jobs <count>', 'number of processes (default: one per core)', parsePositiveInteger)
  .option('--output <file>', 'also merge the figures into this JSON report, and print all of it')
  .option('--min-auc <value>', 'fail when a fused AUC is below this value')
  .showHelpAfterError()
  .action(evaluateLabels)
  .parseAsync()
  .catch(exitWithError);
