import type { Language } from '../types/language.type';

/** Each name is in its own language, so that it is readable from any interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  'zh-Hant': '繁體中文',
  ja: '日本語',
};
