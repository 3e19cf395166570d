import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow, SettingsSection } from '@/src/components/ui';

const STATEMENTS = [
  { topic: 'tracking', icon: 'eye-off-outline' },
  { topic: 'storage', icon: 'lock-outline' },
  { topic: 'network', icon: 'web' },
] as const;

export function PrivacySection(): ReactElement {
  const { t } = useTranslation();

  return (
    <SettingsSection title={t('settings.about.privacyTitle')}>
      {STATEMENTS.map(({ topic, icon }) => (
        <SettingsRow
          key={topic}
          icon={icon}
          title={t(`settings.about.privacy.${topic}Title`)}
          subtitle={t(`settings.about.privacy.${topic}Message`)}
        />
      ))}
    </SettingsSection>
  );
}
