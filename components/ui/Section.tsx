import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { colors, spacing } from './theme';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Shown opposite the title. */
  hint?: string;
  /** Shown below the content. */
  caption?: string;
}

export function Section({ title, hint, caption, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="captionStrong" color={colors.mutedText}>
          {title}
        </Text>
        {hint && (
          <Text variant="caption" color={colors.mutedText}>
            {hint}
          </Text>
        )}
      </View>
      {children}
      {caption && (
        <Text variant="caption" color={colors.mutedText} style={styles.caption}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  caption: { paddingHorizontal: spacing.xs },
});
