import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';

export interface OutcomeActionsProps {
  onDone(): void;
  onScanAgain?(): void;
}

export function OutcomeActions({ onDone, onScanAgain }: OutcomeActionsProps): ReactElement {
  if (!onScanAgain) return <Button label="Done" onPress={onDone} />;
  return (
    <ButtonRow
      buttons={[
        { label: 'Scan again', variant: 'secondary', onPress: onScanAgain },
        { label: 'Done', onPress: onDone },
      ]}
    />
  );
}
