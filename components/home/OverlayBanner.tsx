import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/components/ServicesContext';
import { Banner } from '@/components/ui/Banner';

export function OverlayBanner(): ReactElement | null {
  const { overlay } = useServices();
  const permission = useStore(overlay.store, (state) => state.permission);
  if (permission === 'granted') return null;
  const allowAction = { label: 'Allow', onPress: () => overlay.setEnabled(true) };
  return (
    <Banner
      icon="alert-circle"
      text="Overlay off — share images instead"
      action={permission === 'denied' ? allowAction : undefined}
    />
  );
}
