import { createContext } from 'react';

const MAX_FONT_SCALE = 2;
/** Bars keep a bounded height at large text sizes, as the system's own bars do. */
export const BAR_MAX_FONT_SCALE = 1.3;

/** The default `maxFontSizeMultiplier` of every `Text` below it. */
export const FontScaleLimit = createContext(MAX_FONT_SCALE);
