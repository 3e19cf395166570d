import { fileURLToPath } from 'node:url';

import { openSync, type Font } from 'fontkit';

import type { Language } from '../types';

export interface Typeface {
  font: Font;
  /** The distance between baselines, in em. */
  lineHeight: number;
  /** The height of a line's visual centre above its baseline, in em. */
  centerHeight: number;
}

const CJK_METRICS = { lineHeight: 1.24, centerHeight: 0.38 };

function openFont(fontPath: string): Font {
  return openSync(fileURLToPath(import.meta.resolve(`@expo-google-fonts/${fontPath}`))) as Font;
}

export const DISPLAY_TYPEFACES: Record<Language, Typeface> = {
  en: {
    font: openFont('anton/400Regular/Anton_400Regular.ttf'),
    lineHeight: 1.1,
    centerHeight: 0.43,
  },
  zhHant: { font: openFont('noto-sans-tc/900Black/NotoSansTC_900Black.ttf'), ...CJK_METRICS },
  ja: { font: openFont('noto-sans-jp/900Black/NotoSansJP_900Black.ttf'), ...CJK_METRICS },
};

export const BODY_TYPEFACES: Record<Language, Typeface> = {
  en: {
    font: openFont('figtree/700Bold/Figtree_700Bold.ttf'),
    lineHeight: 1.16,
    centerHeight: 0.32,
  },
  zhHant: { font: openFont('noto-sans-tc/700Bold/NotoSansTC_700Bold.ttf'), ...CJK_METRICS },
  ja: { font: openFont('noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf'), ...CJK_METRICS },
};
