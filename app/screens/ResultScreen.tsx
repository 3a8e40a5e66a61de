import * as Haptics from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { OutcomeActions, type OutcomeActionsProps } from '@/components/result/OutcomeActions';
import { ResultDetails } from '@/components/result/ResultDetails';
import { useServices } from '@/components/ServicesContext';
import { Banner } from '@/components/ui/Banner';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { HISTORY_UNAVAILABLE_TEXT } from '@/lib/presentation/scanText';
import { describeVerdict } from '@/lib/presentation/verdictText';
import type { LastItem } from '@/lib/scan/scanState';

interface ResultScreenProps extends LastItem, Required<OutcomeActionsProps> {
  isSaved: boolean;
}

export function ResultScreen({
  record,
  thumbnail,
  isSaved,
  ...actions
}: ResultScreenProps): ReactElement {
  const { lifecycle } = useServices();

  useEffect(() => {
    if (!lifecycle.isForeground()) return;
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(console.warn);
    AccessibilityInfo.announceForAccessibility(
      `${describeVerdict(record)}. ${record.directionNote}`,
    );
  }, [lifecycle, record]);

  return (
    <Screen
      header={<StackHeader title="Result" exitKind="close" onExit={actions.onDone} />}
      footer={<OutcomeActions {...actions} />}
    >
      {!isSaved && (
        <Banner
          icon="alert-circle"
          text={`${HISTORY_UNAVAILABLE_TEXT}. This result was not saved.`}
        />
      )}
      <ResultDetails record={record} thumbnail={thumbnail} />
    </Screen>
  );
}
