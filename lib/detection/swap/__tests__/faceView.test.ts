import sharp, { type Sharp } from 'sharp';

import { createNodeModelRuntime } from '@/scripts/node/nodeModelRuntime';
import { renderPixels, SharpImage } from '@/scripts/node/sharpImage';
import parity from '@/test/fixtures/face-parity.json';
import { PORTRAIT_PATH } from '@/test/support/faceVideo';

import { loadFaceModels } from '../../face/faceModels';
import { getBounds, type Rectangle } from '../../image';
import { FACE_VIEW_SIDE, readFaceView, type FaceView } from '../faceView';
import { computeFaceLogit } from '../faceClassifier';

const runtime = createNodeModelRuntime(1);
const models = loadFaceModels(runtime);

async function readView(pipeline: Sharp, region?: Rectangle): Promise<FaceView | null> {
  const image = new SharpImage(await renderPixels(pipeline));
  return readFaceView(await models, image, region ?? getBounds(image));
}

test('centres the face in its view', async () => {
  const view = await readView(sharp(PORTRAIT_PATH));

  const centre = expect.closeTo(FACE_VIEW_SIDE / 2, -1);
  expect(view?.face.centre).toEqual({ x: centre, y: centre });
});

test('reads no pixel outside a region that fits the face tightly', async () => {
  const region = { x: 170, y: 60, width: 115, height: 130 };
  const { x: left, y: top, width, height } = region;

  const view = await readView(sharp(PORTRAIT_PATH), region);

  const cutOutView = await readView(sharp(PORTRAIT_PATH).extract({ left, top, width, height }));
  expect(view).not.toBeNull();
  expect(Buffer.compare(view!.pixels.data, cutOutView!.pixels.data)).toBe(0);
});

test('returns null for a face under 48 px', async () => {
  expect(await readView(sharp(PORTRAIT_PATH).resize(200))).toBeNull();
});

test("reproduces the training code's face size and face logit", async () => {
  const view = (await readView(sharp(PORTRAIT_PATH)))!;

  const logit = await computeFaceLogit(await runtime.loadModel('faceClassifier'), view);

  expect(view.face.side).toBeCloseTo(parity.faceSide, -1);
  expect(logit).toBeCloseTo(parity.logit, 0);
});
