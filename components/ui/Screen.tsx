import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MAX_CONTENT_WIDTH, spacing } from './theme';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** False when `children` scroll by themselves. */
  isScrollable?: boolean;
  /** True when the tab bar, not this screen, covers the bottom inset. */
  isTab?: boolean;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  isTab = false,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <View style={styles.column}>
        {header}
        {isScrollable ? (
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        ) : (
          children
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
