import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useServices, useSetting } from '@/components/ServicesContext';
import { Card } from '@/components/ui/Card';
import { IconHalo } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/components/ui/theme';
import type { HistoryState } from '@/lib/history/HistoryController';
import { HISTORY_UNAVAILABLE_TEXT } from '@/lib/presentation/scanText';

import { LastScanCard } from './LastScanCard';

const PLACEHOLDERS = {
  empty: { icon: 'eye-outline', text: 'No scans yet — tap the eye or share an image' },
  locked: {
    icon: 'lock-closed-outline',
    text: 'History is locked. To scan, tap the eye or share an image.',
  },
  unavailable: { icon: 'eye-outline', text: `${HISTORY_UNAVAILABLE_TEXT} — you can still scan` },
} as const;

function getPlaceholderKind(
  { status, isEmpty }: HistoryState,
  isLockEnabled: boolean,
): keyof typeof PLACEHOLDERS {
  if (status === 'unavailable' || status === 'keyLost') return 'unavailable';
  if (isEmpty) return 'empty';
  return isLockEnabled ? 'locked' : 'unavailable';
}

/** With the lock on, Home shows only a result that was scanned since the app started. */
export function LastScan(): ReactElement {
  const { scan, history } = useServices();
  const navigation = useNavigation();
  const lastItem = useStore(scan.store, (state) => state.lastItem);
  const historyState = useStore(history.store);
  const isLockEnabled = useSetting('biometricLock');

  if (lastItem) {
    const openResult = (): void => navigation.navigate('LastResult');
    return <LastScanCard key={lastItem.record.id} {...lastItem} onPress={openResult} />;
  }
  if (historyState.status === 'loading') {
    return (
      <Card style={styles.placeholder}>
        <ActivityIndicator aria-label="Loading the last scan" color={colors.mutedText} />
      </Card>
    );
  }

  const record = historyState.entries.find((entry) => entry.record)?.record;
  if (record && !isLockEnabled) {
    const openResult = (): void => navigation.navigate('StoredResult', { recordId: record.id });
    return <LastScanCard record={record} thumbnail={null} onPress={openResult} />;
  }

  const { icon, text } = PLACEHOLDERS[getPlaceholderKind(historyState, isLockEnabled)];
  return (
    <Card style={styles.placeholder}>
      <IconHalo name={icon} />
      <Text color={colors.secondaryText} isCentered style={styles.message}>
        {text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 168,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl,
  },
  message: { maxWidth: 256 },
});
