import { FakeLifecycle } from '@/dev/fakes/FakeLifecycle';
import { FakeOverlay } from '@/dev/fakes/FakeOverlay';
import { FakeScreenCapture } from '@/dev/fakes/FakeScreenCapture';
import { FakeShareIntake } from '@/dev/fakes/FakeShareIntake';
import { createStubEngine } from '@/dev/fakes/stubEngine';
import type { Engine } from '@/lib/detection/Engine';
import { createServices } from '@/lib/services';

import { createTestStorage } from './createTestStorage';
import { SyntheticImages } from './SyntheticImages';

/** Resolves once every pending promise callback has run. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

interface LaunchOptions {
  engine?: Engine;
  storage?: ReturnType<typeof createTestStorage>;
}

/** Starts the real services, without React, on fakes and synthetic images. */
export async function launchServices(options: LaunchOptions = {}) {
  const { engine = createStubEngine(0.65), storage = createTestStorage() } = options;
  const images = new SyntheticImages();
  const lifecycle = new FakeLifecycle();
  const overlay = new FakeOverlay(lifecycle);
  const shareIntake = new FakeShareIntake();
  const screenCapture = new FakeScreenCapture(
    { getImage: async () => images.create('feed') },
    { lifecycle },
  );
  const imageDecoder = { decode: async () => images.create('photo') };
  const fakes = { lifecycle, overlay, shareIntake, screenCapture, storage };
  const services = createServices({ ...fakes, engine, imageDecoder });
  await flushPromises();
  return { ...fakes, images, services };
}

export type LaunchedServices = Awaited<ReturnType<typeof launchServices>>;
