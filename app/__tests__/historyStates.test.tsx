import { fireEvent, screen } from '@testing-library/react-native';

import { createSampleRecords } from '@/test/support/createSampleRecord';
import {
  getHistoryRows,
  openTab,
  prepareStorage,
  pressButton,
  renderApp,
  runAndFlush,
} from '@/test/support/renderApp';

const LOCKED_HISTORY = { records: createSampleRecords(2), isLocked: true };

afterEach(() => jest.restoreAllMocks());

test('lists the entries after one successful prompt', async () => {
  const { storage } = await renderApp(LOCKED_HISTORY);

  await openTab('History');

  expect(getHistoryRows()).toHaveLength(2);
  expect(storage.security.prompts).toHaveLength(1);
});

test('keeps stored results off Home while the lock is on, even once unlocked', async () => {
  await renderApp(LOCKED_HISTORY);
  await openTab('History');

  await openTab('Home');

  expect(screen.queryByRole('button', { name: /^Last scan/ })).toBeNull();
  expect(screen.queryByText(/No scans yet/)).toBeNull();
  expect(screen.getByText(/^History is locked\. To scan/)).toBeOnTheScreen();
});

test('says on Home that there are no scans while an empty history is locked', async () => {
  await renderApp({ records: [], isLocked: true });

  expect(screen.getByText(/^No scans yet/)).toBeOnTheScreen();
});

test('closes a stored result and its sheet when the history locks', async () => {
  const { lifecycle, storage } = await renderApp(LOCKED_HISTORY);
  await openTab('History');
  await runAndFlush(() => fireEvent.press(getHistoryRows()[0]));
  await pressButton(/How sure is this/);

  await runAndFlush(() => lifecycle.setForeground(false));
  await runAndFlush(() => lifecycle.setForeground(true));

  expect(screen.getByText('History is locked')).toBeOnTheScreen();
  expect(screen.queryByText(/LEANS AI|How sure/, { includeHiddenElements: true })).toBeNull();
  expect(storage.security.prompts).toHaveLength(1);
});

test('offers the device credential again after it failed', async () => {
  const storage = await prepareStorage(LOCKED_HISTORY);
  storage.security.enrolBiometric();
  storage.security.showPrompt = async () => 'cancelled';
  await renderApp({ storage });
  await openTab('History');
  expect(screen.getByRole('button', { name: 'Clear all' })).toBeOnTheScreen();

  storage.security.showPrompt = async () => 'authenticated';
  await pressButton('Use screen lock');

  expect(getHistoryRows()).toHaveLength(2);
});

test('offers only Clear all when the key is lost', async () => {
  const storage = await prepareStorage(LOCKED_HISTORY);
  storage.security.removeScreenLock();
  await renderApp({ storage });
  await openTab('History');
  expect(screen.getAllByRole('button')).toHaveLength(1);

  await pressButton('Clear all');
  await pressButton('Delete all');

  expect(screen.getByText('No history')).toBeOnTheScreen();
});

test('retries an unavailable history', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const storage = await prepareStorage({ records: createSampleRecords(1) });
  storage.historyStore.isReachable = false;
  await renderApp({ storage });
  await openTab('History');
  expect(screen.getByText('History unavailable')).toBeOnTheScreen();

  storage.historyStore.isReachable = true;
  await pressButton('Try again');

  expect(getHistoryRows()).toHaveLength(1);
});

test('marks a damaged row and lists the others', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const storage = await prepareStorage({ records: createSampleRecords(3) });
  storage.historyStore.rows[1].payload.reverse();
  await renderApp({ storage });

  await openTab('History');

  expect(screen.getByText('Unreadable entry')).toBeOnTheScreen();
  expect(getHistoryRows()).toHaveLength(2);
});

test('deletes an entry through its accessibility action', async () => {
  await renderApp({ records: createSampleRecords(2) });
  await openTab('History');

  await runAndFlush(() =>
    fireEvent(getHistoryRows()[0], 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    }),
  );

  expect(getHistoryRows()).toHaveLength(1);
});

test('keeps every entry when Clear all is cancelled', async () => {
  await renderApp({ records: createSampleRecords(2) });
  await openTab('History');

  await pressButton('Clear all');
  await pressButton('Cancel');

  expect(getHistoryRows()).toHaveLength(2);
});

test('loads the next page at the end of the list', async () => {
  const { services } = await renderApp({ records: createSampleRecords(40) });
  await openTab('History');
  expect(services.history.store.getState().hasMore).toBe(true);

  await runAndFlush(() => fireEvent(screen.getByTestId('history-list'), 'endReached'));

  expect(services.history.store.getState().entries).toHaveLength(40);
});
