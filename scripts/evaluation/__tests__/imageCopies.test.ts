import path from 'node:path';

import sharp from 'sharp';

import {
  createLetterboxedCopy,
  createRecompressedCopy,
  createResizedCopy,
  createSocialCopy,
} from '../imageCopies';

// A PNG of 701 x 548 px.
const imagePath = path.join(__dirname, '../../../test/fixtures/classifier-parity/image.png');

test.each([
  ['social', createSocialCopy, { format: 'jpeg', width: 631, height: 493 }],
  ['resized', createResizedCopy, { format: 'png', width: 491, height: 384 }],
  ['recompressed', createRecompressedCopy, { format: 'jpeg', width: 701, height: 548 }],
  ['letterboxed', createLetterboxedCopy, { format: 'png', width: 701, height: 768 }],
])('the %s copy has the documented format and size', async (_, createCopy, expectedMetadata) => {
  const copy = await createCopy(imagePath);

  expect(await sharp(copy).metadata()).toMatchObject(expectedMetadata);
});
