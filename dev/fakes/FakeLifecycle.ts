import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '@/lib/AppLifecycle';

export class FakeLifecycle implements AppLifecycle {
  readonly store = createStore(() => ({ isForeground: true }));

  isForeground(): boolean {
    return this.store.getState().isForeground;
  }

  addForegroundListener(listener: (isForeground: boolean) => void): () => void {
    return this.store.subscribe(({ isForeground }) => listener(isForeground));
  }

  setForeground(isForeground: boolean): void {
    if (isForeground !== this.isForeground()) this.store.setState({ isForeground });
  }
}
