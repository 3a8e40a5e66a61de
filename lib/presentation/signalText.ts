import type { SignalKey } from '@/lib/detection/signalScore';

export const SIGNAL_LABELS: Record<SignalKey, string> = {
  primaryClassifier: 'Image classifier',
  frequencySpectrum: 'Frequency pattern',
  noiseResidual: 'Sensor noise',
  compressionConsistency: 'Compression',
  colorStatistics: 'Colour',
  lightingEdgeConsistency: 'Light and edges',
  rppgHeartbeat: 'Heartbeat',
  textureOpticalFlow: 'Texture motion',
  blinkRate: 'Blinking',
};
