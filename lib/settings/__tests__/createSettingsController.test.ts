import { createTestStorage, type TestStorage } from '@/test/support/createTestStorage';

import { createSettingsController } from '../createSettingsController';
import { DEFAULT_SETTINGS, type Settings } from '../settings';

const CHANGED_SETTINGS: Settings = {
  defaultDepth: 'DEEP',
  overlayEnabled: true,
  overlayX: 0,
  overlayY: 0.25,
  biometricLock: true,
  retention: 100,
  onboardingDone: true,
};

let storage: TestStorage;

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
  storage = createTestStorage();
});
afterEach(() => jest.restoreAllMocks());

async function loadSettings() {
  const controller = createSettingsController(storage);
  await controller.load();
  return { ...controller, getState: controller.store.getState };
}

it('has the defaults after a fresh install', async () => {
  const { getState } = await loadSettings();

  expect(getState()).toEqual({ status: 'ready', settings: DEFAULT_SETTINGS });
});

it('restores every setting after concurrent updates and a restart', async () => {
  const { update } = await loadSettings();
  await Promise.all(
    Object.entries(CHANGED_SETTINGS).map(([key, value]) => update({ [key]: value })),
  );

  const { getState } = await loadSettings();

  expect(getState()).toEqual({ status: 'ready', settings: CHANGED_SETTINGS });
});

it('writes only the three non-sensitive flags to the flag store', async () => {
  const setItem = jest.spyOn(storage.flagStore, 'setItem');
  const { update } = await loadSettings();

  await update(CHANGED_SETTINGS);

  expect(setItem.mock.calls).toEqual([
    ['onboardingDone', '{"onboardingDone":true}'],
    ['overlayEnabled', '{"overlayEnabled":true}'],
    ['overlayPosition', '{"overlayX":0,"overlayY":0.25}'],
  ]);
});

it('uses the default for a corrupt flag and keeps the others', async () => {
  await (await loadSettings()).update(CHANGED_SETTINGS);
  await storage.flagStore.setItem('overlayPosition', '{"overlayX":7');

  const { getState } = await loadSettings();

  expect(getState().settings).toMatchObject({ overlayX: 1, overlayY: 1, onboardingDone: true });
});

it('reads and writes the flags while the database is unreachable', async () => {
  storage.historyStore.isReachable = false;
  const isStored = await (await loadSettings()).update({ onboardingDone: true });

  const { getState } = await loadSettings();

  expect(isStored).toBe(true);
  expect(getState()).toMatchObject({ status: 'unavailable', settings: { onboardingDone: true } });
});

it('keeps a change for the session when it cannot be stored', async () => {
  const { update, getState } = await loadSettings();
  storage.historyStore.isReachable = false;

  expect(await update({ defaultDepth: 'QUICK' })).toBe(false);
  expect(getState().settings.defaultDepth).toBe('QUICK');
});

it('does not overwrite stored values with defaults after a transient read failure', async () => {
  await (await loadSettings()).update({ retention: 100 });
  storage.historyStore.isReachable = false;
  const { update, getState } = await loadSettings();
  storage.historyStore.isReachable = true;

  await update({ defaultDepth: 'QUICK' });

  expect(getState()).toMatchObject({ status: 'ready', settings: { retention: 100 } });
});

it('replaces a row whose key is gone with one that keeps all records', async () => {
  await (await loadSettings()).update({ retention: 100 });
  storage.security.eraseKeystore();
  const { update, getState } = await loadSettings();
  const initialStatus = getState().status;

  await update({ defaultDepth: 'QUICK' });

  expect(initialStatus).toBe('unavailable');
  expect((await loadSettings()).getState().settings.retention).toBe('all');
});
