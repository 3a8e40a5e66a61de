import {
  createFileWithMetadata,
  createImageFile,
  createManifestStore,
  createPattern,
  createUserCommentExif,
  createXmp,
  IMAGE_FORMATS,
  insertCompressedPngText,
  insertPngText,
  SOURCE_TYPE_URI,
  type ManifestFixture,
} from '@/test/support/imageFiles';

import { readContainer, type ImageFormat } from '../container';
import { MAX_GENERATOR_LENGTH, readProvenance } from '../readProvenance';

const NO_DECLARATION = { declaresAi: false, generator: null };
const AI_SOURCE_TYPE = `${SOURCE_TYPE_URI}trainedAlgorithmicMedia`;
const PARAMETERS = 'a duck\nNegative prompt: blur\nSteps: 15, Sampler: Euler a, CFG scale: 5';
const COMFYUI_GRAPH = '{"3": {"inputs": {"seed": 1}, "class_type": "KSampler"}}';
const MIDJOURNEY_DESCRIPTION = 'a market --v 7 Job ID: 0a1b2c3d-0000-4000-8000-0123456789ab';
const AI_MANIFEST: ManifestFixture = {
  claim: { claim_generator_info: { name: 'ChatGPT' } },
  actions: [{ digitalSourceType: AI_SOURCE_TYPE, softwareAgent: { name: 'GPT-4o' } }],
};

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

function readFile(file: Uint8Array, format: ImageFormat = 'png') {
  return readProvenance(readContainer(file, format));
}

async function readPngText(keyword: string, text: string) {
  return readFile(insertPngText(await createImageFile('png'), keyword, text));
}

async function readXmp(properties: Record<string, string>, format: ImageFormat = 'jpeg') {
  return readFile(await createFileWithMetadata(format, 'xmp', createXmp(properties)), format);
}

async function readManifests(manifests: ManifestFixture[], format: ImageFormat = 'png') {
  const store = createManifestStore(...manifests);
  return readFile(await createFileWithMetadata(format, 'c2pa', store), format);
}

describe.each(IMAGE_FORMATS)('a %s file', (format) => {
  it('declares nothing without metadata', async () => {
    expect(readFile(await createImageFile(format), format)).toEqual(NO_DECLARATION);
  });

  it('declares AI through a C2PA action', async () => {
    const provenance = await readManifests([AI_MANIFEST], format);

    expect(provenance).toEqual({ declaresAi: true, generator: 'GPT-4o (ChatGPT)' });
  });

  it('declares AI through the IPTC digital source type', async () => {
    const provenance = await readXmp(
      {
        'Iptc4xmpExt:DigitalSourceType': AI_SOURCE_TYPE,
        'photoshop:Credit': 'Made with Google AI',
      },
      format,
    );

    expect(provenance).toEqual({ declaresAi: true, generator: 'Google AI' });
  });

  it.each([
    ['UNICODE', Buffer.from(PARAMETERS, 'utf16le').swap16()],
    ['UNICODE', Buffer.from(PARAMETERS, 'utf16le')],
    ['ASCII', Buffer.from(PARAMETERS)],
  ])('declares AUTOMATIC1111 through a %s UserComment (%#)', async (characterCode, comment) => {
    const exif = createUserCommentExif(characterCode, comment);

    const provenance = readFile(await createFileWithMetadata(format, 'exif', exif), format);

    expect(provenance).toEqual({ declaresAi: true, generator: 'AUTOMATIC1111' });
  });
});

describe('generator metadata', () => {
  it.each([
    ['AUTOMATIC1111', 'parameters', PARAMETERS],
    ['ComfyUI', 'prompt', COMFYUI_GRAPH],
    ['ComfyUI', 'workflow', '{"last_node_id": 9, "nodes": []}'],
    ['InvokeAI', 'invokeai_metadata', '{"positive_prompt": "a duck"}'],
    ['InvokeAI', 'sd-metadata', '{"model": "stable diffusion"}'],
    ['Fooocus', 'parameters', `${PARAMETERS}, Version: Fooocus v2.5.5`],
    ['Fooocus', 'parameters', '{"prompt": "a duck", "version": "Fooocus v2.5.5"}'],
    ['NovelAI', 'Software', 'NovelAI'],
    ['Midjourney', 'Description', MIDJOURNEY_DESCRIPTION],
    [null, 'AIGC', '{"Label":"1","ContentProducer":"001"}'],
  ])('names %s for the PNG key %s', async (generator, keyword, text) => {
    expect(await readPngText(keyword, text)).toEqual({ declaresAi: true, generator });
  });

  it('reads compressed text', async () => {
    const png = insertCompressedPngText(await createImageFile('png'), 'parameters', PARAMETERS);

    expect(readFile(png).generator).toBe('AUTOMATIC1111');
  });

  it('reads text that follows the image data', async () => {
    const png = await createImageFile('png');
    const iendOffset = png.length - 12;

    const provenance = readFile(insertPngText(png, 'parameters', PARAMETERS, iendOffset));

    expect(provenance.generator).toBe('AUTOMATIC1111');
  });

  it('reads the graph that ComfyUI writes to the EXIF of a WebP', async () => {
    const exif = { IFD0: { Model: `prompt:${COMFYUI_GRAPH}` } };
    const webp = await createPattern().withExif(exif).webp().toBuffer();

    expect(readFile(webp, 'webp').generator).toBe('ComfyUI');
  });

  it('reads a Midjourney description from XMP', async () => {
    const description = `<rdf:Alt><rdf:li xml:lang="x-default">${MIDJOURNEY_DESCRIPTION}</rdf:li></rdf:Alt>`;

    expect((await readXmp({ 'dc:description': description })).generator).toBe('Midjourney');
  });

  it.each([
    ['Description', 'The founder of Midjourney at a ComfyUI and NovelAI meetup'],
    ['Description', 'Harbour at dawn. Job ID: 20260114'],
    ['Comment', `Not ${AI_SOURCE_TYPE}, and not Fooocus or AUTOMATIC1111`],
    ['parameters', 'Steps: 12, exposure 1/250'],
    ['prompt', 'Photograph your breakfast'],
    ['Software', 'Adobe ImageReady'],
  ])('finds no declaration in the PNG text %s: %s', async (keyword, text) => {
    expect(await readPngText(keyword, text)).toEqual(NO_DECLARATION);
  });
});

describe('digital source types', () => {
  it.each([
    ['compositeWithTrainedAlgorithmicMedia', true],
    ['compositeSynthetic', true],
    ['digitalCapture', false],
    ['computationalCapture', false],
    ['algorithmicallyEnhanced', false],
    ['algorithmicMedia', false],
    ['humanEdits', false],
  ])('%s gives declaresAi %s in IPTC and in C2PA', async (term, declaresAi) => {
    const digitalSourceType = SOURCE_TYPE_URI + term;
    const expected = { declaresAi, generator: null };

    expect(await readXmp({ 'Iptc4xmpExt:DigitalSourceType': digitalSourceType })).toEqual(expected);
    expect(await readManifests([{ claim: {}, actions: [{ digitalSourceType }] }])).toEqual(
      expected,
    );
  });

  it.each(IMAGE_FORMATS)('are read from the XMP that libvips writes to a %s', async (format) => {
    const xmp = createXmp({ 'Iptc4xmpExt:DigitalSourceType': AI_SOURCE_TYPE }).toString();

    const file = await createPattern().withXmp(xmp).toFormat(format).toBuffer();

    expect(readFile(file, format).declaresAi).toBe(true);
  });

  it('are read from compressed XMP', async () => {
    const xmp = createXmp({ 'Iptc4xmpExt:DigitalSourceType': AI_SOURCE_TYPE });

    const png = insertCompressedPngText(await createImageFile('png'), 'XML:com.adobe.xmp', xmp);

    expect(readFile(png).declaresAi).toBe(true);
  });

  it('ignores a source type that only an XMP caption mentions', async () => {
    const provenance = await readXmp({ 'dc:description': `DigitalSourceType ${AI_SOURCE_TYPE}` });

    expect(provenance).toEqual(NO_DECLARATION);
  });
});

describe('C2PA', () => {
  const editorManifest: ManifestFixture = {
    claim: { claim_generator: 'Adobe_Photoshop/25.0 c2pa-rs/0.25' },
    actions: [{ action: 'c2pa.color_adjustments', description: `Not ${AI_SOURCE_TYPE}` }],
  };

  it("does not take an editor's manifest for AI", async () => {
    expect(await readManifests([editorManifest])).toEqual(NO_DECLARATION);
  });

  it('names the generator, not the editor, of an edited AI image', async () => {
    expect((await readManifests([AI_MANIFEST, editorManifest])).generator).toBe('GPT-4o (ChatGPT)');
  });

  it('reads the vendor parameter and the user agent of an early manifest', async () => {
    const parameters = { 'com.adobe.digitalSourceType': AI_SOURCE_TYPE };

    const provenance = await readManifests([{ ...editorManifest, actions: [{ parameters }] }]);

    expect(provenance).toEqual({ declaresAi: true, generator: 'Adobe Photoshop' });
  });

  it('reads the fixed description of an early manifest', async () => {
    const actions = [{ description: 'Generated with AI', softwareAgent: 'DALL-E' }];

    const provenance = await readManifests([{ claim: {}, actions }]);

    expect(provenance).toEqual({ declaresAi: true, generator: 'DALL-E' });
  });

  it('is read when the other metadata is broken', async () => {
    const png = await createFileWithMetadata('png', 'c2pa', createManifestStore(AI_MANIFEST));
    const brokenXmp = '<rdf:RDF><DigitalSourceType <';

    const provenance = readFile(insertPngText(png, 'XML:com.adobe.xmp', brokenXmp));

    expect(provenance.declaresAi).toBe(true);
  });
});

describe('untrusted text', () => {
  async function readGenerator(softwareAgent: string) {
    const actions = [{ digitalSourceType: AI_SOURCE_TYPE, softwareAgent }];
    return (await readManifests([{ claim: {}, actions }])).generator;
  }

  it('loses its control and bidirectional characters', async () => {
    expect(await readGenerator('\u202eTool\0\n\x1b 2\u2066')).toBe('Tool 2');
  });

  it('is truncated', async () => {
    expect(await readGenerator('x'.repeat(5000))).toBe(`${'x'.repeat(MAX_GENERATOR_LENGTH - 1)}…`);
  });

  it('is not inflated beyond the budget, while other text is read', async () => {
    const oversizedGraph = COMFYUI_GRAPH.padStart(20_000_000);
    const png = insertPngText(await createImageFile('png'), 'parameters', PARAMETERS);

    const provenance = readFile(insertCompressedPngText(png, 'prompt', oversizedGraph));

    expect(provenance.generator).toBe('AUTOMATIC1111');
  });

  it('is not read beyond the budget, while other text is read', async () => {
    const png = insertPngText(await createImageFile('png'), 'parameters', PARAMETERS);

    const provenance = readFile(insertPngText(png, 'prompt', COMFYUI_GRAPH.padStart(1_000_000)));

    expect(provenance.generator).toBe('AUTOMATIC1111');
  });
});
