import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

const DEFAULT_DURATION_MS = 220;

/** Eases towards `target`. Reanimated jumps to it when the system asks for reduced motion. */
export function useAnimatedNumber(
  target: number,
  { initialValue = target, durationMs = DEFAULT_DURATION_MS } = {},
): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(target, { duration: durationMs, easing: Easing.out(Easing.cubic) }));
  }, [value, target, durationMs]);
  return value;
}
