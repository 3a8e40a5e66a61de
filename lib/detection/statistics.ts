export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function computeSum(values: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return sum;
}

export function computeMean(values: ArrayLike<number>): number {
  return computeSum(values) / values.length;
}

export function computeDotProduct(first: readonly number[], second: readonly number[]): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += first[index] * second[index];
  return sum;
}

export function subtractMean(values: readonly number[]): number[] {
  const mean = computeMean(values);
  return values.map((value) => value - mean);
}

export function computeDeviation(values: readonly number[]): number {
  const centred = subtractMean(values);
  return Math.sqrt(computeDotProduct(centred, centred) / values.length);
}

/** Pearson's correlation, or 0 when either series is constant. */
export function computeCorrelation(first: readonly number[], second: readonly number[]): number {
  const scale = computeDeviation(first) * computeDeviation(second) * first.length;
  return scale > 0 ? computeDotProduct(subtractMean(first), subtractMean(second)) / scale : 0;
}

/** Of the two middle values of an even count, returns the larger. `values` must not be empty. */
export function computeMedian(values: readonly number[]): number {
  return Float64Array.from(values).sort()[values.length >> 1];
}
