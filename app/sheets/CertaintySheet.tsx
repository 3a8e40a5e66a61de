import type { ReactElement } from 'react';

import { VerdictShares } from '@/components/result/VerdictShares';
import type { RouteProps } from '@/components/routes';
import { Explanation } from '@/components/ui/Explanation';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/components/ui/theme';
import { getVerdictMeasurement } from '@/lib/presentation/accuracy';
import { describeVerdictReliability } from '@/lib/presentation/accuracyText';
import { suggestNextStep } from '@/lib/presentation/resultText';
import { shippedEvaluation } from '@/lib/presentation/shippedEvaluation';

export function CertaintySheet({ route }: RouteProps<'CertaintySheet'>): ReactElement {
  const { record } = route.params;
  const measurement = getVerdictMeasurement(shippedEvaluation, record);
  return (
    <Sheet title="How sure is this?">
      <Explanation
        icon="stats-chart"
        {...describeVerdictReliability(measurement, record.verdict)}
      />
      {measurement.status === 'measured' && (
        <VerdictShares verdict={record.verdict} shares={measurement.shares} />
      )}
      <Explanation
        icon="alert-circle"
        color={colors.warning}
        title="“Not AI” does not mean “true”"
        text="A real photo can be old, staged or wrongly captioned. Only one face is checked, and a swap or a small AI edit can be missed."
      />
      <Explanation
        icon="compass"
        color={colors.success}
        title="What to do next"
        text={suggestNextStep(record)}
      />
    </Sheet>
  );
}
