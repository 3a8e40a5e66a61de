import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { colors } from '@/components/ui/theme';

export function UnexpectedErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen footer={<Button label="Back to Home" onPress={resetErrorBoundary} />}>
      <StatusMessage
        icon="alert-circle-outline"
        color={colors.error}
        title="Something went wrong"
        detail="Askance couldn’t show this screen. Your history and settings are unchanged."
      />
    </Screen>
  );
}
