import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/src/providers/services.provider';
import type { Settings } from '@/src/types/settings.type';

export function useSettings(): Settings {
  const { events, settingsService } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      events.on('settingsChanged', listener);
      return () => events.off('settingsChanged', listener);
    },
    [events],
  );
  return useSyncExternalStore(subscribe, settingsService.getSettings);
}
