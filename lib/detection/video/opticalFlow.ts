/** Sparse pyramidal Lucas-Kanade optical flow, in its inverse compositional form. */
import type { Pixels, Point, Size } from '../image';

const PATCH_SIDE_PX = 8;
export const PATCH_AREA = PATCH_SIDE_PX * PATCH_SIDE_PX;
const LEVEL_COUNT = 3;
const MAX_ITERATION_COUNT = 4;
const CONVERGENCE_PX = 0.05;
/** Added to the structure tensor's diagonal, so that an edge does not slide along itself. */
const TENSOR_DAMPING = PATCH_AREA / 2;

interface Plane extends Size {
  data: Uint8Array;
  /** The byte distance between two pixels of a row. */
  step: number;
}

/** The green channel at full, half and quarter resolution. */
export type Pyramid = Plane[];

/** One level's patch with its gradients and structure tensor. */
interface Template {
  left: number;
  top: number;
  values: Float32Array;
  gradientsX: Float32Array;
  gradientsY: Float32Array;
  tensorXX: number;
  tensorXY: number;
  tensorYY: number;
}

/** A patch at every level of a pyramid. */
export type Patch = Template[];

export interface PatchMatch {
  displacement: Point;
  /** The matched pixels minus the patch's, at full resolution, with the mean removed. */
  residuals: Float32Array;
}

function halvePlane(plane: Plane): Plane {
  const { data: input, step } = plane;
  const rowStep = plane.width * step;
  const width = plane.width >> 1;
  const height = plane.height >> 1;
  const data = new Uint8Array(width * height);
  for (let y = 0, index = 0; y < height; y++) {
    const end = index + width;
    for (let upper = 2 * y * rowStep; index < end; upper += step * 2) {
      const lower = upper + rowStep;
      data[index++] =
        (input[upper] + input[upper + step] + input[lower] + input[lower + step]) >> 2;
    }
  }
  return { data, width, height, step: 1 };
}

/** The first level is a view of the green bytes of `pixels`, since few of them are ever read. */
export function buildPyramid({ data, width, height }: Pixels): Pyramid {
  const pyramid: Pyramid = [{ data: data.subarray(1), width, height, step: 4 }];
  while (pyramid.length < LEVEL_COUNT) pyramid.push(halvePlane(pyramid[pyramid.length - 1]));
  return pyramid;
}

/** A patch needs one more pixel on each side, for gradients and interpolation. */
function containsPatch({ width, height }: Plane, left: number, top: number): boolean {
  return left >= 1 && top >= 1 && left + PATCH_SIDE_PX < width && top + PATCH_SIDE_PX < height;
}

function createTemplate({ data, width, step }: Plane, left: number, top: number): Template {
  const rowStep = width * step;
  const values = new Float32Array(PATCH_AREA);
  const gradientsX = new Float32Array(PATCH_AREA);
  const gradientsY = new Float32Array(PATCH_AREA);
  let [tensorXX, tensorXY, tensorYY] = [0, 0, 0];
  for (let row = 0, index = 0; row < PATCH_SIDE_PX; row++) {
    let offset = (top + row) * rowStep + left * step;
    for (let column = 0; column < PATCH_SIDE_PX; column++, offset += step, index++) {
      const gradientX = (data[offset + step] - data[offset - step]) / 2;
      const gradientY = (data[offset + rowStep] - data[offset - rowStep]) / 2;
      values[index] = data[offset];
      gradientsX[index] = gradientX;
      gradientsY[index] = gradientY;
      tensorXX += gradientX * gradientX;
      tensorXY += gradientX * gradientY;
      tensorYY += gradientY * gradientY;
    }
  }
  return { left, top, values, gradientsX, gradientsY, tensorXX, tensorXY, tensorYY };
}

/** Returns null when `centre` is too near the border for a patch at every level. */
export function createPatch(pyramid: Pyramid, centre: Point): Patch | null {
  const patch: Patch = [];
  for (const [level, plane] of pyramid.entries()) {
    const left = (centre.x >> level) - PATCH_SIDE_PX / 2;
    const top = (centre.y >> level) - PATCH_SIDE_PX / 2;
    if (!containsPatch(plane, left, top)) return null;
    patch.push(createTemplate(plane, left, top));
  }
  return patch;
}

/** Returns the root mean square gradient at full resolution, in grey levels per pixel. */
export function getPatchContrast([{ tensorXX, tensorYY }]: Patch): number {
  return Math.sqrt((tensorXX + tensorYY) / PATCH_AREA);
}

/** Writes the bilinear samples at (`x`, `y`) minus `values` to `residuals`; returns their mean. */
function computeResiduals(
  { data, width, step }: Plane,
  { x, y }: Point,
  values: Float32Array,
  residuals: Float32Array,
): number {
  const [left, top] = [Math.floor(x), Math.floor(y)];
  const [fractionX, fractionY] = [x - left, y - top];
  const rowStep = width * step;
  let sum = 0;
  for (let row = 0, index = 0; row < PATCH_SIDE_PX; row++) {
    let offset = (top + row) * rowStep + left * step;
    let previous = data[offset] + fractionY * (data[offset + rowStep] - data[offset]);
    for (let column = 0; column < PATCH_SIDE_PX; column++, index++) {
      offset += step;
      const upper = data[offset];
      const next = upper + fractionY * (data[offset + rowStep] - upper);
      sum += residuals[index] = previous + fractionX * (next - previous) - values[index];
      previous = next;
    }
  }
  return sum / PATCH_AREA;
}

/** Refines `displacement` on one level. Returns null when the patch leaves the plane. */
function matchTemplate(template: Template, plane: Plane, { x, y }: Point): PatchMatch | null {
  const { left, top, values, gradientsX, gradientsY, tensorXY } = template;
  const tensorXX = template.tensorXX + TENSOR_DAMPING;
  const tensorYY = template.tensorYY + TENSOR_DAMPING;
  const determinant = tensorXX * tensorYY - tensorXY * tensorXY;
  const residuals = new Float32Array(PATCH_AREA);
  for (let iteration = 1; containsPatch(plane, left + x, top + y); iteration++) {
    const mean = computeResiduals(plane, { x: left + x, y: top + y }, values, residuals);
    let errorX = 0;
    let errorY = 0;
    for (let index = 0; index < PATCH_AREA; index++) {
      const residual = (residuals[index] -= mean);
      errorX += gradientsX[index] * residual;
      errorY += gradientsY[index] * residual;
    }
    const stepX = (tensorYY * errorX - tensorXY * errorY) / determinant;
    const stepY = (tensorXX * errorY - tensorXY * errorX) / determinant;
    x -= stepX;
    y -= stepY;
    if (iteration === MAX_ITERATION_COUNT || Math.hypot(stepX, stepY) < CONVERGENCE_PX) {
      return { displacement: { x, y }, residuals };
    }
  }
  return null;
}

/** Finds `patch` in `pyramid`, from coarse to fine. Returns null when it leaves the picture. */
export function trackPatch(patch: Patch, pyramid: Pyramid): PatchMatch | null {
  let match: PatchMatch | null = null;
  for (let level = LEVEL_COUNT - 1; level >= 0; level--) {
    const { x, y }: Point = match?.displacement ?? { x: 0, y: 0 };
    match = matchTemplate(patch[level], pyramid[level], { x: 2 * x, y: 2 * y });
    if (!match) return null;
  }
  return match;
}
