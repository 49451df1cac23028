import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useTheme } from 'react-native-paper';

import { ANIMATION_DURATION_MS } from '@/constants/tokens';

interface TransitionOptions {
  initialValue?: 0 | 1;
  /** Called when the value has reached 0. */
  onExit?: () => void;
}

/** Returns a value that animates to 1 while `isActive` and to 0 otherwise. */
export function useTransitionProgress(
  isActive: boolean,
  { initialValue = 0, onExit }: TransitionOptions = {},
): Animated.Value {
  const { animation } = useTheme();
  const [progress] = useState(() => new Animated.Value(initialValue));
  const notifyExit = useEffectEvent(() => onExit?.());

  useEffect(() => {
    const timing = Animated.timing(progress, {
      toValue: isActive ? 1 : 0,
      duration: ANIMATION_DURATION_MS * animation.scale,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    timing.start(({ finished }) => {
      if (finished && !isActive) notifyExit();
    });
    return () => timing.stop();
  }, [animation.scale, isActive, progress]);

  return progress;
}

export function interpolateProgress(
  progress: Animated.Value,
  startValue: number,
  endValue: number,
): Animated.AnimatedInterpolation<number> {
  return progress.interpolate({ inputRange: [0, 1], outputRange: [startValue, endValue] });
}
