/** Converts RGBA bytes with the Rec. 601 weights that JPEG uses, in 8-bit fixed point. */
export function computeLuma(rgba: Uint8Array): Uint8Array {
  const pixelCount = rgba.length / 4;
  // One little-endian word per pixel: without a JIT, an array read costs more than a shift.
  const words = new Int32Array(rgba.buffer, rgba.byteOffset, pixelCount);
  const luma = new Uint8Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    const word = words[index];
    luma[index] =
      ((word & 255) * 77 + ((word >> 8) & 255) * 150 + ((word >> 16) & 255) * 29 + 128) >> 8;
  }
  return luma;
}
