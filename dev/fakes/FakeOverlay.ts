import { createStore } from 'zustand/vanilla';

import type {
  BubbleLayout,
  Overlay,
  OverlayAppearance,
  OverlayDisplay,
  OverlayEvents,
  OverlayPermission,
  ProgressPill,
  ResultPanel,
} from '@/lib/overlay/Overlay';
import type { OverlayWindows } from '@/lib/overlay/OverlayService';

import type { FakeLifecycle } from './FakeLifecycle';

export const DEFAULT_DISPLAY: OverlayDisplay = {
  width: 412,
  height: 915,
  insets: { top: 40, right: 0, bottom: 24, left: 0 },
};

export interface FakeOverlayState extends OverlayWindows {
  /** A new object for each `showToast` call. */
  toast: { text: string } | null;
  permission: OverlayPermission;
  display: OverlayDisplay;
  /** Null while the service is not running. */
  appearance: OverlayAppearance | null;
  isPermissionSettingOpen: boolean;
}

const STOPPED_STATE = { appearance: null, bubble: null, pill: null, panel: null, toast: null };

/** Holds the windows that the native overlay would draw, and emits its events on request. */
export class FakeOverlay implements Overlay {
  readonly store = createStore<FakeOverlayState>(() => ({
    ...STOPPED_STATE,
    permission: 'granted',
    display: DEFAULT_DISPLAY,
    isPermissionSettingOpen: false,
  }));

  private readonly subscriptions = new Set<{ name: keyof OverlayEvents; listener: unknown }>();

  constructor(private readonly lifecycle: FakeLifecycle) {}

  getPermission(): OverlayPermission {
    return this.store.getState().permission;
  }

  openPermissionSettings(): void {
    this.store.setState({ isPermissionSettingOpen: true });
    this.lifecycle.setForeground(false);
  }

  getDisplay(): OverlayDisplay {
    return this.store.getState().display;
  }

  async start(appearance: OverlayAppearance): Promise<void> {
    const permission = this.getPermission();
    if (permission !== 'granted') throw new Error(`the overlay permission is ${permission}`);
    if (!this.lifecycle.isForeground()) throw new Error('start was called in the background');
    this.store.setState({ appearance });
  }

  stop(): void {
    this.store.setState(STOPPED_STATE);
  }

  show(bubble: BubbleLayout): void {
    this.updateWindows({ bubble });
  }

  hide(): void {
    this.updateWindows({ bubble: null });
  }

  setProgressPill(pill: ProgressPill | null): void {
    this.updateWindows({ pill });
  }

  setResultPanel(panel: ResultPanel | null): void {
    this.updateWindows({ panel });
  }

  showToast(text: string): void {
    this.updateWindows({ toast: { text } });
  }

  openApp(): void {
    // Android resumes the Activity after the call has returned.
    void Promise.resolve().then(() => this.lifecycle.setForeground(true));
  }

  addListener<Name extends keyof OverlayEvents>(
    name: Name,
    listener: OverlayEvents[Name],
  ): () => void {
    const subscription = { name, listener };
    this.subscriptions.add(subscription);
    return () => this.subscriptions.delete(subscription);
  }

  emit<Name extends keyof OverlayEvents>(
    name: Name,
    ...eventArguments: Parameters<OverlayEvents[Name]>
  ): void {
    for (const subscription of this.subscriptions) {
      if (subscription.name !== name) continue;
      (subscription.listener as (...values: unknown[]) => void)(...eventArguments);
    }
  }

  /** Revoking the permission also ends a running service. */
  setPermission(permission: OverlayPermission): void {
    this.store.setState({ permission });
    if (permission !== 'granted') this.stopFromSystem();
  }

  /** Returns from the system setting to Askance. */
  closePermissionSettings(): void {
    this.store.setState({ isPermissionSettingOpen: false });
    this.lifecycle.setForeground(true);
  }

  setDisplay(display: OverlayDisplay): void {
    this.store.setState({ display });
    this.emit('onDisplayChange');
  }

  stopFromSystem(): void {
    if (!this.store.getState().appearance) return;
    this.stop();
    this.emit('onStop');
  }

  private updateWindows(windows: Partial<OverlayWindows & Pick<FakeOverlayState, 'toast'>>): void {
    if (this.store.getState().appearance) this.store.setState(windows);
  }
}
