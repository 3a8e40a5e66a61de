import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useServices, useSetting } from '@/components/ServicesContext';
import { Card } from '@/components/ui/Card';
import { IconHalo } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/components/ui/theme';
import { HISTORY_UNAVAILABLE_TEXT } from '@/lib/presentation/scanText';

import { LastScanCard } from './LastScanCard';

const NEXT_STEP = 'tap the eye or share an image';

/** With the lock on, Home shows only a result that was scanned since the app started. */
export function LastScan(): ReactElement {
  const { scan, history } = useServices();
  const navigation = useNavigation();
  const lastItem = useStore(scan.store, (state) => state.lastItem);
  const { status, entries } = useStore(history.store);
  const isLockEnabled = useSetting('biometricLock');

  if (lastItem) {
    const openResult = (): void => navigation.navigate('LastResult');
    return <LastScanCard key={lastItem.record.id} {...lastItem} onPress={openResult} />;
  }
  if (status === 'loading') {
    return (
      <Card style={styles.placeholder}>
        <ActivityIndicator aria-label="Loading the last scan" color={colors.mutedText} />
      </Card>
    );
  }

  const record = entries.find((entry) => entry.record)?.record;
  if (record && !isLockEnabled) {
    const openResult = (): void => navigation.navigate('StoredResult', { recordId: record.id });
    return <LastScanCard record={record} thumbnail={null} onPress={openResult} />;
  }

  const isEmpty = status === 'ready' && entries.length === 0;
  const isLocked = !isEmpty && isLockEnabled && status !== 'unavailable' && status !== 'keyLost';
  const absenceReason = isLocked ? 'History is locked' : HISTORY_UNAVAILABLE_TEXT;
  return (
    <Card style={styles.placeholder}>
      <IconHalo name={isLocked ? 'lock-closed-outline' : 'eye-outline'} />
      <Text color={colors.secondaryText} isCentered style={styles.message}>
        {isEmpty ? 'No scans yet' : absenceReason} — {NEXT_STEP}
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
