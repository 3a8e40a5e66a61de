export const MAX_FILE_BYTES = 30 * 1024 * 1024;

export type SharedItem =
  | { kind: 'file'; bytes: Uint8Array }
  | { kind: 'rejected'; reason: 'notAnImage' | 'tooLarge' | 'unreadable' };

export interface ShareIntake {
  /** Removes and returns the oldest share that has not been taken, or null. */
  takePendingShare(): Promise<SharedItem | null>;
  /** Calls `listener` when a share becomes pending. Returns the unsubscribe function. */
  addShareListener(listener: () => void): () => void;
  /** Opens the system photo picker. Resolves to null when the user picks nothing. */
  pickImage(): Promise<SharedItem | null>;
}
