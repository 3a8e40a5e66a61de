import type { ReactElement } from 'react';

import { useSetting } from '@/components/ServicesContext';
import { useUpdateSettings } from '@/components/settings/changeHooks';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { DEPTH_PURPOSES, describeDepth } from '@/lib/presentation/settingsText';
import { DEPTHS } from '@/lib/scan/depth';

const OPTIONS = DEPTHS.map((depth) => ({
  value: depth,
  title: depth,
  description: describeDepth(depth),
}));

export function DepthControl(): ReactElement {
  const depth = useSetting('defaultDepth');
  const updateSettings = useUpdateSettings();
  return (
    <Section title="Scan depth" hint="for the floating eye" caption={DEPTH_PURPOSES[depth]}>
      <SegmentedControl
        label="Scan depth"
        options={OPTIONS}
        selectedValue={depth}
        onSelect={(defaultDepth) => updateSettings({ defaultDepth })}
      />
    </Section>
  );
}
