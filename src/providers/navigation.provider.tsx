import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';

import { useThemeColors } from '@/src/theme';

export function NavigationProvider({ children }: PropsWithChildren): ReactElement {
  const { surface } = useThemeColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: surface } }),
    [surface],
  );

  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
