import type { ReactElement } from 'react';

import type { SignalScore } from '@/lib/detection/signalScore';
import { formatScore, getScoreColor, getSignalTag } from '@/lib/presentation/signalText';

import { LabelledBar } from './LabelledBar';

export function SignalBar({ label, signal }: { label: string; signal: SignalScore }): ReactElement {
  return (
    <LabelledBar
      label={label}
      tag={getSignalTag(signal)}
      valueText={formatScore(signal.score)}
      fraction={signal.score}
      color={getScoreColor(signal.score)}
    />
  );
}
