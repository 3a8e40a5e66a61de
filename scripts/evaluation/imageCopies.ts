/** The altered copies of an image file that the evaluation conditions share with the app. */
import { readFile } from 'node:fs/promises';

import sharp, { type Sharp } from 'sharp';

import { getShortSide, type Size } from '@/lib/detection/image';
import { openPixels } from '@/scripts/node/sharpImage';
import { renderFeedScreen } from '@/scripts/screen/renderFeedScreen';

const SOCIAL_MAX_SHORT_SIDE_PX = 512;
const SOCIAL_MAX_SCALE = 0.9;
const SOCIAL_JPEG_QUALITY = 75;
const RESIZED_SCALE = 0.7;
const RECOMPRESSED_JPEG_QUALITY = 50;
const LETTERBOX_BAR_FRACTION = 0.2;

async function openImage(filePath: string): Promise<{ image: Sharp; size: Size }> {
  const image = sharp(filePath, { autoOrient: true }).flatten({ background: '#FFFFFF' });
  return { image, size: (await image.metadata()).autoOrient };
}

function encodeLosslessly(image: Sharp): Promise<Uint8Array> {
  return image.png({ compressionLevel: 1 }).toBuffer();
}

export async function createSocialCopy(filePath: string): Promise<Uint8Array> {
  const { image, size } = await openImage(filePath);
  const shortSide = Math.min(
    SOCIAL_MAX_SHORT_SIDE_PX,
    Math.round(SOCIAL_MAX_SCALE * getShortSide(size)),
  );
  return image
    .resize(shortSide, shortSide, { fit: 'outside' })
    .jpeg({ quality: SOCIAL_JPEG_QUALITY })
    .toBuffer();
}

export async function createDisplayedCopy(filePath: string): Promise<Uint8Array> {
  const { pixels, pictureRegion } = await renderFeedScreen(await readFile(filePath));
  const { x: left, y: top, width, height } = pictureRegion;
  return encodeLosslessly(openPixels(pixels).extract({ left, top, width, height }));
}

export async function createResizedCopy(filePath: string): Promise<Uint8Array> {
  const { image, size } = await openImage(filePath);
  return encodeLosslessly(image.resize(Math.round(RESIZED_SCALE * size.width)));
}

export async function createRecompressedCopy(filePath: string): Promise<Uint8Array> {
  const { image } = await openImage(filePath);
  return image.jpeg({ quality: RECOMPRESSED_JPEG_QUALITY }).toBuffer();
}

export async function createLetterboxedCopy(filePath: string): Promise<Uint8Array> {
  const { image, size } = await openImage(filePath);
  const barHeight = Math.round(LETTERBOX_BAR_FRACTION * size.height);
  return encodeLosslessly(image.extend({ top: barHeight, bottom: barHeight, background: 'black' }));
}
