import sharp, { type Sharp } from 'sharp';

import { createPhoto } from '../support/createPhoto';
import type { PreviewPage } from './support/PreviewPage';
import { setUpPreview } from './support/setUpPreview';

const { openHome } = setUpPreview();

/** Shares `file`, and resolves to the size and the first pixel of the image that was scored. */
async function readScannedImage(preview: PreviewPage, file: Uint8Array) {
  await preview.selectStubEngine(0.5);
  await preview.shareFile(file);
  await preview.readVerdict();
  const thumbnail = preview.phone.locator('img[src^="blob:"]').first();
  const bytes = await thumbnail.evaluate((image: HTMLImageElement) =>
    fetch(image.src)
      .then((response) => response.arrayBuffer())
      .then((buffer) => Array.from(new Uint8Array(buffer))),
  );
  const { data, info } = await sharp(Buffer.from(bytes))
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, color: [...data.subarray(0, 3)] };
}

function createPlainImage(background: string): Sharp {
  return sharp({ create: { width: 400, height: 300, channels: 4, background } });
}

function matchColor(color: number[]): unknown[] {
  // A precision of -1 allows a difference under 5, which covers the thumbnail's JPEG rounding.
  return color.map((value) => expect.closeTo(value, -1));
}

test('applies the EXIF orientation', async () => {
  const file = await createPlainImage('teal').withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const image = await readScannedImage(await openHome(), file);

  expect(image).toMatchObject({ width: 300, height: 400 });
});

test('converts Display P3 to sRGB', async () => {
  const file = await createPlainImage('#20C040').withIccProfile('p3').png().toBuffer();

  const image = await readScannedImage(await openHome(), file);

  expect(image.color).toEqual(matchColor([0x20, 0xc0, 0x40]));
});

test('composites transparency on white', async () => {
  const file = await createPlainImage('#00000000').png().toBuffer();

  const image = await readScannedImage(await openHome(), file);

  expect(image.color).toEqual(matchColor([255, 255, 255]));
});

test.each(['jpeg', 'png', 'webp'] as const)('rejects a truncated %s file', async (format) => {
  const file = await sharp(await createPhoto())
    .toFormat(format)
    .toBuffer();
  const preview = await openHome();

  await preview.shareFile(file.subarray(0, Math.floor(file.length * 0.7)));

  await preview.getButton('Done').waitFor();
  expect(await preview.getText('Can’t read this image').count()).toBe(1);
});
