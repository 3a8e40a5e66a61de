import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createNodeModelRuntime } from '@/scripts/node/nodeModelRuntime';
import { sharpDecoder } from '@/scripts/node/sharpImage';
import parity from '@/test/fixtures/classifier-parity/expected.json';
import { createPhoto } from '@/test/support/createPhoto';

import { Aborted } from '../abort';
import { createEngine } from '../createEngine';
import { ALL_CROP_INDICES } from '../crops';
import { visitCrops } from '../cropViews';
import { EngineUnavailable } from '../Engine';
import { getBounds } from '../image';
import { computeClassifierLogit } from '../signals/primaryClassifier';
import { SIGNAL_KEYS, STILL_SIGNAL_KEYS } from '../signalScore';

const runtime = createNodeModelRuntime(1);
const engine = createEngine(runtime);

async function createFrame(sidePx: number, cropIndices = ALL_CROP_INDICES) {
  const photo = await sharpDecoder.decode(await createPhoto());
  const image = await photo.extractRegion(getBounds(photo), { width: sidePx, height: sidePx });
  return { image, region: getBounds(image), cropIndices };
}

test('returns the nine signals in order', async () => {
  const signals = await engine.score([await createFrame(320)]);

  expect(signals.map(({ key }) => key)).toEqual(SIGNAL_KEYS);
});

test.each([32, 107, 1600])(
  'scores the six still-image signals on a %i px image',
  async (sidePx) => {
    const signals = await engine.score([await createFrame(sidePx)]);

    expect(signals.filter(({ score }) => Number.isFinite(score)).map(({ key }) => key)).toEqual(
      STILL_SIGNAL_KEYS,
    );
  },
);

test('gives the same scores for five crops of one frame as for one crop of five frames', async () => {
  const frame = await createFrame(320);

  const rotated = await engine.score(
    ALL_CROP_INDICES.map((index) => ({ ...frame, cropIndices: [index] })),
  );

  expect(rotated).toEqual(await engine.score([frame]));
});

test('passes on the reason why the video signals do not run', async () => {
  const signals = await engine.score([await createFrame(320, [0])], { video: 'noMotion' });

  expect(signals.at(-1)).toMatchObject({
    applicable: false,
    score: null,
    notApplicableReason: 'noMotion',
  });
});

test('starts no further signal after abortSignal is aborted', async () => {
  const abortController = new AbortController();
  const onSignalStart = jest.fn(() => abortController.abort());

  const scoring = engine.score([await createFrame(320)], {
    abortSignal: abortController.signal,
    onSignalStart,
  });

  await expect(scoring).rejects.toThrow(Aborted);
  expect(onSignalStart).toHaveBeenCalledTimes(1);
});

test('throws EngineUnavailable when a model fails to load', async () => {
  const failingEngine = createEngine({
    ...runtime,
    loadModel: () => Promise.reject(new Error('corrupt')),
  });

  await expect(failingEngine.score([])).rejects.toThrow(EngineUnavailable);
});

test('loads each model once', async () => {
  const loadModel = jest.fn(runtime.loadModel);
  const countingEngine = createEngine({ ...runtime, loadModel });

  await Promise.all([countingEngine.load(), countingEngine.load()]);

  expect(loadModel.mock.calls.flat().sort()).toEqual([
    'classifier',
    'faceClassifier',
    'faceDetector',
    'faceLandmarks',
  ]);
});

test("reproduces the training code's classifier logits", async () => {
  const imagePath = path.join(__dirname, '../../../test/fixtures/classifier-parity/image.png');
  const image = await sharpDecoder.decode(readFileSync(imagePath));
  const classifier = await runtime.loadModel('classifier');
  const logits: number[] = [];

  await visitCrops(image, getBounds(image), ALL_CROP_INDICES, async (views) => {
    logits.push(await computeClassifierLogit(classifier, views));
  });

  expect(logits).toEqual(parity.logits.map((logit) => expect.closeTo(logit, 2)));
});
