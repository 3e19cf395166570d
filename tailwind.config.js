const { THEME_COLORS } = require('./src/theme/colors.ts');

const colors = Object.fromEntries(
  Object.keys(THEME_COLORS.light).map(token => [
    token,
    `rgb(var(--color-${token}) / <alpha-value>)`,
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {
    relative: true,
    files: ['./App.tsx', './src/**/*.{ts,tsx}', './dev/**/*.tsx'],
  },
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      // The keys repeat Tailwind's weight names, so `font-bold` sets both the face and the weight.
      // The weight selects the matching system font for Chinese and Japanese.
      fontFamily: {
        normal: ['Figtree-Regular', 'sans-serif'],
        medium: ['Figtree-Medium', 'sans-serif'],
        semibold: ['Figtree-SemiBold', 'sans-serif'],
        bold: ['Figtree-Bold', 'sans-serif'],
      },
      borderRadius: { tile: '10px', control: '14px', card: '16px', sheet: '24px' },
      boxShadow: { raised: '0 6px 16px rgba(0, 0, 0, 0.22)' },
    },
  },
};
