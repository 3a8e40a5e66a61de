import type { Size } from './image';

function getNextSide(side: number, targetSide: number): number {
  return Math.max(targetSide, Math.floor(side / 2));
}

/**
 * Returns the sizes through which an image is scaled from `inputSize` to `outputSize`.
 * Android's bilinear filter does not antialias, so no step reduces a side by more than half.
 */
export function planResizeSteps(inputSize: Size, outputSize: Size): Size[] {
  const steps: Size[] = [];
  let { width, height } = inputSize;
  while (width !== outputSize.width || height !== outputSize.height) {
    width = getNextSide(width, outputSize.width);
    height = getNextSide(height, outputSize.height);
    steps.push({ width, height });
  }
  return steps;
}
