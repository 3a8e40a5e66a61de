import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { load as loadTags } from 'exifreader';
import { Unzlib } from 'fflate';

import { concatBytes, decodeLatin1 } from '@/lib/bytes';

import type { Container, ImageFormat, Segment } from './container';

/** Text values by tag name. They include prompts, so they must not be stored or logged. */
export interface TextTags {
  png: Partial<Record<string, string>>;
  exif: Partial<Record<string, string>>;
  xmp: Partial<Record<string, string>>;
}

/** The metadata that one file may have parsed, and separately inflated. */
const METADATA_BUDGET_BYTES = 512 * 1024;
const MAX_SEGMENT_COUNT = 64;
/** Deflate expands at most about 1,000 times, so one step overshoots the budget by about 1 MB. */
const INFLATE_STEP_BYTES = 1024;
const USER_COMMENT_HEADER_BYTES = 8;

const TEXT_SEGMENT_TYPES: Record<ImageFormat, string[]> = {
  jpeg: ['e1'],
  png: ['tEXt', 'zTXt', 'iTXt', 'eXIf'],
  webp: ['EXIF', 'XMP '],
};
const INCLUDED_TAGS = {
  png: true,
  xmp: true,
  exif: ['UserComment', 'ImageDescription', 'Software', 'Make', 'Model'],
};
/** XML parsing is the slow step, and a camera's or an editor's packet has none of these. */
const XMP_DECLARATION_TERMS = /DigitalSourceType|AISystemUsed|AIGC|Job ID/;
/** ExifReader stops 9 bytes before the end of a JPEG, where image data normally is. */
const END_PADDING = new Uint8Array(16);

function isIrrelevantXmp({ data }: Segment): boolean {
  const text = decodeLatin1(data);
  const isXmp = !text.startsWith('Exif\0') && text.includes('<rdf:RDF');
  return isXmp && !XMP_DECLARATION_TERMS.test(text);
}

function selectTextSegments({ format, segments }: Container): Segment[] {
  const selectedSegments: Segment[] = [];
  let remainingBytes = METADATA_BUDGET_BYTES;
  const candidates = segments.filter(({ type }) => TEXT_SEGMENT_TYPES[format].includes(type));
  for (const segment of candidates.slice(0, MAX_SEGMENT_COUNT)) {
    if (segment.bytes.length > remainingBytes) continue;
    remainingBytes -= segment.bytes.length;
    if (!isIrrelevantXmp(segment)) selectedSegments.push(segment);
  }
  return selectedSegments;
}

/** Hermes has no DecompressionStream. Stops soon after `maxOutputLength` bytes. */
function inflateBounded(input: Uint8Array, { maxOutputLength }: { maxOutputLength: number }) {
  const parts: Uint8Array[] = [];
  let outputLength = 0;
  const stream = new Unzlib((part) => {
    parts.push(part);
    outputLength += part.length;
  });
  for (let offset = 0; offset < input.length && outputLength < maxOutputLength;) {
    const end = offset + INFLATE_STEP_BYTES;
    stream.push(input.subarray(offset, end), end >= input.length);
    offset = end;
  }
  return concatBytes(parts);
}

function getDescriptions(tags: object = {}): Record<string, string> {
  return Object.fromEntries(
    Object.entries(tags).flatMap(([name, tag]) =>
      typeof tag?.description === 'string' ? [[name, tag.description]] : [],
    ),
  );
}

/** Generators write UTF-16 of either byte order, and only ASCII is matched, so zeros are dropped. */
function decodeUserComment(value: unknown): string {
  if (!Array.isArray(value)) return '';
  if (typeof value[0] === 'string') return value.join('');
  return decodeLatin1(Uint8Array.from(value), USER_COMMENT_HEADER_BYTES).replaceAll('\0', '');
}

/** Parses a copy of the file that holds only its text metadata, within the budget. */
export async function readTextTags(container: Container): Promise<TextTags> {
  const segments = selectTextSegments(container);
  if (segments.length === 0) return { png: {}, exif: {}, xmp: {} };

  const file = concatBytes([
    container.signature,
    ...segments.map(({ bytes }) => bytes),
    END_PADDING,
  ]);
  const { pngText, exif, xmp } = await loadTags(file, {
    async: true,
    expanded: true,
    includeTags: INCLUDED_TAGS,
    domParser: new DOMParser({ onError: onErrorStopParsing }),
    decompress: { deflate: inflateBounded, maxDecompressedSize: METADATA_BUDGET_BYTES },
  });
  return {
    png: getDescriptions(pngText),
    exif: { ...getDescriptions(exif), UserComment: decodeUserComment(exif?.UserComment?.value) },
    xmp: getDescriptions(xmp),
  };
}
