import { type ImageSource, type Pixels, type Rectangle, type Size } from '@/lib/detection/image';

const SCREEN_SIZE: Size = { width: 360, height: 800 };
const PICTURE_REGION: Rectangle = { x: 0, y: 160, width: 360, height: 400 };
const WHITE = 255;

/** Returns one colour channel, from 0 to 255, at integer coordinates. */
type Shader = (x: number, y: number, channel: number) => number;

const shadePhoto: Shader = (x, y, channel) => {
  const grain = (Math.imul(x * 7919 + y * 104729, 0x9e3779b1) >>> 27) - 16;
  return 128 + 45 * Math.sin(x / 23 + channel) + 45 * Math.cos(y / 17 + x / 41 - channel) + grain;
};

function isInPicture(y: number): boolean {
  return y >= PICTURE_REGION.y && y < PICTURE_REGION.y + PICTURE_REGION.height;
}

function render(shade: Shader, { width, height }: Size): Pixels {
  const data = new Uint8Array(width * height * 4).fill(WHITE);
  for (let index = 0; index < width * height; index++) {
    for (let channel = 0; channel < 3; channel++) {
      data[index * 4 + channel] = shade(index % width, Math.floor(index / width), channel);
    }
  }
  return { data, width, height };
}

function resampleNearest(source: Pixels, region: Rectangle, { width, height }: Size): Pixels {
  const input = new Uint32Array(source.data.buffer);
  const output = new Uint32Array(width * height);
  for (let y = 0; y < height; y++) {
    const rowStart =
      (region.y + Math.floor((y * region.height) / height)) * source.width + region.x;
    for (let x = 0; x < width; x++) {
      output[y * width + x] = input[rowStart + Math.floor((x * region.width) / width)];
    }
  }
  return { data: new Uint8Array(output.buffer), width, height };
}

const FEED = render(
  (x, y, channel) => (isInPicture(y) ? shadePhoto(x, y, channel) : WHITE),
  SCREEN_SIZE,
);
const CONTENTS = {
  feed: FEED,
  photo: resampleNearest(FEED, PICTURE_REGION, PICTURE_REGION),
  black: render(() => 0, SCREEN_SIZE),
};

/**
 * Creates images that use no native code, so every promise resolves in a reproducible order, and
 * counts those that are not released.
 */
export class SyntheticImages {
  unreleasedCount = 0;

  create(content: keyof typeof CONTENTS): ImageSource {
    return this.wrapPixels(CONTENTS[content]);
  }

  wrapPixels(pixels: Pixels): ImageSource {
    let isReleased = false;
    const readRegion: ImageSource['readRegion'] = async (region, outputSize) => {
      if (isReleased) throw new Error('the image was used after release');
      return resampleNearest(pixels, region, outputSize);
    };
    this.unreleasedCount++;
    return {
      width: pixels.width,
      height: pixels.height,
      readRegion,
      extractRegion: async (region, size) => this.wrapPixels(await readRegion(region, size)),
      getDisplaySource: async () => ({ uri: 'synthetic:image' }),
      release: () => {
        if (!isReleased) this.unreleasedCount--;
        isReleased = true;
      },
    };
  }
}
