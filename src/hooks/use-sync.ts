import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/src/providers/services.provider';
import type { SyncStatus } from '@/src/types/sync.type';

import { useToast } from './use-toast';

export function useSyncStatus(): SyncStatus {
  const { events, syncService } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      events.on('syncStatusChanged', listener);
      return () => events.off('syncStatusChanged', listener);
    },
    [events],
  );
  return useSyncExternalStore(subscribe, syncService.getStatus);
}

export function useSetSyncEnabled(): (syncEnabled: boolean) => void {
  const { settingsService } = useServices();
  const { showErrorToast } = useToast();

  return syncEnabled => {
    settingsService.updateSettings({ syncEnabled }).catch(showErrorToast);
  };
}
