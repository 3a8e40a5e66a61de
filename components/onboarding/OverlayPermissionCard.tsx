import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/components/ServicesContext';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/components/ui/theme';
import type { OverlayPermission } from '@/lib/overlay/Overlay';

const PERMISSION_STATES: Record<OverlayPermission, { text: string; color: string }> = {
  granted: { text: 'Allowed', color: colors.success },
  denied: { text: 'Not allowed yet', color: colors.warning },
  unsupported: {
    text: 'Not available on this phone. Share images instead.',
    color: colors.warning,
  },
};

export function OverlayPermissionCard(): ReactElement {
  const { overlay } = useServices();
  const permission = useStore(overlay.store, (state) => state.permission);
  const { text, color } = PERMISSION_STATES[permission];

  function openSystemSetting(): void {
    if (permission === 'granted') overlay.openPermissionSettings();
    else void overlay.setEnabled(true);
  }

  return (
    <RowGroup>
      <ListRow icon="layers" title="Overlay" subtitle="A floating eye sits over your other apps." />
      <View style={styles.permission}>
        <Text variant="caption" color={color} aria-live="polite" style={styles.state}>
          {text}
        </Text>
        {permission !== 'unsupported' && (
          <Button variant="link" label="Open system setting" onPress={openSystemSetting} />
        )}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  permission: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
  state: { paddingVertical: spacing.md },
});
