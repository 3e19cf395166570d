import { useServices } from '@/src/providers/services.provider';
import type { Settings } from '@/src/types/settings.type';

import { useServiceState } from './use-service-state';

export function useSettings(): Settings {
  return useServiceState('settingsChanged', useServices().settingsService.getSettings);
}
