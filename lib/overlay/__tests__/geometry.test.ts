import * as fc from 'fast-check';

import {
  BUBBLE_DIAMETER_DP,
  clampPoint,
  getBubbleLayout,
  getRestPosition,
  getSnapFraction,
  isInDismissZone,
} from '../geometry';
import type { OverlayDisplay } from '../Overlay';

const PORTRAIT: OverlayDisplay = {
  width: 412,
  height: 915,
  insets: { top: 40, right: 0, bottom: 24, left: 0 },
};
const AT_REST = { x: 0, y: 0 };
const RADIUS = BUBBLE_DIAMETER_DP / 2;

const inset = fc.integer({ min: 0, max: 48 });
const side = fc.integer({ min: 320, max: 1400 });
const anyDisplay = fc.record({
  width: side,
  height: side,
  insets: fc.record({ top: inset, right: inset, bottom: inset, left: inset }),
});
const coordinate = fc.integer({ min: -20_000, max: 20_000 });
const anyPoint = fc.record({ x: coordinate, y: coordinate });

describe('getSnapFraction', () => {
  it.each([
    { x: 205, expectedEdge: 0 },
    { x: 207, expectedEdge: 1 },
  ])('snaps a bubble released at x = $x to the nearer edge', ({ x, expectedEdge }) => {
    expect(getSnapFraction({ x, y: 400 }, AT_REST, PORTRAIT).x).toBe(expectedEdge);
  });

  it('carries a fling to the farther edge', () => {
    expect(getSnapFraction({ x: 100, y: 400 }, { x: 1500, y: 0 }, PORTRAIT).x).toBe(1);
  });

  it('keeps the height of a bubble released without velocity', () => {
    const fraction = getSnapFraction({ x: 100, y: 400 }, AT_REST, PORTRAIT);

    expect(getRestPosition(fraction, PORTRAIT).y).toBeCloseTo(400);
  });

  it('moves the resting height in the direction of a vertical fling', () => {
    const fraction = getSnapFraction({ x: 100, y: 400 }, { x: 0, y: -1000 }, PORTRAIT);

    expect(getRestPosition(fraction, PORTRAIT).y).toBeCloseTo(250);
  });

  it('returns a valid fraction in a window too short for a resting range', () => {
    const fraction = getSnapFraction({ x: 10, y: 90 }, AT_REST, { ...PORTRAIT, height: 180 });

    expect(fraction).toEqual({ x: 0, y: 0 });
  });

  it('rests the whole bubble inside the safe area and above the dismiss zone', () => {
    fc.assert(
      fc.property(anyDisplay, anyPoint, anyPoint, (display, position, velocity) => {
        const layout = getBubbleLayout(getSnapFraction(position, velocity, display), display);

        const { x, y } = layout.position;
        expect(x - RADIUS).toBeGreaterThanOrEqual(display.insets.left);
        expect(x + RADIUS).toBeLessThanOrEqual(display.width - display.insets.right);
        expect(y - RADIUS).toBeGreaterThanOrEqual(display.insets.top);
        expect(isInDismissZone({ x, y: y + RADIUS }, layout)).toBe(false);
      }),
      { seed: 1 },
    );
  });
});

describe('getBubbleLayout', () => {
  it('keeps the whole dragged bubble inside the safe area', () => {
    fc.assert(
      fc.property(anyDisplay, anyPoint, (display, pointer) => {
        const { x, y } = clampPoint(pointer, getBubbleLayout(AT_REST, display).dragBounds);

        expect(x - RADIUS).toBeGreaterThanOrEqual(display.insets.left);
        expect(x + RADIUS).toBeLessThanOrEqual(display.width - display.insets.right);
        expect(y - RADIUS).toBeGreaterThanOrEqual(display.insets.top);
        expect(y + RADIUS).toBeLessThanOrEqual(display.height - display.insets.bottom);
      }),
      { seed: 1 },
    );
  });

  it('puts the dismiss target inside the zone and within the drag bounds', () => {
    fc.assert(
      fc.property(anyDisplay, (display) => {
        const layout = getBubbleLayout(AT_REST, display);

        expect(isInDismissZone(layout.dismissTarget, layout)).toBe(true);
        expect(clampPoint(layout.dismissTarget, layout.dragBounds)).toEqual(layout.dismissTarget);
      }),
      { seed: 1 },
    );
  });
});

describe('isInDismissZone', () => {
  it.each([
    { name: 'the bottom centre', pointer: { x: 206, y: 850 }, expected: true },
    { name: 'a bottom corner', pointer: { x: 405, y: 900 }, expected: true },
    { name: 'a point below the display', pointer: { x: 206, y: 990 }, expected: true },
    { name: 'the middle of the display', pointer: { x: 206, y: 450 }, expected: false },
  ])('returns $expected for $name', ({ pointer, expected }) => {
    expect(isInDismissZone(pointer, getBubbleLayout(AT_REST, PORTRAIT))).toBe(expected);
  });
});
