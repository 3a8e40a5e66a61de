import { screen } from '@testing-library/react-native';

import { createSampleRecords } from '../support/createSampleRecord';
import { createTestStorage } from '../support/createTestStorage';
import { getHistoryRows, openTab, pressButton, renderApp } from '../support/renderApp';
import { swipeLeft } from '../support/swipeLeft';

test('check 1: a fresh install shows an empty Home and an empty History', async () => {
  await renderApp({ storage: createTestStorage() });

  await pressButton('Continue');
  expect(screen.getByText('No scans yet — tap the eye or share an image')).toBeOnTheScreen();

  await openTab('History');
  expect(screen.getByText('No history')).toBeOnTheScreen();
});

test('check 9: failed authentication returns to Home and shows no record', async () => {
  const { storage } = await renderApp({ records: createSampleRecords(2), isLocked: true });
  storage.security.showPrompt = async () => 'cancelled';

  await openTab('History');

  expect(storage.security.prompts).toHaveLength(1);
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  expect(screen.queryByText('LEANS AI', { includeHiddenElements: true })).toBeNull();
});

test('check 10: a swipe deletes one entry, and Clear all deletes the rest once confirmed', async () => {
  const { storage } = await renderApp({ records: createSampleRecords(3) });
  await openTab('History');

  await swipeLeft(getHistoryRows()[1]);
  await pressButton('Delete');
  expect(getHistoryRows()).toHaveLength(2);
  expect(storage.historyStore.rows.map(({ id }) => id)).toEqual(['record-0', 'record-2']);

  await pressButton('Clear all');
  expect(storage.historyStore.rows).toHaveLength(2);
  await pressButton('Delete all');
  expect(screen.getByText('No history')).toBeOnTheScreen();
  expect(storage.historyStore.rows).toHaveLength(0);
});

test('check 12: a restart keeps the history entries and drops the thumbnail', async () => {
  const app = await renderApp();
  await app.shareFile();
  await app.shareFile();
  await pressButton('Done');
  expect(screen.getAllByTestId('thumbnail')).toHaveLength(1);

  screen.unmount();
  await renderApp({ storage: app.storage });

  expect(screen.getByRole('button', { name: /^Last scan/ })).toBeOnTheScreen();
  await openTab('History');
  expect(getHistoryRows()).toHaveLength(2);
  expect(screen.queryByTestId('thumbnail', { includeHiddenElements: true })).toBeNull();
});
