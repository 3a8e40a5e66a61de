import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientFill } from '@/components/ui/GradientFill';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { applyOpacity, colors, radius, spacing } from '@/components/ui/theme';

export function Introduction(): ReactElement {
  return (
    <View style={styles.introduction}>
      <View style={styles.logo}>
        <GradientFill color={colors.accent} opacity={1} />
        <Icon name="eye" size={30} />
      </View>
      <Text role="heading" variant="title">
        Is it real?{'\n'}Take a second look.
      </Text>
      <Text color={colors.mutedText}>
        Askance checks images and video for signs of AI, right on your phone.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingTop: spacing.xxl, paddingBottom: spacing.sm },
  logo: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.button,
    boxShadow: `0 4px 24px ${applyOpacity(colors.button, 0.5)}`,
  },
});
