import type { Rectangle } from '@/lib/detection/image';

import type { ScanProgress, Thumbnail } from './analysis';
import type { ScanErrorCode } from './ScanError';
import type { Provenance, ScanRecord, ScanSource } from './scanRecord';

export type ScanOutcome =
  | {
      status: 'completed';
      source: ScanSource;
      record: ScanRecord;
      /** False when the history could not store the record. */
      isSaved: boolean;
      contentRegion: Rectangle | null;
    }
  | { status: 'cancelled'; source: ScanSource }
  | { status: 'failed'; source: ScanSource; errorCode: ScanErrorCode; provenance?: Provenance };

export type Scan =
  | { status: 'idle' }
  | { status: 'awaitingConsent'; source: 'screen' }
  | { status: 'scanning'; source: ScanSource; progress: ScanProgress }
  | ScanOutcome;

/** The most recent result since the app started. It is never persisted. */
export interface LastItem {
  record: ScanRecord;
  thumbnail: Thumbnail | null;
}

export interface ScanState {
  /** An outcome stays until `dismissOutcome` or the next scan. */
  scan: Scan;
  lastItem: LastItem | null;
}
