import { createSampleRecord, createSampleRecords } from '@/test/support/createSampleRecord';
import { createTestStorage } from '@/test/support/createTestStorage';
import { launchStorage } from '@/test/support/launchStorage';

import { PAGE_SIZE } from '../HistoryPager';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

async function launchWithRecords(count: number) {
  const storage = createTestStorage();
  const session = await launchStorage(storage);
  const records = createSampleRecords(count);
  await session.saveRecords(records);
  return { storage, records, ...session };
}

describe('records', () => {
  it('is ready and empty after a fresh install', async () => {
    const { history } = await launchStorage(createTestStorage());

    expect(history.store.getState()).toEqual({
      status: 'ready',
      entries: [],
      hasMore: false,
      isEmpty: true,
    });
  });

  it('lists the saved records after a restart', async () => {
    const { storage, records } = await launchWithRecords(3);

    const restarted = await launchStorage(storage);

    expect(restarted.getRecords()).toEqual(records);
  });

  it('decrypts one page on open and the rest on demand', async () => {
    const { storage, records } = await launchWithRecords(PAGE_SIZE + 5);
    const diffieHellman = jest.spyOn(storage.cipher, 'diffieHellman');

    const { history, getRecords } = await launchStorage(storage);
    const openAgreementCount = diffieHellman.mock.calls.length;
    await Promise.all([history.loadNextPage(), history.loadNextPage()]);

    expect(openAgreementCount).toBe(PAGE_SIZE);
    expect(getRecords()).toEqual(records);
    expect(history.store.getState().hasMore).toBe(false);
  });

  it('deletes one record, refills the page and notifies the listeners', async () => {
    const { history, records, getRecords } = await launchWithRecords(PAGE_SIZE + 1);
    const listener = jest.fn();
    history.addDeleteListener(listener);

    const outcome = await history.deleteRecord(records[PAGE_SIZE].id);

    expect(outcome).toBe('changed');
    expect(getRecords()).toEqual(records.slice(0, PAGE_SIZE));
    expect(listener.mock.calls).toEqual([[records[PAGE_SIZE].id]]);
  });

  it('clears every record and notifies the listeners with null', async () => {
    const { storage, history, getRecords } = await launchWithRecords(3);
    const listener = jest.fn();
    history.addDeleteListener(listener);

    await history.clearAll();

    expect(getRecords()).toEqual([]);
    expect(storage.historyStore.rows).toEqual([]);
    expect(listener.mock.calls).toEqual([[null]]);
  });

  it('reports an unreachable database without rejecting, and recovers on load', async () => {
    const { storage, history, records, getStatus, getRecords } = await launchWithRecords(1);
    storage.historyStore.isReachable = false;

    expect(await history.saveRecord(createSampleRecord(1))).toBe(false);
    expect(await history.deleteRecord(records[0].id)).toBe('storageFailed');
    expect(await history.clearAll()).toBe('storageFailed');
    expect(await history.countRecordsBeyond(100)).toBeNull();
    expect(getStatus()).toBe('unavailable');

    storage.historyStore.isReachable = true;
    await history.load();
    expect(getRecords()).toEqual(records);
  });

  it('does not generate a key while rows exist', async () => {
    const { storage } = await launchWithRecords(2);
    storage.security.eraseKeystore();
    const generateKeyPairSync = jest.spyOn(storage.cipher, 'generateKeyPairSync');

    const { history, getStatus } = await launchStorage(storage);

    expect(await history.saveRecord(createSampleRecord(2))).toBe(false);
    expect(getStatus()).toBe('keyLost');
    expect(generateKeyPairSync).not.toHaveBeenCalled();
  });

  it('keeps the key when the Keystore fails transiently', async () => {
    const { storage, records } = await launchWithRecords(2);
    jest.spyOn(storage.secretStore, 'getItemAsync').mockRejectedValueOnce(new Error('busy'));

    const { history, getStatus, getRecords } = await launchStorage(storage);
    const failedStatus = getStatus();
    await history.load();

    expect(failedStatus).toBe('unavailable');
    expect(getRecords()).toEqual(records);
  });
});

describe('retention', () => {
  it('deletes the oldest record when a new one exceeds the limit', async () => {
    const { storage, history, records } = await launchWithRecords(100);
    await history.setRetention(100);

    await history.saveRecord(createSampleRecord(100));

    expect(storage.historyStore.rows).toHaveLength(100);
    expect(storage.historyStore.rows[0].id).toBe(records[1].id);
  });

  it('counts the records that a lower retention deletes, and then deletes them', async () => {
    const { storage, history } = await launchWithRecords(103);

    expect(await history.countRecordsBeyond(100)).toBe(3);
    expect(await history.countRecordsBeyond('all')).toBe(0);
    expect(await history.setRetention(100)).toBe('changed');
    expect(storage.historyStore.rows).toHaveLength(100);
  });

  it('deletes nothing when the lower retention cannot be stored', async () => {
    const { storage, history, settings } = await launchWithRecords(101);
    jest.spyOn(storage.historyStore, 'writeSettings').mockRejectedValue(new Error('disk full'));

    const outcome = await history.setRetention(100);
    await history.saveRecord(createSampleRecord(101));

    expect(outcome).toBe('storageFailed');
    expect(settings.store.getState().settings.retention).toBe(500);
    expect(storage.historyStore.rows).toHaveLength(102);
  });

  it('is not applied while the settings are unreadable, nor after they are rewritten', async () => {
    const { storage, history, saveRecords } = await launchWithRecords(0);
    await history.setRetention('all');
    await saveRecords(createSampleRecords(501));
    storage.historyStore.settingsPayload = Uint8Array.of(1, 2, 3);

    const restarted = await launchStorage(storage);
    await restarted.saveRecords([createSampleRecord(501)]);
    await restarted.settings.update({ defaultDepth: 'DEEP' });
    await restarted.saveRecords([createSampleRecord(502)]);

    expect(storage.historyStore.rows).toHaveLength(503);
  });
});
