import type { ClassicalSignalKey } from '../signalScore';
import { measureColorStatistics } from './colorStatistics';
import { measureCompressionConsistency } from './compressionConsistency';
import type { CropPlanes } from './cropPlanes';
import { measureFrequencySpectrum } from './frequencySpectrum';
import { measureLightingEdgeConsistency } from './lightingEdgeConsistency';
import { measureNoiseResidual } from './noiseResidual';

/** Each function returns the feature vector that its signal's fitted head scores. */
export const FEATURE_EXTRACTORS: Record<ClassicalSignalKey, (planes: CropPlanes) => number[]> = {
  frequencySpectrum: measureFrequencySpectrum,
  noiseResidual: measureNoiseResidual,
  compressionConsistency: measureCompressionConsistency,
  colorStatistics: measureColorStatistics,
  lightingEdgeConsistency: measureLightingEdgeConsistency,
};
