import crypto from 'node:crypto';

import type { Cipher } from '@/lib/storage/Cipher';

/** node:crypto, whose typings require a Buffer where the interface passes a Uint8Array. */
export const nodeCipher: Cipher = {
  randomUUID: crypto.randomUUID,
  randomBytes: crypto.randomBytes,
  generateKeyPairSync: crypto.generateKeyPairSync,
  diffieHellman: crypto.diffieHellman,
  hkdfSync: crypto.hkdfSync,
  createCipheriv: crypto.createCipheriv,
  createDecipheriv: crypto.createDecipheriv,
  createPublicKey: (input) => crypto.createPublicKey({ ...input, key: Buffer.from(input.key) }),
  createPrivateKey: (input) => crypto.createPrivateKey({ ...input, key: Buffer.from(input.key) }),
};
