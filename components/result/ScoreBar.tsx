import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Line, Rect } from 'react-native-svg';

import { colors, radius } from '@/components/ui/theme';
import { useAnimatedNumber } from '@/components/ui/useAnimatedNumber';

const BAR_HEIGHT = 6;
const GROWTH_DURATION_MS = 450;

interface ScoreBarProps {
  /** From 0 to 1. */
  fraction: number;
  color: string;
  /** Marks 0.5, the score that means no evidence. */
  hasMidpoint?: boolean;
}

export function ScoreBar({ fraction, color, hasMidpoint = true }: ScoreBarProps): ReactElement {
  const growth = useAnimatedNumber(1, { initialValue: 0, durationMs: GROWTH_DURATION_MS });
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: growth.get() }] }));
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, growthStyle]}>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect width={`${fraction * 100}%`} height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={color} />
        </Svg>
      </Animated.View>
      {hasMidpoint && (
        <Svg width="100%" height={BAR_HEIGHT} style={StyleSheet.absoluteFill}>
          <Line x1="50%" x2="50%" y1={0} y2={BAR_HEIGHT} stroke={colors.card} strokeWidth={2} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, borderRadius: radius.pill, backgroundColor: colors.raised },
  fill: { transformOrigin: 'left' },
});
