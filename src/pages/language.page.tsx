import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SettingsScreen } from '@/src/components/settings/settings-screen.component';
import { SettingsRow, SettingsSection } from '@/src/components/ui';
import { useSettings } from '@/src/hooks/use-settings';
import { useToast } from '@/src/hooks/use-toast';
import { LANGUAGE_NAMES } from '@/src/locales/language-names';
import { resolveLanguage } from '@/src/locales/resolve-language';
import { useServices } from '@/src/providers/services.provider';
import { LANGUAGES, type LanguagePreference } from '@/src/types/language.type';

export function LanguagePage(): ReactElement {
  const { t } = useTranslation();
  const { platform, settingsService } = useServices();
  const { uiLanguage } = useSettings();
  const { showErrorToast } = useToast();
  const systemLanguage = resolveLanguage('system', platform.system.getLanguageTags());

  function selectLanguage(preference: LanguagePreference): void {
    settingsService.updateSettings({ uiLanguage: preference }).catch(showErrorToast);
  }

  return (
    <SettingsScreen title={t('settings.language.title')}>
      <View role="radiogroup" aria-label={t('settings.language.title')}>
        <SettingsSection footnote={t('settings.language.footnote')}>
          <SettingsRow
            title={t('settings.language.system')}
            subtitle={LANGUAGE_NAMES[systemLanguage]}
            isChecked={uiLanguage === 'system'}
            onPress={() => selectLanguage('system')}
          />
          {LANGUAGES.map(language => (
            <SettingsRow
              key={language}
              title={LANGUAGE_NAMES[language]}
              isChecked={uiLanguage === language}
              onPress={() => selectLanguage(language)}
            />
          ))}
        </SettingsSection>
      </View>
    </SettingsScreen>
  );
}
