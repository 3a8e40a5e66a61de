import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useServices } from '@/components/ServicesContext';
import { Button } from '@/components/ui/Button';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { colors } from '@/components/ui/theme';
import { useChooseImage } from '@/components/useChooseImage';
import type { HistoryStatus } from '@/lib/history/HistoryController';
import { HISTORY_UNAVAILABLE_TEXT } from '@/lib/presentation/scanText';

interface HistoryPlaceholderProps {
  status: HistoryStatus;
  onUnlock(): void;
}

/** What History shows while it has no entries to list. */
export function HistoryPlaceholder({ status, onUnlock }: HistoryPlaceholderProps): ReactElement {
  const { history } = useServices();
  const navigation = useNavigation();
  const chooseImage = useChooseImage();
  const confirmClearAll = (): void => navigation.navigate('ClearHistorySheet');

  switch (status) {
    case 'loading':
      return (
        <ActivityIndicator
          aria-label="Loading history"
          size="large"
          color={colors.mutedText}
          style={styles.spinner}
        />
      );
    case 'ready':
      return (
        <StatusMessage
          icon="time-outline"
          title="No history"
          detail="Your results will appear here, encrypted on this phone. Images are never kept."
        >
          <Button variant="link" label="Scan an image" onPress={chooseImage} />
        </StatusMessage>
      );
    case 'locked':
      return (
        <StatusMessage
          icon="lock-closed-outline"
          title="History is locked"
          detail="Confirm it’s you to see your results."
        >
          <Button label="Unlock" icon="finger-print" onPress={onUnlock} />
        </StatusMessage>
      );
    case 'credentialRequired':
      return (
        <StatusMessage
          icon="keypad-outline"
          title="Use your screen lock"
          detail="This phone’s fingerprints or face changed. Enter your PIN, pattern or password to open your history."
        >
          <Button label="Use screen lock" onPress={onUnlock} />
          <Button label="Clear all" variant="secondary" onPress={confirmClearAll} />
        </StatusMessage>
      );
    case 'keyLost':
      return (
        <StatusMessage
          icon="key-outline"
          color={colors.error}
          title="History can’t be opened"
          detail="Android erased its key, which happens when the screen lock is removed. Clear the history to save new results again."
        >
          <Button label="Clear all" variant="destructive" onPress={confirmClearAll} />
        </StatusMessage>
      );
    case 'unavailable':
      return (
        <StatusMessage
          icon="alert-circle-outline"
          color={colors.warning}
          title={HISTORY_UNAVAILABLE_TEXT}
          detail="Askance can’t open its storage. You can still scan, but results won’t be saved. If this keeps happening, clear the history."
        >
          <Button label="Try again" variant="secondary" onPress={() => history.load()} />
          <Button label="Clear all" variant="link" onPress={confirmClearAll} />
        </StatusMessage>
      );
  }
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1 },
});
