import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { HistoryList } from '@/components/history/HistoryList';
import { HistoryPlaceholder } from '@/components/history/HistoryPlaceholder';
import { useServices } from '@/components/ServicesContext';
import { Button } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useShowToast } from '@/components/ui/Toast';

export function HistoryScreen(): ReactElement {
  const { history, lifecycle } = useServices();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const status = useStore(history.store, (state) => state.status);
  const hasEntries = useStore(history.store, (state) => state.entries.length > 0);

  const unlockOrLeave = useCallback(async () => {
    if ((await history.unlock()) || !navigation.isFocused()) return;
    navigation.navigate('Tabs', { screen: 'Home' });
    showToast('History stays locked');
  }, [history, navigation, showToast]);

  // Prompts on arrival only. A history that locks in the background waits for "Unlock".
  const isLoading = status === 'loading';
  useFocusEffect(
    useCallback(() => {
      if (isLoading || !lifecycle.isForeground()) return;
      if (history.store.getState().status === 'locked') void unlockOrLeave();
    }, [history, isLoading, lifecycle, unlockOrLeave]),
  );

  const header = (
    <TabHeader title="History">
      {hasEntries && (
        <Button
          variant="link"
          label="Clear all"
          onPress={() => navigation.navigate('ClearHistorySheet')}
        />
      )}
    </TabHeader>
  );
  return (
    <Screen isTab header={header} isScrollable={!hasEntries}>
      {hasEntries ? (
        <HistoryList />
      ) : (
        <HistoryPlaceholder status={status} onUnlock={unlockOrLeave} />
      )}
    </Screen>
  );
}
