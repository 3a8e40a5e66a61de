import type { AppLifecycle } from './AppLifecycle';
import type { Engine } from './detection/Engine';
import type { ImageDecoder } from './detection/image';
import { createStorageControllers } from './history/createStorageControllers';
import type { HistoryController } from './history/HistoryController';
import type { StorageAdapters } from './storage/storageAdapters';
import { createOverlayController } from './overlay/createOverlayController';
import type { Overlay } from './overlay/Overlay';
import type { OverlayController } from './overlay/OverlayController';
import { connectShareIntake } from './scan/connectShareIntake';
import { ScanController } from './scan/ScanController';
import type { ScreenCapture } from './scan/ScreenCapture';
import type { ShareIntake } from './scan/ShareIntake';
import type { SettingsController } from './settings/SettingsController';

/** The hardware boundary. Each entry point (phone, preview, tests) supplies its own. */
export interface Adapters {
  engine: Engine;
  imageDecoder: ImageDecoder;
  shareIntake: ShareIntake;
  screenCapture: ScreenCapture;
  overlay: Overlay;
  lifecycle: AppLifecycle;
  storage: StorageAdapters;
}

/** Everything that the screens use. It lives outside React and outlives the Activity. */
export interface Services {
  scan: ScanController;
  history: HistoryController;
  settings: SettingsController;
  overlay: OverlayController;
  lifecycle: AppLifecycle;
  /** Opens the system photo picker and scans the chosen image. */
  chooseImage(): Promise<void>;
}

export function createServices(adapters: Adapters): Services {
  const { engine, imageDecoder, shareIntake, screenCapture, lifecycle, storage } = adapters;
  const { history, settings } = createStorageControllers(storage, lifecycle);
  const settingsLoad = settings.load();

  const scan = new ScanController({
    engine,
    imageDecoder,
    screenCapture,
    createId: () => storage.cipher.randomUUID(),
    getDepth: () => settings.store.getState().settings.defaultDepth,
    saveRecord: (record) => history.saveRecord(record),
  });
  history.addDeleteListener((id) => scan.discardLastItem(id));
  const overlay = createOverlayController({ overlay: adapters.overlay, lifecycle, scan, settings });

  void scan.preloadEngine();
  void settingsLoad.then(() => {
    connectShareIntake(shareIntake, scan);
    return history.load();
  });

  async function chooseImage(): Promise<void> {
    const item = await shareIntake.pickImage();
    if (item) await scan.queueImageScan(item);
  }

  return { scan, history, settings, overlay, lifecycle, chooseImage };
}
