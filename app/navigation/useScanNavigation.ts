import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsForeground, useServices } from '@/components/ServicesContext';
import { useShowToast } from '@/components/ui/Toast';
import { SCAN_CANCELLED_TEXT } from '@/lib/presentation/scanText';

import { navigationRef } from '../navigationRef';

/**
 * Keeps the Scan route on top exactly while the scan has something to show. It reads the current
 * status, not transitions, because Android can recreate React while the services live on.
 */
export function useScanNavigation(isNavigationReady: boolean): void {
  const { scan } = useServices();
  const status = useStore(scan.store, (state) => state.scan.status);
  const isForeground = useIsForeground();
  const showToast = useShowToast();

  useEffect(() => {
    if (!isNavigationReady) return;
    const routes = navigationRef.getRootState()?.routes ?? [];
    const isScanOpen = routes.some((route) => route.name === 'Scan');
    const hasContent = status === 'scanning' || status === 'completed' || status === 'failed';

    if (isScanOpen) {
      navigationRef.dispatch(hasContent ? StackActions.popTo('Scan') : StackActions.popToTop());
    } else if (hasContent) {
      if (routes.length > 1) navigationRef.dispatch(StackActions.popToTop());
      navigationRef.navigate('Scan');
    }
  }, [isNavigationReady, status]);

  // In the background, the overlay controller shows this toast over the other app.
  useEffect(() => {
    if (status !== 'cancelled' || !isForeground) return;
    showToast(SCAN_CANCELLED_TEXT);
    scan.dismissOutcome();
  }, [status, isForeground, scan, showToast]);
}
