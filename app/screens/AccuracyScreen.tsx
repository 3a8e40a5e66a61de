import type { ReactElement } from 'react';

import type { RouteProps } from '@/components/routes';
import { ConditionCard } from '@/components/settings/ConditionCard';
import { Banner } from '@/components/ui/Banner';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import { listMeasuredConditions, summariseAccuracy } from '@/lib/presentation/accuracyText';
import { shippedEvaluation } from '@/lib/presentation/shippedEvaluation';

export function AccuracyScreen({ navigation }: RouteProps<'Accuracy'>): ReactElement {
  const conditions = listMeasuredConditions(shippedEvaluation);
  return (
    <Screen header={<StackHeader title="Accuracy" exitKind="back" onExit={navigation.goBack} />}>
      <Text color={colors.secondaryText}>{summariseAccuracy(shippedEvaluation)}</Text>
      <Banner
        icon="information-circle"
        color={colors.accent}
        text="A verdict is evidence, not proof. New generators, face swaps and small AI edits can be missed, and retouched photos can look like AI."
      />
      {conditions.map(([condition, report]) => (
        <ConditionCard key={condition} condition={condition} report={report} />
      ))}
      {conditions.length > 0 && (
        <Text variant="caption" color={colors.mutedText}>
          Tested on sources that the detector was not trained on. “Right” means that the score fell
          on the correct side of 0.5, counting real and AI equally. Guessing gets 50%. Detector
          version: {shippedEvaluation.modelVersion}.
        </Text>
      )}
    </Screen>
  );
}
