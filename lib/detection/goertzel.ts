/** Returns the squared magnitude of the DFT of `samples` at one frequency, by Goertzel's recurrence. */
export function computeGoertzelPower(samples: ArrayLike<number>, cyclesPerSample: number): number {
  const coefficient = 2 * Math.cos(2 * Math.PI * cyclesPerSample);
  let last = 0;
  let beforeLast = 0;
  for (let index = 0, length = samples.length; index < length; index++) {
    const current = samples[index] + coefficient * last - beforeLast;
    beforeLast = last;
    last = current;
  }
  return last * last + beforeLast * beforeLast - coefficient * last * beforeLast;
}
