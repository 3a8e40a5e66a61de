import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconHalo, type IconName } from './Icon';
import { Text } from './Text';
import { colors, spacing } from './theme';

interface StatusMessageProps extends PropsWithChildren {
  icon: IconName;
  color?: string;
  title: string;
  detail: string;
}

/** An empty, locked or error state, centred in the free space. `children` follow the text. */
export function StatusMessage({
  icon,
  color,
  title,
  detail,
  children,
}: StatusMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconHalo name={icon} color={color} />
      <View style={styles.texts} aria-live="polite">
        <Text role="heading" variant="figure" isCentered>
          {title}
        </Text>
        <Text variant="callout" color={colors.mutedText} isCentered>
          {detail}
        </Text>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  texts: { width: '100%', maxWidth: 348, gap: spacing.sm },
  actions: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.sm },
});
