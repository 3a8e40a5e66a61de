/** A network with one hidden ReLU layer. Input standardisation is folded into its weights. */
export interface FittedHead {
  hiddenWeights: number[][];
  hiddenBiases: number[];
  outputWeights: number[];
  outputBias: number;
}

export function computeHeadLogit(head: FittedHead, features: number[]): number {
  const featureCount = head.hiddenWeights[0].length;
  if (features.length !== featureCount) {
    throw new RangeError(`features has ${features.length} values; the head takes ${featureCount}`);
  }
  return head.hiddenWeights.reduce((logit, weights, unit) => {
    let activation = head.hiddenBiases[unit];
    for (let index = 0; index < featureCount; index++)
      activation += weights[index] * features[index];
    return logit + Math.max(0, activation) * head.outputWeights[unit];
  }, head.outputBias);
}
