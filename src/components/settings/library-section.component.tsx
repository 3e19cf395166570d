import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsSection } from '@/src/components/ui';

import { StorageRow } from './storage-row.component';

export function LibrarySection(): ReactElement {
  const { t } = useTranslation();

  return (
    <SettingsSection title={t('settings.sections.library')}>
      <StorageRow />
    </SettingsSection>
  );
}
