import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { selectStyles } from './selectStyles';
import { Text } from './Text';
import { colors, MIN_TOUCH_TARGET, radius, spacing } from './theme';
import { useIsTextLarge } from './useIsTextLarge';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary' | 'destructive' | 'link';
  icon?: IconName;
  disabled?: boolean;
  fillsRow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  fillsRow = false,
}: ButtonProps): ReactElement {
  const isLink = variant === 'link';
  const color = isLink ? colors.accent : colors.text;
  const isTextLarge = useIsTextLarge();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) =>
        selectStyles(styles, 'button', variant, {
          filled: !isLink,
          fillsRow,
          dimmed: pressed || disabled,
        })
      }
    >
      {icon && !isTextLarge && <Icon name={icon} color={color} />}
      <Text variant="button" color={color} isCentered>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  filled: {
    minHeight: 52,
    padding: spacing.sm,
    borderRadius: radius.button,
  },
  fillsRow: { flex: 1 },
  primary: { backgroundColor: colors.button },
  secondary: { backgroundColor: colors.raised },
  destructive: { backgroundColor: colors.destructive },
  link: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, maxWidth: '100%' },
  dimmed: { opacity: 0.65 },
});
