import { readFile } from 'node:fs/promises';

import type { Engine } from '@/lib/detection/Engine';
import type { Condition } from '@/lib/detection/evaluationReport';
import type { ScanOutcome } from '@/lib/scan/scanState';
import {
  readSharedItem,
  runFileScreenScan,
  runImageScan,
  runScreenScan,
} from '@/scripts/node/runScan';
import { createStaticScreenCapture } from '@/scripts/screen/fileScreenCapture';
import { renderFeedScreen } from '@/scripts/screen/renderFeedScreen';

import {
  createDisplayedCopy,
  createLetterboxedCopy,
  createRecompressedCopy,
  createResizedCopy,
  createSocialCopy,
} from './imageCopies';

/**
 * The conditions beyond the app's report are controls. `displayed` has the pixels of `screen`
 * without the feed; the others each apply one everyday alteration.
 */
export type ScanCondition = Condition | 'displayed' | 'resized' | 'recompressed' | 'letterboxed';

type ConditionScan = (engine: Engine, filePath: string) => Promise<ScanOutcome>;

function createCopyScan(createCopy: (filePath: string) => Promise<Uint8Array>): ConditionScan {
  return async (engine, filePath) =>
    runImageScan(engine, { kind: 'file', bytes: await createCopy(filePath) });
}

export const CONDITION_SCANS: Record<ScanCondition, ConditionScan> = {
  original: async (engine, filePath) => runImageScan(engine, await readSharedItem(filePath)),
  social: createCopyScan(createSocialCopy),
  screen: async (engine, filePath) => {
    const { pixels } = await renderFeedScreen(await readFile(filePath));
    return runScreenScan(engine, createStaticScreenCapture(pixels), 'QUICK');
  },
  displayed: createCopyScan(createDisplayedCopy),
  resized: createCopyScan(createResizedCopy),
  recompressed: createCopyScan(createRecompressedCopy),
  letterboxed: createCopyScan(createLetterboxedCopy),
  clips: (engine, filePath) => runFileScreenScan(engine, filePath, 'DEEP'),
};

/** Resolves to null, with a warning, when `filePath` cannot be read or converted for `condition`. */
export function scanUnderCondition(
  engine: Engine,
  filePath: string,
  condition: ScanCondition,
): Promise<ScanOutcome | null> {
  return CONDITION_SCANS[condition](engine, filePath).catch((error: Error) => {
    console.warn(`${filePath} has no ${condition} copy: ${error.message}`);
    return null;
  });
}
