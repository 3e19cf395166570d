import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '@/src/providers/services.provider';

import { FILLED_ICON_BUTTON_CLASSES } from './icon-button.component';
import { Icon } from './icon.component';
import { Pressable } from './pressable.component';

const PRESSED_SCALE = 0.6;
const SPRING = { duration: 450, dampingRatio: 0.4 };

interface HeartButtonProps {
  isFilled: boolean;
  'aria-label': string;
  onPress: () => void;
  variant?: 'plain' | 'filled';
}

/** Springs and plays a haptic on each press. */
export function HeartButton({
  isFilled,
  'aria-label': ariaLabel,
  onPress,
  variant = 'plain',
}: HeartButtonProps): ReactElement {
  const { platform } = useServices();
  const scale = useSharedValue(1);
  const springStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    scale.set(withSequence(withTiming(PRESSED_SCALE, { duration: 60 }), withSpring(1, SPRING)));
    platform.system.playHaptic('impact');
    onPress();
  }

  return (
    <Pressable
      aria-label={ariaLabel}
      onPress={handlePress}
      className={`items-center justify-center ${variant === 'filled' ? FILLED_ICON_BUTTON_CLASSES : ''}`}
    >
      <Animated.View style={springStyle}>
        <Icon
          name={isFilled ? 'heart' : 'heart-outline'}
          size={variant === 'filled' ? 26 : 22}
          color={isFilled ? 'heart' : 'muted'}
        />
      </Animated.View>
    </Pressable>
  );
}
