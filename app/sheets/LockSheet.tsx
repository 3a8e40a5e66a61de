import type { ReactElement } from 'react';

import type { RouteProps } from '@/components/routes';
import { useServices } from '@/components/ServicesContext';
import { useReportOutcome } from '@/components/settings/changeHooks';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Sheet } from '@/components/ui/Sheet';
import { LOCK_REQUIREMENT_TEXTS } from '@/lib/presentation/settingsText';

/** States what the lock needs, or what it risks, before it is turned on. */
export function LockSheet({ route, navigation }: RouteProps<'LockSheet'>): ReactElement {
  const { history } = useServices();
  const reportOutcome = useReportOutcome();
  const { support } = route.params;

  if (support !== 'supported') {
    const { title, detail } = LOCK_REQUIREMENT_TEXTS[support];
    return (
      <Sheet title={title} subtitle={detail}>
        <Button label="OK" onPress={navigation.goBack} />
      </Sheet>
    );
  }
  return (
    <ConfirmationSheet
      title="Lock your history?"
      subtitle="History will ask for your fingerprint or face. Scanning never asks."
      confirmLabel="Turn on"
      onConfirm={async () => reportOutcome(await history.setLockEnabled(true))}
    >
      <Banner text="If you remove this phone’s screen lock, Android erases the key and the history can’t be opened again. Turn this lock off first." />
    </ConfirmationSheet>
  );
}
