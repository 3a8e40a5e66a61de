import type { FlagStore } from '@/lib/storage/storageAdapters';

/** Where a fake keeps its state. Pass `localStorage` for state that survives a reload. */
export interface Backing {
  getItem(name: string): string | null;
  setItem(name: string, value: string): void;
}

export function createMemoryBacking(): Backing {
  const items = new Map<string, string>();
  return {
    getItem: (name) => items.get(name) ?? null,
    setItem: (name, value) => void items.set(name, value),
  };
}

export function createFakeFlagStore(backing = createMemoryBacking()): FlagStore {
  return {
    getItem: async (name) => backing.getItem(name),
    setItem: async (name, value) => backing.setItem(name, value),
  };
}
