import { gcm } from '@noble/ciphers/aes';
import { x25519 } from '@noble/curves/ed25519';
import { hkdf } from '@noble/hashes/hkdf';
import { sha256 } from '@noble/hashes/sha2';
import { hexToBytes, randomBytes } from '@noble/hashes/utils';

import { concatBytes } from '@/lib/bytes';
import type { Cipher, KeyObject } from '@/lib/storage/Cipher';

/** An X25519 key in DER is a constant prefix followed by the raw key (RFC 8410). */
const SPKI_PREFIX = hexToBytes('302a300506032b656e032100');
const PKCS8_PREFIX = hexToBytes('302e020100300506032b656e04220420');
const RAW_KEY_BYTES = 32;
const TAG_BYTES = 16;

function createKeyObject(der: Uint8Array): KeyObject {
  return { export: () => der };
}

function getRawKey(key: KeyObject, type: 'spki' | 'pkcs8'): Uint8Array {
  return key.export({ format: 'der', type }).slice(-RAW_KEY_BYTES);
}

/** noble's GCM is not incremental, so the stream buffers its input until `final`. */
function createBufferingStream(
  transform: (input: Uint8Array, associatedData?: Uint8Array) => Uint8Array,
) {
  const chunks: Uint8Array[] = [];
  let associatedData: Uint8Array | undefined;
  return {
    setAAD: (data: Uint8Array) => (associatedData = data),
    update(data: Uint8Array) {
      chunks.push(data);
      return new Uint8Array();
    },
    final: () => transform(concatBytes(chunks), associatedData),
  };
}

/** Real cryptography for the browser, whose WebCrypto has no synchronous API. */
export const browserCipher: Cipher = {
  randomUUID: () => crypto.randomUUID(),
  randomBytes,
  generateKeyPairSync() {
    const { secretKey, publicKey } = x25519.keygen();
    return {
      publicKey: createKeyObject(concatBytes([SPKI_PREFIX, publicKey])),
      privateKey: createKeyObject(concatBytes([PKCS8_PREFIX, secretKey])),
    };
  },
  createPublicKey: ({ key }) => createKeyObject(key),
  createPrivateKey: ({ key }) => createKeyObject(key),
  diffieHellman: ({ privateKey, publicKey }) =>
    x25519.getSharedSecret(getRawKey(privateKey, 'pkcs8'), getRawKey(publicKey, 'spki')),
  hkdfSync: (_digest, keyMaterial, salt, info, byteCount) =>
    hkdf(sha256, keyMaterial, salt, info, byteCount),
  createCipheriv(_algorithm, key, nonce) {
    let tag: Uint8Array = new Uint8Array();
    const stream = createBufferingStream((plaintext, associatedData) => {
      const sealed = gcm(key, nonce, associatedData).encrypt(plaintext);
      tag = sealed.slice(-TAG_BYTES);
      return sealed.slice(0, -TAG_BYTES);
    });
    return { ...stream, getAuthTag: () => tag };
  },
  createDecipheriv(_algorithm, key, nonce) {
    let tag: Uint8Array = new Uint8Array();
    const stream = createBufferingStream((ciphertext, associatedData) =>
      gcm(key, nonce, associatedData).decrypt(concatBytes([ciphertext, tag])),
    );
    return { ...stream, setAuthTag: (value) => (tag = value) };
  },
};
