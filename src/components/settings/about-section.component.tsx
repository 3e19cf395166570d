import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow, SettingsSection } from '@/src/components/ui';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <SettingsSection title={t('settings.sections.about')}>
      <SettingsRow
        icon="information-outline"
        title={t('settings.about.title')}
        subtitle={t('settings.about.summary')}
        onPress={() => navigation.navigate('About')}
      />
    </SettingsSection>
  );
}
