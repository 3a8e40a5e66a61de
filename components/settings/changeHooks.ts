import { useCallback } from 'react';

import { useServices } from '@/components/ServicesContext';
import { useShowToast } from '@/components/ui/Toast';
import type { ChangeOutcome } from '@/lib/history/HistoryController';
import { CHANGE_FAILURE_TEXTS } from '@/lib/presentation/settingsText';
import type { Settings } from '@/lib/settings/settings';

/** Returns a function that shows a toast for a change that failed. */
export function useReportOutcome(): (outcome: ChangeOutcome) => void {
  const showToast = useShowToast();
  return useCallback(
    (outcome) => {
      if (outcome !== 'changed') showToast(CHANGE_FAILURE_TEXTS[outcome]);
    },
    [showToast],
  );
}

export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const { settings } = useServices();
  const reportOutcome = useReportOutcome();
  return async (changes) => {
    if (!(await settings.update(changes))) reportOutcome('storageFailed');
  };
}
