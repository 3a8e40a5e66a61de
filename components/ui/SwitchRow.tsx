import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ListRow, type ListRowProps } from './ListRow';
import { selectStyles } from './selectStyles';
import { colors, radius } from './theme';
import { useAnimatedNumber } from './useAnimatedNumber';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'iconColor' | 'title' | 'subtitle'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, so it is one touch target and one screen-reader stop. */
export function SwitchRow({ isOn, onChange, disabled, ...row }: SwitchRowProps): ReactElement {
  const thumbOffset = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbOffset.get() }] }));
  return (
    <ListRow
      {...row}
      role="switch"
      aria-label={row.title}
      aria-checked={isOn}
      accessibilityHint={row.subtitle}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      accessory={
        <View style={selectStyles(styles, 'track', { on: isOn, disabled })}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  on: { backgroundColor: colors.success },
  disabled: { opacity: 0.4 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
});
