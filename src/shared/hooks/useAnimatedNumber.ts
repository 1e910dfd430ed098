import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../theme/tokens';

/** Follows value with a short animation. Under Reduce Motion, Reanimated applies it at once. */
export function useAnimatedNumber(value: number): SharedValue<number> {
  const animatedValue = useSharedValue(value);
  useEffect(() => {
    animatedValue.set(withTiming(value, { duration: MOTION_DURATION_MS }));
  }, [animatedValue, value]);
  return animatedValue;
}
