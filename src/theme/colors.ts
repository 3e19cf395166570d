const light = {
  header: '#1B7873',
  'on-header': '#FFFFFF',
  primary: '#1B7873',
  'on-primary': '#FFFFFF',
  accent: '#17706B',
  tint: '#E3F7F3',
  focus: '#42A59F',
  surface: '#FFFFFF',
  background: '#F3F6F6',
  foreground: '#111827',
  muted: '#5F6B76',
  border: '#E3E8EA',
  track: '#CFD7DA',
  /** Behind a transparent image, whose text can be black or white. */
  matte: '#CFD7DA',
  heart: '#E11D55',
  danger: '#C81E45',
  'on-danger': '#FFFFFF',
  'danger-tint': '#FDECF0',
  toast: '#1F2A2E',
  'on-toast': '#FFFFFF',
  'toast-accent': '#6FD6CC',
  'toast-danger': '#FF8FA3',
  white: '#FFFFFF',
  black: '#000000',
};

export type ColorToken = keyof typeof light;

export type ThemeColors = Record<ColorToken, string>;

const dark: ThemeColors = {
  ...light,
  header: '#12302F',
  primary: '#5CC8BF',
  'on-primary': '#06201E',
  accent: '#6FD6CC',
  tint: '#173836',
  surface: '#141C1F',
  background: '#0B1215',
  foreground: '#F1F5F5',
  muted: '#9AA8AE',
  border: '#263236',
  track: '#3A484D',
  matte: '#7C898F',
  heart: '#FF6B93',
  danger: '#FF8FA3',
  'on-danger': '#2B060F',
  'danger-tint': '#3A1A22',
  toast: '#2A373C',
};

/** Each token is also a Tailwind colour: `bg-surface`, `border-border`, `bg-black/50`. */
export const THEME_COLORS: Record<'light' | 'dark', ThemeColors> = { light, dark };
