import { crc32, deflateSync } from 'node:zlib';

import { encode as encodeCbor } from '@stablelib/cbor';
import sharp, { type Sharp } from 'sharp';

import type { ImageFormat } from '@/lib/detection/provenance/container';

export const IMAGE_FORMATS: ImageFormat[] = ['jpeg', 'png', 'webp'];
export const SOURCE_TYPE_URI = 'http://cv.iptc.org/newscodes/digitalsourcetype/';
const PNG_IHDR_END = 33;

/** An asymmetric colour pattern, so that any rotation or flip changes its pixels. */
export function createPattern(width = 64, height = 48): Sharp {
  const data = Buffer.alloc(width * height * 3);
  for (let index = 0; index < width * height; index++) {
    const [x, y] = [index % width, Math.floor(index / width)];
    data.set([(x * 255) / width, (y * 255) / height, (x * y) % 256], index * 3);
  }
  return sharp(data, { raw: { width, height, channels: 3 } });
}

export function createImageFile(format: ImageFormat, width?: number, height?: number) {
  return createPattern(width, height).toFormat(format).toBuffer();
}

function encodeUint(value: number, byteCount: number): Buffer {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}

function joinParts(...parts: (string | Uint8Array)[]): Buffer {
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

export function insertPngChunk(png: Buffer, type: string, data: Uint8Array, offset = PNG_IHDR_END) {
  const body = joinParts(type, data);
  const chunk = joinParts(encodeUint(data.length, 4), body, encodeUint(crc32(body), 4));
  return joinParts(png.subarray(0, offset), chunk, png.subarray(offset));
}

export function insertPngText(png: Buffer, keyword: string, text: string, offset?: number) {
  return insertPngChunk(png, 'tEXt', joinParts(keyword, '\0', text), offset);
}

export function insertCompressedPngText(png: Buffer, keyword: string, text: string | Buffer) {
  return insertPngChunk(png, 'zTXt', joinParts(keyword, '\0\0', deflateSync(text)));
}

export function insertJpegSegment(jpeg: Buffer, marker: number, data: Uint8Array): Buffer {
  const segment = joinParts(Uint8Array.of(0xff, marker), encodeUint(data.length + 2, 2), data);
  return joinParts(jpeg.subarray(0, 2), segment, jpeg.subarray(2));
}

function appendWebpChunk(webp: Buffer, type: string, data: Uint8Array): Buffer {
  const padding = Buffer.alloc(data.length % 2);
  const file = joinParts(webp, type, encodeUint(data.length, 4).reverse(), data, padding);
  file.writeUInt32LE(file.length - 8, 4);
  return file;
}

/** Embeds `data` as it is, valid or not, where `format` keeps that kind of metadata. */
export async function createFileWithMetadata(
  format: ImageFormat,
  kind: 'exif' | 'xmp' | 'c2pa',
  data: Uint8Array,
): Promise<Buffer> {
  const file = await createImageFile(format);
  if (format === 'webp') {
    // A colour profile makes the encoder write the extended format, which metadata requires.
    const extendedFile = await sharp(file).withIccProfile('srgb').webp().toBuffer();
    return appendWebpChunk(extendedFile, { exif: 'EXIF', xmp: 'XMP ', c2pa: 'C2PA' }[kind], data);
  }
  if (format === 'png') {
    if (kind !== 'xmp') return insertPngChunk(file, kind === 'exif' ? 'eXIf' : 'caBX', data);
    return insertPngChunk(file, 'iTXt', joinParts('XML:com.adobe.xmp\0\0\0\0\0', data));
  }
  if (kind !== 'c2pa') {
    const identifier = kind === 'exif' ? 'Exif\0\0' : 'http://ns.adobe.com/xap/1.0/\0';
    return insertJpegSegment(file, 0xe1, joinParts(identifier, data));
  }
  // Two packets, as a manifest over 64 KB needs. The second repeats the box header.
  const splitOffset = Math.ceil(data.length / 2);
  const packets = [
    joinParts('JP\0\x01\0\0\0\x02', data.subarray(0, 8), data.subarray(splitOffset)),
    joinParts('JP\0\x01\0\0\0\x01', data.subarray(0, splitOffset)),
  ];
  return packets.reduce((jpeg, packet) => insertJpegSegment(jpeg, 0xeb, packet), file);
}

/** A big-endian TIFF block whose only tag is a UserComment with the given character code. */
export function createUserCommentExif(characterCode: string, comment: Buffer): Buffer {
  const value = joinParts(characterCode.padEnd(8, '\0'), comment);
  const createIfd = (tag: number, type: number, count: number, offset: number) =>
    joinParts(
      ...[1, tag, type].map((field) => encodeUint(field, 2)),
      ...[count, offset, 0].map((field) => encodeUint(field, 4)),
    );
  const exifPointerIfd = createIfd(0x8769, 4, 1, 26);
  return joinParts(
    'MM\0*\0\0\0\x08',
    exifPointerIfd,
    createIfd(0x9286, 7, value.length, 44),
    value,
  );
}

export function createXmp(properties: Record<string, string>): Buffer {
  const elements = Object.entries(properties).map(([name, text]) => `<${name}>${text}</${name}>`);
  return Buffer.from(`<x:xmpmeta xmlns:x="adobe:ns:meta/">
    <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
      <rdf:Description rdf:about="" xmlns:Iptc4xmpExt="http://iptc.org/std/Iptc4xmpExt/2008-02-29/"
        xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/" xmlns:xmp="http://ns.adobe.com/xap/1.0/"
        xmlns:dc="http://purl.org/dc/elements/1.1/">${elements.join('')}</rdf:Description>
    </rdf:RDF></x:xmpmeta>`);
}

function createBox(type: string, ...content: (string | Uint8Array)[]): Buffer {
  const data = joinParts(...content);
  return joinParts(encodeUint(data.length + 8, 4), type, data);
}

function createSuperbox(label: string, ...children: Buffer[]): Buffer {
  return createBox('jumb', createBox('jumd', Buffer.alloc(16), '\x03', label, '\0'), ...children);
}

export interface ManifestFixture {
  claim: object;
  actions: object[];
}

/** An unsigned C2PA manifest store. The last manifest is the active one. */
export function createManifestStore(...manifests: ManifestFixture[]): Buffer {
  const createCborBox = (label: string, value: object) =>
    createSuperbox(label, createBox('cbor', encodeCbor(value)));
  return createSuperbox(
    'c2pa',
    ...manifests.map(({ claim, actions }, index) =>
      createSuperbox(
        `urn:c2pa:${index}`,
        createSuperbox('c2pa.assertions', createCborBox('c2pa.actions.v2', { actions })),
        createCborBox('c2pa.claim.v2', claim),
      ),
    ),
  );
}
