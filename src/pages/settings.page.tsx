import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupSection } from '@/src/components/backup/backup-section.component';
import { PremiumSection } from '@/src/components/premium/premium-section.component';
import { AboutSection } from '@/src/components/settings/about-section.component';
import { LanguageSection } from '@/src/components/settings/language-section.component';
import { LibrarySection } from '@/src/components/settings/library-section.component';
import { SettingsScreen } from '@/src/components/settings/settings-screen.component';

export function SettingsPage(): ReactElement {
  const { t } = useTranslation();

  return (
    <SettingsScreen title={t('common.tabs.settings')} isTab>
      <PremiumSection />
      <LibrarySection />
      <LanguageSection />
      <BackupSection />
      <AboutSection />
    </SettingsScreen>
  );
}
