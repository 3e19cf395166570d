import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactElement } from 'react';

import { type ColorToken, useThemeColors } from '@/src/theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control that holds it has the label. */
export function Icon({ name, size = 22, color = 'foreground' }: IconProps): ReactElement {
  const colors = useThemeColors();

  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
