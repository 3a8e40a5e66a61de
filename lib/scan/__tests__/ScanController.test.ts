import { FakeScreenCapture } from '@/dev/fakes/FakeScreenCapture';
import { FakeShareIntake } from '@/dev/fakes/FakeShareIntake';
import { createStubEngine } from '@/dev/fakes/stubEngine';
import { EngineUnavailable, type Engine } from '@/lib/detection/Engine';
import { createPhoto } from '@/test/support/createPhoto';
import { flushPromises } from '@/test/support/launchServices';
import { SyntheticImages } from '@/test/support/SyntheticImages';

import { connectShareIntake } from '../connectShareIntake';
import { ScanController } from '../ScanController';
import type { ScanRecord } from '../scanRecord';
import type { SharedItem } from '../ShareIntake';

let photo: SharedItem;

beforeAll(async () => {
  photo = { kind: 'file', bytes: await createPhoto() };
});

afterEach(() => jest.restoreAllMocks());

function createController({ engine = createStubEngine(0.65), canSave = true } = {}) {
  const images = new SyntheticImages();
  const screenCapture = new FakeScreenCapture({ getImage: async () => images.create('feed') });
  const savedRecords: ScanRecord[] = [];
  let idCount = 0;
  const controller = new ScanController({
    engine,
    screenCapture,
    imageDecoder: { decode: async () => images.create('photo') },
    createId: () => `record-${++idCount}`,
    getDepth: () => 'QUICK',
    saveRecord: async (record) => canSave && savedRecords.push(record) > 0,
  });
  return { controller, images, screenCapture, savedRecords };
}

function createFailingEngine(error: Error): Engine {
  jest.spyOn(console, 'warn').mockImplementation();
  return { ...createStubEngine(0.5), score: () => Promise.reject(error) };
}

function cancelAtCount(controller: ScanController, count: number) {
  controller.store.subscribe(({ scan }) => {
    if (scan.status === 'scanning' && scan.progress.count === count) controller.cancel();
  });
}

describe('an image scan', () => {
  test('saves the fused record', async () => {
    const { controller, savedRecords } = createController();

    await controller.scanImage(photo);

    expect(savedRecords).toMatchObject([
      { source: 'image', pAi: 0.65, confidence: 0.3, verdict: 'LEANS_AI' },
    ]);
  });

  test('counts the five crops', async () => {
    const { controller } = createController();
    const counts: string[] = [];
    controller.store.subscribe(({ scan }, previous) => {
      if (scan === previous.scan) return;
      if (scan.status === 'scanning') counts.push(`${scan.progress.count}/${scan.progress.total}`);
    });

    await controller.scanImage(photo);

    expect(counts).toEqual(['0/5', '1/5', '2/5', '3/5', '4/5', '5/5']);
  });

  test('still has a result when the history cannot store it', async () => {
    const { controller } = createController({ canSave: false });

    expect(await controller.scanImage(photo)).toMatchObject({
      status: 'completed',
      isSaved: false,
    });
  });

  test('is ignored during another scan', async () => {
    const { controller, savedRecords } = createController();

    await Promise.all([controller.scanImage(photo), controller.scanImage(photo)]);

    expect(savedRecords).toHaveLength(1);
  });

  test('that is queued during another scan runs after it', async () => {
    const { controller, savedRecords } = createController();

    await Promise.all([1, 2, 3].map(() => controller.queueImageScan(photo)));

    expect(savedRecords).toHaveLength(3);
  });

  test('supersedes a pending consent request', async () => {
    const { controller, screenCapture, savedRecords } = createController();
    const screenScan = controller.scanScreen();

    await controller.scanImage(photo);
    screenCapture.grant();
    await screenScan;

    expect(savedRecords.map(({ source }) => source)).toEqual(['image']);
  });

  test.each([
    ['engineUnavailable', new EngineUnavailable('corrupt model')],
    ['unexpected', new TypeError('defect')],
  ])('fails with %s when the engine throws %s', async (errorCode, error) => {
    const { controller } = createController({ engine: createFailingEngine(error) });

    expect(await controller.scanImage(photo)).toMatchObject({ status: 'failed', errorCode });
  });
});

describe('cancel', () => {
  test.each([0, 3, 5])('at crop %i saves no record', async (count) => {
    const { controller, savedRecords } = createController();
    cancelAtCount(controller, count);

    await controller.scanImage(photo);

    expect(savedRecords).toEqual([]);
    expect(controller.store.getState()).toEqual({
      scan: { status: 'cancelled', source: 'image' },
      lastItem: null,
    });
  });

  test('releases the image and its thumbnail', async () => {
    const { controller, images } = createController();
    cancelAtCount(controller, 5);

    await controller.scanImage(photo);

    expect(images.unreleasedCount).toBe(0);
  });
});

describe('the last item', () => {
  test('is the only image held after two scans', async () => {
    const { controller, images } = createController();

    await controller.scanImage(photo);
    await controller.scanImage(photo);

    expect(images.unreleasedCount).toBe(1);
  });

  test('is discarded with its record', async () => {
    const { controller } = createController();
    await controller.scanImage(photo);

    controller.discardLastItem('record-1');

    expect(controller.store.getState().lastItem).toBeNull();
  });

  test('stays when another record is deleted', async () => {
    const { controller } = createController();
    await controller.scanImage(photo);

    controller.discardLastItem('another-record');

    expect(controller.store.getState().lastItem?.record.id).toBe('record-1');
  });
});

describe('connectShareIntake', () => {
  test('scans a share that was pending at launch', async () => {
    const { controller, savedRecords } = createController();
    const shareIntake = new FakeShareIntake();
    shareIntake.shareItem(photo);

    connectShareIntake(shareIntake, controller);
    await flushPromises();

    expect(savedRecords).toHaveLength(1);
  });

  test('scans a share that arrives mid-scan after that scan', async () => {
    const { controller, savedRecords } = createController();
    const shareIntake = new FakeShareIntake();
    connectShareIntake(shareIntake, controller);
    void controller.scanImage(photo);

    shareIntake.shareItem(photo);
    await flushPromises();

    expect(savedRecords).toHaveLength(2);
  });
});
