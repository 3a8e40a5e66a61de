import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import { useAnimatedNumber } from '@/components/ui/useAnimatedNumber';
import type { ScanProgress } from '@/lib/scan/analysis';

const DIAMETER = 212;
const STROKE_WIDTH = 9;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = {
  cx: DIAMETER / 2,
  cy: DIAMETER / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ProgressRing({
  count,
  total,
  unit,
}: Omit<ScanProgress, 'signalKey'>): ReactElement {
  const fraction = useAnimatedNumber(count / total);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Scanning"
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={count}
      aria-valuetext={`${count} of ${total} ${unit}`}
      style={styles.ring}
    >
      <View style={styles.circles}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <Circle {...CIRCLE} stroke={colors.raised} />
          <AnimatedCircle
            {...CIRCLE}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <Text variant="counter" style={styles.counter}>
        {count}
        <Text variant="counter" color={colors.mutedText}>
          /{total}
        </Text>
      </Text>
      <Text variant="caption" color={colors.mutedText}>
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  circles: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
  counter: { fontVariant: ['tabular-nums'] },
});
