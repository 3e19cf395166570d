import { vars } from 'nativewind';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { StatusBar, View } from 'react-native';

import { type ThemeColors, useThemeColors } from '@/src/theme';

function createColorVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([token, hex]) => [
      `--color-${token}`,
      [1, 3, 5].map(index => parseInt(hex.slice(index, index + 2), 16)).join(' '),
    ]),
  );
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const colors = useThemeColors();
  const variables = useMemo(() => vars(createColorVariables(colors)), [colors]);

  return (
    <View className="flex-1 overflow-hidden" style={variables}>
      <StatusBar barStyle="light-content" />
      {children}
    </View>
  );
}
