import sharp, { type Sharp } from 'sharp';

import { getBounds } from '@/lib/detection/image';
import { sharpDecoder } from '@/scripts/node/sharpImage';
import {
  createImageFile,
  createPattern,
  IMAGE_FORMATS,
  insertPngText,
} from '@/test/support/imageFiles';

import { openSharedImage } from '../openSharedImage';
import { MAX_FILE_BYTES } from '../ShareIntake';

function openFile(bytes: Uint8Array, decoder = sharpDecoder) {
  return openSharedImage({ kind: 'file', bytes }, decoder);
}

async function decodePixels(bytes: Uint8Array) {
  const { image } = await openFile(bytes);
  const { width, height, data } = await image.readRegion(getBounds(image), image);
  return { width, height, data: [...data] };
}

function createIsoMediaHeader(brand: string): Buffer {
  return Buffer.from(`\0\0\0\x18ftyp${brand}\0\0\0\0${brand}isom`);
}

describe('the same pixels', () => {
  it.each<[number, (image: Sharp) => Sharp]>([
    [2, (image) => image.flop()],
    [3, (image) => image.rotate(180)],
    [4, (image) => image.flip()],
    [5, (image) => image.flip().rotate(90)],
    [6, (image) => image.rotate(270)],
    [7, (image) => image.flop().rotate(90)],
    [8, (image) => image.rotate(90)],
  ])('result from EXIF orientation %d', async (orientation, applyInverse) => {
    const storedFile = await applyInverse(createPattern()).png().toBuffer();
    const taggedFile = await sharp(storedFile).withMetadata({ orientation }).png().toBuffer();

    expect(await decodePixels(taggedFile)).toEqual(
      await decodePixels(await createImageFile('png')),
    );
  });

  it.each<[string, (image: Sharp) => Sharp]>([
    ['lossless WebP', (image) => image.webp({ lossless: true })],
    ['interlaced PNG', (image) => image.png({ progressive: true })],
    ['PNG with an opaque alpha channel', (image) => image.ensureAlpha().png()],
    ['16-bit PNG', (image) => image.toColourspace('rgb16').png()],
  ])('result from a JPEG and its copy as %s', async (_description, encode) => {
    const jpeg = await createImageFile('jpeg');

    const copy = await encode(sharp(jpeg)).toBuffer();

    expect(await decodePixels(copy)).toEqual(await decodePixels(jpeg));
  });

  it.each(IMAGE_FORMATS)('result from a %s with a trailing video', async (format) => {
    const file = await createImageFile(format);

    const extendedFile = Buffer.concat([file, createIsoMediaHeader('mp42'), Buffer.alloc(999, 7)]);

    expect(await decodePixels(extendedFile)).toEqual(await decodePixels(file));
  });

  it('result from a JPEG with stray and fill bytes between its segments', async () => {
    const jpeg = await createImageFile('jpeg');
    const frameOffset = jpeg.indexOf(Uint8Array.of(0xff, 0xc0));
    const strayBytes = Uint8Array.of(0, 0x12, 0xff, 0xff);

    const file = Buffer.concat([
      jpeg.subarray(0, frameOffset),
      strayBytes,
      jpeg.subarray(frameOffset),
    ]);

    expect(await decodePixels(file)).toEqual(await decodePixels(jpeg));
  });
});

describe('colour', () => {
  const ORANGE = [200, 110, 60];
  const GREY = [120, 120, 120];
  const WHITE = [255, 255, 255];
  /** Under the error of an ignored profile, and over that of a lossy encoder. */
  const MAX_LEVEL_ERROR = 4;

  it.each<[string, number[], number[], (image: Sharp) => Sharp]>([
    ['Display P3 JPEG', ORANGE, ORANGE, (image) => image.withIccProfile('p3').jpeg()],
    [
      '16-bit PNG with a profile',
      ORANGE,
      ORANGE,
      (image) => image.toColourspace('rgb16').withIccProfile('srgb').png(),
    ],
    ['palette PNG', ORANGE, ORANGE, (image) => image.png({ palette: true })],
    ['grey JPEG', GREY, GREY, (image) => image.toColourspace('b-w').jpeg()],
    ['16-bit grey PNG', GREY, GREY, (image) => image.toColourspace('grey16').png()],
    ['transparent WebP', ORANGE, WHITE, (image) => image.ensureAlpha(0).webp()],
    [
      'transparent grey PNG',
      GREY,
      WHITE,
      (image) => image.ensureAlpha(0).toColourspace('b-w').png(),
    ],
  ])('of a %s is converted to opaque sRGB', async (_description, [r, g, b], expected, encode) => {
    const image = sharp({
      create: { width: 32, height: 32, channels: 3, background: { r, g, b } },
    });

    const { data } = await decodePixels(await encode(image).toBuffer());

    const levelErrors = expected.map((level, channel) => Math.abs(data[channel] - level));
    expect(Math.max(...levelErrors)).toBeLessThan(MAX_LEVEL_ERROR);
    expect(data[3]).toBe(255);
  });

  it('of a CMYK JPEG is not inverted', async () => {
    const image = sharp({ create: { width: 32, height: 32, channels: 3, background: 'red' } });

    const { data } = await decodePixels(await image.toColourspace('cmyk').jpeg().toBuffer());

    // Pure red is outside the CMYK gamut, so only the dominant channel is compared.
    expect(data.slice(0, 3).map((level) => level > 127)).toEqual([true, false, false]);
  });
});

describe('size', () => {
  it.each([
    [32, 32],
    [12_000, 40],
    [40, 12_000],
  ])('%d x %d is accepted in every format', async (width, height) => {
    for (const format of IMAGE_FORMATS) {
      const { image } = await openFile(await createImageFile(format, width, height));

      expect(image).toMatchObject({ width, height });
    }
  });

  it.each<[string, (image: Sharp) => Sharp]>([
    ['baseline JPEG', (image) => image.jpeg()],
    ['progressive JPEG', (image) => image.jpeg({ progressive: true })],
    ['PNG', (image) => image.png()],
    ['lossy WebP', (image) => image.webp()],
    ['lossless WebP', (image) => image.webp({ lossless: true })],
    ['extended WebP', (image) => image.withIccProfile('srgb').webp()],
  ])('of 700 x 31 is tooSmall for a %s', async (_description, encode) => {
    const file = await encode(createPattern(700, 31)).toBuffer();

    await expect(openFile(file)).rejects.toMatchObject({
      code: 'tooSmall',
      message: expect.stringContaining('700x31'),
    });
  });

  it('that is too small still reports the provenance', async () => {
    const png = insertPngText(await createImageFile('png', 1, 1), 'Software', 'NovelAI');

    await expect(openFile(png)).rejects.toMatchObject({
      code: 'tooSmall',
      provenance: { declaresAi: true, generator: 'NovelAI' },
    });
  });

  it.each([
    ['jpeg', '\xff\xc0', 5, '3e803e80'],
    ['png', 'IHDR', 4, '00003e8000003e80'],
    ['webp', '\x9d\x01\x2a', 3, '803e803e'],
  ] as const)(
    'of 16,000 x 16,000 in a %s header is refused before decoding',
    async (format, marker, offset, sizeHex) => {
      const file = await createImageFile(format);
      file.write(sizeHex, file.indexOf(marker, 0, 'latin1') + offset, 'hex');
      const decoder = { decode: jest.fn() };

      await expect(openFile(file, decoder)).rejects.toMatchObject({ code: 'tooManyPixels' });
      expect(decoder.decode).not.toHaveBeenCalled();
    },
  );
});

describe('a refused share', () => {
  it.each([
    ['an empty file', 'empty', Buffer.alloc(0)],
    ['a file over the size limit', 'tooLarge', Buffer.alloc(MAX_FILE_BYTES + 1)],
    ['a GIF', 'unsupportedType', Buffer.from('GIF89a\x40\0\x40\0')],
    ['a HEIC image', 'unsupportedType', createIsoMediaHeader('heic')],
    ['an AVIF image', 'unsupportedType', createIsoMediaHeader('avif')],
    ['an SVG image', 'unsupportedType', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ['a PDF', 'unsupportedType', Buffer.from('%PDF-1.7\n')],
    ['an MP4 video', 'notAnImage', createIsoMediaHeader('mp42')],
    ['a QuickTime video', 'notAnImage', createIsoMediaHeader('qt  ')],
    ['a WebM video', 'notAnImage', Buffer.from('1a45dfa39f4286810142f78101', 'hex')],
    ['an AVI video', 'notAnImage', Buffer.from('RIFF\0\0\0\0AVI LIST')],
  ])('of %s is %s', async (_description, code, bytes) => {
    await expect(openFile(bytes)).rejects.toMatchObject({ name: 'ScanError', code });
  });

  it.each(IMAGE_FORMATS)('of a truncated %s is unreadable', async (format) => {
    const file = await createImageFile(format, 256, 256);

    await expect(openFile(file.subarray(0, file.length * 0.7))).rejects.toMatchObject({
      code: 'unreadable',
    });
  });

  it('of a truncated progressive JPEG is unreadable', async () => {
    const file = await createPattern(256, 256).jpeg({ progressive: true }).toBuffer();

    await expect(openFile(file.subarray(0, file.length * 0.7))).rejects.toMatchObject({
      code: 'unreadable',
    });
  });

  it('keeps the reason that the share intake gave', async () => {
    const result = openSharedImage({ kind: 'rejected', reason: 'notAnImage' }, sharpDecoder);

    await expect(result).rejects.toMatchObject({ code: 'notAnImage' });
  });
});
