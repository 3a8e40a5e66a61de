import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, radius, spacing, verdictColors } from '@/components/ui/theme';
import type { Label } from '@/lib/detection/evaluationReport';
import type { Verdict } from '@/lib/detection/verdict';
import { formatRate } from '@/lib/presentation/accuracyText';
import { VERDICT_LABELS } from '@/lib/presentation/verdictText';

import { LabelledBar } from './LabelledBar';

const CLASSES = [
  { label: 'real', title: 'Real content', color: verdictColors.LEANS_ORGANIC },
  { label: 'ai', title: 'AI content', color: verdictColors.LEANS_AI },
] as const;

interface VerdictSharesProps {
  verdict: Verdict;
  shares: Record<Label, number>;
}

/** How often real and AI content received `verdict` in the evaluation. */
export function VerdictShares({ verdict, shares }: VerdictSharesProps): ReactElement {
  return (
    <View accessible style={styles.panel}>
      <Text variant="captionStrong" color={colors.mutedText}>
        How often each got {VERDICT_LABELS[verdict]}
      </Text>
      {CLASSES.map(({ label, title, color }) => (
        <LabelledBar
          key={label}
          label={title}
          valueText={formatRate(shares[label])}
          fraction={shares[label]}
          color={color}
          hasMidpoint={false}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
  },
});
