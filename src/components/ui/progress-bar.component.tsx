import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATIONS } from '@/src/theme';

interface ProgressBarProps {
  'aria-label': string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ 'aria-label': ariaLabel, fraction }: ProgressBarProps): ReactElement {
  const percent = Math.round(fraction * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: DURATIONS.fade }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={ariaLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="overflow-hidden rounded-full bg-border"
    >
      <Animated.View style={fillStyle}>
        <View className="h-1.5 rounded-full bg-primary" />
      </Animated.View>
    </View>
  );
}
