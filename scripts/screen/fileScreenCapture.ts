import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { FakeScreenCapture, type ScreenSource } from '@/dev/fakes/FakeScreenCapture';
import { getBounds, type ImageSource, type Pixels } from '@/lib/detection/image';
import { ScanError } from '@/lib/scan/ScanError';
import type { ScreenCapture } from '@/lib/scan/ScreenCapture';
import { sharpDecoder, SharpImage } from '@/scripts/node/sharpImage';

import { probeVideo, VideoDecoder, type VideoFile } from './VideoDecoder';

/**
 * A clip shorter than the scan holds its last frame: a loop would repeat evidence and add a false
 * period to the pulse and blink series.
 */
function createVideoScreenCapture(video: VideoFile): ScreenCapture {
  // Frames and video samples advance independently, so each sequence ends up with its own decoder.
  const decoders: VideoDecoder[] = [];
  // Allocating every frame makes garbage collection a quarter of the scan's CPU time.
  const freeBuffers: Uint8Array[] = [];
  const { width, height } = video;
  const screen: ScreenSource = {
    async getImage(timestampMs) {
      const frameIndex = Math.floor((timestampMs * video.frameRateHz) / 1000);
      decoders.sort((first, second) => second.frameIndex - first.frameIndex);
      let decoder = decoders.find((candidate) => candidate.frameIndex <= frameIndex);
      if (!decoder) decoders.push((decoder = new VideoDecoder(video)));
      const data = freeBuffers.pop() ?? new Uint8Array(4 * width * height);
      await decoder.copyFrame(frameIndex, data);
      return new SharpImage({ data, width, height }, () => freeBuffers.push(data));
    },
  };
  const capture = new FakeScreenCapture(screen, { consentMode: 'grant' });
  capture.store.subscribe(({ activeSession }) => {
    if (!activeSession) decoders.splice(0).forEach((decoder) => decoder.close());
  });
  return capture;
}

/**
 * Returns a capture that grants every request and shows `pixels` as a static screen. Every frame
 * gets the same reads, so each distinct read is computed once.
 */
export function createStaticScreenCapture(pixels: Pixels): ScreenCapture {
  const image = new SharpImage(pixels);
  const reads = new Map<string, Promise<Pixels>>();
  const screen: ImageSource = {
    width: image.width,
    height: image.height,
    extractRegion: (region, outputSize) => image.extractRegion(region, outputSize),
    readRegion(region, outputSize) {
      const key = JSON.stringify([region, outputSize]);
      const read = reads.get(key) ?? image.readRegion(region, outputSize);
      reads.set(key, read);
      return read;
    },
    getDisplaySource: () => image.getDisplaySource(),
    release() {},
  };
  return new FakeScreenCapture({ getImage: async () => screen }, { consentMode: 'grant' });
}

async function decodeImageFile(path: string): Promise<Pixels> {
  const image = await sharpDecoder.decode(await readFile(path)).catch((cause: unknown) => {
    throw new ScanError('unreadable', `${path} is truncated or corrupt`, { cause });
  });
  return image.readRegion(getBounds(image), image).finally(() => image.release());
}

/**
 * Returns a capture that grants every request and shows an image or plays a video, from its start,
 * at the file's own size. Rejects with `ScanError('unreadable')` for any other file.
 */
export async function createFileScreenCapture(path: string): Promise<ScreenCapture> {
  const [imageMetadata] = await Promise.allSettled([sharp(path).metadata()]);
  return imageMetadata.status === 'fulfilled'
    ? createStaticScreenCapture(await decodeImageFile(path))
    : createVideoScreenCapture(await probeVideo(path));
}
