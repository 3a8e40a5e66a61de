import { getBounds, type Pixels } from '@/lib/detection/image';

import { resizeRegion } from '../resizeRegion';

/** Each level `v` becomes the colour (v, 255 - v, v). */
function createPixels(rows: number[][]): Pixels {
  const bytes = rows.flat().flatMap((level) => [level, 255 - level, level, 255]);
  return { data: Uint8Array.from(bytes), width: rows[0].length, height: rows.length };
}

const INPUT = createPixels([
  [0, 40, 80, 200],
  [20, 60, 100, 220],
  [255, 255, 255, 255],
]);

test('copies an unscaled region', () => {
  const region = { x: 1, y: 1, width: 2, height: 1 };

  expect(resizeRegion(INPUT, region, region)).toEqual(createPixels([[60, 100]]));
});

test('halves a region to the mean of each 2 x 2 block', () => {
  const output = resizeRegion(INPUT, { x: 0, y: 0, width: 4, height: 2 }, { width: 2, height: 1 });

  expect(output).toEqual(createPixels([[30, 150]]));
});

test('reduces by interpolating between the two nearest pixels, without antialiasing', () => {
  const output = resizeRegion(INPUT, { x: 1, y: 0, width: 3, height: 1 }, { width: 2, height: 1 });

  expect(output).toEqual(createPixels([[50, 170]]));
});

test('enlarges without reading outside the region', () => {
  const output = resizeRegion(INPUT, { x: 1, y: 0, width: 1, height: 2 }, { width: 1, height: 4 });

  expect(output).toEqual(createPixels([[40], [45], [55], [60]]));
});

test.each([{ x: 1 }, { y: -1 }, { width: 0 }, { width: 1.5 }])(
  'rejects a region with %j',
  (change) => {
    expect(() => resizeRegion(INPUT, { ...getBounds(INPUT), ...change }, INPUT)).toThrow(
      RangeError,
    );
  },
);
