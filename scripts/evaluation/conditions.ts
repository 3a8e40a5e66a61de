import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import type { Engine } from '@/lib/detection/Engine';
import type { Condition } from '@/lib/detection/evaluationReport';
import type { ScanOutcome } from '@/lib/scan/scanState';
import {
  readSharedItem,
  runFileScreenScan,
  runImageScan,
  runScreenScan,
} from '@/scripts/node/runScan';
import { openPixels } from '@/scripts/node/sharpImage';
import { renderFeedScreen } from '@/scripts/screen/renderFeedScreen';

import { createMemoizedScreenCapture } from './createMemoizedScreenCapture';

const SOCIAL_MAX_SHORT_SIDE_PX = 512;
const SOCIAL_MAX_SCALE = 0.9;
const SOCIAL_JPEG_QUALITY = 75;

/** `displayed` is the control for `screen`: the same pixels, shared as a file without the feed. */
export type ScanCondition = Condition | 'displayed';

async function createSocialCopy(filePath: string): Promise<Uint8Array> {
  const { width, height } = await sharp(filePath).metadata();
  const shortSide = Math.min(
    SOCIAL_MAX_SHORT_SIDE_PX,
    Math.round(SOCIAL_MAX_SCALE * Math.min(width, height)),
  );
  return sharp(filePath, { autoOrient: true })
    .flatten({ background: '#FFFFFF' })
    .resize(shortSide, shortSide, { fit: 'outside' })
    .jpeg({ quality: SOCIAL_JPEG_QUALITY })
    .toBuffer();
}

async function createDisplayedCopy(filePath: string): Promise<Uint8Array> {
  const { pixels, pictureRegion } = await renderFeedScreen(await readFile(filePath));
  const { x: left, y: top, width, height } = pictureRegion;
  return openPixels(pixels)
    .extract({ left, top, width, height })
    .png({ compressionLevel: 0 })
    .toBuffer();
}

export const CONDITION_SCANS: Record<
  ScanCondition,
  (engine: Engine, filePath: string) => Promise<ScanOutcome>
> = {
  original: async (engine, filePath) => runImageScan(engine, await readSharedItem(filePath)),
  social: async (engine, filePath) =>
    runImageScan(engine, { kind: 'file', bytes: await createSocialCopy(filePath) }),
  screen: async (engine, filePath) => {
    const { pixels } = await renderFeedScreen(await readFile(filePath));
    return runScreenScan(engine, createMemoizedScreenCapture(pixels), 'QUICK');
  },
  displayed: async (engine, filePath) =>
    runImageScan(engine, { kind: 'file', bytes: await createDisplayedCopy(filePath) }),
  clips: (engine, filePath) => runFileScreenScan(engine, filePath, 'DEEP'),
};
