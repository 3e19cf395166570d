import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsScreen } from '@/src/components/settings/settings-screen.component';
import { describeSyncStatus } from '@/src/components/sync/describe-sync-status';
import { SkippedRecordsSection } from '@/src/components/sync/skipped-records-section.component';
import { SyncActions } from '@/src/components/sync/sync-actions.component';
import { SyncStatusCard } from '@/src/components/sync/sync-status-card.component';
import { SettingsRow, SettingsSection } from '@/src/components/ui';
import { useRelativeTime } from '@/src/hooks/use-relative-time';
import { useSetSyncEnabled, useSyncStatus } from '@/src/hooks/use-sync';

export function CloudSyncPage(): ReactElement {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const setSyncEnabled = useSetSyncEnabled();
  const lastSyncedText = useRelativeTime(status.lastSyncedAt);
  const { activity, skippedCounts } = status;

  return (
    <SettingsScreen title={t('sync.title')}>
      <SyncStatusCard
        description={describeSyncStatus(t, status, lastSyncedText)}
        progress={activity.phase === 'syncing' ? activity.progress : null}
      >
        <SyncActions phase={activity.phase} />
      </SyncStatusCard>
      <SkippedRecordsSection skippedCounts={skippedCounts} />
      <SettingsSection footnote={t('sync.footnote')}>
        <SettingsRow
          icon="cloud-outline"
          title={t('sync.title')}
          toggle={{ isOn: activity.phase !== 'off', onChange: setSyncEnabled }}
        />
        <SettingsRow
          icon="clock-outline"
          title={t('sync.lastSynced')}
          value={lastSyncedText ?? t('sync.never')}
        />
      </SettingsSection>
    </SettingsScreen>
  );
}
