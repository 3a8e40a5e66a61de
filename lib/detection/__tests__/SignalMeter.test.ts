import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import { createNodeModelRuntime } from '@/scripts/node/nodeModelRuntime';
import { sharpDecoder } from '@/scripts/node/sharpImage';
import { createPhoto } from '@/test/support/createPhoto';
import { PORTRAIT_PATH } from '@/test/support/faceVideo';

import type { Frame } from '../Engine';
import { getBounds } from '../image';
import { SignalMeter } from '../SignalMeter';
import { STILL_SIGNAL_KEYS } from '../signalScore';

const PORTRAIT_FACE = { left: 180, top: 80, width: 88, height: 92 };
/** The face classifier adds two networks' odds, each of which is 1 without evidence. */
const NEUTRAL_FACE_LOGIT = Math.log(2);

const meter = new SignalMeter(createNodeModelRuntime(1));

async function createFrame(bytes: Uint8Array): Promise<Frame> {
  const image = await sharpDecoder.decode(bytes);
  return { image, region: getBounds(image), cropIndices: [0] };
}

/** Pastes a low-resolution copy of the portrait's face over it, through a feathered ellipse. */
async function createSwappedPortrait(): Promise<Uint8Array> {
  const { left, top, width, height } = PORTRAIT_FACE;
  const ellipse = `<ellipse cx="50%" cy="50%" rx="44%" ry="44%"/>`;
  const mask = await sharp(Buffer.from(`<svg width="${width}" height="${height}">${ellipse}</svg>`))
    .blur(3)
    .toBuffer();
  const reduced = await sharp(PORTRAIT_PATH).extract(PORTRAIT_FACE).resize(40).toBuffer();
  const face = await sharp(reduced)
    .resize(width, height, { fit: 'fill' })
    .composite([{ input: mask, blend: 'dest-in' }])
    .toBuffer();
  return sharp(PORTRAIT_PATH)
    .composite([{ input: face, left, top }])
    .toBuffer();
}

test('measures the face of a still once, with all six signals', async () => {
  const { faceLogits } = await meter.measure([await createFrame(readFileSync(PORTRAIT_PATH))]);

  expect(faceLogits).toHaveLength(1);
  expect(STILL_SIGNAL_KEYS.filter((key) => Number.isFinite(faceLogits[0][key]))).toHaveLength(6);
});

test('has no face logits for a picture without a face', async () => {
  const { faceLogits } = await meter.measure([await createFrame(await createPhoto())]);

  expect(faceLogits).toEqual([]);
});

test.each([
  [8, 1],
  [9, 2],
])('measures the face of %i moving frames %i times', async (frameCount, expectedCount) => {
  const frame = await createFrame(readFileSync(PORTRAIT_PATH));

  const { faceLogits } = await meter.measure(Array(frameCount).fill(frame));

  expect(faceLogits).toHaveLength(expectedCount);
});

test('gives a pasted face a logit above the neutral one, and the original one below it', async () => {
  const original = await meter.measure([await createFrame(readFileSync(PORTRAIT_PATH))]);
  const swapped = await meter.measure([await createFrame(await createSwappedPortrait())]);

  expect(original.faceLogits[0].primaryClassifier).toBeLessThan(NEUTRAL_FACE_LOGIT);
  expect(swapped.faceLogits[0].primaryClassifier).toBeGreaterThan(NEUTRAL_FACE_LOGIT);
});
