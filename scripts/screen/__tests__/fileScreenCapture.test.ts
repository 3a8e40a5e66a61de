import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getBounds } from '@/lib/detection/image';
import { drawScene } from '@/test/support/mockScreens';

import { createFileScreenCapture } from '../fileScreenCapture';

const SIZE = { width: 32, height: 16 };
const REQUEST = {
  warmUpFrameCount: 0,
  warmUpIntervalMs: 0,
  frameCount: 5,
  frameIntervalMs: 300,
  sampleIntervalMs: 400,
  movesAppToBackground: false,
};
const directory = mkdtempSync(path.join(tmpdir(), 'askance-screen-'));
// Only the video tools need ffmpeg, and CI installs it.
const itWithFfmpeg = spawnSync('ffmpeg', ['-version']).error ? it.skip : it;

async function startSession(filePath: string) {
  const consent = await (await createFileScreenCapture(filePath)).requestSession(REQUEST);
  if (consent.status !== 'granted') throw new Error(`consent.status is ${consent.status}`);
  return consent.session;
}

/** Encodes 1 s at 10 fps, losslessly, in which every byte of a frame is the frame's index. */
function createCounterClip(): string {
  const clipPath = path.join(directory, 'counter.mkv');
  const frameLength = SIZE.width * SIZE.height * 3;
  const input = Uint8Array.from({ length: 10 * frameLength }, (_, offset) => offset / frameLength);
  const format = `-v error -f rawvideo -pix_fmt rgb24 -s ${SIZE.width}x${SIZE.height} -r 10 -i -`;
  execFileSync('ffmpeg', [...format.split(' '), '-c:v', 'ffv1', clipPath], { input });
  return clipPath;
}

afterAll(() => rmSync(directory, { recursive: true }));

describe('createFileScreenCapture', () => {
  itWithFfmpeg(
    'samples a video by timestamp, for frames and samples alike, and holds its last frame',
    async () => {
      const session = await startSession(createCounterClip());
      session.setSampleRegion(getBounds(SIZE), SIZE);
      const frameIndices: number[] = [];
      const sampleIndices: number[] = [];

      for await (const { image } of session.frames) {
        frameIndices.push((await image.readRegion(getBounds(image), image)).data[0]);
        image.release();
      }
      for await (const { pixels } of session.samples) sampleIndices.push(pixels.data[0]);
      session.stop();

      expect(frameIndices).toEqual([0, 3, 6, 9, 9]);
      expect(sampleIndices).toEqual([0, 4, 8, 9]);
    },
  );

  it('shows an image at its own size', async () => {
    const imagePath = path.join(directory, 'scene.png');
    await drawScene(1, { width: 300, height: 200 }).toFile(imagePath);
    const session = await startSession(imagePath);

    const { value: frame } = await session.frames[Symbol.asyncIterator]().next();
    session.stop();

    expect(frame.image).toMatchObject({ width: 300, height: 200 });
  });

  itWithFfmpeg('rejects a file that is neither an image nor a video as unreadable', async () => {
    const filePath = path.join(directory, 'notes.mp4');
    writeFileSync(filePath, 'not a video');

    await expect(createFileScreenCapture(filePath)).rejects.toMatchObject({ code: 'unreadable' });
  });
});
