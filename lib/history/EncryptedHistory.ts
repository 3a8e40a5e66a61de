import type { AppLifecycle } from '@/lib/AppLifecycle';
import { createTaskQueue } from '@/lib/createTaskQueue';
import type { ScanRecord } from '@/lib/scan/scanRecord';
import type { Retention } from '@/lib/settings/settings';
import type { SettingsController } from '@/lib/settings/SettingsController';
import type { ReadonlyStore } from '@/lib/store';

import type {
  ChangeOutcome,
  HistoryController,
  HistoryState,
  LockSupport,
} from './HistoryController';
import { HistoryKeys, type KeyState } from './HistoryKeys';
import { HistoryPager } from './HistoryPager';
import { encryptRecord, type KeyPair } from './recordEncryption';
import { AuthenticationFailed, type StorageAdapters } from '@/lib/storage/storageAdapters';

const PROMPTS = {
  unlock: 'Unlock History',
  renewBiometric: 'Confirm to use your biometrics for History again',
  enableLock: 'Lock History',
  disableLock: 'Turn off the History lock',
  lowerRetention: 'Keep fewer scans',
  clearAll: 'Clear History',
};

/** The credential prompt is another Activity, whose result precedes the return to the foreground. */
const FOREGROUND_RETURN_TIMEOUT_MS = 3000;

function getKeepCount(retention: Retention): number {
  return retention === 'all' ? Infinity : retention;
}

export class EncryptedHistory implements HistoryController {
  readonly store: ReadonlyStore<HistoryState>;

  private readonly keys: HistoryKeys;
  private readonly pager: HistoryPager;
  private readonly deleteListeners = new Set<(id: string | null) => void>();
  /** Orders access to the rows. No task waits for a prompt, so a prompt never delays a save. */
  private readonly enqueueRowTask = createTaskQueue();
  /** Android shows one prompt at a time. A task here may await `enqueueRowTask`, not the reverse. */
  private readonly enqueuePromptTask = createTaskQueue();
  private pendingUnlock: Promise<boolean> | null = null;
  private isLockEnabled = false;
  private unlockTimeMs = 0;

  constructor(
    private readonly storage: StorageAdapters,
    private readonly settings: SettingsController,
    lifecycle: AppLifecycle,
  ) {
    this.keys = new HistoryKeys(storage);
    this.pager = new HistoryPager(storage);
    this.store = this.pager.store;
    lifecycle.addForegroundListener((isForeground) => {
      const isReturnFromPrompt =
        isForeground && Date.now() - this.unlockTimeMs <= FOREGROUND_RETURN_TIMEOUT_MS;
      const isUnlocked = this.isLockEnabled && this.pager.hasKey();
      if (isUnlocked && !isReturnFromPrompt) this.pager.close('locked');
    });
  }

  async load(): Promise<void> {
    if (this.settings.store.getState().status !== 'ready') await this.settings.load();
    await this.updatePages(async () => {
      const keyState = await this.readKeyState();
      const needsCredential = this.store.getState().status === 'credentialRequired';
      if (keyState.lock === 'off') this.pager.setKey(keyState.keyPair);
      else if (keyState.lock === 'keyLost') this.pager.close('keyLost');
      else if (!this.pager.hasKey() && !needsCredential) this.pager.close('locked');
      await this.pager.reloadPages();
    });
  }

  loadNextPage(): Promise<void> {
    return this.updatePages(() => this.pager.loadNextPage());
  }

  unlock(): Promise<boolean> {
    this.pendingUnlock ??= this.enqueuePromptTask(async () => {
      await this.load();
      const { status } = this.store.getState();
      if (status === 'locked' || status === 'credentialRequired') {
        await this.promptForKey();
        await this.load();
      }
      this.pendingUnlock = null;
      return this.store.getState().status !== 'locked';
    });
    return this.pendingUnlock;
  }

  async saveRecord(record: ScanRecord): Promise<boolean> {
    const isStored = await this.enqueueRowTask(async () => {
      const keyState = await this.readKeyState();
      if (keyState.lock === 'keyLost') return false;
      const { cipher, historyStore } = this.storage;
      await historyStore.insertRecord(encryptRecord(cipher, keyState.publicKey, record));
      // The record is stored either way, and the next save applies the retention again.
      await this.applyRetention().catch(console.warn);
      return true;
    }).catch((error: unknown) => {
      console.warn(`record ${record.id} was not saved`, error);
      return false;
    });
    await this.load();
    return isStored;
  }

  async deleteRecord(id: string): Promise<ChangeOutcome> {
    const outcome = await this.enqueueRowTask(async (): Promise<ChangeOutcome> => {
      await this.storage.historyStore.deleteRecord(id);
      this.notifyDeleted(id);
      return 'changed';
    }).catch(describeFailure);
    await this.load();
    return outcome;
  }

  clearAll(): Promise<ChangeOutcome> {
    return this.applyChange(async () => {
      await this.load();
      const { status } = this.store.getState();
      if (status === 'locked') await this.requireAuthentication(PROMPTS.clearAll);
      await this.enqueueRowTask(async () => {
        await this.storage.historyStore.deleteAllRecords();
        this.notifyDeleted(null);
        if (status !== 'ready' && status !== 'locked') await this.keys.deleteAllCopies();
      });
    });
  }

  addDeleteListener(listener: (id: string | null) => void): () => void {
    this.deleteListeners.add(listener);
    return () => void this.deleteListeners.delete(listener);
  }

  async getLockSupport(): Promise<LockSupport> {
    const { authenticator } = this.storage;
    try {
      if (!(await authenticator.hasScreenLock())) return 'noScreenLock';
      return (await authenticator.hasStrongBiometric()) ? 'supported' : 'noStrongBiometric';
    } catch (error) {
      console.warn('biometric support query failed', error);
      return 'noStrongBiometric';
    }
  }

  setLockEnabled(isEnabled: boolean): Promise<ChangeOutcome> {
    return this.applyChange(async () => {
      const keyState = await this.readKeyState();
      if (keyState.lock === 'keyLost') throw new Error('lock cannot change: history key is lost');
      if (isEnabled && keyState.lock === 'off') {
        await this.keys.enableLock(keyState.keyPair, PROMPTS.enableLock);
      } else if (!isEnabled && keyState.lock === 'on') {
        await this.keys.disableLock(await this.requireKeyPair(PROMPTS.disableLock));
      }
    });
  }

  async countRecordsBeyond(retention: Retention): Promise<number | null> {
    try {
      const recordCount = await this.storage.historyStore.countRecords();
      return Math.max(0, recordCount - getKeepCount(retention));
    } catch (error) {
      console.warn('record count failed', error);
      return null;
    }
  }

  setRetention(retention: Retention): Promise<ChangeOutcome> {
    return this.applyChange(async () => {
      const isLowered = getKeepCount(retention) < this.getStoredKeepCount();
      if (isLowered && (await this.readKeyState()).lock === 'on') {
        await this.requireAuthentication(PROMPTS.lowerRetention);
      }
      if (!(await this.settings.update({ retention }))) {
        throw new Error(`retention ${retention} was not stored`);
      }
      await this.enqueueRowTask(() => this.applyRetention());
    });
  }

  /** Reads the lock's source of truth, and makes the pages and `biometricLock` agree with it. */
  private async readKeyState(): Promise<KeyState> {
    const keyState = await this.keys.readState();
    if (keyState.lock === 'on' && !this.isLockEnabled) this.pager.close('locked');
    const biometricLock =
      keyState.lock === 'keyLost' ? keyState.wasEnabled : keyState.lock === 'on';
    this.isLockEnabled = biometricLock;
    if (this.settings.store.getState().settings.biometricLock !== biometricLock) {
      await this.settings.update({ biometricLock });
    }
    return keyState;
  }

  private async promptForKey(): Promise<void> {
    const biometricRead = await this.keys.readBiometricCopy(PROMPTS.unlock);
    const { status } = biometricRead;
    if (status === 'cancelled') return;
    const isCopyUnusable = status === 'invalidated' || status === 'refused';
    if (isCopyUnusable) this.pager.close('credentialRequired');
    const keyPair =
      biometricRead.status === 'read'
        ? biometricRead.keyPair
        : await this.keys.readCredentialCopy(PROMPTS.unlock).catch((error: unknown) => {
            console.warn('Keystore refused the credential copy of the history key', error);
            return null;
          });
    if (!keyPair) return;

    if (isCopyUnusable && (await this.getLockSupport()) === 'supported') {
      // If the user declines, the credential copy still opens the history.
      await this.keys.writeBiometricCopy(keyPair, PROMPTS.renewBiometric).catch(describeFailure);
    }
    // After the last prompt, because a prompt can send the app to the background, which locks.
    this.unlockTimeMs = Date.now();
    this.pager.setKey(keyPair);
  }

  private async requireKeyPair(prompt: string): Promise<KeyPair> {
    const biometricRead = await this.keys.readBiometricCopy(prompt);
    if (biometricRead.status === 'read') return biometricRead.keyPair;
    const isCancelled = biometricRead.status === 'cancelled';
    const keyPair = isCancelled ? null : await this.keys.readCredentialCopy(prompt);
    if (!keyPair) throw new AuthenticationFailed('cancelled');
    return keyPair;
  }

  private async requireAuthentication(prompt: string): Promise<void> {
    const isAuthenticated = await this.storage.authenticator.authenticate(prompt);
    if (!isAuthenticated) throw new AuthenticationFailed('cancelled');
  }

  /** Unreadable settings show a default retention that the user did not choose, so all is kept. */
  private getStoredKeepCount(): number {
    const { status, settings } = this.settings.store.getState();
    return status === 'ready' ? getKeepCount(settings.retention) : Infinity;
  }

  private async applyRetention(): Promise<void> {
    const keepCount = this.getStoredKeepCount();
    if (keepCount !== Infinity) await this.storage.historyStore.trimRecords(keepCount);
  }

  private notifyDeleted(id: string | null): void {
    this.deleteListeners.forEach((listener) => listener(id));
  }

  private updatePages(update: () => Promise<void>): Promise<void> {
    return this.enqueueRowTask(update).catch((error: unknown) => {
      console.warn('history read failed', error);
      this.pager.close('unavailable');
    });
  }

  /** Runs `change`, which may prompt, then reloads: a failed change may be partly applied. */
  private applyChange(change: () => Promise<void>): Promise<ChangeOutcome> {
    return this.enqueuePromptTask(async () => {
      const outcome = await change().then((): ChangeOutcome => 'changed', describeFailure);
      await this.load();
      return outcome;
    });
  }
}

function describeFailure(error: unknown): ChangeOutcome {
  if (error instanceof AuthenticationFailed) return 'authenticationFailed';
  console.warn('history change failed', error);
  return 'storageFailed';
}
