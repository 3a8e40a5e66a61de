import type { ReactElement } from 'react';

import { DepthControl } from '@/components/home/DepthControl';
import { LastScan } from '@/components/home/LastScan';
import { OverlayBanner } from '@/components/home/OverlayBanner';
import { OverlaySwitch } from '@/components/settings/OverlaySwitch';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TabHeader } from '@/components/ui/Header';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { useChooseImage } from '@/components/useChooseImage';

export function HomeScreen(): ReactElement {
  const chooseImage = useChooseImage();
  const header = (
    <TabHeader title="Askance">
      <Pill icon="cloud-offline-outline" text="Offline" />
    </TabHeader>
  );
  const footer = <Button label="Choose an image" icon="image-outline" onPress={chooseImage} />;
  return (
    <Screen isTab header={header} footer={footer}>
      <OverlayBanner />
      <LastScan />
      <Card>
        <OverlaySwitch />
      </Card>
      <DepthControl />
    </Screen>
  );
}
