import { useColorScheme } from 'react-native';

import { THEME_COLORS, type ThemeColors } from './colors';

export type { ColorToken, ThemeColors } from './colors';

/** In milliseconds. Reanimated skips these animations under Reduce Motion. */
export const DURATIONS = { fade: 160, slide: 240 };

/** Bars keep a bounded height at large text sizes, as the system's own bars do. */
export const BAR_MAX_FONT_SCALE = 1.3;

/** For props that take a colour value. Prefer a class name where one applies. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
