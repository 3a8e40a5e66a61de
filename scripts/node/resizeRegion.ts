// The phone and the training code interpolate between the four nearest pixels. sharp's `resize`
// antialiases instead, and its `affine`, which does not, takes five times as long as this loop.
import { getBounds, type Pixels, type Rectangle, type Size } from '@/lib/detection/image';
import { planResizeSteps } from '@/lib/detection/resizePlan';

const { imul } = Math;

/** Weights have 8 fractional bits, so the product of two has 16. */
const UNIT_WEIGHT = 256;
const ROUNDING_OFFSET = 0x8000;
/** Masks of a little-endian RGBA word. Red and blue are far enough apart to be weighted at once. */
const RED_AND_BLUE = 0x00ff00ff;
const GREEN = 0x0000ff00;
const ALPHA = 0xff << 24;

/** For each output position along one axis: its two input positions and the second one's weight. */
interface Taps {
  first: Int32Array;
  second: Int32Array;
  secondWeights: Int32Array;
}

function getWords({ data, width, height }: Pixels): Int32Array {
  return new Int32Array(data.buffer, data.byteOffset, width * height);
}

/** Maps pixel centres onto each other, and clamps to the input's edges. */
function computeTaps(inputStart: number, inputLength: number, outputLength: number): Taps {
  const first = new Int32Array(outputLength);
  const second = new Int32Array(outputLength);
  const secondWeights = new Int32Array(outputLength);
  for (let index = 0; index < outputLength; index++) {
    const position = Math.max(0, ((index + 0.5) * inputLength) / outputLength - 0.5);
    const floor = Math.floor(position);
    first[index] = inputStart + floor;
    second[index] = inputStart + Math.min(floor + 1, inputLength - 1);
    secondWeights[index] = Math.round((position - floor) * UNIT_WEIGHT);
  }
  return { first, second, secondWeights };
}

function interpolate(first: number, second: number, secondWeight: number): number {
  return (imul(first, UNIT_WEIGHT - secondWeight) + imul(second, secondWeight)) | 0;
}

function interpolatePixel(
  upperLeft: number,
  upperRight: number,
  lowerLeft: number,
  lowerRight: number,
  rightWeight: number,
  lowerWeight: number,
): number {
  const upper = interpolate(upperLeft & RED_AND_BLUE, upperRight & RED_AND_BLUE, rightWeight);
  const lower = interpolate(lowerLeft & RED_AND_BLUE, lowerRight & RED_AND_BLUE, rightWeight);
  const upperGreen = interpolate(upperLeft & GREEN, upperRight & GREEN, rightWeight) >> 8;
  const lowerGreen = interpolate(lowerLeft & GREEN, lowerRight & GREEN, rightWeight) >> 8;
  const red = (interpolate(upper & 0xffff, lower & 0xffff, lowerWeight) + ROUNDING_OFFSET) >> 16;
  const green = (interpolate(upperGreen, lowerGreen, lowerWeight) + ROUNDING_OFFSET) >> 16;
  const blue = (interpolate(upper >>> 16, lower >>> 16, lowerWeight) + ROUNDING_OFFSET) >> 16;
  return red | (green << 8) | (blue << 16) | ALPHA;
}

function sumBlock(words: Int32Array, upper: number, lower: number, mask: number): number {
  return (
    (words[upper] & mask) +
    (words[upper + 1] & mask) +
    (words[lower] & mask) +
    (words[lower + 1] & mask)
  );
}

/** The most common step, which is the rounded mean of each 2 x 2 block. */
function halveRegion(input: Pixels, region: Rectangle, { width, height }: Size): Pixels {
  const source = getWords(input);
  const output = new Int32Array(width * height);
  for (let y = 0, index = 0; y < height; y++) {
    let upper = (region.y + 2 * y) * input.width + region.x;
    let lower = upper + input.width;
    for (let x = 0; x < width; x++, upper += 2, lower += 2) {
      const redAndBlue = sumBlock(source, upper, lower, RED_AND_BLUE) + 0x00020002;
      const green = sumBlock(source, upper, lower, GREEN) + 0x00000200;
      output[index++] = ((redAndBlue >> 2) & RED_AND_BLUE) | ((green >> 2) & GREEN) | ALPHA;
    }
  }
  return { data: new Uint8Array(output.buffer), width, height };
}

function resizeBilinear(input: Pixels, region: Rectangle, outputSize: Size): Pixels {
  const { width, height } = outputSize;
  if (region.width === 2 * width && region.height === 2 * height) {
    return halveRegion(input, region, outputSize);
  }
  const { first, second, secondWeights } = computeTaps(region.x, region.width, width);
  const rows = computeTaps(region.y, region.height, height);
  const source = getWords(input);
  const output = new Int32Array(width * height);
  for (let y = 0, index = 0; y < height; y++) {
    const upperRow = rows.first[y] * input.width;
    const lowerRow = rows.second[y] * input.width;
    const lowerWeight = rows.secondWeights[y];
    for (let x = 0; x < width; x++, index++) {
      output[index] = interpolatePixel(
        source[upperRow + first[x]],
        source[upperRow + second[x]],
        source[lowerRow + first[x]],
        source[lowerRow + second[x]],
        secondWeights[x],
        lowerWeight,
      );
    }
  }
  return { data: new Uint8Array(output.buffer), width, height };
}

function copyRegion(input: Pixels, { x, y, width, height }: Rectangle): Pixels {
  const data = new Uint8Array(4 * width * height);
  for (let row = 0; row < height; row++) {
    const start = 4 * ((y + row) * input.width + x);
    data.set(input.data.subarray(start, start + 4 * width), 4 * row * width);
  }
  return { data, width, height };
}

/** Copies `region` of opaque `input`, scaled to `outputSize` in the steps that the phone takes. */
export function resizeRegion(input: Pixels, region: Rectangle, outputSize: Size): Pixels {
  const { x, y, width, height } = region;
  const isInside = x >= 0 && y >= 0 && x + width <= input.width && y + height <= input.height;
  if (!isInside || Math.min(width, height) < 1 || ![x, y, width, height].every(Number.isInteger)) {
    throw new RangeError(
      `region ${width}x${height} at (${x}, ${y}) is not whole pixels of the ${input.width}x${input.height} input`,
    );
  }
  const [firstSize, ...laterSizes] = planResizeSteps(region, outputSize);
  if (!firstSize) return copyRegion(input, region);
  return laterSizes.reduce<Pixels>(
    (pixels, size) => resizeBilinear(pixels, getBounds(pixels), size),
    resizeBilinear(input, region, firstSize),
  );
}
