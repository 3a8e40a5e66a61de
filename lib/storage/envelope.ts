import { concatBytes, decodeUtf8, encodeUtf8 } from '@/lib/bytes';

import type { Cipher } from './Cipher';

const STORAGE_FORMAT = 1;
export const AES_KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function encodeAssociatedData(context: string[]): Uint8Array {
  return encodeUtf8(JSON.stringify([STORAGE_FORMAT, ...context]));
}

/**
 * Encrypts `value` as JSON with AES-256-GCM. The layout is format (1 byte), nonce, ciphertext, tag.
 * `context` is authenticated and not stored, which binds the envelope to its row.
 */
export function sealEnvelope(
  cipher: Cipher,
  key: Uint8Array,
  context: string[],
  value: unknown,
): Uint8Array {
  const nonce = cipher.randomBytes(NONCE_BYTES);
  const stream = cipher.createCipheriv('aes-256-gcm', key, nonce);
  stream.setAAD(encodeAssociatedData(context));
  const ciphertext = [stream.update(encodeUtf8(JSON.stringify(value))), stream.final()];
  return concatBytes([Uint8Array.of(STORAGE_FORMAT), nonce, ...ciphertext, stream.getAuthTag()]);
}

/** Throws unless `envelope` was sealed with `key` and `context` and is unmodified. */
export function openEnvelope(
  cipher: Cipher,
  key: Uint8Array,
  context: string[],
  envelope: Uint8Array,
): unknown {
  const ciphertextOffset = 1 + NONCE_BYTES;
  const tagOffset = envelope.length - TAG_BYTES;
  if (envelope[0] !== STORAGE_FORMAT || tagOffset < ciphertextOffset) {
    throw new Error(`invalid envelope: format ${envelope[0]}, ${envelope.length} bytes`);
  }
  const stream = cipher.createDecipheriv('aes-256-gcm', key, envelope.slice(1, ciphertextOffset));
  stream.setAAD(encodeAssociatedData(context));
  stream.setAuthTag(envelope.slice(tagOffset));
  const plaintext = [stream.update(envelope.slice(ciphertextOffset, tagOffset)), stream.final()];
  return JSON.parse(decodeUtf8(concatBytes(plaintext)));
}
