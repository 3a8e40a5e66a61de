/** One statement in a file's metadata that the image is AI-generated, wholly or in part. */
export interface AiDeclaration {
  /** Untrusted text. Null when the statement names no tool. */
  generator: string | null;
}

/**
 * The IPTC digital source types that mean generative AI, as a URI or a bare term. The others, such
 * as `computationalCapture` and `algorithmicallyEnhanced`, describe cameras and editors.
 */
const AI_SOURCE_TYPE =
  /(^|[/:])(trainedAlgorithmic(Media|Data)|compositeWithTrainedAlgorithmicMedia|compositeSynthetic)$/i;

export function isAiSourceType(digitalSourceType: string): boolean {
  return AI_SOURCE_TYPE.test(digitalSourceType.trim());
}
