import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { selectStyles } from '@/components/ui/selectStyles';
import { MIN_TOUCH_TARGET, spacing, translucentColors } from '@/components/ui/theme';
import type { SignalScore } from '@/lib/detection/signalScore';
import { formatScore, SIGNAL_LABELS } from '@/lib/presentation/signalText';

import { SignalBar } from './SignalBar';

interface SignalChartProps {
  signals: SignalScore[];
  onSignalPress(signal: SignalScore): void;
}

export function SignalChart({ signals, onSignalPress }: SignalChartProps): ReactElement {
  return (
    <Section title="Signals · tap one for details" hint="0 = organic, 1 = AI">
      <Card style={styles.card}>
        {signals.map((signal) => (
          <Pressable
            key={signal.key}
            role="button"
            aria-label={`${SIGNAL_LABELS[signal.key]}, ${
              signal.applicable ? formatScore(signal.score) : 'not applicable'
            }`}
            accessibilityHint="Explains this signal"
            onPress={() => onSignalPress(signal)}
            style={({ pressed }) => selectStyles(styles, 'row', { pressed })}
          >
            <SignalBar label={SIGNAL_LABELS[signal.key]} signal={signal} />
          </Pressable>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  row: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: translucentColors.pressed },
});
