import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '@/src/locales/format';

import { useLanguage } from './use-language';

export function useFormat(): Formatters {
  const { t } = useTranslation();
  const language = useLanguage();

  return useMemo(() => createFormatters(language, t), [language, t]);
}
