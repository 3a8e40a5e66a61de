import { screen } from '@testing-library/react-native';

import { createSampleRecords } from '@/test/support/createSampleRecord';
import { SAMPLE_EVALUATION } from '@/test/support/sampleEvaluation';
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  runAndFlush,
} from '@/test/support/renderApp';

jest.mock('@/lib/presentation/shippedEvaluation', () => ({
  shippedEvaluation: jest.requireActual('@/test/support/sampleEvaluation').SAMPLE_EVALUATION,
}));

afterEach(() => jest.restoreAllMocks());

test('shows the overlay permission in onboarding once it is granted', async () => {
  const { overlay } = await renderApp({
    settings: { onboardingDone: false },
    permission: 'denied',
  });
  expect(screen.getByText('Not allowed yet')).toBeOnTheScreen();

  await pressButton('Open system setting');
  await runAndFlush(() => {
    overlay.setPermission('granted');
    overlay.closePermissionSettings();
  });

  expect(screen.getByText('Allowed')).toBeOnTheScreen();
});

test('opens the system setting from the banner of a denied overlay', async () => {
  const { overlay } = await renderApp({ permission: 'denied' });
  expect(screen.getByText('Overlay off — share images instead')).toBeOnTheScreen();

  await pressButton('Allow');

  expect(overlay.store.getState().isPermissionSettingOpen).toBe(true);
});

test('disables the switch of an unsupported overlay', async () => {
  await renderApp({ permission: 'unsupported' });

  expect(screen.getByRole('switch', { name: 'Floating eye' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Allow' })).toBeNull();
});

test('shows on Home the depth that was chosen in Settings', async () => {
  await renderApp();
  await openTab('Settings');

  await pressButton(/Default depth/);
  await pressControl('radio', /^DEEP/);
  await openTab('Home');

  expect(screen.getByRole('radio', { name: /^DEEP/ })).toBeChecked();
});

test('reports a setting that could not be saved', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { storage } = await renderApp();
  storage.historyStore.isReachable = false;

  await pressControl('radio', /^QUICK/);

  expect(screen.getByText(/Couldn’t save that change/)).toBeOnTheScreen();
});

test('counts the records that a lower retention deletes, and asks first', async () => {
  const { storage } = await renderApp({ records: createSampleRecords(103) });
  await openTab('Settings');
  await pressButton(/Keep/);

  await pressControl('radio', /Last 100/);
  expect(screen.getByText('Delete 3 older results?')).toBeOnTheScreen();
  expect(storage.historyStore.rows).toHaveLength(103);
  await pressButton('Delete');

  expect(storage.historyStore.rows).toHaveLength(100);
  expect(screen.getByText('Last 100')).toBeOnTheScreen();
});

test('warns about removing the screen lock before it turns the lock on', async () => {
  await renderApp();
  await openTab('Settings');

  await pressControl('switch', 'Biometric lock');
  expect(screen.getByText(/If you remove this phone’s screen lock/)).toBeOnTheScreen();
  await pressButton('Turn on');

  expect(screen.getByRole('switch', { name: 'Biometric lock' })).toBeChecked();
});

test('keeps the lock on when authentication fails', async () => {
  const { storage } = await renderApp({ isLocked: true });
  storage.security.showPrompt = async () => 'cancelled';
  await openTab('Settings');

  await pressControl('switch', 'Biometric lock');

  expect(screen.getByRole('switch', { name: 'Biometric lock' })).toBeChecked();
  expect(screen.getByText(/Couldn’t confirm it’s you/)).toBeOnTheScreen();
});

test.each([
  ['removeScreenLock', 'Set a screen lock first'],
  ['removeBiometrics', 'Add a fingerprint first'],
] as const)('after %s, the lock asks: %s', async (securityChange, expectedTitle) => {
  const { storage } = await renderApp();
  storage.security[securityChange]();
  await openTab('Settings');

  await pressControl('switch', 'Biometric lock');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('states the accuracy of the evaluation report in About', async () => {
  await renderApp();
  await openTab('Settings');

  await pressButton(/Right 78% of the time/);

  expect(screen.getByText('Original images')).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(SAMPLE_EVALUATION.modelVersion))).toBeOnTheScreen();
});
