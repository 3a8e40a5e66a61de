import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import sharp from 'sharp';

import { FakeScreenCapture, type ScreenSource } from '@/dev/fakes/FakeScreenCapture';
import { getBounds, type Pixels } from '@/lib/detection/image';
import { ScanError } from '@/lib/scan/ScanError';
import type { ScreenCapture } from '@/lib/scan/ScreenCapture';
import { sharpDecoder, SharpImage } from '@/scripts/node/sharpImage';

import { probeVideo, VideoDecoder, type VideoFile } from './VideoDecoder';

export interface PlaybackOptions {
  /** Delivers frames and samples at the phone's pace instead of on demand. */
  isRealTime?: boolean;
}

interface Playback extends ScreenSource {
  /** Frees what the ended session held. */
  reset?(): void;
}

/**
 * A clip shorter than the scan holds its last frame: a loop would repeat evidence and add a false
 * period to the pulse and blink series.
 */
function createVideoPlayback(video: VideoFile): Playback {
  // Frames and video samples advance independently, so each sequence ends up with its own decoder.
  const decoders: VideoDecoder[] = [];
  // Allocating every frame makes garbage collection a quarter of the scan's CPU time.
  const freeBuffers: Uint8Array[] = [];
  const { width, height } = video;
  return {
    async getImage(timestampMs) {
      const frameIndex = Math.floor((timestampMs * video.frameRateHz) / 1000);
      decoders.sort((first, second) => second.frameIndex - first.frameIndex);
      let decoder = decoders.find((candidate) => candidate.frameIndex <= frameIndex);
      if (!decoder) decoders.push((decoder = new VideoDecoder(video)));
      const data = freeBuffers.pop() ?? new Uint8Array(4 * width * height);
      await decoder.copyFrame(frameIndex, data);
      return new SharpImage({ data, width, height }, () => freeBuffers.push(data));
    },
    reset: () => decoders.splice(0).forEach((decoder) => decoder.close()),
  };
}

function createCapture(playback: Playback, { isRealTime }: PlaybackOptions): ScreenCapture {
  let startTimeMs = 0;
  const waitUntil = (timestampMs: number): Promise<void> =>
    sleep(Math.max(0, startTimeMs + timestampMs - performance.now()));
  const screen = isRealTime ? { ...playback, waitUntil } : playback;
  const capture = new FakeScreenCapture(screen, { consentMode: 'grant' });
  capture.store.subscribe(({ activeSession }) => {
    if (activeSession) startTimeMs = performance.now();
    else playback.reset?.();
  });
  return capture;
}

/** Returns a capture that grants every request and shows `pixels` as a static screen. */
export function createStaticScreenCapture(
  pixels: Pixels,
  options: PlaybackOptions = {},
): ScreenCapture {
  return createCapture({ getImage: async () => new SharpImage(pixels) }, options);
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
export async function createFileScreenCapture(
  path: string,
  options: PlaybackOptions = {},
): Promise<ScreenCapture> {
  const [imageMetadata] = await Promise.allSettled([sharp(path).metadata()]);
  return imageMetadata.status === 'fulfilled'
    ? createStaticScreenCapture(await decodeImageFile(path), options)
    : createCapture(createVideoPlayback(await probeVideo(path)), options);
}
