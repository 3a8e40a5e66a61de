import type { StorageAdapters } from '@/lib/storage/storageAdapters';
import { createSampleRecord, createSampleRecords } from '@/test/support/createSampleRecord';
import { createTestStorage } from '@/test/support/createTestStorage';
import { launchStorage } from '@/test/support/launchStorage';

/** `crash` fails one call and every later one; the others fail one call, before or after its effect. */
const FAILURE_MODES = ['crash', 'errorBeforeEffect', 'errorAfterEffect'] as const;
type FailureMode = (typeof FAILURE_MODES)[number];

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

/** Wraps the adapters so that, once `arm` is called, the call at `failingIndex` fails. */
function injectFailure(storage: StorageAdapters, mode: FailureMode, failingIndex: number) {
  let callCount = -Infinity;
  const wrapAdapter = <Adapter extends object>(adapter: Adapter): Adapter =>
    new Proxy(adapter, {
      get:
        (target, methodName) =>
        async (...parameters: unknown[]) => {
          const callIndex = callCount++;
          const isFailing =
            mode === 'crash' ? callIndex >= failingIndex : callIndex === failingIndex;
          const error = new Error(`injected failure in ${String(methodName)}`);
          if (isFailing && mode !== 'errorAfterEffect') throw error;
          const method = Reflect.get(target, methodName) as (...values: unknown[]) => unknown;
          const result = await method.apply(target, parameters);
          if (isFailing) throw error;
          return result;
        },
    });
  const adapters: StorageAdapters = {
    ...storage,
    historyStore: wrapAdapter(storage.historyStore),
    secretStore: wrapAdapter(storage.secretStore),
    credentialKeyStore: wrapAdapter(storage.credentialKeyStore),
  };
  return { adapters, arm: () => (callCount = 0), hasFailed: () => callCount > failingIndex };
}

describe.each([true, false])('setLockEnabled(%s)', (isEnabled) => {
  it.each(FAILURE_MODES)('loses no record on a %s at any adapter call', async (mode) => {
    const finalLockStates = new Set<boolean>();
    for (let failingIndex = 0, hasFailed = true; hasFailed; failingIndex++) {
      const storage = createTestStorage();
      const injection = injectFailure(storage, mode, failingIndex);
      const session = await launchStorage(injection.adapters);
      await session.saveRecords(createSampleRecords(2));
      await session.history.setLockEnabled(!isEnabled);

      injection.arm();
      const outcome = await session.history.setLockEnabled(isEnabled);
      hasFailed = injection.hasFailed();

      // An enrolment change leaves only the credential copy, so this also proves that it exists.
      storage.security.enrolBiometric();
      const restarted = await launchStorage(storage);
      const isLocked = restarted.getStatus() === 'locked';
      finalLockStates.add(isLocked);
      await restarted.saveRecords([createSampleRecord(2)]);
      await restarted.history.unlock();
      expect(restarted.getRecords()).toEqual(createSampleRecords(3));
      expect(restarted.settings.store.getState().settings.biometricLock).toBe(isLocked);
      if (outcome === 'changed') expect(isLocked).toBe(isEnabled);
      expect(await restarted.history.setLockEnabled(isEnabled)).toBe('changed');
    }
    expect(finalLockStates).toEqual(new Set([true, false]));
  });
});

it('can repeat clearAll after a crash at any step of resetting a lost key', async () => {
  for (let failingIndex = 0, hasFailed = true; hasFailed; failingIndex++) {
    const storage = createTestStorage();
    const injection = injectFailure(storage, 'crash', failingIndex);
    const session = await launchStorage(injection.adapters);
    await session.saveRecords(createSampleRecords(2));
    await session.history.setLockEnabled(true);
    storage.security.removeScreenLock();

    injection.arm();
    await session.history.clearAll();
    hasFailed = injection.hasFailed();

    const restarted = await launchStorage(storage);
    await restarted.history.clearAll();
    await restarted.saveRecords([createSampleRecord(2)]);
    expect(restarted.getRecords()).toEqual([createSampleRecord(2)]);
  }
});
