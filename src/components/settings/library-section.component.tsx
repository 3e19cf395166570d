import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecentlyDeletedRow } from '@/src/components/recently-deleted/recently-deleted-row.component';
import { CloudSyncRow } from '@/src/components/sync/cloud-sync-row.component';
import { TagsRow } from '@/src/components/tags/tags-row.component';
import { SettingsSection } from '@/src/components/ui';

import { StorageRow } from './storage-row.component';

export function LibrarySection(): ReactElement {
  const { t } = useTranslation();

  return (
    <SettingsSection title={t('settings.sections.library')}>
      <CloudSyncRow />
      <TagsRow />
      <RecentlyDeletedRow />
      <StorageRow />
    </SettingsSection>
  );
}
