import { Aborted } from '@/lib/detection/abort';
import { MAX_UNRELEASED_FRAMES, type CaptureSession } from '@/lib/scan/ScreenCapture';
import { screenCaptureModule, type ScreenCaptureEvents } from '@/modules/screen-capture';
import { createFakeBitmap, type FakeBitmap } from '@/test/android/fakeBitmap';

import { createScreenCapture } from '../createScreenCapture';
import { MAX_QUEUED_SAMPLES } from '../DeviceCaptureSession';

jest.mock('expo-image-manipulator', () => ({}));
jest.mock('@/modules/bitmap-pixels', () => ({ bitmapPixelsModule: { recycleBitmap: jest.fn() } }));
jest.mock('@/modules/screen-capture', () => ({
  screenCaptureModule: {
    addListener: jest.fn(),
    startSession: jest.fn(),
    acknowledgeFrame: jest.fn(),
    setSampleRegion: jest.fn(),
    stopSession: jest.fn(),
  },
}));

const REQUEST = {
  warmUpFrameCount: 1,
  warmUpIntervalMs: 100,
  frameCount: 2,
  frameIntervalMs: 250,
  sampleIntervalMs: null,
  movesAppToBackground: false,
};
const REGION = { x: 0, y: 100, width: 400, height: 400 };
const nativeModule = jest.mocked(screenCaptureModule);

function emitEvent<Name extends keyof ScreenCaptureEvents>(
  name: Name,
  event: Parameters<ScreenCaptureEvents[Name]>[0],
): void {
  const [, listener] = nativeModule.addListener.mock.calls.find((call) => call[0] === name)!;
  listener(event as never);
}

function emitFrame(timestampMs: number, sessionId = 1): FakeBitmap {
  const bitmap = createFakeBitmap(1080, 2400);
  emitEvent('onFrame', {
    sessionId,
    bitmap,
    timestampMs,
    isWarmUp: false,
    maskedRegions: [REGION],
  });
  return bitmap;
}

function emitSample(timestampMs: number): void {
  const pixels = { data: new Uint8Array(4), width: 1, height: 1 };
  emitEvent('onSample', { sessionId: 1, ...pixels, region: REGION, timestampMs });
}

function emitEnd(reason: 'completed' | 'stopped' | 'failed', sessionId = 1): void {
  emitEvent('onEnd', { sessionId, reason, message: `native ${reason}` });
}

async function grantSession(capture = createScreenCapture()): Promise<CaptureSession> {
  const consent = capture.requestSession(REQUEST);
  emitEvent('onConsent', { sessionId: 1, status: 'granted' });
  return ((await consent) as { session: CaptureSession }).session;
}

async function collectValues<Value>(iterable: AsyncIterable<Value>): Promise<Value[]> {
  const values: Value[] = [];
  for await (const value of iterable) values.push(value);
  return values;
}

afterEach(() => jest.resetAllMocks());

describe('consent', () => {
  test('passes the request and the backpressure limit to the native module', () => {
    void createScreenCapture().requestSession(REQUEST);

    expect(nativeModule.startSession).toHaveBeenCalledWith(
      1,
      expect.objectContaining({ ...REQUEST, maxUnreleasedFrames: MAX_UNRELEASED_FRAMES }),
    );
  });

  test('resolves as refused when the user declines', async () => {
    const consent = createScreenCapture().requestSession(REQUEST);

    emitEvent('onConsent', { sessionId: 1, status: 'refused' });

    expect(await consent).toEqual({ status: 'refused' });
  });

  test('rejects with captureFailed when the dialog cannot be shown', async () => {
    const consent = createScreenCapture().requestSession(REQUEST);

    emitEnd('failed');

    await expect(consent).rejects.toMatchObject({ code: 'captureFailed' });
  });

  test('resolves a superseded request as refused, and ignores its later events', async () => {
    const capture = createScreenCapture();
    const firstConsent = capture.requestSession(REQUEST);
    const secondConsent = capture.requestSession(REQUEST);

    emitEnd('stopped', 1);
    const staleBitmap = emitFrame(0, 1);
    emitEvent('onConsent', { sessionId: 2, status: 'granted' });

    expect(await firstConsent).toEqual({ status: 'refused' });
    expect(await secondConsent).toMatchObject({ status: 'granted' });
    expect(staleBitmap.release).toHaveBeenCalledTimes(1);
  });
});

describe('frames', () => {
  test('yields frames in order, whether they arrive before or during the iteration', async () => {
    const session = await grantSession();
    emitFrame(0);

    const frames = collectValues(session.frames);
    await new Promise(setImmediate);
    emitFrame(250);
    emitFrame(500);
    emitEnd('completed');

    expect(await frames).toMatchObject(
      [0, 250, 500].map((timestampMs) => ({ timestampMs, maskedRegions: [REGION] })),
    );
  });

  test('acknowledges a frame once, when the consumer releases it', async () => {
    const session = await grantSession();
    emitFrame(0);
    emitEnd('completed');
    const [{ image }] = await collectValues(session.frames);
    expect(nativeModule.acknowledgeFrame).not.toHaveBeenCalled();

    image.release();
    image.release();

    expect(nativeModule.acknowledgeFrame.mock.calls).toEqual([[1]]);
  });

  test('keeps the foreground service after the last frame, until stop', async () => {
    const session = await grantSession();
    emitEnd('completed');
    expect(nativeModule.stopSession).not.toHaveBeenCalled();

    session.stop();
    session.stop();

    expect(nativeModule.stopSession.mock.calls).toEqual([[1]]);
  });

  test('releases queued and late frames on stop, but not a delivered one', async () => {
    const session = await grantSession();
    const bitmaps = [emitFrame(0), emitFrame(250)];
    const iterator = session.frames[Symbol.asyncIterator]();
    await iterator.next();

    session.stop();
    bitmaps.push(emitFrame(500));

    expect(bitmaps.map(({ release }) => release.mock.calls.length)).toEqual([0, 1, 1]);
    await expect(iterator.next()).rejects.toBeInstanceOf(Aborted);
  });

  test.each([
    ['stopped', { name: 'Aborted' }],
    ['failed', { name: 'ScanError', code: 'captureFailed' }],
  ] as const)('interrupts waiting consumers when the capture has %s', async (reason, expected) => {
    const session = await grantSession();
    const frames = collectValues(session.frames);
    const samples = collectValues(session.samples);

    emitEnd(reason);

    await expect(frames).rejects.toMatchObject(expected);
    expect(await samples).toEqual([]);
    expect(nativeModule.stopSession).toHaveBeenCalledWith(1);
  });
});

describe('samples', () => {
  test('sends the resize steps with the sample region', async () => {
    const session = await grantSession();

    session.setSampleRegion(REGION, { width: 128, height: 128 });

    expect(nativeModule.setSampleRegion).toHaveBeenCalledWith(1, REGION, [
      { width: 200, height: 200 },
      { width: 128, height: 128 },
    ]);
  });

  test('drops the oldest samples when the consumer falls behind', async () => {
    const session = await grantSession();

    for (let index = 0; index < MAX_QUEUED_SAMPLES + 5; index += 1) emitSample(index);
    emitEnd('completed');

    const samples = await collectValues(session.samples);
    expect(samples).toHaveLength(MAX_QUEUED_SAMPLES);
    expect(samples[0]).toMatchObject({ timestampMs: 5, region: REGION, pixels: { width: 1 } });
  });
});
