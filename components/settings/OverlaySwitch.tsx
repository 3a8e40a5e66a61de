import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/components/ServicesContext';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { OverlayPermission } from '@/lib/overlay/Overlay';

const INACTIVE_SUBTITLES: Record<OverlayPermission, string> = {
  granted: 'Off',
  denied: 'Needs “Display over other apps”',
  unsupported: 'Not available on this phone',
};

export function OverlaySwitch(): ReactElement {
  const { overlay } = useServices();
  const { permission, isActive } = useStore(overlay.store);
  return (
    <SwitchRow
      icon="eye"
      title="Floating eye"
      subtitle={isActive ? 'Tap it to scan any screen' : INACTIVE_SUBTITLES[permission]}
      isOn={isActive}
      disabled={permission === 'unsupported'}
      onChange={(isOn) => overlay.setEnabled(isOn)}
    />
  );
}
