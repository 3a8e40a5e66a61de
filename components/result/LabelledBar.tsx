import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/components/ui/theme';

import { ScoreBar } from './ScoreBar';

interface LabelledBarProps {
  label: string;
  tag?: string;
  valueText: string;
  /** From 0 to 1, or null for a muted line without a bar. */
  fraction: number | null;
  color: string;
  hasMidpoint?: boolean;
}

export function LabelledBar({
  label,
  tag,
  valueText,
  fraction,
  color,
  hasMidpoint,
}: LabelledBarProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.line}>
        <View style={styles.labels}>
          <Text variant="callout" color={fraction === null ? colors.mutedText : colors.text}>
            {label}
          </Text>
          {tag && (
            <Text variant="footnote" color={colors.mutedText}>
              {tag}
            </Text>
          )}
        </View>
        <Text variant="calloutStrong" color={color} style={styles.value}>
          {valueText}
        </Text>
      </View>
      {fraction !== null && <ScoreBar {...{ fraction, color, hasMidpoint }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  value: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
