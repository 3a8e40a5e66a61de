import type { ReactElement } from 'react';

import { useServices } from '@/components/ServicesContext';
import { useReportOutcome } from '@/components/settings/changeHooks';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';

export function ClearHistorySheet(): ReactElement {
  const { history } = useServices();
  const reportOutcome = useReportOutcome();
  return (
    <ConfirmationSheet
      title="Clear all history?"
      subtitle="Every saved result will be deleted from this phone. This can’t be undone."
      confirmLabel="Delete all"
      isDestructive
      onConfirm={async () => reportOutcome(await history.clearAll())}
    />
  );
}
