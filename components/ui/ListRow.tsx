import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';

import { Icon, IconTile, type IconName } from './Icon';
import { selectStyles } from './selectStyles';
import { Text } from './Text';
import { colors, spacing, translucentColors } from './theme';
import { useIsTextLarge } from './useIsTextLarge';

export interface ListRowProps extends Omit<PressableProps, 'children' | 'style'> {
  icon?: IconName;
  iconColor?: string;
  title: string;
  titleColor?: string;
  subtitle?: string;
  value?: string;
  valueColor?: string;
  /** Replaces the chevron of a pressable row. */
  accessory?: ReactNode;
}

export function ListRow({
  icon,
  iconColor,
  title,
  titleColor,
  subtitle,
  value,
  valueColor = colors.mutedText,
  accessory,
  ...pressableProps
}: ListRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const valueText = value && (
    <Text variant="callout" color={valueColor}>
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && !isTextLarge && <IconTile name={icon} color={iconColor} />}
      <View style={styles.texts}>
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {isTextLarge && valueText}
        {subtitle && (
          <Text variant="caption" color={colors.mutedText}>
            {subtitle}
          </Text>
        )}
      </View>
      {!isTextLarge && valueText}
    </>
  );
  const chevron = !isTextLarge && (
    <View style={styles.chevron}>
      <Icon name="chevron-forward" size={18} color={colors.mutedText} />
    </View>
  );

  if (!pressableProps.onPress) {
    return (
      <View accessible style={styles.row} {...pressableProps}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      style={({ pressed }) => selectStyles(styles, 'row', { pressed })}
      {...pressableProps}
    >
      {content}
      {accessory ?? chevron}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: translucentColors.pressed },
  texts: { flex: 1, gap: 1 },
  chevron: { marginHorizontal: -spacing.xs },
});
