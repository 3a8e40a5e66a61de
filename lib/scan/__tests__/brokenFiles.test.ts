import * as fc from 'fast-check';

import { createStubEngine } from '@/dev/fakes/stubEngine';
import { sharpDecoder } from '@/scripts/node/sharpImage';
import {
  createFileWithMetadata,
  createImageFile,
  createManifestStore,
  createPattern,
  createUserCommentExif,
  createXmp,
  IMAGE_FORMATS,
  insertJpegSegment,
  insertPngChunk,
  insertPngText,
  SOURCE_TYPE_URI,
} from '@/test/support/imageFiles';

import { ScanController } from '../ScanController';

const PROPERTY_OPTIONS = { seed: 20_260_101, numRuns: 60 };
const FILE_ERROR_CODES = [
  'empty',
  'unsupportedType',
  'notAnImage',
  'tooManyPixels',
  'tooSmall',
  'unreadable',
];
const digitalSourceType = `${SOURCE_TYPE_URI}trainedAlgorithmicMedia`;
const METADATA = {
  exif: createUserCommentExif('ASCII', Buffer.from('a duck\nSteps: 15, Sampler: Euler')),
  xmp: createXmp({ 'Iptc4xmpExt:DigitalSourceType': digitalSourceType }),
  c2pa: createManifestStore({
    claim: { claim_generator: 'Tool/1' },
    actions: [{ digitalSourceType }],
  }),
};

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

/** Resolves to the verdict, or to the code of the message that the user sees. */
async function scanFile(bytes: Uint8Array): Promise<string | undefined> {
  const controller = new ScanController({
    engine: createStubEngine(0.5),
    imageDecoder: sharpDecoder,
    screenCapture: { requestSession: jest.fn() },
    createId: () => 'id',
    getDepth: () => 'STANDARD',
    saveRecord: async () => true,
  });
  const outcome = await controller.scanImage({ kind: 'file', bytes });
  if (outcome?.status === 'completed') return outcome.record.verdict;
  return outcome?.status === 'failed' ? outcome.errorCode : outcome?.status;
}

function arbitraryTruncation(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  return fc.nat(bytes.length - 1).map((length) => bytes.subarray(0, length));
}

function arbitraryMutation(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const edit = fc.tuple(fc.nat(bytes.length - 1), fc.nat(255));
  return fc.array(edit, { minLength: 1, maxLength: 8 }).map((edits) => {
    const mutatedBytes = Uint8Array.from(bytes);
    for (const [offset, value] of edits) mutatedBytes[offset] = value;
    return mutatedBytes;
  });
}

describe.each(IMAGE_FORMATS)('a %s file', (format) => {
  it.each([
    ['truncated', arbitraryTruncation],
    ['mutated', arbitraryMutation],
  ])('that is %s ends in a verdict or a file message', async (_description, createArbitrary) => {
    const file = await createFileWithMetadata(format, 'c2pa', METADATA.c2pa);

    await fc.assert(
      fc.asyncProperty(createArbitrary(file), async (bytes) => {
        expect(['UNCLEAR', ...FILE_ERROR_CODES]).toContain(await scanFile(bytes));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each(['exif', 'xmp', 'c2pa'] as const)('with broken %s gets a verdict', async (kind) => {
    const brokenMetadata = fc.oneof(
      arbitraryTruncation(METADATA[kind]),
      arbitraryMutation(METADATA[kind]),
      fc.uint8Array({ maxLength: 300 }),
    );

    await fc.assert(
      fc.asyncProperty(brokenMetadata, async (data) => {
        expect(await scanFile(await createFileWithMetadata(format, kind, data))).toBe('UNCLEAR');
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it.each(['tEXt', 'zTXt', 'iTXt', 'iCCP'])(
  'a PNG with a random %s chunk gets a verdict',
  async (type) => {
    const png = await createImageFile('png');

    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 200 }), async (bytes) => {
        const data = Buffer.concat([Buffer.from('prompt\0\0'), bytes]);
        expect(await scanFile(insertPngChunk(png, type, data))).toBe('UNCLEAR');
      }),
      { ...PROPERTY_OPTIONS, numRuns: 15 },
    );
  },
);

it('a PNG whose text chunk has a wrong checksum gets a verdict', async () => {
  const png = insertPngText(await createImageFile('png'), 'Comment', 'original');
  png.write('modified', png.indexOf('original'));

  expect(await scanFile(png)).toBe('UNCLEAR');
});

it('a PNG with 10 MB of text gets a verdict', async () => {
  const png = insertPngText(await createImageFile('png'), 'workflow', 'x'.repeat(10_000_000));

  expect(await scanFile(png)).toBe('UNCLEAR');
});

it('a JPEG with a broken colour profile gets a verdict', async () => {
  const profile = Buffer.from('ICC_PROFILE\0\x01\x01'.padEnd(300, 'x'));

  expect(await scanFile(insertJpegSegment(await createImageFile('jpeg'), 0xe2, profile))).toBe(
    'UNCLEAR',
  );
});

it.each([
  ['panorama', 8000, 400],
  ['long screenshot', 400, 8000],
])('a %s gets a verdict', async (_description, width, height) => {
  const file = await createPattern().resize(width, height, { fit: 'fill' }).jpeg().toBuffer();

  expect(await scanFile(file)).toBe('UNCLEAR');
});
