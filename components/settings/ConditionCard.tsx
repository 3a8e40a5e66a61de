import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabelledBar } from '@/components/result/LabelledBar';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/components/ui/theme';
import type { Condition, ConditionReport } from '@/lib/detection/evaluationReport';
import { CONDITION_TEXTS, formatRate } from '@/lib/presentation/accuracyText';

interface ConditionCardProps {
  condition: Condition;
  report: ConditionReport;
}

/** The measured accuracy under one evaluation condition. */
export function ConditionCard({ condition, report }: ConditionCardProps): ReactElement {
  const { value, low, high } = report.balancedAccuracy;
  const rates = [
    ['Real, but called AI GENERATED', report.realCalledAiGenerated],
    ['AI, but called ORGANIC', report.aiCalledOrganic],
    ['Called UNCLEAR', report.unclearShare],
  ] as const;
  return (
    <Section
      title={CONDITION_TEXTS[condition].title}
      hint={`${report.itemCount.toLocaleString('en')} tested`}
    >
      <Card style={styles.card}>
        <LabelledBar
          label="Right"
          tag={`likely ${formatRate(low)} to ${formatRate(high)}`}
          valueText={formatRate(value)}
          fraction={value}
          color={colors.accent}
        />
        {rates.map(([label, rate]) => (
          <View key={label} accessible style={styles.rate}>
            <Text variant="caption" color={colors.secondaryText}>
              {label}
            </Text>
            <Text variant="captionStrong" style={styles.value}>
              {formatRate(rate.value)}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  rate: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  value: { flexShrink: 0 },
});
