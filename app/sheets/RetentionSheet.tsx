import type { ReactElement } from 'react';

import type { RouteProps } from '@/components/routes';
import { useServices, useSetting } from '@/components/ServicesContext';
import { useReportOutcome } from '@/components/settings/changeHooks';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { OptionList } from '@/components/ui/OptionList';
import { Sheet } from '@/components/ui/Sheet';
import { describeOlderResults, RETENTION_TEXTS } from '@/lib/presentation/settingsText';
import { RETENTIONS, type Retention } from '@/lib/settings/settings';

const OPTIONS = RETENTIONS.map((value) => ({ value, ...RETENTION_TEXTS[value] }));

export function RetentionSheet({ navigation }: RouteProps<'RetentionSheet'>): ReactElement {
  const { history } = useServices();
  const currentRetention = useSetting('retention');
  const reportOutcome = useReportOutcome();

  async function selectRetention(retention: Retention): Promise<void> {
    if (retention === currentRetention) return navigation.goBack();
    const recordCount = await history.countRecordsBeyond(retention);
    if (!navigation.isFocused()) return;
    if (recordCount) return navigation.replace('LowerRetentionSheet', { retention, recordCount });
    navigation.goBack();
    reportOutcome(recordCount === null ? 'storageFailed' : await history.setRetention(retention));
  }

  return (
    <Sheet title="Keep history" subtitle="Older results are deleted as new ones arrive.">
      <OptionList
        label="Results to keep"
        options={OPTIONS}
        selectedValue={currentRetention}
        onSelect={selectRetention}
      />
    </Sheet>
  );
}

export function LowerRetentionSheet({ route }: RouteProps<'LowerRetentionSheet'>): ReactElement {
  const { history } = useServices();
  const reportOutcome = useReportOutcome();
  const { retention, recordCount } = route.params;
  return (
    <ConfirmationSheet
      title={`Delete ${describeOlderResults(recordCount)}?`}
      subtitle={`Only the last ${retention} will be kept. This can’t be undone.`}
      confirmLabel="Delete"
      isDestructive
      onConfirm={async () => reportOutcome(await history.setRetention(retention))}
    />
  );
}
