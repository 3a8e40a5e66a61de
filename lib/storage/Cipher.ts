export interface KeyObject {
  export(options: { format: 'der'; type: 'spki' | 'pkcs8' }): Uint8Array;
}

interface GcmStream {
  setAAD(associatedData: Uint8Array): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

/** The subset of Node's crypto API that react-native-quick-crypto also implements. */
export interface Cipher {
  randomUUID(): string;
  randomBytes(byteCount: number): Uint8Array;
  generateKeyPairSync(type: 'x25519'): { publicKey: KeyObject; privateKey: KeyObject };
  createPublicKey(input: { key: Uint8Array; format: 'der'; type: 'spki' }): KeyObject;
  createPrivateKey(input: { key: Uint8Array; format: 'der'; type: 'pkcs8' }): KeyObject;
  diffieHellman(keys: { privateKey: KeyObject; publicKey: KeyObject }): Uint8Array;
  /** Node returns an ArrayBuffer, and react-native-quick-crypto a Buffer. */
  hkdfSync(
    digest: 'sha256',
    keyMaterial: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    byteCount: number,
  ): ArrayBuffer | Uint8Array;
  createCipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array,
  ): GcmStream & { getAuthTag(): Uint8Array };
  /** The stream's `final` throws when the tag does not match. */
  createDecipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array,
  ): GcmStream & { setAuthTag(tag: Uint8Array): unknown };
}
