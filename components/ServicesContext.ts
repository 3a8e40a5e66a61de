import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/lib/services';
import type { Settings } from '@/lib/settings/settings';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().settings.store, (state) => state.settings[key]);
}

export function useIsForeground(): boolean {
  const { lifecycle } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => lifecycle.addForegroundListener(listener),
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, () => lifecycle.isForeground());
}
