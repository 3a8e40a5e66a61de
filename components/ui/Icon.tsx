import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radius } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: string;
  size?: number;
}

/** Decorative: the adjacent text or the enclosing control carries the accessible name. */
export function Icon({ name, color = colors.text, size = 20 }: IconProps): ReactElement {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}

/** An icon on a tinted square, at the start of a row. */
export function IconTile({ name, color = colors.accent }: Omit<IconProps, 'size'>): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: applyOpacity(color, 0.15) }]}>
      <Icon name={name} color={color} />
    </View>
  );
}

/** An icon in two tinted circles, above the text of an empty or error state. */
export function IconHalo({ name, color = colors.accent }: Omit<IconProps, 'size'>): ReactElement {
  return (
    <View style={[styles.outerCircle, { backgroundColor: applyOpacity(color, 0.06) }]}>
      <View style={[styles.innerCircle, { backgroundColor: applyOpacity(color, 0.1) }]}>
        <Icon name={name} color={color} size={38} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outerCircle: { padding: 12, borderRadius: radius.pill },
  innerCircle: {
    width: 80,
    height: 80,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
