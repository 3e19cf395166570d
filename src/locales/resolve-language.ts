import type { Language, LanguagePreference } from '../types/language.type';

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

function matchLanguage(languageTag: string): Language | undefined {
  const [primarySubtag, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (primarySubtag === 'en' || primarySubtag === 'ja') {
    return primarySubtag;
  }
  const isChinese = primarySubtag === 'zh' || primarySubtag === 'yue';
  if (isChinese && subtags.some(subtag => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag))) {
    return 'zh-Hant';
  }
  return undefined;
}

/** For `system`, returns the first supported language of `languageTags`, or English. */
export function resolveLanguage(preference: LanguagePreference, languageTags: string[]): Language {
  if (preference !== 'system') {
    return preference;
  }
  return languageTags.map(matchLanguage).find(Boolean) ?? 'en';
}
