import { useServices } from '@/src/providers/services.provider';
import type { AlbumStatus } from '@/src/types/album.type';

import { useEntitlement } from './use-entitlement';
import { useServiceState } from './use-service-state';
import { useSettings } from './use-settings';

/** `expired` and `noAccess` are an enabled album that resumes once the cause is gone. */
type AlbumMode = 'off' | 'expired' | 'noAccess' | 'on';

export function useAlbum(): AlbumStatus & { mode: AlbumMode } {
  const status = useServiceState('albumChanged', useServices().albumService.getStatus);
  const { albumEnabled } = useSettings();
  const { premiumActive } = useEntitlement();

  function getMode(): AlbumMode {
    if (!albumEnabled) {
      return 'off';
    }
    if (!premiumActive) {
      return 'expired';
    }
    return status.access === null || status.access === 'full' ? 'on' : 'noAccess';
  }

  return { ...status, mode: getMode() };
}
