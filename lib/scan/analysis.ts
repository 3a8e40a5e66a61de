import type { Engine } from '@/lib/detection/Engine';
import {
  fitWithin,
  type DisplaySource,
  type ImageSource,
  type Rectangle,
  type Size,
} from '@/lib/detection/image';
import type { SignalKey, SignalScore } from '@/lib/detection/signalScore';
import type { QualityFlag } from '@/lib/detection/verdict';

import type { Provenance } from './scanRecord';

const THUMBNAIL_MAX_SIDE_PX = 960;

export interface ScanProgress {
  unit: 'crops' | 'frames';
  count: number;
  total: number;
  /** Null until the first signal starts. */
  signalKey: SignalKey | null;
}

/** The scanned region, held in memory only. */
export interface Thumbnail extends Size {
  source: DisplaySource;
  release(): void;
}

export interface AnalysisContext {
  engine: Engine;
  abortSignal: AbortSignal;
  reportProgress(progress: ScanProgress): void;
}

/** What an image scan or a screen scan measured, before fusion. */
export type Analysis =
  | { kind: 'blank'; framesAnalysed: number }
  | {
      kind: 'scored';
      framesAnalysed: number;
      signals: SignalScore[];
      qualityFlag: QualityFlag;
      contentRegion: Rectangle;
      thumbnail: Thumbnail;
      provenance?: Provenance;
    };

export async function createThumbnail(image: ImageSource, region: Rectangle): Promise<Thumbnail> {
  const size = fitWithin(region, THUMBNAIL_MAX_SIDE_PX);
  const copy = await image.extractRegion(region, size);
  return { ...size, source: await copy.getDisplaySource(), release: () => copy.release() };
}
