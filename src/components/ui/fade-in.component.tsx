import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS } from '@/src/theme';

/** Fades its children in when it mounts. */
export function FadeIn({
  style,
  children,
}: PropsWithChildren<Pick<ViewProps, 'style'>>): ReactElement {
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration: DURATIONS.fade }));
  }, [opacity]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
