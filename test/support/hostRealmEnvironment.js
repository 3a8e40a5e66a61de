const { TestEnvironment } = require('jest-environment-node');

const HOST_CONSTRUCTORS = { ArrayBuffer, Uint8Array, Float32Array, Int32Array, BigInt64Array };

/** Exposes the host's typed-array constructors: onnxruntime-node rejects another realm's. */
module.exports = class HostRealmEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    Object.assign(this.global, HOST_CONSTRUCTORS);
  }
};
