import type { ImageSource, Point, Rectangle, Size } from '../image';
import { readLuma } from '../region/lumaPlane';
import { clamp } from '../statistics';

const GRID_SIDE = 8;
const CELL_SIDE_PX = 6;
const POINT_COUNT = 6;

/**
 * Returns the centres of the most detailed parts of `region`, most detailed first. Quality is judged
 * there, since a clear sky or a blurred background says nothing about it.
 */
export async function findDetailPoints(image: ImageSource, region: Rectangle): Promise<Point[]> {
  const side = GRID_SIDE * CELL_SIDE_PX;
  const { data } = await readLuma(image, region, { width: side, height: side });
  const energies = new Int32Array(GRID_SIDE * GRID_SIDE);
  for (let y = 1; y < side - 1; y++) {
    const rowStart = Math.floor(y / CELL_SIDE_PX) * GRID_SIDE;
    for (let x = 1, index = y * side + 1; x < side - 1; x++, index++) {
      const neighborSum =
        data[index - 1] + data[index + 1] + data[index - side] + data[index + side];
      energies[rowStart + Math.floor(x / CELL_SIDE_PX)] += Math.abs(4 * data[index] - neighborSum);
    }
  }
  return Array.from(energies.keys())
    .sort((first, second) => energies[second] - energies[first] || first - second)
    .slice(0, POINT_COUNT)
    .map((cellIndex) => ({
      x: region.x + (((cellIndex % GRID_SIDE) + 0.5) * region.width) / GRID_SIDE,
      y: region.y + ((Math.floor(cellIndex / GRID_SIDE) + 0.5) * region.height) / GRID_SIDE,
    }));
}

/** Returns the rectangle of `size` inside `region` whose centre is closest to `centre`. */
export function centreWindow(region: Rectangle, centre: Point, { width, height }: Size): Rectangle {
  const clampOffset = (offset: number, maxOffset: number): number =>
    clamp(Math.round(offset), 0, maxOffset);
  return {
    x: region.x + clampOffset(centre.x - region.x - width / 2, region.width - width),
    y: region.y + clampOffset(centre.y - region.y - height / 2, region.height - height),
    width,
    height,
  };
}
