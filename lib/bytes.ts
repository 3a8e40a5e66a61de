export function concatBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function decodeUtf8(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}

/** Keeps `String.fromCharCode` under the engine's limit on arguments. */
const LATIN1_CHUNK_BYTES = 8192;

/** Maps each byte to one character. Expo's TextDecoder supports only UTF-8. */
export function decodeLatin1(bytes: Uint8Array, start = 0, end = bytes.length): string {
  let text = '';
  for (let offset = start; offset < end; offset += LATIN1_CHUNK_BYTES) {
    const chunk = bytes.subarray(offset, Math.min(end, offset + LATIN1_CHUNK_BYTES));
    text += Reflect.apply(String.fromCharCode, null, chunk);
  }
  return text;
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
