import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { selectStyles } from './selectStyles';
import { Text } from './Text';
import { applyOpacity, colors, MIN_TOUCH_TARGET, radius, spacing } from './theme';
import { useIsTextLarge } from './useIsTextLarge';

interface BannerProps {
  text: string;
  icon?: IconName;
  color?: string;
  action?: { label: string; onPress(): void };
}

export function Banner({
  text,
  icon = 'warning',
  color = colors.warning,
  action,
}: BannerProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <View
      style={[
        selectStyles(styles, 'banner', { stacked: isTextLarge }),
        { backgroundColor: applyOpacity(color, 0.12) },
      ]}
    >
      {!isTextLarge && <Icon name={icon} color={color} />}
      <Text variant="caption" style={selectStyles(styles, 'text', { fillsRow: !isTextLarge })}>
        {text}
      </Text>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.banner,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: 0 },
  fillsRow: { flex: 1 },
  text: { paddingVertical: spacing.md },
});
