import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow, SettingsSection } from '@/src/components/ui';
import { useServices } from '@/src/providers/services.provider';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = useServices().platform.configuration;

  return (
    <SettingsSection title={t('settings.sections.about')}>
      <SettingsRow
        icon="information-outline"
        title={t('settings.about.title')}
        subtitle={t('settings.about.summary')}
        value={appVersion}
        onPress={() => navigation.navigate('About')}
      />
    </SettingsSection>
  );
}
