import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { applyOpacity, colors } from '@/components/ui/theme';

/** The bubble's face, with no behaviour. */
export function EyeBubble({ diameter }: { diameter: number }): ReactElement {
  const gradientId = useId();
  const radius = diameter / 2;
  return (
    <View style={[styles.bubble, { width: diameter, height: diameter, borderRadius: radius }]}>
      <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.6" y2="1">
            <Stop offset="0" stopColor={colors.accent} />
            <Stop offset="1" stopColor={colors.button} />
          </LinearGradient>
        </Defs>
        <Circle cx={radius} cy={radius} r={radius} fill={`url(#${gradientId})`} />
      </Svg>
      <View>
        <Icon name="eye" size={radius} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.button,
    boxShadow: `0 4px 16px ${applyOpacity(colors.button, 0.5)}`,
  },
});
