import { createDataView } from '@/lib/bytes';
import type { Size } from '@/lib/detection/image';
import type { Container, ImageFormat } from '@/lib/detection/provenance/container';

const SIZE_SEGMENT_TYPES: Record<ImageFormat, RegExp> = {
  jpeg: /^c[0-35-79abd-f]$/, // SOF0 to SOF15; c4, c8 and cc are other markers
  png: /^IHDR$/,
  webp: /^VP8[ LX]$/,
};
/** The longest of the headers below, up to the end of its size fields. */
const SIZE_FIELDS_END = 10;
const UINT14_MASK = 0x3fff;
const UINT24_MASK = 0xffffff;

function readSizeFields(segmentType: string, view: DataView): Size {
  switch (segmentType) {
    case 'IHDR':
      return { width: view.getUint32(0), height: view.getUint32(4) };
    case 'VP8 ':
      return {
        width: view.getUint16(6, true) & UINT14_MASK,
        height: view.getUint16(8, true) & UINT14_MASK,
      };
    case 'VP8L':
      return {
        width: (view.getUint32(1, true) & UINT14_MASK) + 1,
        height: ((view.getUint32(1, true) >>> 14) & UINT14_MASK) + 1,
      };
    case 'VP8X':
      return {
        width: (view.getUint32(4, true) & UINT24_MASK) + 1,
        height: (view.getUint32(6, true) >>> 8) + 1,
      };
    default:
      return { width: view.getUint16(3), height: view.getUint16(1) };
  }
}

/** The size that the file claims, before EXIF orientation. Null when it is missing or zero. */
export function readHeaderSize({ format, segments }: Container): Size | null {
  const segment = segments.find(({ type }) => SIZE_SEGMENT_TYPES[format].test(type));
  if (!segment) return null;
  const zeroPaddedFields = new Uint8Array(SIZE_FIELDS_END);
  zeroPaddedFields.set(segment.data.subarray(0, SIZE_FIELDS_END));
  const size = readSizeFields(segment.type, createDataView(zeroPaddedFields));
  return size.width > 0 && size.height > 0 ? size : null;
}
