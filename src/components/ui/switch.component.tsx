import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATIONS } from '@/src/theme';

import { Pressable } from './pressable.component';

const THUMB_TRAVEL = 20;

export interface SwitchProps {
  'aria-label': string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** Moves only when `isOn` changes, so a refused change never flickers on. */
export function Switch({
  'aria-label': ariaLabel,
  isOn,
  onChange,
  isDisabled = false,
}: SwitchProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATIONS.fade }) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={ariaLabel}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={`justify-center ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View className={`h-[31px] w-[51px] rounded-full p-0.5 ${isOn ? 'bg-primary' : 'bg-track'}`}>
        <Animated.View style={thumbStyle}>
          <View className="h-[27px] w-[27px] rounded-full bg-white" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
