import type { PreviewPage } from './support/PreviewPage';
import { setUpPreview } from './support/setUpPreview';

const { openHome } = setUpPreview();

async function openHomeWithRecords(recordCount: number): Promise<PreviewPage> {
  const preview = await openHome();
  await preview.selectStubEngine(0.65);
  for (let index = 0; index < recordCount; index++) await preview.completeImageScan();
  return preview;
}

async function turnLockOn(preview: PreviewPage): Promise<void> {
  await preview.openTab('Settings');
  await preview.phone.getByRole('switch', { name: 'Biometric lock' }).click();
  await preview.pressSheetButton('Turn on');
  await preview.pressButton('Authenticate');
  await preview.phone.getByRole('switch', { name: 'Biometric lock', checked: true }).waitFor();
}

test('check 1: a fresh installation shows both empty states', async () => {
  const preview = await openHome();

  await preview.getText('No scans yet').waitFor();
  await preview.openTab('History');

  await preview.getText('No history').waitFor();
});

test('check 9: failing authentication returns to Home and shows no record', async () => {
  const preview = await openHomeWithRecords(1);
  await turnLockOn(preview);

  await preview.openTab('History');
  await preview.pressButton('Fail');

  await preview.phone.getByRole('tab', { name: 'Home', selected: true }).waitFor();
  expect(await preview.historyRows.count()).toBe(0);
});

test('the device credential opens the history after a new fingerprint', async () => {
  const preview = await openHomeWithRecords(1);
  await turnLockOn(preview);
  await preview.pressPanelButton('New fingerprint');

  await preview.openTab('History');
  await preview.getText(/^Enter your PIN\.$/).waitFor();
  await preview.pressButton('Authenticate');
  // A second prompt binds the key to the new fingerprint.
  await preview.getText('Touch the fingerprint sensor.').waitFor();
  await preview.pressButton('Authenticate');

  await preview.historyRows.waitFor();
});

test('check 10: a swipe deletes one of three entries, and Clear all deletes the rest', async () => {
  const preview = await openHomeWithRecords(3);
  await preview.openTab('History');
  await preview.historyRows.nth(2).waitFor();

  await preview.dragElement(preview.historyRows.first(), { x: 40 });
  await preview.pressButton('Delete');
  await preview.historyRows.nth(2).waitFor({ state: 'detached' });
  expect(await preview.historyRows.count()).toBe(2);
  await preview.pressButton('Clear all');
  await preview.pressSheetButton('Delete all');

  await preview.getText('No history').waitFor();
});

test('check 12: a force-quit discards the thumbnail and keeps the entries', async () => {
  const preview = await openHomeWithRecords(2);
  const thumbnails = preview.phone.locator('img[src^="blob:"]');
  await thumbnails.first().waitFor();

  await preview.forceQuit();

  await preview.getButton(/^Last scan/).waitFor();
  expect(await thumbnails.count()).toBe(0);
  await preview.openTab('History');
  await preview.historyRows.nth(1).waitFor();
  expect(await preview.historyRows.count()).toBe(2);
});

test('decrypts every entry of a page that is read in one query', async () => {
  const preview = await openHomeWithRecords(4);

  await preview.forceQuit();
  await preview.openTab('History');

  await preview.historyRows.first().waitFor();
  expect(await preview.historyRows.count()).toBe(4);
});

test('swiping a row closes the row that was open', async () => {
  const preview = await openHomeWithRecords(2);
  await preview.openTab('History');
  await preview.dragElement(preview.historyRows.first(), { x: 40 });
  await preview.getButton('Delete').waitFor();

  await preview.dragElement(preview.historyRows.last(), { x: 40 });

  const rows = preview.phone.getByTestId(/^history-row-/).locator('..');
  await rows.first().getByRole('button', { name: 'Delete' }).waitFor({ state: 'detached' });
  await rows.last().getByRole('button', { name: 'Delete' }).waitFor();
});
