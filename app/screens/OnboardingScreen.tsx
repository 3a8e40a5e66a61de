import type { ReactElement } from 'react';

import { Introduction } from '@/components/onboarding/Introduction';
import { OverlayPermissionCard } from '@/components/onboarding/OverlayPermissionCard';
import { useUpdateSettings } from '@/components/settings/changeHooks';
import { LockSwitch } from '@/components/settings/LockSwitch';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { colors, verdictColors } from '@/components/ui/theme';

export function OnboardingScreen(): ReactElement {
  const updateSettings = useUpdateSettings();
  return (
    <Screen
      footer={<Button label="Continue" onPress={() => updateSettings({ onboardingDone: true })} />}
    >
      <Introduction />
      <Card>
        <ListRow
          icon="cloud-offline"
          iconColor={colors.success}
          title="Offline"
          subtitle="No network permission. Nothing leaves this phone."
        />
      </Card>
      <OverlayPermissionCard />
      <Card>
        <ListRow
          icon="scan"
          iconColor={verdictColors.LEANS_ORGANIC}
          title="Capture"
          subtitle="Only when you tap, and you approve each scan."
        />
      </Card>
      <Card>
        <LockSwitch title="Lock history" subtitle="Optional. Uses your fingerprint or face." />
      </Card>
    </Screen>
  );
}
