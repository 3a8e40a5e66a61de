import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { selectStyles } from '@/components/ui/selectStyles';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/components/ui/theme';

const TAB_ICONS: Record<string, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'eye', unselected: 'eye-outline' },
  History: { selected: 'time', unselected: 'time-outline' },
  Settings: { selected: 'settings', unselected: 'settings-outline' },
};

/** Unlike the library's tab bar, which has a fixed height, this one grows with large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? colors.accent : colors.mutedText;
        return (
          <Pressable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={({ pressed }) => selectStyles(styles, 'tab', { pressed })}
          >
            <Icon
              name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
              color={color}
              size={24}
            />
            <Text variant="footnote" color={color}>
              {name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.card,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  pressed: { opacity: 0.6 },
});
