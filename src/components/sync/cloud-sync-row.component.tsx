import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/src/components/ui';
import { useRelativeTime } from '@/src/hooks/use-relative-time';
import { useSetSyncEnabled, useSyncStatus } from '@/src/hooks/use-sync';

import { describeSyncStatus } from './describe-sync-status';

/** The Settings row: it shows the status, holds the switch and opens the Cloud sync page. */
export function CloudSyncRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSyncStatus();
  const setSyncEnabled = useSetSyncEnabled();
  const lastSyncedText = useRelativeTime(status.lastSyncedAt);
  const { icon, message, summary, hasError } = describeSyncStatus(t, status, lastSyncedText);
  const { phase } = status.activity;

  return (
    <SettingsRow
      icon={icon}
      title={t('sync.title')}
      subtitle={summary ?? message}
      hasError={hasError || phase === 'paused'}
      toggle={{ isOn: phase !== 'off', onChange: setSyncEnabled }}
      onPress={() => navigation.navigate('CloudSync')}
    />
  );
}
