import { FakeScreenCapture } from '@/dev/fakes/FakeScreenCapture';
import type { ImageSource, Pixels } from '@/lib/detection/image';
import type { ScreenCapture } from '@/lib/scan/ScreenCapture';
import { SharpImage } from '@/scripts/node/sharpImage';

/**
 * A static screen for bulk evaluation. Every repeated frame gets the same reads, which would be
 * half of the scan's cost in sharp, so each distinct read is computed once.
 */
export function createMemoizedScreenCapture(pixels: Pixels): ScreenCapture {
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
