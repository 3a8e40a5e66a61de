import type { BitmapRef } from '@/modules/bitmap-pixels';

/** A stand-in for a native bitmap reference that counts its releases. */
export type FakeBitmap = BitmapRef & { release: jest.Mock };

export function createFakeBitmap(width: number, height: number): FakeBitmap {
  return { width, height, release: jest.fn() } as FakeBitmap;
}
