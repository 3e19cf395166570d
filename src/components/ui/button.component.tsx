import type { ReactElement } from 'react';

import type { ColorToken } from '@/src/theme';

import { Icon, type IconName } from './icon.component';
import { Pressable } from './pressable.component';
import { Spinner } from './spinner.component';
import { Text } from './text.component';

const FILLED_CLASSES = 'min-h-[50px] rounded-control px-4 py-2';

const VARIANTS = {
  primary: { classes: `${FILLED_CLASSES} bg-primary`, color: 'on-primary' },
  tinted: { classes: `${FILLED_CLASSES} bg-tint`, color: 'accent' },
  danger: { classes: `${FILLED_CLASSES} bg-danger`, color: 'on-danger' },
  plain: { classes: '', color: 'accent' },
  plainDanger: { classes: '', color: 'danger' },
} satisfies Record<string, { classes: string; color: ColorToken }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** The plain variants are text only, with no padding. */
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  'aria-label'?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  'aria-label': ariaLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const { classes, color } = VARIANTS[variant];

  return (
    <Pressable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 ${classes} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
      <Text variant={classes ? 'headline' : 'label'} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
