import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useServices, useSetting } from '@/components/ServicesContext';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { colors } from '@/components/ui/theme';

import { useReportOutcome } from './changeHooks';

export function LockSwitch({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  const { history } = useServices();
  const navigation = useNavigation();
  const reportOutcome = useReportOutcome();
  const isLockEnabled = useSetting('biometricLock');

  async function changeLock(isOn: boolean): Promise<void> {
    if (isOn) navigation.navigate('LockSheet', { support: await history.getLockSupport() });
    else reportOutcome(await history.setLockEnabled(false));
  }

  return (
    <SwitchRow
      icon="finger-print"
      iconColor={colors.success}
      title={title}
      subtitle={subtitle}
      isOn={isLockEnabled}
      onChange={changeLock}
    />
  );
}
