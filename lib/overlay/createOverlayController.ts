import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '@/lib/AppLifecycle';
import type { Point } from '@/lib/detection/image';
import { SCAN_CANCELLED_TEXT } from '@/lib/presentation/scanText';
import type { ScanController } from '@/lib/scan/ScanController';
import type { Scan, ScanOutcome } from '@/lib/scan/scanState';
import type { SettingsController } from '@/lib/settings/SettingsController';

import { getBubbleLayout, getSnapFraction } from './geometry';
import type { Overlay, ResultPanel } from './Overlay';
import { createProgressPill, createResultPanel } from './overlayContent';
import type { OverlayController, OverlayState } from './OverlayController';
import { OverlayService, type OverlayWindows } from './OverlayService';

interface OverlayDependencies {
  overlay: Overlay;
  lifecycle: AppLifecycle;
  scan: Pick<ScanController, 'store' | 'scanScreen' | 'cancel' | 'dismissOutcome'>;
  settings: SettingsController;
}

function isOutcome(scan: Scan): scan is ScanOutcome {
  return scan.status === 'completed' || scan.status === 'cancelled' || scan.status === 'failed';
}

function isScreenScanRunning(scan: Scan): boolean {
  return scan.status !== 'idle' && scan.source === 'screen' && !isOutcome(scan);
}

/**
 * Derives the native windows from the settings, the scan and the lifecycle after every change. The
 * consent dialog pauses and resumes the Activity, so no step relies on the order of those events.
 */
export function createOverlayController(dependencies: OverlayDependencies): OverlayController {
  const { overlay, lifecycle, scan, settings } = dependencies;
  const store = createStore<OverlayState>(() => ({
    permission: overlay.getPermission(),
    isActive: false,
  }));
  const service = new OverlayService(overlay, refreshPermission);
  /** The outcome of a screen scan that ended in the background, until the user leaves it. */
  let panel: ResultPanel | null = null;

  function getWindows(): OverlayWindows {
    if (lifecycle.isForeground()) return { bubble: null, pill: null, panel: null };
    const { scan: currentScan } = scan.store.getState();
    if (currentScan.status === 'scanning' && currentScan.source === 'screen') {
      return { bubble: null, pill: createProgressPill(currentScan.progress), panel: null };
    }
    if (panel || !store.getState().isActive) return { bubble: null, pill: null, panel };

    // The bubble stays during the consent dialog: if Android withholds the answer, a tap asks again.
    const { overlayX, overlayY } = settings.store.getState().settings;
    const bubble = getBubbleLayout({ x: overlayX, y: overlayY }, overlay.getDisplay());
    return { bubble, pill: null, panel: null };
  }

  function synchronize(): void {
    const { overlayEnabled } = settings.store.getState().settings;
    const isGranted = store.getState().permission === 'granted';
    // With the eye off, "Scan again" still needs the service for the pill and its Cancel button.
    const needsService =
      isGranted && (overlayEnabled || isScreenScanRunning(scan.store.getState().scan));
    if (!needsService) service.stop();
    else if (lifecycle.isForeground()) service.start();

    const hasService = service.status === 'starting' || service.status === 'running';
    const isActive = isGranted && overlayEnabled && hasService;
    if (!isActive) panel = null;
    if (isActive !== store.getState().isActive) store.setState({ isActive });
    service.setWindows(getWindows());
  }

  function refreshPermission(): void {
    const permission = overlay.getPermission();
    if (permission !== store.getState().permission) store.setState({ permission });
    synchronize();
  }

  function presentInBackground(outcome: ScanOutcome): void {
    if (!store.getState().isActive || service.status !== 'running') {
      overlay.openApp();
    } else if (outcome.status === 'cancelled') {
      overlay.showToast(SCAN_CANCELLED_TEXT);
      scan.dismissOutcome();
    } else {
      panel = createResultPanel(outcome, scan.store.getState().lastItem?.thumbnail ?? null);
    }
  }

  async function setEnabled(isEnabled: boolean): Promise<void> {
    refreshPermission();
    service.allowRestart();
    const update = settings.update({ overlayEnabled: isEnabled });
    if (isEnabled && store.getState().permission === 'denied') overlay.openPermissionSettings();
    await update;
    await service.waitUntilStarted();
  }

  function savePosition({ x, y }: Point): void {
    void settings.update({ overlayX: x, overlayY: y });
  }

  function scanScreen(): void {
    void scan.scanScreen({ movesAppToBackground: lifecycle.isForeground() });
  }

  scan.store.subscribe(({ scan: currentScan }, { scan: previousScan }) => {
    if (currentScan === previousScan) return;
    panel = null;
    if (isOutcome(currentScan) && currentScan.source === 'screen' && !lifecycle.isForeground()) {
      presentInBackground(currentScan);
    }
    synchronize();
  });
  settings.store.subscribe(synchronize);
  lifecycle.addForegroundListener((isForeground) => {
    if (isForeground) {
      panel = null;
      service.allowRestart();
    }
    refreshPermission();
  });

  overlay.addListener('onTap', scanScreen);
  overlay.addListener('onDisplayChange', synchronize);
  overlay.addListener('onCancelPress', () => scan.cancel());
  overlay.addListener('onPanelClose', () => scan.dismissOutcome());
  overlay.addListener('onPanelAction', () => {
    // Android allows a background app to open an Activity only while one of its windows is visible.
    overlay.openApp();
    panel = null;
    synchronize();
  });
  overlay.addListener('onDrop', ({ zone, position, velocity }) => {
    if (zone === 'dismiss') {
      void setEnabled(false);
      return;
    }
    const display = overlay.getDisplay();
    const fraction = getSnapFraction(position, velocity, display);
    service.moveBubble(getBubbleLayout(fraction, display));
    savePosition(fraction);
  });
  synchronize();

  return {
    store,
    setEnabled,
    savePosition,
    scanScreen,
    openPermissionSettings: () => overlay.openPermissionSettings(),
  };
}
