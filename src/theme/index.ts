import { useColorScheme } from 'react-native';

import { THEME_COLORS, type ThemeColors } from './colors';

export type { ColorToken, ThemeColors } from './colors';

/** In milliseconds. Reanimated skips these animations under Reduce Motion. */
export const DURATIONS = { fade: 160, slide: 240 };

/** For props that take a colour value. Prefer a class name where one applies. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
