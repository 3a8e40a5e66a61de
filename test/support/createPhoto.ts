import sharp from 'sharp';

/** Encodes a sharp, square PNG with smooth shading and seeded grain. */
export async function createPhoto(sidePx = 320): Promise<Uint8Array> {
  let seed = 1;
  const data = Uint8Array.from({ length: sidePx * sidePx * 3 }, (_, index) => {
    const channel = index % 3;
    const x = Math.floor(index / 3) % sidePx;
    const y = Math.floor(index / 3 / sidePx);
    seed = (seed * 48271) % 2147483647;
    const shade = 45 * Math.sin(x / 23 + channel) + 45 * Math.cos(y / 17 + x / 41 - channel);
    return 128 + shade + (seed % 24) - 12;
  });
  const raw = { width: sidePx, height: sidePx, channels: 3 } as const;
  return new Uint8Array(await sharp(data, { raw }).png({ compressionLevel: 1 }).toBuffer());
}
