import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { colors } from '@/components/ui/theme';
import { summariseAccuracy } from '@/lib/presentation/accuracyText';
import { shippedEvaluation } from '@/lib/presentation/shippedEvaluation';

export function AboutSection(): ReactElement {
  const navigation = useNavigation();
  return (
    <Section title="About">
      <RowGroup>
        <ListRow
          icon="cloud-offline"
          iconColor={colors.secondaryText}
          title="Works fully offline"
          subtitle="No network permission, no account and no tracking. Images are never stored."
        />
        <ListRow
          icon="stats-chart"
          iconColor={colors.secondaryText}
          title="Accuracy"
          subtitle={summariseAccuracy(shippedEvaluation)}
          onPress={() => navigation.navigate('Accuracy')}
        />
        <ListRow
          icon="document-text"
          iconColor={colors.secondaryText}
          title="Licences"
          onPress={() => navigation.navigate('Licences')}
        />
      </RowGroup>
    </Section>
  );
}
