import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DepthControl } from '@/components/home/DepthControl';
import { LastScan } from '@/components/home/LastScan';
import { OverlayBanner } from '@/components/home/OverlayBanner';
import { OverlaySwitch } from '@/components/settings/OverlaySwitch';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TabHeader } from '@/components/ui/Header';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/components/ui/theme';
import { useChooseImage } from '@/components/useChooseImage';

export function HomeScreen(): ReactElement {
  const chooseImage = useChooseImage();
  const header = (
    <TabHeader title="Askance">
      <Pill icon="cloud-offline-outline" text="Offline" />
    </TabHeader>
  );
  return (
    <Screen isTab header={header}>
      <OverlayBanner />
      <LastScan />
      <Card>
        <OverlaySwitch />
      </Card>
      <DepthControl />
      <View style={styles.action}>
        <Button label="Choose an image" icon="image-outline" onPress={chooseImage} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { marginTop: spacing.sm },
});
