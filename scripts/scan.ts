import { Option, program } from 'commander';

import { createEngine } from '@/lib/detection/createEngine';
import { SCAN_ERROR_TEXTS } from '@/lib/presentation/scanText';
import { DEPTHS, type Depth } from '@/lib/scan/depth';
import type { ScanErrorCode } from '@/lib/scan/ScanError';
import type { ScanOutcome } from '@/lib/scan/scanState';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';

import { exitWithError, resolveArgumentPath } from './node/commandLine';
import { createNodeModelRuntime } from './node/nodeModelRuntime';
import { readSharedItem, runFileScreenScan, runImageScan } from './node/runScan';

/** The output groups the app's finer error codes; the other codes are printed unchanged. */
const OUTPUT_ERROR_CODES: Partial<Record<ScanErrorCode, string>> = {
  unsupportedType: 'unsupported',
  notAnImage: 'unsupported',
  tooLarge: 'unsupported',
  tooManyPixels: 'unsupported',
  empty: 'unreadable',
  captureFailed: 'unreadable',
};

function describeOutcome(outcome: ScanOutcome): object {
  if (outcome.status === 'completed') {
    return { ...outcome.record, contentRegion: outcome.contentRegion };
  }
  if (outcome.status === 'cancelled') return { error: 'cancelled' };
  const { errorCode, provenance } = outcome;
  const { title, detail } = SCAN_ERROR_TEXTS[errorCode];
  return {
    error: OUTPUT_ERROR_CODES[errorCode] ?? errorCode,
    message: `${title}. ${detail}`,
    provenance,
  };
}

async function scanFiles(
  paths: string[],
  options: { screen?: boolean; depth: Depth },
): Promise<void> {
  const engine = createEngine(createNodeModelRuntime());
  await engine.load().catch(() => program.error(SCAN_ERROR_TEXTS.engineUnavailable.title));
  for (const path of paths) {
    const filePath = resolveArgumentPath(path);
    const outcome = options.screen
      ? await runFileScreenScan(engine, filePath, options.depth)
      : await runImageScan(engine, await readSharedItem(filePath));
    console.log(JSON.stringify({ path, ...describeOutcome(outcome) }));
  }
}

program
  .name('npm run -s scan --')
  .description("Scans each file with the app's engine and prints one JSON line for it.")
  .argument('<file...>', 'JPEG, PNG or WebP images; with --screen, videos too')
  .option(
    '--screen',
    'scan the file as the screen: an image is static, a video plays (needs ffmpeg)',
  )
  .addOption(
    new Option('--depth <depth>', 'the depth of a screen scan')
      .choices(DEPTHS)
      .default(DEFAULT_SETTINGS.defaultDepth),
  )
  .showHelpAfterError()
  .action(scanFiles)
  .parseAsync()
  .catch(exitWithError);
