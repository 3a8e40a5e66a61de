import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { load as loadTags } from 'exifreader';

import { concatBytes, decodeLatin1, encodeUtf8 } from '@/lib/bytes';

import type { Container, Segment } from './container';
import { readPngText } from './pngText';

type TagValues = Partial<Record<string, string>>;

/** Text values by tag name. They include prompts, so they must not be stored or logged. */
export interface TextTags {
  png: TagValues;
  exif: TagValues;
  xmp: TagValues;
}

const MAX_EXIF_BYTES = 256 * 1024;
/** The most that one JPEG segment holds. */
const MAX_XMP_BYTES = 64 * 1024;
const JPEG_APP1 = 'e1';
const EXIF_IDENTIFIER = 'Exif\0\0';
const XMP_IDENTIFIER = 'http://ns.adobe.com/xap/1.0/\0';
const PNG_XMP_KEYWORD = 'XML:com.adobe.xmp';
const EXIF_TAG_NAMES = ['UserComment', 'ImageDescription', 'Software', 'Make', 'Model'];
const USER_COMMENT_HEADER_BYTES = 8;
/** XML parsing is the slow step, and most packets of cameras and editors have none of these. */
const XMP_DECLARATION_TERMS = /DigitalSourceType|AISystemUsed|AIGC|Job ID/;
/** ExifReader recognises a standalone packet by this header, which is optional inside a file. */
const XMP_PACKET_HEADER = '<?xpacket begin=""?>';

function hasIdentifier({ data }: Segment, identifier: string): boolean {
  return decodeLatin1(data, 0, identifier.length) === identifier;
}

/** Finds a chunk of one of `chunkTypes`, or the APP1 segment with `identifier`, and strips that. */
function findBlock(segments: Segment[], chunkTypes: string[], identifier: string) {
  const segment = segments.find((candidate) =>
    candidate.type === JPEG_APP1
      ? hasIdentifier(candidate, identifier)
      : chunkTypes.includes(candidate.type),
  );
  return segment?.data.subarray(hasIdentifier(segment, identifier) ? identifier.length : 0);
}

function getDescriptions(tags: object = {}): TagValues {
  return Object.fromEntries(
    Object.entries(tags).flatMap(([name, tag]) =>
      typeof tag?.description === 'string' ? [[name, tag.description]] : [],
    ),
  );
}

/** Generators write UTF-16 of either byte order, and only ASCII is matched, so zeros are dropped. */
function decodeUserComment(tag: unknown): string {
  const value = (tag as { value?: unknown } | undefined)?.value;
  if (!Array.isArray(value)) return '';
  if (typeof value[0] === 'string') return value.join('');
  return decodeLatin1(Uint8Array.from(value), USER_COMMENT_HEADER_BYTES).replaceAll('\0', '');
}

function parseExif(block: Uint8Array): TagValues {
  const { exif } = loadTags(block.subarray(0, MAX_EXIF_BYTES), {
    expanded: true,
    includeTags: { exif: EXIF_TAG_NAMES },
  });
  return { ...getDescriptions(exif), UserComment: decodeUserComment(exif?.UserComment) };
}

function parseXmp(block: Uint8Array): TagValues {
  const text = block.length <= MAX_XMP_BYTES ? decodeLatin1(block) : '';
  if (!XMP_DECLARATION_TERMS.test(text)) return {};
  const rootElement = block.subarray(text.search(/<[a-z]/i), text.lastIndexOf('>') + 1);
  const { xmp } = loadTags(concatBytes([encodeUtf8(XMP_PACKET_HEADER), rootElement]), {
    expanded: true,
    domParser: new DOMParser({ onError: onErrorStopParsing }),
  });
  return getDescriptions(xmp);
}

/** A missing or broken block has no tags, and does not hide those of the other blocks. */
function parseBlock(block: Uint8Array | undefined, parse: typeof parseExif): TagValues {
  try {
    return block ? parse(block) : {};
  } catch {
    return {};
  }
}

export function readTextTags({ segments }: Container): TextTags {
  const pngText = readPngText(segments);
  const exifBlock = findBlock(segments, ['eXIf', 'EXIF'], EXIF_IDENTIFIER);
  const xmpBlock = pngText.get(PNG_XMP_KEYWORD) ?? findBlock(segments, ['XMP '], XMP_IDENTIFIER);
  return {
    png: Object.fromEntries([...pngText].map(([keyword, value]) => [keyword, decodeLatin1(value)])),
    exif: parseBlock(exifBlock, parseExif),
    xmp: parseBlock(xmpBlock, parseXmp),
  };
}
