import type { PromptResult } from '@/dev/fakes/storage/FakeDeviceSecurity';
import { createSampleRecord, createSampleRecords } from '@/test/support/createSampleRecord';
import { createTestStorage } from '@/test/support/createTestStorage';
import { launchStorage } from '@/test/support/launchStorage';

const RECORDS = createSampleRecords(2);

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

async function launchLocked() {
  const storage = createTestStorage();
  const firstSession = await launchStorage(storage);
  await firstSession.saveRecords(RECORDS);
  await firstSession.history.setLockEnabled(true);
  const { security } = storage;
  security.prompts.length = 0;
  const session = await launchStorage(storage);
  return {
    ...session,
    storage,
    security,
    getPromptKinds: () => security.prompts.map(({ kind }) => kind),
    isLockShown: () => session.settings.store.getState().settings.biometricLock,
    answerPrompts: (...results: PromptResult[]) =>
      (security.showPrompt = async () => results.shift() ?? 'cancelled'),
  };
}

describe('turning the lock on', () => {
  it('hides the records at once', async () => {
    const { history, saveRecords } = await launchStorage(createTestStorage());
    await saveRecords(RECORDS);

    expect(await history.setLockEnabled(true)).toBe('changed');
    expect(history.store.getState()).toEqual({
      status: 'locked',
      entries: [],
      hasMore: false,
      isEmpty: false,
    });
  });

  it('requires a successful biometric check', async () => {
    const storage = createTestStorage();
    storage.security.showPrompt = async () => 'cancelled';
    const { history, settings, getStatus } = await launchStorage(storage);

    expect(await history.setLockEnabled(true)).toBe('authenticationFailed');
    expect(getStatus()).toBe('ready');
    expect(settings.store.getState().settings.biometricLock).toBe(false);
  });

  it('reports what the device lacks', async () => {
    const storage = createTestStorage();
    const { history } = await launchStorage(storage);

    expect(await history.getLockSupport()).toBe('supported');
    storage.security.removeBiometrics();
    expect(await history.getLockSupport()).toBe('noStrongBiometric');
    storage.security.removeScreenLock();
    expect(await history.getLockSupport()).toBe('noScreenLock');
  });
});

describe('while locked', () => {
  it('shows no record when the prompt is cancelled', async () => {
    const { history, answerPrompts, getStatus, getRecords } = await launchLocked();
    answerPrompts('cancelled');

    expect(await history.unlock()).toBe(false);
    expect(getStatus()).toBe('locked');
    expect(getRecords()).toEqual([]);
  });

  it('saves without a prompt, and the record opens after unlocking', async () => {
    const { history, getPromptKinds, getRecords } = await launchLocked();

    expect(await history.saveRecord(createSampleRecord(2))).toBe(true);
    expect(getPromptKinds()).toEqual([]);
    expect(getRecords()).toEqual([]);
    expect(await history.unlock()).toBe(true);
    expect(getRecords()).toEqual(createSampleRecords(3));
  });

  it('saves while a prompt is open', async () => {
    const { history, security, getRecords } = await launchLocked();
    security.showPrompt = async () => {
      await history.saveRecord(createSampleRecord(2));
      return 'authenticated';
    };

    await history.unlock();

    expect(getRecords()).toEqual(createSampleRecords(3));
  });

  it('shows one prompt for concurrent unlock calls', async () => {
    const { history, answerPrompts, getPromptKinds } = await launchLocked();
    answerPrompts('cancelled');

    await Promise.all([history.unlock(), history.unlock()]);

    expect(getPromptKinds()).toEqual(['biometric']);
  });

  it.each([
    ['authenticated', 'ready'],
    ['cancelled', 'locked'],
  ] as const)('after a biometric lockout, a %s credential leaves it %s', async (result, status) => {
    const { history, answerPrompts, getStatus } = await launchLocked();
    answerPrompts('lockedOut', result);

    await history.unlock();

    expect(getStatus()).toBe(status);
  });

  it('requires authentication to turn the lock off, lower the retention or clear all', async () => {
    const { storage, history, settings, answerPrompts } = await launchLocked();
    answerPrompts();

    expect(await history.setLockEnabled(false)).toBe('authenticationFailed');
    expect(await history.setRetention(100)).toBe('authenticationFailed');
    expect(await history.clearAll()).toBe('authenticationFailed');
    expect(settings.store.getState().settings).toMatchObject({
      biometricLock: true,
      retention: 500,
    });
    expect(storage.historyStore.rows).toHaveLength(RECORDS.length);
  });

  it('raises the retention without a prompt', async () => {
    const { history, getPromptKinds } = await launchLocked();

    expect(await history.setRetention('all')).toBe('changed');
    expect(getPromptKinds()).toEqual([]);
  });

  it('stays locked when the settings row is deleted', async () => {
    const { storage } = await launchLocked();
    storage.historyStore.settingsPayload = null;

    const { settings, getStatus } = await launchStorage(storage);

    expect(getStatus()).toBe('locked');
    expect(settings.store.getState().settings.biometricLock).toBe(true);
  });

  it('keeps the lock on after clearing an unlocked history', async () => {
    const { storage, history } = await launchLocked();
    await history.unlock();

    await history.clearAll();

    expect((await launchStorage(storage)).getStatus()).toBe('locked');
  });
});

describe('in the background', () => {
  it('locks again', async () => {
    const { history, setForeground } = await launchLocked();
    await history.unlock();

    setForeground(false);
    await history.load();

    expect(history.store.getState()).toEqual({
      status: 'locked',
      entries: [],
      hasMore: false,
      isEmpty: false,
    });
  });

  it('discards a page that was being read', async () => {
    const { storage, history, setForeground, getRecords } = await launchLocked();
    jest.spyOn(storage.historyStore, 'listRecords').mockImplementation(async () => {
      setForeground(false);
      return storage.historyStore.rows;
    });

    expect(await history.unlock()).toBe(false);
    expect(getRecords()).toEqual([]);
  });

  it.each([
    [0, 'ready'],
    [60_000, 'locked'],
  ])('a return %d ms after a prompt that ended there finds it %s', async (delayMs, status) => {
    const { history, security, setForeground, getStatus } = await launchLocked();
    const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    security.enrolBiometric();
    security.showPrompt = async () => {
      setForeground(false);
      return 'authenticated';
    };

    await history.unlock();
    now.mockReturnValue(Date.now() + delayMs);
    setForeground(true);

    expect(getStatus()).toBe(status);
  });
});

describe('after key invalidation', () => {
  it('opens all records with the device credential, then uses the new biometric', async () => {
    const { history, security, setForeground, getPromptKinds, getRecords } = await launchLocked();
    security.enrolBiometric();
    await history.saveRecord(createSampleRecord(2));

    await history.unlock();
    const credentialRecords = getRecords();
    setForeground(false);
    setForeground(true);
    await history.unlock();

    expect(credentialRecords).toEqual(createSampleRecords(3));
    expect(getRecords()).toEqual(credentialRecords);
    expect(getPromptKinds()).toEqual(['credential', 'biometric', 'biometric']);
  });

  it('renews a biometric copy that the Keystore refuses to read', async () => {
    const { storage, history, getPromptKinds } = await launchLocked();
    const { getItemAsync } = storage.secretStore;
    jest
      .spyOn(storage.secretStore, 'getItemAsync')
      .mockImplementation((name, options) =>
        options ? Promise.reject(new Error('unrecoverable key')) : getItemAsync(name),
      );

    await history.unlock();

    expect(getPromptKinds()).toEqual(['credential', 'biometric']);
  });

  it('opens the records when the user declines to renew the biometric copy', async () => {
    const { history, security, answerPrompts, getRecords } = await launchLocked();
    security.enrolBiometric();
    answerPrompts('authenticated', 'cancelled');

    await history.unlock();

    expect(getRecords()).toEqual(RECORDS);
  });

  it('turns the lock off with the device credential when biometrics are removed', async () => {
    const { history, security, getPromptKinds, getRecords, isLockShown } = await launchLocked();
    security.removeBiometrics();

    expect(await history.setLockEnabled(false)).toBe('changed');
    expect(getPromptKinds()).toEqual(['credential']);
    expect(getRecords()).toEqual(RECORDS);
    expect(isLockShown()).toBe(false);
  });

  it('allows another attempt after the device credential fails', async () => {
    const { history, security, answerPrompts, getStatus, getRecords } = await launchLocked();
    security.removeBiometrics();
    answerPrompts('cancelled', 'authenticated');

    await history.unlock();
    const failedStatus = getStatus();
    await history.unlock();

    expect(failedStatus).toBe('credentialRequired');
    expect(getRecords()).toEqual(RECORDS);
  });

  it('resets the lock on clearAll after the device credential fails', async () => {
    const { history, security, answerPrompts, isLockShown } = await launchLocked();
    security.removeBiometrics();
    answerPrompts();
    await history.unlock();

    expect(await history.clearAll()).toBe('changed');
    expect(history.store.getState()).toMatchObject({ status: 'ready', entries: [] });
    expect(isLockShown()).toBe(false);
  });
});

describe('after the screen lock is removed', () => {
  it('saves nothing to the lost key', async () => {
    const { storage, history, security, getStatus } = await launchLocked();
    security.removeScreenLock();

    expect(await history.saveRecord(createSampleRecord(2))).toBe(false);
    expect(getStatus()).toBe('keyLost');
    expect(storage.historyStore.rows).toHaveLength(RECORDS.length);
  });

  it('resets the keys and the lock on clearAll, and saves again', async () => {
    const { storage, history, security, isLockShown } = await launchLocked();
    security.removeScreenLock();

    expect(await history.clearAll()).toBe('changed');
    await history.saveRecord(RECORDS[0]);

    expect(isLockShown()).toBe(false);
    expect((await launchStorage(storage)).getRecords()).toEqual([RECORDS[0]]);
  });
});
