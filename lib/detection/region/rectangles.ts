import type { Rectangle, Size } from '../image';

export type Axis = 'x' | 'y';

/** A half-open interval along one axis. */
export interface Span {
  start: number;
  end: number;
}

/** One side of a rectangle. `outward` is the step along `axis` that leaves the rectangle. */
export interface Side {
  axis: Axis;
  outward: -1 | 1;
}

export const AXES: Axis[] = ['y', 'x'];
export const SIDES: Side[] = AXES.flatMap((axis): Side[] => [
  { axis, outward: -1 },
  { axis, outward: 1 },
]);

export function getCrossAxis(axis: Axis): Axis {
  return axis === 'x' ? 'y' : 'x';
}

export function getSpan({ x, y, width, height }: Rectangle, axis: Axis): Span {
  return axis === 'x' ? { start: x, end: x + width } : { start: y, end: y + height };
}

export function replaceSpan(rectangle: Rectangle, axis: Axis, { start, end }: Span): Rectangle {
  return axis === 'x'
    ? { ...rectangle, x: start, width: end - start }
    : { ...rectangle, y: start, height: end - start };
}

/** Returns the position of the outermost row or column of `rectangle` on `side`. */
export function getEdge(rectangle: Rectangle, { axis, outward }: Side): number {
  const { start, end } = getSpan(rectangle, axis);
  return outward < 0 ? start : end - 1;
}

export function replaceEdge(rectangle: Rectangle, side: Side, position: number): Rectangle {
  const span = getSpan(rectangle, side.axis);
  const change = side.outward < 0 ? { start: position } : { end: position + 1 };
  return replaceSpan(rectangle, side.axis, { ...span, ...change });
}

export function getArea({ width, height }: Size): number {
  return width * height;
}

export function hasSameSize(first: Size, second: Size): boolean {
  return first.width === second.width && first.height === second.height;
}

/** A negative `margin` shrinks the rectangle. */
export function expandRectangle({ x, y, width, height }: Rectangle, margin: number): Rectangle {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function getIntersection(first: Rectangle, second: Rectangle): Rectangle | null {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

export function getIntersectionOverUnion(first: Rectangle, second: Rectangle): number {
  const intersection = getIntersection(first, second);
  const sharedArea = intersection ? getArea(intersection) : 0;
  return sharedArea / (getArea(first) + getArea(second) - sharedArea);
}

/** Maps `rectangle` from the coordinates of `source` to those of `target`, rounding its edges. */
export function mapRectangle(
  rectangle: Rectangle,
  source: Rectangle,
  target: Rectangle,
): Rectangle {
  return AXES.reduce((mapped, axis) => {
    const { start, end } = getSpan(rectangle, axis);
    const from = getSpan(source, axis);
    const to = getSpan(target, axis);
    const scale = (to.end - to.start) / (from.end - from.start);
    const mapPosition = (position: number): number =>
      to.start + Math.round((position - from.start) * scale);
    return replaceSpan(mapped, axis, { start: mapPosition(start), end: mapPosition(end) });
  }, rectangle);
}

/** Returns the item with the highest score, the first of them on a tie. */
export function findBest<Item>(items: Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Cuts each of `exclusions` off `rectangle`, keeping the largest rectangle that remains. */
export function excludeRegions(rectangle: Rectangle, exclusions: Rectangle[]): Rectangle | null {
  let remainder = rectangle;
  for (const exclusion of exclusions) {
    if (!getIntersection(remainder, exclusion)) continue;
    const parts = SIDES.map(({ axis, outward }) => {
      const edge = getEdge(exclusion, { axis, outward }) + outward;
      return replaceEdge(remainder, { axis, outward: outward < 0 ? 1 : -1 }, edge);
    });
    const largestPart = findBest(parts, getArea);
    if (!largestPart || getArea(largestPart) <= 0) return null;
    remainder = largestPart;
  }
  return remainder;
}
