export interface AppLifecycle {
  /** True while Askance's own screens are in front. */
  isForeground(): boolean;
  /** Returns the unsubscribe function. */
  addForegroundListener(listener: (isForeground: boolean) => void): () => void;
}
