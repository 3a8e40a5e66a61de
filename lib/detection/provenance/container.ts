import { createDataView, decodeLatin1 } from '@/lib/bytes';

export type ImageFormat = 'jpeg' | 'png' | 'webp';

/** A JPEG marker segment, or a PNG or RIFF chunk. `data` is a view of the file. */
export interface Segment {
  /** A chunk's four-character code, or a JPEG marker in hexadecimal, such as `e1`. */
  type: string;
  data: Uint8Array;
}

export interface Container {
  format: ImageFormat;
  /** In file order, without PNG's `IDAT`. The list ends at the first incomplete segment. */
  segments: Segment[];
}

/** Bounds the work on a crafted file. A 30 MB PNG in 8 KB chunks has 3,840. */
const MAX_STEP_COUNT = 16_384;
const SIGNATURE_BYTES: Record<ImageFormat, number> = { jpeg: 2, png: 8, webp: 12 };
const CHUNK_HEADER_BYTES = 8;
const PNG_CRC_BYTES = 4;
const PNG_IDAT = 0x49444154;
const JPEG_MARKER_PREFIX = 0xff;
const JPEG_HEADER_BYTES = 4;
const JPEG_START_OF_SCAN = 0xda;

/** False for a fill byte, a stuffed zero, TEM and RSTn. */
function hasJpegLength(marker: number): boolean {
  return marker > 0x01 && marker !== JPEG_MARKER_PREFIX && (marker < 0xd0 || marker > 0xd7);
}

function listJpegSegments(file: Uint8Array): Segment[] {
  const view = createDataView(file);
  const segments: Segment[] = [];
  let offset = SIGNATURE_BYTES.jpeg;
  for (let step = 0; step < MAX_STEP_COUNT && offset + JPEG_HEADER_BYTES <= file.length; step++) {
    const marker = file[offset + 1];
    // Decoders skip stray bytes between segments, and some cameras write them.
    if (file[offset] !== JPEG_MARKER_PREFIX || !hasJpegLength(marker)) {
      offset++;
      continue;
    }
    const end = offset + 2 + Math.max(2, view.getUint16(offset + 2));
    if (marker === JPEG_START_OF_SCAN || end > file.length) break;
    segments.push({
      type: marker.toString(16),
      data: file.subarray(offset + JPEG_HEADER_BYTES, end),
    });
    offset = end;
  }
  return segments;
}

function listChunks(file: Uint8Array, format: 'png' | 'webp'): Segment[] {
  const isPng = format === 'png';
  const view = createDataView(file);
  const segments: Segment[] = [];
  let offset = SIGNATURE_BYTES[format];
  for (let step = 0; step < MAX_STEP_COUNT && offset + CHUNK_HEADER_BYTES <= file.length; step++) {
    const typeOffset = isPng ? offset + 4 : offset;
    const dataLength = isPng ? view.getUint32(offset) : view.getUint32(offset + 4, true);
    const dataEnd = offset + CHUNK_HEADER_BYTES + dataLength;
    if (dataEnd > file.length) break;
    if (view.getUint32(typeOffset) !== PNG_IDAT) {
      const type = decodeLatin1(file, typeOffset, typeOffset + 4);
      if (type === 'IEND') break;
      segments.push({ type, data: file.subarray(offset + CHUNK_HEADER_BYTES, dataEnd) });
    }
    offset = dataEnd + (isPng ? PNG_CRC_BYTES : dataLength % 2);
  }
  return segments;
}

/** Follows the length fields only, so the cost does not depend on the amount of image data. */
export function readContainer(file: Uint8Array, format: ImageFormat): Container {
  return {
    format,
    segments: format === 'jpeg' ? listJpegSegments(file) : listChunks(file, format),
  };
}
