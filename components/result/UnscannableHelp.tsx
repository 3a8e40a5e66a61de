import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/components/ui/theme';

export function UnscannableHelp(): ReactElement {
  return (
    <RowGroup>
      <ListRow
        icon="shield-half"
        iconColor={colors.mutedText}
        title="Why there is no score"
        subtitle="The capture came back blank, as it does with protected video and private tabs. Askance doesn’t guess."
      />
      <ListRow
        icon="compass"
        title="What to try"
        subtitle="Open the same content in another app, or share an image of it to Askance."
      />
    </RowGroup>
  );
}
