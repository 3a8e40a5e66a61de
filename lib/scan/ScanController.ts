import { createStore } from 'zustand/vanilla';

import { Aborted, throwIfAborted } from '@/lib/detection/abort';
import { CROP_COUNT } from '@/lib/detection/crops';
import { EngineUnavailable, type Engine } from '@/lib/detection/Engine';
import type { ImageDecoder } from '@/lib/detection/image';
import type { ReadonlyStore } from '@/lib/store';

import { analyseImage } from './analyseImage';
import { analyseScreen, createCaptureRequest } from './analyseScreen';
import type { Analysis, AnalysisContext, ScanProgress } from './analysis';
import { createRecord } from './createRecord';
import type { Depth } from './depth';
import { ScanError } from './ScanError';
import type { ScanRecord, ScanSource } from './scanRecord';
import type { LastItem, ScanOutcome, ScanState } from './scanState';
import type { ScreenCapture } from './ScreenCapture';
import type { SharedItem } from './ShareIntake';

export interface ScanDependencies {
  engine: Engine;
  imageDecoder: ImageDecoder;
  screenCapture: ScreenCapture;
  createId(): string;
  getDepth(): Depth;
  /** Resolves to whether the record was stored. */
  saveRecord(record: ScanRecord): Promise<boolean>;
}

interface ScanContext extends AnalysisContext {
  depth: Depth;
  /** Enters the `scanning` state, and resolves when the previous scan has released its frames. */
  beginAnalysis(unit: ScanProgress['unit'], total: number): Promise<void>;
}

function describeFailure(source: ScanSource, error: unknown): ScanOutcome {
  if (error instanceof Aborted) return { status: 'cancelled', source };
  if (error instanceof ScanError) {
    return { status: 'failed', source, errorCode: error.code, provenance: error.provenance };
  }
  console.warn(`${source} scan failed`, error);
  const errorCode = error instanceof EngineUnavailable ? 'engineUnavailable' : 'unexpected';
  return { status: 'failed', source, errorCode };
}

/** The state machine behind both scan sources. It uses neither timers nor React. */
export class ScanController {
  private readonly state = createStore<ScanState>(() => ({
    scan: { status: 'idle' },
    lastItem: null,
  }));
  readonly store: ReadonlyStore<ScanState> = this.state;

  /** Belongs to the scan that can still be cancelled. */
  private abortController: AbortController | null = null;
  private latestAnalysis: Promise<unknown> = Promise.resolve();

  constructor(private readonly dependencies: ScanDependencies) {}

  /** Loads the models ahead of the first scan, which is what reports a failure to the user. */
  async preloadEngine(): Promise<void> {
    await this.dependencies.engine.load().catch(console.warn);
  }

  isScanning(): boolean {
    return this.state.getState().scan.status === 'scanning';
  }

  /** Resolves when the latest scan that began its analysis has ended and released its frames. */
  async waitUntilSettled(): Promise<void> {
    await this.latestAnalysis;
  }

  /** Resolves to null, and does nothing, during another scan. */
  scanImage(item: SharedItem): Promise<ScanOutcome | null> {
    return this.startScan('image', async (context) => {
      await context.beginAnalysis('crops', CROP_COUNT);
      return analyseImage(item, this.dependencies.imageDecoder, context);
    });
  }

  /** Like `scanImage`, but waits for a running scan to end. */
  async queueImageScan(item: SharedItem): Promise<void> {
    while (this.isScanning()) await this.waitUntilSettled();
    await this.scanImage(item);
  }

  /** Asks for consent, then scans the screen. Resolves to null, and does nothing, during a scan. */
  scanScreen({ movesAppToBackground = false } = {}): Promise<ScanOutcome | null> {
    return this.startScan('screen', async (context) => {
      this.state.setState({ scan: { status: 'awaitingConsent', source: 'screen' } });
      const request = { ...createCaptureRequest(context.depth), movesAppToBackground };
      const consent = await this.dependencies.screenCapture.requestSession(request);
      if (consent.status === 'refused') throw new Aborted('capture consent was refused');

      const { session } = consent;
      context.abortSignal.addEventListener('abort', () => session.stop());
      try {
        await context.beginAnalysis('frames', request.frameCount);
        return await analyseScreen(session, context.depth, context);
      } finally {
        session.stop();
      }
    });
  }

  /** Discards the running scan. Has no effect once its record is being saved. */
  cancel(): void {
    const { scan } = this.state.getState();
    if (!this.abortController || scan.status === 'idle') return;
    this.abortController.abort();
    this.abortController = null;
    this.state.setState({ scan: { status: 'cancelled', source: scan.source } });
  }

  dismissOutcome(): void {
    const { status } = this.state.getState().scan;
    if (status === 'scanning' || status === 'awaitingConsent') return;
    this.state.setState({ scan: { status: 'idle' } });
  }

  /** Drops the last item if it is the record `recordId`, or unconditionally for null. */
  discardLastItem(recordId: string | null): void {
    if (recordId === null || recordId === this.state.getState().lastItem?.record.id) {
      this.replaceLastItem(null);
    }
  }

  private replaceLastItem(lastItem: LastItem | null): void {
    const previousThumbnail = this.state.getState().lastItem?.thumbnail;
    this.state.setState({ lastItem });
    previousThumbnail?.release();
  }

  private async startScan(
    source: ScanSource,
    analyse: (context: ScanContext) => Promise<Analysis>,
  ): Promise<ScanOutcome | null> {
    if (this.isScanning()) return null;
    // Android can withhold a consent result indefinitely, so a new scan supersedes that wait.
    this.abortController?.abort();
    this.abortController = new AbortController();
    const abortSignal = this.abortController.signal;
    const { engine, getDepth, createId } = this.dependencies;
    const depth = getDepth();
    let startTimeMs = Date.now();
    let markSettled = (): void => {};

    const reportProgress = (progress: ScanProgress): void => {
      if (!abortSignal.aborted)
        this.state.setState({ scan: { status: 'scanning', source, progress } });
    };
    const beginAnalysis: ScanContext['beginAnalysis'] = async (unit, total) => {
      throwIfAborted(abortSignal);
      const previousAnalysis = this.latestAnalysis;
      this.latestAnalysis = new Promise<void>((resolve) => (markSettled = resolve));
      startTimeMs = Date.now();
      reportProgress({ unit, count: 0, total, signalKey: null });
      await previousAnalysis;
      throwIfAborted(abortSignal);
    };

    let outcome: ScanOutcome;
    try {
      const analysis = await analyse({ engine, abortSignal, depth, reportProgress, beginAnalysis });
      const header = {
        id: createId(),
        createdAt: new Date().toISOString(),
        source,
        depth,
        durationMs: Date.now() - startTimeMs,
        modelVersion: engine.modelVersion,
      };
      outcome = await this.completeScan(createRecord(header, analysis), analysis, abortSignal);
    } catch (error) {
      outcome = abortSignal.aborted
        ? { status: 'cancelled', source }
        : describeFailure(source, error);
    }
    if (!abortSignal.aborted) {
      this.abortController = null;
      this.state.setState({ scan: outcome });
    }
    markSettled();
    return outcome;
  }

  private async completeScan(
    record: ScanRecord,
    analysis: Analysis,
    abortSignal: AbortSignal,
  ): Promise<ScanOutcome> {
    const { thumbnail = null, contentRegion = null } = analysis.kind === 'scored' ? analysis : {};
    if (abortSignal.aborted) thumbnail?.release();
    throwIfAborted(abortSignal);

    this.abortController = null;
    const isSaved = await this.dependencies.saveRecord(record);
    this.replaceLastItem({ record, thumbnail });
    return { status: 'completed', source: record.source, record, isSaved, contentRegion };
  }
}
