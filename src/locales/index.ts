import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '../types/language.type';
import * as en from './en';
import * as ja from './ja';
import type { Translations } from './translation.type';
import * as zhHant from './zh-hant';

/** To add a namespace, write its file in each language and export it from that language's index. */
export const RESOURCES: Record<Language, { translation: Translations }> = {
  en: { translation: { ...en } },
  'zh-Hant': { translation: { ...zhHant } },
  ja: { translation: { ...ja } },
};

/** Returns an initialised instance. This module also loads in plain Node. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
