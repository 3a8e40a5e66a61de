import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { createStubEngine } from '@/dev/fakes/stubEngine';
import { EngineUnavailable, type Engine } from '@/lib/detection/Engine';
import { createPhoto } from '@/test/support/createPhoto';
import { openTab, pressBack, pressButton, renderApp, runAndFlush } from '@/test/support/renderApp';

/** Starts a scan that stays at its third crop until it is cancelled. */
async function startEndlessScan() {
  const engine: Engine = {
    ...createStubEngine(0.5),
    score: (_frames, options) =>
      new Promise((_resolve, reject) => {
        options?.abortSignal?.addEventListener('abort', reject);
        options?.onSignalStart?.('noiseResidual', 3);
      }),
  };
  const app = await renderApp({ engine });
  const photo = await createPhoto();
  await runAndFlush(() => app.shareIntake.shareFile(photo));
  await screen.findByText('Sensor noise');
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('shows the crop count and the running signal', async () => {
  await startEndlessScan();

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 3, max: 5 });
  expect(screen.getByText('3/5')).toBeOnTheScreen();
});

test.each([
  ['Cancel', () => pressButton('Cancel')],
  ['Back', pressBack],
])('%s ends the scan with a toast and saves nothing', async (_name, leaveScan) => {
  const { services, storage } = await startEndlessScan();

  await leaveScan();

  expect(screen.getByText('Scan cancelled')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  expect(services.scan.store.getState().scan.status).toBe('idle');
  expect(storage.historyStore.rows).toHaveLength(0);
});

test.each([
  ['Done', () => pressButton('Done')],
  ['Back', pressBack],
])('%s dismisses the result, and Home shows it as the last scan', async (_name, leaveResult) => {
  const app = await renderApp();
  await app.shareFile();

  await leaveResult();

  expect(app.services.scan.store.getState().scan.status).toBe('idle');
  expect(
    screen.getByRole('button', { name: 'Last scan, just now: leans AI, 30% confidence' }),
  ).toBeOnTheScreen();
});

test('announces the verdict with a haptic', async () => {
  const app = await renderApp();
  jest.mocked(Haptics.impactAsync).mockClear();

  await app.shareFile();

  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'leans AI, 30% confidence. Evidence leans synthetic',
  );
});

test('shows the result of a cold share, then returns to onboarding', async () => {
  await renderApp({ settings: { onboardingDone: false }, coldShare: await createPhoto() });

  expect(await screen.findByText('LEANS AI')).toBeOnTheScreen();
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('shows the result again after the Activity is recreated', async () => {
  const app = await renderApp();
  await app.shareFile();

  screen.unmount();
  await app.mountActivity();

  expect(screen.getByRole('button', { name: 'Scan again' })).toBeOnTheScreen();
});

test('closes an open sheet when a share arrives', async () => {
  const app = await renderApp();
  await openTab('Settings');
  await pressButton(/Default depth/);

  await app.shareFile();
  await pressButton('Done');

  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});

test('closes a signal sheet with Back and keeps the result', async () => {
  const app = await renderApp();
  await app.shareFile();
  await pressButton('Heartbeat, not applicable');
  expect(screen.getByText(/needs moving video/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();

  await pressBack();

  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
});

test('opens the photo picker for Scan again after an image scan', async () => {
  const app = await renderApp();
  await app.shareFile();
  const pickImage = jest.spyOn(app.shareIntake, 'pickImage');

  await pressButton('Scan again');

  expect(pickImage).toHaveBeenCalledTimes(1);
  expect(screen.getByText('LEANS AI')).toBeOnTheScreen();
});

test('asks for consent again for Scan again after a screen scan', async () => {
  const { services, screenCapture } = await renderApp();
  await runAndFlush(() => void services.scan.scanScreen());
  await runAndFlush(() => screenCapture.grant());
  await runAndFlush(() => services.scan.waitUntilSettled());

  await pressButton('Scan again');

  expect(screenCapture.requests).toHaveLength(2);
  expect(screenCapture.store.getState().pendingConsent).not.toBeNull();
});

test('reports a photo picker that cannot open', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const app = await renderApp();
  app.shareIntake.pickImage = () => Promise.reject(new Error('no picker'));

  await pressButton('Choose an image');

  expect(screen.getByText(/Couldn’t open your photos/)).toBeOnTheScreen();
});

test('shows the result with a note when the history cannot store it', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const app = await renderApp();
  app.storage.historyStore.isReachable = false;

  await app.shareFile();

  expect(screen.getByText('LEANS AI')).toBeOnTheScreen();
  expect(screen.getByText(/History unavailable/)).toBeOnTheScreen();
});

test('rejects a shared link with a hint to use the eye', async () => {
  const app = await renderApp();

  await runAndFlush(() => app.shareIntake.shareLink());

  expect(screen.getByText('Unsupported file')).toBeOnTheScreen();
  expect(screen.getByText(/tap the floating eye/)).toBeOnTheScreen();
});

test('offers no retry when the engine is unavailable', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const score = () => Promise.reject(new EngineUnavailable('no model'));
  const app = await renderApp({ engine: { ...createStubEngine(0.5), score } });

  await app.shareFile();

  expect(screen.getByText('Detection engine unavailable — reinstall the app')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Scan again' })).toBeNull();
});

test('recovers to Home when a screen throws while rendering', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const app = await renderApp();
  const unknownReason = 'unknown' as 'unreadable';
  await runAndFlush(() => app.shareIntake.shareItem({ kind: 'rejected', reason: unknownReason }));
  expect(screen.getByText(/couldn’t show this screen/)).toBeOnTheScreen();

  await pressButton('Back to Home');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
