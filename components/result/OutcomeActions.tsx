import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';

export interface OutcomeActionsProps {
  onDone(): void;
  onScanAgain?(): void;
}

export function OutcomeActions({ onDone, onScanAgain }: OutcomeActionsProps): ReactElement {
  return (
    <ButtonRow>
      {onScanAgain && <Button label="Scan again" variant="secondary" onPress={onScanAgain} />}
      <Button label="Done" onPress={onDone} />
    </ButtonRow>
  );
}
