import * as fc from 'fast-check';

import { excludeRegions, getIntersection, mapRectangle } from '../rectangles';

const SCREEN = { x: 0, y: 0, width: 100, height: 200 };
const rectangleArbitrary = fc.record({
  x: fc.nat(50),
  y: fc.nat(50),
  width: fc.integer({ min: 1, max: 50 }),
  height: fc.integer({ min: 1, max: 50 }),
});

describe('excludeRegions', () => {
  it('keeps the largest part beside an exclusion', () => {
    const region = excludeRegions(SCREEN, [{ x: 20, y: 10, width: 60, height: 20 }]);

    expect(region).toEqual({ x: 0, y: 30, width: 100, height: 170 });
  });

  it('returns null when nothing remains', () => {
    expect(excludeRegions(SCREEN, [SCREEN])).toBeNull();
  });

  it('returns a part of the rectangle that overlaps no exclusion', () => {
    const property = fc.property(
      rectangleArbitrary,
      fc.array(rectangleArbitrary, { maxLength: 3 }),
      (rectangle, exclusions) => {
        const remainder = excludeRegions(rectangle, exclusions);
        fc.pre(remainder !== null);

        expect(getIntersection(remainder, rectangle)).toEqual(remainder);
        expect(exclusions.filter((exclusion) => getIntersection(remainder, exclusion))).toEqual([]);
      },
    );

    fc.assert(property, { seed: 1 });
  });
});

describe('mapRectangle', () => {
  it('scales and translates a rectangle', () => {
    const target = { x: 0, y: 70, width: 500, height: 1000 };

    const mapped = mapRectangle({ x: 10, y: 20, width: 30, height: 40 }, SCREEN, target);

    expect(mapped).toEqual({ x: 50, y: 170, width: 150, height: 200 });
  });
});
