import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/lib/detection/image';
import {
  clampPoint,
  getRestPosition,
  getSnapFraction,
  isInDismissZone,
} from '@/lib/overlay/geometry';
import type { BubbleLayout, OverlayDisplay } from '@/lib/overlay/Overlay';

const DRAG_THRESHOLD_DP = 6;
const PRESSED_SCALE = 0.9;
const FADE = { duration: 150 };
const SNAP_SPRING = { mass: 1, stiffness: 260, damping: 26 };
const ATTRACTION_SPRING = { mass: 1, stiffness: 420, damping: 32 };
const NO_VELOCITY: Point = { x: 0, y: 0 };

export interface BubbleProps {
  display: OverlayDisplay;
  layout: BubbleLayout;
  onTap(): void;
  /** Receives the new resting position, as fractions. */
  onMove(fraction: Point): void;
  onDismiss(): void;
}

interface BubbleGesture {
  gesture: ComposedGesture;
  bubbleStyle: AnimatedStyle<ViewStyle>;
  zoneVisibility: SharedValue<number>;
  attraction: SharedValue<number>;
}

function playDismissZoneHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(console.warn);
}

/** Drag, snap and dismissal, on the UI thread. The animations follow the reduced-motion setting. */
export function useBubbleGesture(props: BubbleProps): BubbleGesture {
  const { display, layout, onTap, onMove, onDismiss } = props;
  const { x: restX, y: restY } = layout.position;
  const x = useSharedValue(restX);
  const y = useSharedValue(restY);
  const dragOrigin = useSharedValue<Point | null>(null);
  const isOverZone = useSharedValue(false);
  const attraction = useSharedValue(0);
  const zoneVisibility = useSharedValue(0);
  const scale = useSharedValue(1);

  // Follows a rotation or an accessibility action. A running spring keeps its velocity.
  useEffect(() => {
    if (dragOrigin.get()) return;
    x.set(withSpring(restX, SNAP_SPRING));
    y.set(withSpring(restY, SNAP_SPRING));
  }, [restX, restY, x, y, dragOrigin]);

  function setOverZone(isOver: boolean): void {
    'worklet';
    if (isOver === isOverZone.get()) return;
    isOverZone.set(isOver);
    attraction.set(withSpring(isOver ? 1 : 0, ATTRACTION_SPRING));
    if (isOver) scheduleOnRN(playDismissZoneHaptic);
  }

  function followPointer(translationX: number, translationY: number): void {
    'worklet';
    const origin = dragOrigin.get();
    if (!origin) return;
    const pointer = { x: origin.x + translationX, y: origin.y + translationY };
    const position = clampPoint(pointer, layout.dragBounds);
    x.set(position.x);
    y.set(position.y);
    setOverZone(isInDismissZone(pointer, layout));
  }

  function snapToEdge(velocity: Point): void {
    'worklet';
    const fraction = getSnapFraction({ x: x.get(), y: y.get() }, velocity, display);
    const target = getRestPosition(fraction, display);
    setOverZone(false);
    x.set(withSpring(target.x, { ...SNAP_SPRING, velocity: velocity.x }));
    y.set(withSpring(target.y, { ...SNAP_SPRING, velocity: velocity.y }));
    scheduleOnRN(onMove, fraction);
  }

  const pan = Gesture.Pan()
    .withTestId('bubblePan')
    .minDistance(DRAG_THRESHOLD_DP)
    .maxPointers(1)
    .onBegin(() => scale.set(withTiming(PRESSED_SCALE, FADE)))
    .onStart(() => {
      dragOrigin.set({ x: x.get(), y: y.get() });
      zoneVisibility.set(withTiming(1, FADE));
    })
    .onUpdate((event) => followPointer(event.translationX, event.translationY))
    .onEnd((event, wasReleased) => {
      followPointer(event.translationX, event.translationY);
      dragOrigin.set(null);
      zoneVisibility.set(withTiming(0, FADE));
      if (!wasReleased) snapToEdge(NO_VELOCITY);
      else if (isOverZone.get()) scheduleOnRN(onDismiss);
      else snapToEdge({ x: event.velocityX, y: event.velocityY });
    })
    .onFinalize(() => scale.set(withTiming(1, FADE)));
  const tap = Gesture.Tap()
    .withTestId('bubbleTap')
    .onStart(() => scheduleOnRN(onTap));

  const bubbleStyle = useAnimatedStyle<ViewStyle>(() => {
    const { dismissTarget, dragBounds, diameter } = layout;
    // A spring overshoots after a hard fling, and the bubble must stay inside the safe area.
    const position = clampPoint({ x: x.get(), y: y.get() }, dragBounds);
    const centreX = interpolate(attraction.get(), [0, 1], [position.x, dismissTarget.x]);
    const centreY = interpolate(attraction.get(), [0, 1], [position.y, dismissTarget.y]);
    return {
      transform: [
        { translateX: centreX - diameter / 2 },
        { translateY: centreY - diameter / 2 },
        { scale: scale.get() },
      ],
    };
  });

  return { gesture: Gesture.Exclusive(pan, tap), bubbleStyle, zoneVisibility, attraction };
}
