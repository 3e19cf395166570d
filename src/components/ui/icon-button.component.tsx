import type { ReactElement } from 'react';

import type { ColorToken } from '@/src/theme';

import { Icon, type IconName } from './icon.component';
import { Pressable } from './pressable.component';

export const FILLED_ICON_BUTTON_CLASSES = 'h-[50px] w-[50px] rounded-control bg-background';

interface IconButtonProps {
  icon: IconName;
  'aria-label': string;
  onPress: () => void;
  color?: ColorToken;
  size?: number;
  /** `filled` is the 50-point grey square of a bottom bar. */
  variant?: 'plain' | 'filled';
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  'aria-label': ariaLabel,
  onPress,
  color,
  size,
  variant = 'plain',
  isDisabled = false,
  className = '',
}: IconButtonProps): ReactElement {
  const variantClasses = variant === 'filled' ? FILLED_ICON_BUTTON_CLASSES : '';

  return (
    <Pressable
      aria-label={ariaLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`items-center justify-center ${variantClasses} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}
