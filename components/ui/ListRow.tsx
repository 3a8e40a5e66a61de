import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';

import { Icon, IconTile, type IconName } from './Icon';
import { selectStyles } from './selectStyles';
import { Text } from './Text';
import { colors, spacing, translucentColors } from './theme';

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
  const content = (
    <>
      {icon && <IconTile name={icon} color={iconColor} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="label" color={titleColor}>
            {title}
          </Text>
          {value && (
            <Text variant="callout" color={valueColor}>
              {value}
            </Text>
          )}
        </View>
        {subtitle && (
          <Text variant="caption" color={colors.mutedText}>
            {subtitle}
          </Text>
        )}
      </View>
    </>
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
      {accessory ?? <Icon name="chevron-forward" size={18} color={colors.mutedText} />}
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
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
