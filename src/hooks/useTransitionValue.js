import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';

import {useReducedMotion} from './useReducedMotion';

/** Returns an `Animated.Value` that eases to `target`, or jumps under reduced motion. */
export const useTransitionValue = (
  target,
  {initialValue = target, durationMs = 200} = {},
) => {
  const [value] = useState(() => new Animated.Value(initialValue));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: target,
      duration: isMotionReduced ? 0 : durationMs,
      easing: Easing.out(Easing.cubic),
      // Callers animate widths and SVG properties, which the native driver lacks.
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [value, target, durationMs, isMotionReduced]);

  return value;
};
