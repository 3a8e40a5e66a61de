import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { OverlayPermission } from '@/lib/overlay/Overlay';

export type EngineMode = 'real' | 'stub' | 'failing';

/** The side panel's choices. They survive a force-quit, like a phone's own settings. */
export interface DeviceOptions {
  overlayPermission: OverlayPermission;
  engineMode: EngineMode;
  stubPAi: number;
}

const DEFAULT_OPTIONS: DeviceOptions = {
  overlayPermission: 'denied',
  engineMode: 'real',
  stubPAi: 0.65,
};

export function createDeviceOptionsStore(): StoreApi<DeviceOptions> {
  return createStore(persist(() => DEFAULT_OPTIONS, { name: 'preview.deviceOptions' }));
}
