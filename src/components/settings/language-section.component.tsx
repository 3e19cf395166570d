import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RebuildIndexRow } from '@/src/components/search/rebuild-index-row.component';
import { SettingsRow, SettingsSection } from '@/src/components/ui';
import { useSettings } from '@/src/hooks/use-settings';
import { LANGUAGE_NAMES } from '@/src/locales/language-names';

export function LanguageSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { uiLanguage } = useSettings();

  return (
    <SettingsSection title={t('settings.sections.languageAndText')}>
      <SettingsRow
        icon="translate"
        title={t('settings.language.title')}
        value={uiLanguage === 'system' ? t('settings.language.system') : LANGUAGE_NAMES[uiLanguage]}
        onPress={() => navigation.navigate('Language')}
      />
      <SettingsRow
        icon="text-recognition"
        title={t('settings.recognitionLanguages.title')}
        subtitle={t('settings.recognitionLanguages.value')}
      />
      <RebuildIndexRow />
    </SettingsSection>
  );
}
