import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import type { BubbleLayout } from '@/lib/overlay/Overlay';
import { OVERLAY_APPEARANCE } from '@/lib/overlay/overlayContent';

const TARGET_DIAMETER_DP = 64;
const TARGET_GROWTH = 0.2;
const LABEL_GAP_DP = 14;
/** The scrim fades out this far above the zone. */
const SCRIM_OVERHANG_DP = 100;

interface DismissZoneProps {
  layout: BubbleLayout;
  /** From 0 (hidden) to 1 (the bubble is being dragged). */
  visibility: DerivedValue<number>;
  /** From 0 to 1 (the bubble is held on the target). */
  attraction: DerivedValue<number>;
}

export function DismissZone({ layout, visibility, attraction }: DismissZoneProps): ReactElement {
  const { dismissZone, dismissTarget } = layout;
  const top = dismissZone.y - SCRIM_OVERHANG_DP;
  const height = dismissZone.height + SCRIM_OVERHANG_DP;
  const targetPosition = {
    left: dismissTarget.x - TARGET_DIAMETER_DP / 2,
    top: dismissTarget.y - top - TARGET_DIAMETER_DP / 2,
  };
  const zoneStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));
  const targetStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + TARGET_GROWTH * attraction.get() }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.zone, { top, height }, zoneStyle]}>
      <Svg width={dismissZone.width} height={height}>
        <Defs>
          <LinearGradient id="dismissScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.65" stopColor={colors.background} stopOpacity={0.72} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={0.92} />
          </LinearGradient>
        </Defs>
        <Rect width={dismissZone.width} height={height} fill="url(#dismissScrim)" />
      </Svg>
      <Animated.View style={[styles.target, targetPosition, targetStyle]}>
        <Icon name="close" size={28} />
      </Animated.View>
      <Text
        variant="captionStrong"
        isCentered
        style={[styles.label, { top: targetPosition.top + TARGET_DIAMETER_DP + LABEL_GAP_DP }]}
      >
        {OVERLAY_APPEARANCE.labels.dismissZone}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  zone: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  target: {
    position: 'absolute',
    width: TARGET_DIAMETER_DP,
    height: TARGET_DIAMETER_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TARGET_DIAMETER_DP / 2,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.raised,
  },
  label: { position: 'absolute', left: 0, right: 0 },
});
