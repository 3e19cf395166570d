export const LANGUAGES = ['en', 'zh-Hant', 'ja'] as const;

export type Language = (typeof LANGUAGES)[number];

export type LanguagePreference = Language | 'system';
