import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui';
import { useSetSyncEnabled } from '@/src/hooks/use-sync';
import { useServices } from '@/src/providers/services.provider';
import type { SyncActivity } from '@/src/types/sync.type';

export function SyncActions({ phase }: Pick<SyncActivity, 'phase'>): ReactElement {
  const { t } = useTranslation();
  const { syncService } = useServices();
  const setSyncEnabled = useSetSyncEnabled();
  const syncNow = useMutation({ mutationFn: syncService.syncNow });
  const confirmUpload = useMutation({ mutationFn: syncService.confirmUpload });

  if (phase === 'off') {
    return <Button label={t('sync.off.turnOn')} onPress={() => setSyncEnabled(true)} />;
  }

  if (phase === 'paused') {
    return (
      <>
        <Button
          label={t('sync.paused.confirm')}
          icon="cloud-upload-outline"
          isLoading={confirmUpload.isPending}
          onPress={() => confirmUpload.mutate()}
        />
        <Button
          label={t('sync.paused.decline')}
          variant="tinted"
          onPress={() => setSyncEnabled(false)}
        />
      </>
    );
  }

  return (
    <Button
      label={t('sync.syncNow')}
      icon="sync"
      isLoading={phase === 'syncing' || syncNow.isPending}
      onPress={() => syncNow.mutate()}
    />
  );
}
