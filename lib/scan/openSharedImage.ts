import { filetypemime } from 'magic-bytes.js';

import { getShortSide, type ImageDecoder, type ImageSource } from '@/lib/detection/image';
import { readContainer, type ImageFormat } from '@/lib/detection/provenance/container';
import { readProvenance } from '@/lib/detection/provenance/readProvenance';

import { readHeaderSize } from './readHeaderSize';
import { ScanError } from './ScanError';
import type { Provenance } from './scanRecord';
import { MAX_FILE_BYTES, type SharedItem } from './ShareIntake';

const MAX_PIXEL_COUNT = 250_000_000;
const MIN_SIDE_PIXELS = 32;
const MAGIC_BYTE_COUNT = 64;
const IMAGE_FORMATS: ImageFormat[] = ['jpeg', 'png', 'webp'];

export interface SharedImage {
  /** The caller releases it. */
  image: ImageSource;
  provenance: Provenance;
}

function detectFormat(bytes: Uint8Array): ImageFormat {
  const mimeTypes = filetypemime(bytes.subarray(0, MAGIC_BYTE_COUNT));
  const format = IMAGE_FORMATS.find((candidate) => mimeTypes.includes(`image/${candidate}`));
  if (format) return format;

  // HEIC and AVIF also match the MP4 signature, and WebM is listed as audio.
  const isImage = mimeTypes.some((mimeType) => mimeType.startsWith('image/'));
  const isVideo = !isImage && mimeTypes.some((mimeType) => /^(video|audio)\//.test(mimeType));
  const message = `magic bytes indicate ${mimeTypes.join(', ') || 'no known type'}`;
  throw new ScanError(isVideo ? 'notAnImage' : 'unsupportedType', message);
}

/** Validates and decodes a shared file, and reads its provenance. Rejects with a ScanError. */
export async function openSharedImage(
  item: SharedItem,
  decoder: ImageDecoder,
): Promise<SharedImage> {
  if (item.kind === 'rejected') throw new ScanError(item.reason, `share rejected: ${item.reason}`);
  const { bytes } = item;
  if (bytes.length === 0) throw new ScanError('empty', 'file has 0 bytes');
  if (bytes.length > MAX_FILE_BYTES) {
    throw new ScanError('tooLarge', `file has ${bytes.length} bytes, over ${MAX_FILE_BYTES}`);
  }

  const container = readContainer(bytes, detectFormat(bytes));
  const size = readHeaderSize(container);
  if (!size) throw new ScanError('unreadable', `${container.format} header has no image size`);
  const description = `${size.width}x${size.height} ${container.format}`;
  if (size.width * size.height > MAX_PIXEL_COUNT) {
    throw new ScanError('tooManyPixels', `${description} has over ${MAX_PIXEL_COUNT} pixels`);
  }

  const provenance = readProvenance(container);
  if (getShortSide(size) < MIN_SIDE_PIXELS) {
    const message = `${description} has a side under ${MIN_SIDE_PIXELS} pixels`;
    throw new ScanError('tooSmall', message, { provenance });
  }
  const image = await decoder.decode(bytes).catch((cause: unknown) => {
    throw new ScanError('unreadable', `${description} failed to decode`, { cause });
  });
  return { image, provenance };
}
