import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ResultDetails } from '@/components/result/ResultDetails';
import type { RouteProps } from '@/components/routes';
import { useServices } from '@/components/ServicesContext';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { formatDayAndTime } from '@/lib/presentation/dateText';
import type { LastItem } from '@/lib/scan/scanState';

/** The result behind Home's card, with its thumbnail. */
export function LastResultScreen(): ReactElement {
  const lastItem = useStore(useServices().scan.store, (state) => state.lastItem);
  return <PastResult item={lastItem} />;
}

/** A history entry. It has no image, and its record is gone once the history locks. */
export function StoredResultScreen({ route }: RouteProps<'StoredResult'>): ReactElement {
  const record = useStore(
    useServices().history.store,
    ({ entries }) => entries.find((entry) => entry.id === route.params.recordId)?.record,
  );
  return <PastResult item={record ? { record, thumbnail: null } : null} />;
}

/** Closes, together with any sheet above it, when `item` is no longer available. */
function PastResult({ item }: { item: LastItem | null }): ReactElement {
  const navigation = useNavigation();
  const isAvailable = item !== null;
  useEffect(() => {
    if (!isAvailable) navigation.dispatch(StackActions.popToTop());
  }, [isAvailable, navigation]);

  const date = item ? formatDayAndTime(item.record.createdAt, new Date()) : undefined;
  return (
    <Screen
      header={
        <StackHeader title="Result" subtitle={date} exitKind="back" onExit={navigation.goBack} />
      }
    >
      {item && <ResultDetails {...item} />}
    </Screen>
  );
}
