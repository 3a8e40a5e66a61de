import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { selectStyles } from './selectStyles';
import { Text } from './Text';
import { colors, MIN_TOUCH_TARGET, radius, spacing, translucentColors } from './theme';

/** The large title of a tab. `children` sit opposite it. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.tabHeader}>
      <Text role="heading" variant="title" style={styles.tabTitle}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const EXIT_CONTROLS = {
  close: { icon: 'close', label: 'Close' },
  back: { icon: 'arrow-back', label: 'Back' },
} as const;

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  exitKind: keyof typeof EXIT_CONTROLS;
  onExit(): void;
}

/** The centred title of a screen above the tabs. */
export function StackHeader({ title, subtitle, exitKind, onExit }: StackHeaderProps): ReactElement {
  const { icon, label } = EXIT_CONTROLS[exitKind];
  return (
    <View style={styles.stackHeader}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onExit()}
        style={({ pressed }) => selectStyles(styles, 'exitButton', { pressed })}
      >
        <Icon name={icon} size={24} />
      </Pressable>
      <View style={styles.stackTitle}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        {subtitle && (
          <Text variant="footnote" color={colors.mutedText} isCentered>
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tabTitle: { paddingVertical: 5 },
  stackHeader: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  stackTitle: { flex: 1, marginRight: MIN_TOUCH_TARGET },
  exitButton: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pressed: { backgroundColor: translucentColors.pressed },
});
