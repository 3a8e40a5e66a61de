import type { SharedRefType } from 'expo';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Point, Size {}

/** Opaque sRGB pixels as tightly packed RGBA bytes. `data` spans its whole ArrayBuffer. */
export interface Pixels extends Size {
  data: Uint8Array;
}

/** An in-memory image that expo-image can draw. */
export type DisplaySource = { uri: string } | SharedRefType<'image'>;

/**
 * An upright, opaque sRGB bitmap held in memory outside the JS heap. Regions have integer
 * coordinates inside the bitmap, and scaling follows `planResizeSteps`.
 */
export interface ImageSource extends Size {
  /** Copies `region`, scaled to `outputSize`, into a new ImageSource that the caller releases. */
  extractRegion(region: Rectangle, outputSize: Size): Promise<ImageSource>;
  /** Reads the pixels of `region`, scaled to `outputSize`. */
  readRegion(region: Rectangle, outputSize: Size): Promise<Pixels>;
  /** The returned source is valid until `release`. */
  getDisplaySource(): Promise<DisplaySource>;
  release(): void;
}

export interface ImageDecoder {
  /**
   * Decodes the first frame of a JPEG, PNG or WebP file: applies the EXIF orientation, converts to
   * sRGB and composites on white. Rejects when the file is truncated or corrupt.
   */
  decode(bytes: Uint8Array): Promise<ImageSource>;
}

export function getBounds({ width, height }: Size): Rectangle {
  return { x: 0, y: 0, width, height };
}

export function getShortSide({ width, height }: Size): number {
  return Math.min(width, height);
}

/** Scales `size` down, keeping its aspect ratio, until neither side exceeds `maxSide`. */
export function fitWithin({ width, height }: Size, maxSide: number): Size {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
