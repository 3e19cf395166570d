import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
} from 'react-native';

const getPressableClasses = tva({
  base: 'min-h-11 min-w-11',
  variants: { feedback: { opacity: 'active:opacity-60', highlight: 'active:bg-border' } },
});

export interface PressableProps extends NativePressableProps {
  'aria-label': string;
  /** Rows use `highlight`. */
  feedback?: 'opacity' | 'highlight';
}

/** The base of every control: a 44-point target with a role, a label and pressed feedback. */
export function Pressable({
  role = 'button',
  feedback = 'opacity',
  className,
  ...props
}: PressableProps): ReactElement {
  return (
    <NativePressable
      role={role}
      className={getPressableClasses({ feedback, class: className })}
      {...props}
    />
  );
}
