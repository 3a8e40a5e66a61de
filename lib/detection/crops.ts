import { getShortSide, type Rectangle } from './image';

export const CROP_POSITIONS = [
  'topLeft',
  'topRight',
  'centre',
  'bottomLeft',
  'bottomRight',
] as const;
export type CropPosition = (typeof CROP_POSITIONS)[number];

export const CROP_COUNT = CROP_POSITIONS.length;
export const ALL_CROP_INDICES = CROP_POSITIONS.map((_, index) => index);

const CROP_FRACTION_OF_SHORT_SIDE = 0.6;

/** Returns the five square crops of `region`, in `CROP_POSITIONS` order. */
export function getCrops(region: Rectangle): Rectangle[] {
  const side = Math.round(getShortSide(region) * CROP_FRACTION_OF_SHORT_SIDE);
  const maxX = region.width - side;
  const maxY = region.height - side;
  const offsets = [
    [0, 0],
    [maxX, 0],
    [Math.floor(maxX / 2), Math.floor(maxY / 2)],
    [0, maxY],
    [maxX, maxY],
  ];
  return offsets.map(([x, y]) => ({ x: region.x + x, y: region.y + y, width: side, height: side }));
}
