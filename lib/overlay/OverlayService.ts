import { shallow } from 'zustand/vanilla/shallow';

import type { BubbleLayout, Overlay, ProgressPill, ResultPanel } from './Overlay';
import { OVERLAY_APPEARANCE } from './overlayContent';

export interface OverlayWindows {
  bubble: BubbleLayout | null;
  pill: ProgressPill | null;
  panel: ResultPanel | null;
}

/** `interrupted`: the service failed to start, or the system ended it. */
export type ServiceStatus = 'stopped' | 'starting' | 'running' | 'interrupted';

const NO_WINDOWS: OverlayWindows = { bubble: null, pill: null, panel: null };

/** Tracks the native service and its windows, so that only changes cross to the native side. */
export class OverlayService {
  status: ServiceStatus = 'stopped';
  private windows = NO_WINDOWS;
  private latestStart: Promise<void> = Promise.resolve();

  /** `onStatusChange` reports the changes that no method call caused directly. */
  constructor(
    private readonly overlay: Overlay,
    private readonly onStatusChange: () => void,
  ) {
    overlay.addListener('onStop', () => this.reportStatus('interrupted'));
  }

  /** Does nothing while `interrupted`, so that a failing service is not restarted in a loop. */
  start(): void {
    if (this.status !== 'stopped') return;
    this.status = 'starting';
    this.latestStart = this.overlay.start(OVERLAY_APPEARANCE).then(
      () => {
        if (this.status === 'starting') this.reportStatus('running');
      },
      (error: unknown) => {
        console.warn('the overlay service failed to start', error);
        this.reportStatus('interrupted');
      },
    );
  }

  /** Does nothing while `starting`, so that it cannot overtake the start. `onStatusChange` follows. */
  stop(): void {
    if (this.status !== 'running') return;
    this.status = 'stopped';
    this.overlay.stop();
  }

  allowRestart(): void {
    if (this.status === 'interrupted') this.status = 'stopped';
  }

  waitUntilStarted(): Promise<void> {
    return this.latestStart;
  }

  /** Springs a visible bubble to `bubble.position`, even if a drag ended where it began. */
  moveBubble(bubble: BubbleLayout): void {
    if (this.status !== 'running' || !this.windows.bubble) return;
    this.overlay.show(bubble);
  }

  setWindows(windows: OverlayWindows): void {
    if (this.status !== 'running') return;
    const { bubble, pill, panel } = windows;
    const previous = this.windows;
    this.windows = windows;
    if (JSON.stringify(bubble) !== JSON.stringify(previous.bubble)) {
      if (bubble) this.overlay.show(bubble);
      else this.overlay.hide();
    }
    if (!shallow(pill, previous.pill)) this.overlay.setProgressPill(pill);
    if (panel !== previous.panel) this.overlay.setResultPanel(panel);
  }

  private reportStatus(status: ServiceStatus): void {
    this.status = status;
    this.windows = NO_WINDOWS;
    this.onStatusChange();
  }
}
