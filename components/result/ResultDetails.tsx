import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import { getVerdictMeasurement } from '@/lib/presentation/accuracy';
import { summariseVerdictReliability } from '@/lib/presentation/accuracyText';
import {
  contradictsProvenance,
  describeScan,
  getQualityWarning,
  isDeepScanWithoutMotion,
} from '@/lib/presentation/resultText';
import { shippedEvaluation } from '@/lib/presentation/shippedEvaluation';
import { NO_MOTION_TEXT } from '@/lib/presentation/signalText';
import type { LastItem } from '@/lib/scan/scanState';

import { AreaScores } from './AreaScores';
import { ProvenanceCard } from './ProvenanceCard';
import { SignalChart } from './SignalChart';
import { UnscannableHelp } from './UnscannableHelp';
import { VerdictCard } from './VerdictCard';

/** The content of every Result screen. */
export function ResultDetails({ record, thumbnail }: LastItem): ReactElement {
  const qualityWarning = getQualityWarning(record);
  const showsProvenanceFirst = contradictsProvenance(record);
  return (
    <>
      {showsProvenanceFirst && <ProvenanceCard provenance={record.provenance} />}
      <VerdictCard record={record} thumbnail={thumbnail} />
      {!showsProvenanceFirst && <ProvenanceCard provenance={record.provenance} />}
      {qualityWarning && <Banner text={qualityWarning} />}
      {isDeepScanWithoutMotion(record) && (
        <Banner icon="pause-circle" color={colors.accent} text={NO_MOTION_TEXT} />
      )}
      {record.verdict === 'UNSCANNABLE' ? (
        <UnscannableHelp />
      ) : (
        <Evidence record={record} thumbnail={thumbnail} />
      )}
      <Text variant="caption" color={colors.mutedText} isCentered>
        {describeScan(record)}
      </Text>
    </>
  );
}

function Evidence({ record, thumbnail }: LastItem): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <Card>
        <ListRow
          icon="stats-chart"
          title="How sure is this?"
          subtitle={summariseVerdictReliability(getVerdictMeasurement(shippedEvaluation, record))}
          onPress={() => navigation.navigate('CertaintySheet', { record })}
        />
      </Card>
      <SignalChart
        signals={record.signals}
        onSignalPress={(signal) => navigation.navigate('SignalSheet', { record, signal })}
      />
      <AreaScores record={record} thumbnail={thumbnail} />
    </>
  );
}
