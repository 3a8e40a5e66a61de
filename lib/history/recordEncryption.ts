import { concatBytes, encodeUtf8 } from '@/lib/bytes';
import { scanRecordSchema, type ScanRecord } from '@/lib/scan/scanRecord';

import type { Cipher, KeyObject } from '@/lib/storage/Cipher';
import { AES_KEY_BYTES, openEnvelope, sealEnvelope } from '@/lib/storage/envelope';
import type { HistoryEntry } from './HistoryController';
import type { RecordRow } from '@/lib/storage/HistoryStore';

/** An X25519 key pair in DER: `publicKey` is SPKI and `privateKey` is PKCS #8. */
export interface KeyPair {
  publicKey: Uint8Array;
  privateKey: Uint8Array;
}

const PUBLIC_KEY_BYTES = 44;
const SPKI = { format: 'der', type: 'spki' } as const;
const PKCS8 = { format: 'der', type: 'pkcs8' } as const;
const HKDF_INFO = 'askance history record';

export function generateKeyPair(cipher: Cipher): KeyPair {
  const { publicKey, privateKey } = cipher.generateKeyPairSync('x25519');
  return { publicKey: publicKey.export(SPKI), privateKey: privateKey.export(PKCS8) };
}

/** `salt` is the ephemeral public key followed by the history's public key. */
function deriveRecordKey(
  cipher: Cipher,
  privateKey: KeyObject,
  peerPublicKey: Uint8Array,
  salt: Uint8Array,
): Uint8Array {
  const publicKey = cipher.createPublicKey({ key: peerPublicKey, ...SPKI });
  const secret = cipher.diffieHellman({ privateKey, publicKey });
  const key = cipher.hkdfSync('sha256', secret, salt, encodeUtf8(HKDF_INFO), AES_KEY_BYTES);
  return new Uint8Array(key);
}

/** Needs no private key, so it works while locked. The payload is ephemeral key, then envelope. */
export function encryptRecord(
  cipher: Cipher,
  historyPublicKey: Uint8Array,
  record: ScanRecord,
): RecordRow {
  const { id, createdAt } = record;
  const ephemeral = cipher.generateKeyPairSync('x25519');
  const ephemeralPublicKey = ephemeral.publicKey.export(SPKI);
  const salt = concatBytes([ephemeralPublicKey, historyPublicKey]);
  const key = deriveRecordKey(cipher, ephemeral.privateKey, historyPublicKey, salt);
  const envelope = sealEnvelope(cipher, key, [id, createdAt], record);
  return { id, createdAt, payload: concatBytes([ephemeralPublicKey, envelope]) };
}

/** A row that fails authentication or validation becomes an entry whose `record` is null. */
export function decryptRows(cipher: Cipher, keyPair: KeyPair, rows: RecordRow[]): HistoryEntry[] {
  const privateKey = cipher.createPrivateKey({ key: keyPair.privateKey, ...PKCS8 });
  return rows.map(({ id, createdAt, payload }) => {
    try {
      const ephemeralPublicKey = payload.slice(0, PUBLIC_KEY_BYTES);
      const salt = concatBytes([ephemeralPublicKey, keyPair.publicKey]);
      const key = deriveRecordKey(cipher, privateKey, ephemeralPublicKey, salt);
      const value = openEnvelope(cipher, key, [id, createdAt], payload.slice(PUBLIC_KEY_BYTES));
      return { id, createdAt, record: scanRecordSchema.parse(value) };
    } catch {
      // The column may be what was damaged, and the screens need a valid date.
      return { id, createdAt: new Date(Date.parse(createdAt) || 0).toISOString(), record: null };
    }
  });
}
