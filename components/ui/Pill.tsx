import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, radius, spacing } from './theme';

export function Pill({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.pill}>
      <Icon name={icon} size={14} color={colors.secondaryText} />
      <Text variant="caption" color={colors.secondaryText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
