import { useTranslation } from 'react-i18next';

import type { Language } from '@/src/types/language.type';

/** Returns the interface language, with the `system` preference resolved. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
