import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';

import type { Engine } from '@/lib/detection/Engine';
import type { ImageDecoder } from '@/lib/detection/image';
import type { Depth } from '@/lib/scan/depth';
import { ScanController } from '@/lib/scan/ScanController';
import { ScanError } from '@/lib/scan/ScanError';
import type { ScanOutcome } from '@/lib/scan/scanState';
import type { ScreenCapture } from '@/lib/scan/ScreenCapture';
import { MAX_FILE_BYTES, type SharedItem } from '@/lib/scan/ShareIntake';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { createFileScreenCapture } from '@/scripts/screen/fileScreenCapture';

import { sharpDecoder } from './sharpImage';

const NO_SCREEN: ScreenCapture = { requestSession: async () => ({ status: 'refused' }) };

interface ControllerOptions {
  depth?: Depth;
  screenCapture?: ScreenCapture;
  imageDecoder?: ImageDecoder;
}

/** The app's controller on Node's adapters, with no history. */
export function createNodeController(
  engine: Engine,
  options: ControllerOptions = {},
): ScanController {
  return new ScanController({
    engine,
    imageDecoder: options.imageDecoder ?? sharpDecoder,
    screenCapture: options.screenCapture ?? NO_SCREEN,
    createId: randomUUID,
    getDepth: () => options.depth ?? DEFAULT_SETTINGS.defaultDepth,
    saveRecord: async () => false,
  });
}

function requireOutcome(outcome: ScanOutcome | null): ScanOutcome {
  if (!outcome) throw new Error('a new ScanController reported a scan in progress');
  return outcome;
}

export async function readSharedItem(filePath: string): Promise<SharedItem> {
  try {
    if ((await stat(filePath)).size > MAX_FILE_BYTES)
      return { kind: 'rejected', reason: 'tooLarge' };
    return { kind: 'file', bytes: await readFile(filePath) };
  } catch {
    return { kind: 'rejected', reason: 'unreadable' };
  }
}

export async function runImageScan(engine: Engine, item: SharedItem): Promise<ScanOutcome> {
  return requireOutcome(await createNodeController(engine).scanImage(item));
}

export async function runScreenScan(
  engine: Engine,
  screenCapture: ScreenCapture,
  depth: Depth,
): Promise<ScanOutcome> {
  return requireOutcome(await createNodeController(engine, { screenCapture, depth }).scanScreen());
}

/** Scans an image as a static screen, or a video as a playing one. */
export async function runFileScreenScan(
  engine: Engine,
  filePath: string,
  depth: Depth,
): Promise<ScanOutcome> {
  try {
    return await runScreenScan(engine, await createFileScreenCapture(filePath), depth);
  } catch (error) {
    if (error instanceof ScanError)
      return { status: 'failed', source: 'screen', errorCode: error.code };
    throw error;
  }
}
