import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { applyOpacity, colors } from '@/components/ui/theme';
import { describeProvenance } from '@/lib/presentation/resultText';
import type { Provenance } from '@/lib/scan/scanRecord';

/** Renders only a declaration of AI: missing metadata is not evidence. */
export function ProvenanceCard({ provenance }: { provenance?: Provenance }): ReactElement | null {
  if (!provenance?.declaresAi) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        icon="document-text"
        iconColor={colors.warning}
        title="File says: made with AI"
        subtitle={describeProvenance(provenance)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: applyOpacity(colors.warning, 0.28) },
});
