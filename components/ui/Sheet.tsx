import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from './Text';
import {
  colors,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_TARGET,
  radius,
  spacing,
  translucentColors,
} from './theme';
import { useAnimatedNumber } from './useAnimatedNumber';

const ENTRY_OFFSET_DP = 240;
const DISMISS_DISTANCE_DP = 80;
const DISMISS_VELOCITY_DP_PER_S = 800;

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

/**
 * The content of a `transparentModal` route. The navigator supplies Android's Back and hides the
 * screens below from screen readers.
 */
export function Sheet({ title, subtitle, children }: SheetProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const offset = useAnimatedNumber(0, { initialValue: ENTRY_OFFSET_DP });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const closeSheet = (): void => navigation.goBack();

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE_DP || velocityY > DISMISS_VELOCITY_DP_PER_S) {
        scheduleOnRN(closeSheet);
      } else {
        offset.set(withTiming(0));
      }
    });

  return (
    <View style={[styles.scrim, { paddingTop: insets.top + MIN_TOUCH_TARGET }]}>
      <Pressable
        role="button"
        aria-label="Close"
        onPress={closeSheet}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[styles.sheet, { paddingBottom: insets.bottom }, offsetStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.header}>
            <View style={styles.handle} />
            <Text role="heading" variant="heading" isCentered>
              {title}
            </Text>
          </View>
        </GestureDetector>
        <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
          {subtitle && (
            <Text variant="callout" color={colors.mutedText} isCentered>
              {subtitle}
            </Text>
          )}
          <View style={styles.body}>{children}</View>
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: translucentColors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  // Yoga, unlike CSS, lets a growing child stretch a content-sized parent to the full height.
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  body: { gap: spacing.lg, paddingTop: spacing.sm },
});
