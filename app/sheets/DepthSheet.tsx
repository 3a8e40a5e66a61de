import type { ReactElement } from 'react';

import type { RouteProps } from '@/components/routes';
import { useSetting } from '@/components/ServicesContext';
import { useUpdateSettings } from '@/components/settings/changeHooks';
import { OptionList } from '@/components/ui/OptionList';
import { Sheet } from '@/components/ui/Sheet';
import { DEPTH_PURPOSES, describeDepth } from '@/lib/presentation/settingsText';
import { DEPTHS, type Depth } from '@/lib/scan/depth';

const OPTIONS = DEPTHS.map((depth) => ({
  value: depth,
  title: depth,
  description: `${describeDepth(depth)}. ${DEPTH_PURPOSES[depth]}`,
}));

export function DepthSheet({ navigation }: RouteProps<'DepthSheet'>): ReactElement {
  const depth = useSetting('defaultDepth');
  const updateSettings = useUpdateSettings();

  function selectDepth(defaultDepth: Depth): void {
    void updateSettings({ defaultDepth });
    navigation.goBack();
  }

  return (
    <Sheet title="Default depth" subtitle="How long the floating eye watches the screen.">
      <OptionList label="Depth" options={OPTIONS} selectedValue={depth} onSelect={selectDepth} />
    </Sheet>
  );
}
