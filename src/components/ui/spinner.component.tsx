import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorToken, useThemeColors } from '@/src/theme';

interface SpinnerProps {
  color?: ColorToken;
  size?: 'small' | 'large';
}

/** Decorative: the text or control beside it states what is in progress. */
export function Spinner({ color = 'accent', size = 'small' }: SpinnerProps): ReactElement {
  const colors = useThemeColors();

  return <ActivityIndicator aria-hidden color={colors[color]} size={size} />;
}
