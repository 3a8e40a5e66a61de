import { createContext, use, useCallback, useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';
import { colors, radius, spacing } from './theme';
import { useAnimatedNumber } from './useAnimatedNumber';

const TOAST_DURATION_MS = 4000;
/** Clears Home's footer, which stands on the tab bar. */
const BOTTOM_OFFSET_DP = 144;

type ShowToast = (text: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider ancestor');
  return showToast;
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  // An object, so that showing the same text again restarts the timeout.
  const [toast, setToast] = useState<{ text: string } | null>(null);
  const showToast = useCallback((text: string) => setToast({ text }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast text={toast.text} />}
    </ToastContext>
  );
}

function Toast({ text }: { text: string }): ReactElement {
  const insets = useSafeAreaInsets();
  const opacity = useAnimatedNumber(1, { initialValue: 0 });
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET_DP }]}>
      <Animated.View style={[styles.toast, opacityStyle]}>
        <Text variant="callout" isCentered>
          {text}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.border,
  },
});
