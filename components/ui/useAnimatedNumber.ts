import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

const DEFAULT_DURATION_MS = 220;

/** A late frame's timestamp can precede the animation's start, which makes `progress` negative. */
function computeEaseOut(progress: number): number {
  'worklet';
  return 1 - (1 - Math.max(0, progress)) ** 3;
}

/** Eases towards `target`. Reanimated jumps to it when the system asks for reduced motion. */
export function useAnimatedNumber(
  target: number,
  { initialValue = target, durationMs = DEFAULT_DURATION_MS } = {},
): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(target, { duration: durationMs, easing: computeEaseOut }));
  }, [value, target, durationMs]);
  return value;
}
