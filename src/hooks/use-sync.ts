import { useServices } from '@/src/providers/services.provider';
import type { SyncStatus } from '@/src/types/sync.type';

import { useServiceState } from './use-service-state';
import { useToast } from './use-toast';

export function useSyncStatus(): SyncStatus {
  return useServiceState('syncStatusChanged', useServices().syncService.getStatus);
}

export function useSetSyncEnabled(): (syncEnabled: boolean) => void {
  const { settingsService } = useServices();
  const { showErrorToast } = useToast();

  return syncEnabled => {
    settingsService.updateSettings({ syncEnabled }).catch(showErrorToast);
  };
}
