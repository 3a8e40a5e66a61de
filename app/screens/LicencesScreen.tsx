import type { ReactElement } from 'react';

import type { RouteProps } from '@/components/routes';
import { RowGroup } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { LICENCE_GROUPS } from '@/lib/presentation/licences';

export function LicencesScreen({ navigation }: RouteProps<'Licences'>): ReactElement {
  return (
    <Screen header={<StackHeader title="Licences" exitKind="back" onExit={navigation.goBack} />}>
      {LICENCE_GROUPS.map(({ title, works }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {works.map(({ name, owner, licence }) => (
              <ListRow key={name} title={name} subtitle={owner} value={licence} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
