import { AppState } from 'react-native';

import type { AppLifecycle } from '@/lib/AppLifecycle';

/** AppState is `background` whenever MainActivity is paused, also under the consent dialog. */
export const deviceLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === 'active',
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
