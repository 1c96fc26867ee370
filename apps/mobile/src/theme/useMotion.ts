import { duration as durations } from '@betimes/theme';
import { useCallback } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { useServices } from '../store/services';

/** Gives a function that eases a value to its target, or jumps there under Reduce Motion. */
export function useMotion() {
  const useNativeDriver = useServices().device.animatesNatively;
  return useCallback(
    async (value: Animated.Value, toValue: number, speed: keyof typeof durations = 'normal') => {
      const duration = (await AccessibilityInfo.isReduceMotionEnabled()) ? 0 : durations[speed];
      const easing = Easing.out(Easing.cubic);
      await new Promise((resolve) =>
        Animated.timing(value, { toValue, duration, easing, useNativeDriver }).start(resolve),
      );
    },
    [useNativeDriver],
  );
}
