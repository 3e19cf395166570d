import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow, SettingsSection } from '@/src/components/ui';
import { CREDITS, FLUENT_EMOJI_NOTICE } from '@/src/libs/credits';

export function CreditsSection(): ReactElement {
  const { t } = useTranslation();

  return (
    <SettingsSection title={t('settings.about.creditsTitle')} footnote={FLUENT_EMOJI_NOTICE}>
      {CREDITS.map(({ name, use, author, license }) => (
        <SettingsRow
          key={name}
          title={name}
          subtitle={`${t(`settings.about.creditUses.${use}`)}\n${author} · ${license}`}
        />
      ))}
    </SettingsSection>
  );
}
