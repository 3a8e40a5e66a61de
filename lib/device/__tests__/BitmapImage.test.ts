import { ImageManipulator } from 'expo-image-manipulator';

import { bitmapPixelsModule } from '@/modules/bitmap-pixels';
import { createFakeBitmap } from '@/test/android/fakeBitmap';

import { bitmapDecoder, BitmapImage, MAX_DECODED_PIXEL_COUNT } from '../BitmapImage';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));
jest.mock('@/modules/bitmap-pixels', () => ({
  bitmapPixelsModule: { decode: jest.fn(), readPixels: jest.fn(), recycleBitmap: jest.fn() },
}));

const REGION = { x: 10, y: 20, width: 600, height: 600 };
const OUTPUT_SIZE = { width: 128, height: 128 };
const BYTES = Uint8Array.of(1, 2, 3, 255);
const { decode, readPixels, recycleBitmap } = jest.mocked(bitmapPixelsModule);

function createFixture() {
  const bitmap = createFakeBitmap(1000, 800);
  const renderedBitmap = createFakeBitmap(OUTPUT_SIZE.width, OUTPUT_SIZE.height);
  const croppedBitmap = createFakeBitmap(REGION.width, REGION.height);
  const context = {
    crop: jest.fn(),
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(),
  };
  context.renderAsync.mockImplementation(async () =>
    context.resize.mock.calls.length === 0 ? croppedBitmap : renderedBitmap,
  );
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  readPixels.mockResolvedValue(BYTES);
  return { image: new BitmapImage(bitmap), bitmap, croppedBitmap, renderedBitmap, context };
}

afterEach(() => jest.resetAllMocks());

test('reads an unscaled region in one native call', async () => {
  const { image, bitmap } = createFixture();

  const pixels = await image.readRegion(REGION, REGION);

  expect(pixels).toEqual({ width: 600, height: 600, data: BYTES });
  expect(readPixels.mock.calls).toEqual([[bitmap, REGION]]);
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
});

test('crops, then reduces by at most half in each step', async () => {
  const { image, context, renderedBitmap } = createFixture();

  await image.readRegion(REGION, OUTPUT_SIZE);

  expect(context.crop).toHaveBeenCalledWith({ originX: 10, originY: 20, width: 600, height: 600 });
  expect(context.resize.mock.calls.map(([{ width }]) => width)).toEqual([300, 150, 128]);
  expect(readPixels.mock.calls).toEqual([[renderedBitmap, { x: 0, y: 0, ...OUTPUT_SIZE }]]);
});

test('skips a crop that covers the whole image', async () => {
  const { image, context } = createFixture();

  await image.readRegion({ x: 0, y: 0, width: 1000, height: 800 }, OUTPUT_SIZE);

  expect(context.crop).not.toHaveBeenCalled();
});

test('copies an image that is extracted whole and unscaled', async () => {
  const { image, context } = createFixture();

  await image.extractRegion({ x: 0, y: 0, width: 1000, height: 800 }, image);

  expect(context.crop).toHaveBeenCalledWith({ originX: 0, originY: 0, width: 1000, height: 800 });
});

test('recycles the intermediates, and not the source, when reading fails', async () => {
  const { image, bitmap, context, croppedBitmap, renderedBitmap } = createFixture();
  readPixels.mockRejectedValue(new Error('out of memory'));

  await expect(image.readRegion(REGION, OUTPUT_SIZE)).rejects.toThrow('out of memory');

  expect(context.release).toHaveBeenCalledTimes(2);
  expect(recycleBitmap.mock.calls).toEqual([[croppedBitmap], [renderedBitmap]]);
  expect(renderedBitmap.release).toHaveBeenCalledTimes(1);
  expect(bitmap.release).not.toHaveBeenCalled();
});

test('releases the context when rendering fails', async () => {
  const { image, context } = createFixture();
  context.renderAsync.mockRejectedValue(new Error('invalid crop'));

  await expect(image.extractRegion(REGION, OUTPUT_SIZE)).rejects.toThrow('invalid crop');

  expect(context.release).toHaveBeenCalledTimes(1);
});

test('keeps an extracted region displayable after its source is released', async () => {
  const { image, renderedBitmap } = createFixture();

  const thumbnail = await image.extractRegion(REGION, OUTPUT_SIZE);
  image.release();

  expect(await thumbnail.getDisplaySource()).toBe(renderedBitmap);
  expect(renderedBitmap.release).not.toHaveBeenCalled();
});

test('recycles the bitmap once on release', () => {
  const { image, bitmap } = createFixture();

  image.release();
  image.release();

  expect(recycleBitmap.mock.calls).toEqual([[bitmap]]);
  expect(bitmap.release).toHaveBeenCalledTimes(1);
});

test('defers recycling until the pending native calls have settled', async () => {
  const { image, bitmap } = createFixture();
  const calls = [image.readRegion(REGION, REGION), image.extractRegion(REGION, REGION)];

  image.release();
  const earlyRecycleCount = recycleBitmap.mock.calls.length;
  await Promise.all(calls);

  expect(earlyRecycleCount).toBe(0);
  expect(recycleBitmap.mock.calls).toEqual([[bitmap]]);
});

test('releases a displayed bitmap without recycling it', async () => {
  const { image, bitmap } = createFixture();
  await image.getDisplaySource();

  image.release();

  expect(recycleBitmap).not.toHaveBeenCalled();
  expect(bitmap.release).toHaveBeenCalledTimes(1);
});

test('rejects a read after release', async () => {
  const { image } = createFixture();

  image.release();

  await expect(image.readRegion(REGION, REGION)).rejects.toThrow('used after release');
});

test('decodes within the pixel limit and reports the decoded size', async () => {
  decode.mockResolvedValue(createFakeBitmap(4080, 3060));

  const image = await bitmapDecoder.decode(BYTES);

  expect(decode).toHaveBeenCalledWith(BYTES, MAX_DECODED_PIXEL_COUNT);
  expect(image).toMatchObject({ width: 4080, height: 3060 });
});
