import Ionicons from '@expo/vector-icons/Ionicons';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { colors } from '@/lib/presentation/colors';

/** The bubble's face, with no behaviour. */
export function EyeBubble({ diameter }: { diameter: number }): JSX.Element {
  const radius = diameter / 2;
  return (
    <View style={[styles.bubble, { width: diameter, height: diameter, borderRadius: radius }]}>
      <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="eyeBubbleFill" x1="0" y1="0" x2="0.6" y2="1">
            <Stop offset="0" stopColor={colors.accent} />
            <Stop offset="1" stopColor={colors.button} />
          </LinearGradient>
        </Defs>
        <Circle cx={radius} cy={radius} r={radius} fill="url(#eyeBubbleFill)" />
      </Svg>
      <View>
        <Ionicons name="eye" size={radius} color={colors.text} allowFontScaling={false} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.button,
    boxShadow: `0 4px 16px ${colors.button}80`,
  },
});
