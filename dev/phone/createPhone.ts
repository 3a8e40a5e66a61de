import { openDatabaseAsync } from 'expo-sqlite';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { navigationRef } from '@/app/navigationRef';
import { createSqlHistoryStore, DATABASE_NAME } from '@/lib/storage/createSqlHistoryStore';
import { createServices, type Services } from '@/lib/services';

import { canvasDecoder } from '../browser/CanvasImage';
import { FakeLifecycle } from '../fakes/FakeLifecycle';
import { FakeOverlay } from '../fakes/FakeOverlay';
import { FakeScreenCapture } from '../fakes/FakeScreenCapture';
import { FakeShareIntake } from '../fakes/FakeShareIntake';
import { browserCipher } from '../fakes/storage/browserCipher';
import { createFakeStorage } from '../fakes/storage/createFakeStorage';
import type {
  FakeDeviceSecurity,
  FakePrompt,
  PromptResult,
} from '../fakes/storage/FakeDeviceSecurity';
import { createSwitchableEngine } from './createSwitchableEngine';
import { createDeviceOptionsStore, type DeviceOptions } from './deviceOptions';
import { createFeedScreen } from './feed/createFeedScreen';
import {
  createPhotoPost,
  createProtectedPost,
  createVideoPost,
  type FeedPost,
} from './feed/feedPost';

export interface SystemState {
  post: FeedPost;
  authentication: { prompt: FakePrompt; resolve(result: PromptResult): void } | null;
  photoPicker: { resolve(file: Blob | null): void } | null;
}

/** The simulated phone. The side panel reaches it as `phone` on the iframe's window. */
export interface Phone {
  services: Services;
  lifecycle: FakeLifecycle;
  overlay: FakeOverlay;
  screenCapture: FakeScreenCapture;
  security: FakeDeviceSecurity;
  options: StoreApi<DeviceOptions>;
  system: StoreApi<SystemState>;
  shareFile(file: Blob): Promise<void>;
  shareLink(): void;
  /** Rejects when the browser cannot decode `file`. */
  postToFeed(file: Blob): Promise<void>;
  postProtectedVideo(): void;
  /** Grants the overlay permission and turns the eye on, without leaving the front app. */
  enableEye(): Promise<void>;
  pressBack(): void;
}

declare global {
  interface Window {
    phone?: Phone;
  }
}

async function readBytes(file: Blob): Promise<Uint8Array> {
  return new Uint8Array(await file.arrayBuffer());
}

export function createPhone(initialPost: FeedPost): Phone {
  const options = createDeviceOptionsStore();
  const system = createStore<SystemState>(() => ({
    post: initialPost,
    authentication: null,
    photoPicker: null,
  }));
  const lifecycle = new FakeLifecycle();
  const screenCapture = new FakeScreenCapture(
    createFeedScreen(() => system.getState().post),
    { lifecycle },
  );

  const overlay = new FakeOverlay(lifecycle);
  overlay.setPermission(options.getState().overlayPermission);
  overlay.store.subscribe(({ permission }, previous) => {
    if (permission !== previous.permission) options.setState({ overlayPermission: permission });
  });

  const shareIntake = new FakeShareIntake();
  shareIntake.pickImage = async () => {
    const file = await new Promise<Blob | null>((resolve) =>
      system.setState({ photoPicker: { resolve } }),
    );
    system.setState({ photoPicker: null });
    return file && { kind: 'file', bytes: await readBytes(file) };
  };

  async function showPrompt(prompt: FakePrompt): Promise<PromptResult> {
    const result = await new Promise<PromptResult>((resolve) =>
      system.setState({ authentication: { prompt, resolve } }),
    );
    system.setState({ authentication: null });
    return result;
  }
  const historyStore = createSqlHistoryStore(() => openDatabaseAsync(DATABASE_NAME));
  const storage = createFakeStorage(historyStore, browserCipher, {
    showPrompt,
    backing: localStorage,
  });

  const services = createServices({
    engine: createSwitchableEngine(options.getState),
    imageDecoder: canvasDecoder,
    shareIntake,
    screenCapture,
    overlay,
    lifecycle,
    storage,
  });

  function showFeed(post: FeedPost): void {
    system.setState({ post });
    lifecycle.setForeground(false);
  }

  return {
    services,
    lifecycle,
    overlay,
    screenCapture,
    security: storage.security,
    options,
    system,
    async shareFile(file) {
      shareIntake.shareFile(await readBytes(file));
      lifecycle.setForeground(true);
    },
    shareLink() {
      shareIntake.shareLink();
      lifecycle.setForeground(true);
    },
    async postToFeed(file) {
      const createPost = file.type.startsWith('video/') ? createVideoPost : createPhotoPost;
      showFeed(await createPost(file));
    },
    postProtectedVideo: () => showFeed(createProtectedPost()),
    async enableEye() {
      const wasForeground = lifecycle.isForeground();
      overlay.setPermission('granted');
      // The overlay service starts only from the foreground.
      lifecycle.setForeground(true);
      await services.overlay.setEnabled(true);
      lifecycle.setForeground(wasForeground);
    },
    pressBack() {
      const { authentication, photoPicker } = system.getState();
      if (authentication) authentication.resolve('cancelled');
      else if (photoPicker) photoPicker.resolve(null);
      else if (screenCapture.store.getState().pendingConsent) screenCapture.refuse();
      else if (overlay.store.getState().isPermissionSettingOpen) overlay.closePermissionSettings();
      else if (lifecycle.isForeground() && navigationRef.canGoBack()) navigationRef.goBack();
      else lifecycle.setForeground(false);
    },
  };
}
