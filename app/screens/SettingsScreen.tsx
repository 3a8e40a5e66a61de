import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/components/ServicesContext';
import { AboutSection } from '@/components/settings/AboutSection';
import { LockSwitch } from '@/components/settings/LockSwitch';
import { OverlaySwitch } from '@/components/settings/OverlaySwitch';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { TabHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { colors } from '@/components/ui/theme';
import { RETENTION_TEXTS } from '@/lib/presentation/settingsText';

export function SettingsScreen(): ReactElement {
  const { settings: controller } = useServices();
  const navigation = useNavigation();
  const { status, settings } = useStore(controller.store);
  return (
    <Screen isTab header={<TabHeader title="Settings" />}>
      {status === 'unavailable' && (
        <Banner
          text="Your saved settings can’t be read, so these are the defaults."
          action={{ label: 'Retry', onPress: () => controller.load() }}
        />
      )}
      <Section title="Scanning">
        <RowGroup>
          <ListRow
            icon="speedometer"
            title="Default depth"
            value={settings.defaultDepth}
            onPress={() => navigation.navigate('DepthSheet')}
          />
          <OverlaySwitch />
        </RowGroup>
      </Section>
      <Section title="History">
        <RowGroup>
          <LockSwitch title="Biometric lock" subtitle="Ask before History opens" />
          <ListRow
            icon="archive"
            iconColor={colors.success}
            title="Keep"
            value={RETENTION_TEXTS[settings.retention].title}
            onPress={() => navigation.navigate('RetentionSheet')}
          />
        </RowGroup>
      </Section>
      <AboutSection />
    </Screen>
  );
}
