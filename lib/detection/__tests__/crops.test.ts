import * as fc from 'fast-check';

import { getCrops } from '../crops';
import { getAnalysisSize, getTileOffsets, TILE_SIDE } from '../cropViews';
import { planResizeSteps } from '../resizePlan';

test('getCrops returns the corners and the centre at 60% of the short side', () => {
  const crops = getCrops({ x: 10, y: 20, width: 1000, height: 500 });

  expect(crops).toEqual(
    [
      [10, 20],
      [710, 20],
      [360, 120],
      [10, 220],
      [710, 220],
    ].map(([x, y]) => ({ x, y, width: 300, height: 300 })),
  );
});

describe('getTileOffsets', () => {
  test('aligns the tiles to the 16 px grid of the picture', () => {
    expect(getTileOffsets(205, 614).map((offset) => (205 + offset) % 16)).toEqual([0, 0, 0]);
  });

  test('keeps every tile inside the crop', () => {
    const property = fc.property(
      fc.nat(2000),
      fc.integer({ min: TILE_SIDE, max: 1000 }),
      (origin, side) =>
        getTileOffsets(origin, side).every((offset) => offset >= 0 && offset + TILE_SIDE <= side),
    );

    expect(fc.check(property, { seed: 1, numRuns: 2000 }).counterexample).toBeNull();
  });
});

describe('getAnalysisSize', () => {
  test('keeps an image whose short side is 1536 px', () => {
    expect(getAnalysisSize({ width: 9000, height: 1536 })).toEqual({ width: 9000, height: 1536 });
  });

  test('halves a 50-megapixel image twice', () => {
    expect(getAnalysisSize({ width: 8192, height: 6144 })).toEqual({ width: 2048, height: 1536 });
  });
});

describe('planResizeSteps', () => {
  const createSquare = (side: number) => ({ width: side, height: side });

  test('reduces by at most half per step', () => {
    expect(planResizeSteps(createSquare(900), createSquare(160))).toEqual(
      [450, 225, 160].map(createSquare),
    );
  });

  test('enlarges in one step', () => {
    expect(planResizeSteps(createSquare(20), createSquare(160))).toEqual([createSquare(160)]);
  });

  test('has no step for an unchanged size', () => {
    expect(planResizeSteps(createSquare(64), createSquare(64))).toEqual([]);
  });
});
