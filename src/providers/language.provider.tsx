import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/src/hooks/use-settings';
import { resolveLanguage } from '@/src/locales/resolve-language';

import { useServices } from './services.provider';

/** Keeps the interface language equal to the setting. */
export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const { i18n } = useTranslation();
  const { system } = useServices().platform;
  const language = resolveLanguage(useSettings().uiLanguage, system.getLanguageTags());

  useLayoutEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language).catch(system.logError);
    }
  }, [i18n, language, system]);

  return children;
}
