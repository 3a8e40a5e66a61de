import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import type { LastItem } from '@/lib/scan/scanState';

import { BlankCover, Cover } from './Cover';
import { VerdictHeadline } from './VerdictHeadline';
import { VerdictScale } from './VerdictScale';
import { VerdictSurface } from './VerdictSurface';

export function VerdictCard({ record, thumbnail }: LastItem): ReactElement {
  const cover = thumbnail && <Cover thumbnail={thumbnail} />;
  return (
    <VerdictSurface
      verdict={record.verdict}
      cover={record.verdict === 'UNSCANNABLE' ? <BlankCover /> : cover}
    >
      <VerdictHeadline record={record} />
      <Text variant="callout" color={colors.secondaryText}>
        {record.directionNote}
      </Text>
      <VerdictScale record={record} />
      {record.confidence !== null && (
        <Text variant="footnote" color={colors.mutedText}>
          Confidence is how strong the evidence is, not the chance that this is AI.
        </Text>
      )}
    </VerdictSurface>
  );
}
