import { setTimeout } from 'node:timers/promises';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/app/App';
import { navigationRef } from '@/app/navigationRef';
import { FakeLifecycle } from '@/dev/fakes/FakeLifecycle';
import { FakeOverlay } from '@/dev/fakes/FakeOverlay';
import { FakeScreenCapture, type ScreenSource } from '@/dev/fakes/FakeScreenCapture';
import { FakeShareIntake } from '@/dev/fakes/FakeShareIntake';
import { createStubEngine } from '@/dev/fakes/stubEngine';
import type { Engine } from '@/lib/detection/Engine';
import type { OverlayPermission } from '@/lib/overlay/Overlay';
import { createServices } from '@/lib/services';
import { sharpDecoder } from '@/scripts/node/sharpImage';

import { createPhoto } from './createPhoto';
import { createTestStorage, type TestStorage } from './createTestStorage';
import { flushPromises } from './launchServices';
import { seedStorage, type StorageSeed } from './seedStorage';
import { SyntheticImages } from './SyntheticImages';

/** The tab view and virtualised lists render again up to 50 ms after a change. */
const DEFERRED_RENDER_DELAY_MS = 60;

export async function prepareStorage(seed: StorageSeed = {}): Promise<TestStorage> {
  const storage = createTestStorage();
  await seedStorage(storage, seed);
  return storage;
}

interface AppOptions extends StorageSeed {
  /** Replaces the seed. Passing an earlier launch's models a restart. */
  storage?: TestStorage;
  engine?: Engine;
  permission?: OverlayPermission;
  screenSource?: ScreenSource;
  /** A file that is shared before the app starts. */
  coldShare?: Uint8Array;
}

/** Renders the real App on the real services, with fakes at the hardware boundary. */
export async function renderApp(options: AppOptions = {}) {
  const { engine = createStubEngine(0.65), permission = 'granted' } = options;
  const storage = options.storage ?? (await prepareStorage(options));
  const lifecycle = new FakeLifecycle();
  const overlay = new FakeOverlay(lifecycle);
  overlay.setPermission(permission);
  const shareIntake = new FakeShareIntake();
  if (options.coldShare) shareIntake.shareFile(options.coldShare);
  const screenCapture = new FakeScreenCapture(
    options.screenSource ?? { getImage: async () => new SyntheticImages().create('feed') },
    { lifecycle },
  );
  const fakes = { lifecycle, overlay, shareIntake, screenCapture, storage };
  const services = createServices({ ...fakes, engine, imageDecoder: sharpDecoder });

  /** Mounts React anew on the same services, as when Android recreates the Activity. */
  async function mountActivity(): Promise<void> {
    render(<App services={services} />);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
    await runAndFlush(() => {});
  }

  /** Shares `bytes`, by default a generated photo, and waits until the scan has ended. */
  async function shareFile(bytes?: Uint8Array): Promise<void> {
    const fileBytes = bytes ?? (await createPhoto());
    await runAndFlush(() => shareIntake.shareFile(fileBytes));
    await runAndFlush(() => services.scan.waitUntilSettled());
  }

  await mountActivity();
  return { ...fakes, services, mountActivity, shareFile };
}

/** Runs `action`, then the promise callbacks and renders that follow from it. */
export async function runAndFlush(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
    await flushPromises();
  });
  await act(() => setTimeout(DEFERRED_RENDER_DELAY_MS));
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = screen.getByRole(role, { name });
  await runAndFlush(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: 'Home' | 'History' | 'Settings'): Promise<void> {
  return pressControl('tab', name);
}

/** Android's Back reaches the app through the navigator. */
export function pressBack(): Promise<void> {
  return runAndFlush(() => navigationRef.goBack());
}

export function getHistoryRows() {
  return screen.queryAllByRole('button', { name: /, (Image|Screen) · / });
}
