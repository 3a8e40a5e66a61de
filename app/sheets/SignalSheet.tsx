import type { ReactElement } from 'react';

import { SignalBar } from '@/components/result/SignalBar';
import type { RouteProps } from '@/components/routes';
import { Explanation } from '@/components/ui/Explanation';
import { Sheet } from '@/components/ui/Sheet';
import { getSignalMeasurement } from '@/lib/presentation/accuracy';
import { describeSignalReliability } from '@/lib/presentation/accuracyText';
import { shippedEvaluation } from '@/lib/presentation/shippedEvaluation';
import { describeSignal, explainScore, SIGNAL_LABELS } from '@/lib/presentation/signalText';

export function SignalSheet({ route }: RouteProps<'SignalSheet'>): ReactElement {
  const { record, signal } = route.params;
  const measurement = getSignalMeasurement(shippedEvaluation, record, signal.key);
  return (
    <Sheet title={SIGNAL_LABELS[signal.key]}>
      {signal.applicable && <SignalBar label="Score" signal={signal} />}
      <Explanation icon="search" title="What it looks at" text={describeSignal(signal.key)} />
      <Explanation
        icon="speedometer"
        title={signal.applicable ? 'What this score means' : 'Why there is no score'}
        text={explainScore(signal)}
      />
      <Explanation icon="stats-chart" {...describeSignalReliability(measurement)} />
    </Sheet>
  );
}
