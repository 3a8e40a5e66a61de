import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef, type ReactElement } from 'react';
import { ActivityIndicator, SectionList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/components/ServicesContext';
import { useReportOutcome } from '@/components/settings/changeHooks';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/components/ui/theme';
import { useCurrentDate } from '@/components/useCurrentDate';
import { groupEntriesByDay } from '@/lib/presentation/historySections';

import { HistoryRow, type SwipeableRef } from './HistoryRow';

export function HistoryList(): ReactElement {
  const { history } = useServices();
  const navigation = useNavigation();
  const reportOutcome = useReportOutcome();
  const { entries, hasMore } = useStore(history.store);
  const now = useCurrentDate();
  const sections = useMemo(() => groupEntriesByDay(entries, now), [entries, now]);

  const openRecord = useCallback(
    (recordId: string) => navigation.navigate('StoredResult', { recordId }),
    [navigation],
  );
  const deleteRecord = useCallback(
    async (recordId: string) => reportOutcome(await history.deleteRecord(recordId)),
    [history, reportOutcome],
  );
  const swipedRow = useRef<SwipeableRef>(null);
  const closePreviousRow = useCallback((row: SwipeableRef) => {
    if (swipedRow.current !== row) swipedRow.current?.current?.close();
    swipedRow.current = row;
  }, []);

  return (
    <SectionList
      testID="history-list"
      sections={sections}
      keyExtractor={(entry) => entry.id}
      contentContainerStyle={styles.content}
      onEndReached={() => history.loadNextPage()}
      renderSectionHeader={({ section }) => (
        <Text role="heading" variant="captionStrong" color={colors.mutedText} style={styles.day}>
          {section.title}
        </Text>
      )}
      renderSectionFooter={() => <View style={styles.sectionGap} />}
      renderItem={({ item, index, section }) => (
        <HistoryRow
          entry={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onOpen={openRecord}
          onDelete={deleteRecord}
          onSwipe={closePreviousRow}
        />
      )}
      ListFooterComponent={
        hasMore ? (
          <ActivityIndicator aria-label="Loading older results" color={colors.mutedText} />
        ) : (
          <Text variant="caption" color={colors.mutedText} isCentered>
            Encrypted on this phone. Images are never kept.{'\n'}Swipe a result left to delete it.
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  day: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  sectionGap: { height: spacing.xl },
});
