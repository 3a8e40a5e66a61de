import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '@/components/scanning/ProgressRing';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/components/ui/theme';
import { SIGNAL_ACTIVITIES, SIGNAL_LABELS } from '@/lib/presentation/signalText';
import type { ScanProgress } from '@/lib/scan/analysis';

interface ScanningScreenProps {
  progress: ScanProgress;
  onCancel(): void;
}

export function ScanningScreen({ progress, onCancel }: ScanningScreenProps): ReactElement {
  const { signalKey, count, total, unit } = progress;
  return (
    <Screen footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}>
      <View style={styles.content}>
        <ProgressRing count={count} total={total} unit={unit} />
        <View style={styles.activity}>
          <Text variant="heading" isCentered>
            {signalKey ? SIGNAL_LABELS[signalKey] : 'Getting ready'}
          </Text>
          <Text variant="callout" color={colors.mutedText} isCentered>
            {signalKey ? SIGNAL_ACTIVITIES[signalKey] : 'Finding the picture'}
          </Text>
        </View>
        <Pill icon="lock-closed" text="Checked on this phone, never stored" />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.lg,
  },
  // Room for a second line, so that the ring does not move when the signal changes.
  activity: { gap: spacing.xs, minHeight: 80, marginTop: spacing.xxl, marginBottom: spacing.sm },
});
