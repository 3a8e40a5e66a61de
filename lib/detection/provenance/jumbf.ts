import { concatBytes, createDataView, decodeLatin1 } from '@/lib/bytes';

import type { Container } from './container';

/** A JUMBF superbox (ISO 19566-5). `content` is a view of the boxes after its description. */
export interface Superbox {
  label: string;
  content: Uint8Array;
}

interface Box {
  type: string;
  data: Uint8Array;
}

const BOX_HEADER_BYTES = 8;
/** A description box holds a 16-byte type and a flags byte, then the label. */
const LABEL_OFFSET = 17;
const MAX_LABEL_BYTES = 128;
const MAX_SIBLING_COUNT = 64;
const JPEG_APP11 = 'eb';
/** An APP11 packet starts with `JP`, a 2-byte box instance number and a 4-byte sequence number. */
const PACKET_HEADER_BYTES = 8;

function listBoxes(bytes: Uint8Array): Box[] {
  const view = createDataView(bytes);
  const boxes: Box[] = [];
  let offset = 0;
  while (boxes.length < MAX_SIBLING_COUNT && offset + BOX_HEADER_BYTES <= bytes.length) {
    // A length of 0 means that the box extends to the end.
    const end = offset + (view.getUint32(offset) || bytes.length - offset);
    if (end < offset + BOX_HEADER_BYTES) break;
    const type = decodeLatin1(bytes, offset + 4, offset + BOX_HEADER_BYTES);
    boxes.push({ type, data: bytes.subarray(offset + BOX_HEADER_BYTES, end) });
    offset = end;
  }
  return boxes;
}

export function listSuperboxes(bytes: Uint8Array): Superbox[] {
  return listBoxes(bytes)
    .filter(({ type, data }) => type === 'jumb' && decodeLatin1(data, 4, 8) === 'jumd')
    .map(({ data }) => {
      const descriptionEnd = createDataView(data).getUint32(0);
      const labelStart = BOX_HEADER_BYTES + LABEL_OFFSET;
      const [label] = decodeLatin1(data, labelStart, labelStart + MAX_LABEL_BYTES).split('\0', 1);
      return { label, content: data.subarray(descriptionEnd) };
    });
}

export function findCborData({ content }: Superbox): Uint8Array | undefined {
  return listBoxes(content).find(({ type }) => type === 'cbor')?.data;
}

/** Joins the APP11 packets of each box. Every packet after the first repeats the box header. */
function joinJpegPackets({ segments }: Container): Uint8Array[] {
  const partsByInstance = new Map<number, Uint8Array[]>();
  for (const { type, data } of segments) {
    const isPacket = type === JPEG_APP11 && data.length > PACKET_HEADER_BYTES;
    if (!isPacket || decodeLatin1(data, 0, 2) !== 'JP') continue;
    const instance = createDataView(data).getUint16(2);
    const parts = partsByInstance.get(instance);
    if (parts) parts.push(data.subarray(PACKET_HEADER_BYTES + BOX_HEADER_BYTES));
    else partsByInstance.set(instance, [data.subarray(PACKET_HEADER_BYTES)]);
  }
  return [...partsByInstance.values()].slice(0, MAX_SIBLING_COUNT).map(concatBytes);
}

/** The top-level superboxes of a file. */
export function listEmbeddedSuperboxes(container: Container): Superbox[] {
  if (container.format === 'jpeg') return joinJpegPackets(container).flatMap(listSuperboxes);
  const chunk = container.segments.find(({ type }) => type === 'caBX' || type === 'C2PA');
  return chunk ? listSuperboxes(chunk.data) : [];
}
