import type { ClassicalSignalKey } from '../signalScore';
import { measureColorStatistics, measureTileColors } from './colorStatistics';
import { measureCompressionConsistency, measureTileCompression } from './compressionConsistency';
import type { CropPlanes, Plane } from './cropPlanes';
import { measureFrequencySpectrum, measureTileSpectrum } from './frequencySpectrum';
import { measureLightingEdgeConsistency, measureTileEdges } from './lightingEdgeConsistency';
import { measureNoiseResidual, measureTileNoise } from './noiseResidual';

/** A long computation awaits `yieldToEventLoop` part of the way through. */
type FeatureExtractor = (
  planes: CropPlanes,
  yieldToEventLoop?: () => Promise<void>,
) => number[] | Promise<number[]>;

/** Each function returns the feature vector that its signal's fitted head scores. */
export const FEATURE_EXTRACTORS: Record<ClassicalSignalKey, FeatureExtractor> = {
  frequencySpectrum: measureFrequencySpectrum,
  noiseResidual: measureNoiseResidual,
  compressionConsistency: measureCompressionConsistency,
  colorStatistics: measureColorStatistics,
  lightingEdgeConsistency: measureLightingEdgeConsistency,
};

/** The features that need no content view, for an even number of unscaled tiles. */
export const TILE_FEATURE_EXTRACTORS: Record<ClassicalSignalKey, (tiles: Plane[]) => number[]> = {
  frequencySpectrum: measureTileSpectrum,
  noiseResidual: measureTileNoise,
  compressionConsistency: measureTileCompression,
  colorStatistics: measureTileColors,
  lightingEdgeConsistency: measureTileEdges,
};
