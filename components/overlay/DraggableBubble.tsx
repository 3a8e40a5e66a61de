import type { ReactElement } from 'react';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { getSnapFraction } from '@/lib/overlay/geometry';
import { OVERLAY_APPEARANCE } from '@/lib/overlay/overlayContent';

import { DismissZone } from './DismissZone';
import { EyeBubble } from './EyeBubble';
import { useBubbleGesture, type BubbleProps } from './useBubbleGesture';

const VERTICAL_STEP_DP = 120;
const { labels } = OVERLAY_APPEARANCE;

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
  { name: 'switchSide', label: 'Move to the other side' },
  { name: 'hide', label: labels.hideBubble },
];

export function DraggableBubble(props: BubbleProps): ReactElement {
  const { display, layout, onTap, onMove, onDismiss } = props;
  const { gesture, bubbleStyle, zoneVisibility, attraction } = useBubbleGesture(props);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const { x, y } = layout.position;
    const moveTo = (targetX: number, targetY: number): void =>
      onMove(getSnapFraction({ x: targetX, y: targetY }, { x: 0, y: 0 }, display));
    const handlers: Record<string, () => void> = {
      activate: onTap,
      moveUp: () => moveTo(x, y - VERTICAL_STEP_DP),
      moveDown: () => moveTo(x, y + VERTICAL_STEP_DP),
      switchSide: () => moveTo(display.width - x, y),
      hide: onDismiss,
    };
    handlers[nativeEvent.actionName]?.();
  }

  return (
    <>
      <DismissZone layout={layout} visibility={zoneVisibility} attraction={attraction} />
      <GestureDetector gesture={gesture}>
        <Animated.View
          accessible
          role="button"
          aria-label={labels.bubble}
          accessibilityHint="Asks to capture the screen behind Askance"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          style={[styles.bubble, bubbleStyle]}
        >
          <EyeBubble diameter={layout.diameter} />
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  bubble: { position: 'absolute', left: 0, top: 0 },
});
