import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecentlyDeletedRow } from '@/src/components/recently-deleted/recently-deleted-row.component';
import { TagsRow } from '@/src/components/tags/tags-row.component';
import { SettingsSection } from '@/src/components/ui';

import { StorageRow } from './storage-row.component';

export function LibrarySection(): ReactElement {
  const { t } = useTranslation();

  return (
    <SettingsSection title={t('settings.sections.library')}>
      <TagsRow />
      <RecentlyDeletedRow />
      <StorageRow />
    </SettingsSection>
  );
}
