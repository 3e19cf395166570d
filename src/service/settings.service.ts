import { DEFAULT_SETTINGS, settingsSchema } from '@/src/schema/settings.schema';
import type { Settings } from '@/src/types/settings.type';

import type { ServiceContext } from './service-context';
import { loadStoredValue } from './stored-value';

export interface SettingsService {
  getSettings(): Settings;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export async function createSettingsService({
  platform,
  events,
}: ServiceContext): Promise<SettingsService> {
  const storedSettings = await loadStoredValue(platform, {
    key: 'settings',
    schema: settingsSchema,
    defaultValue: DEFAULT_SETTINGS,
  });

  return {
    getSettings: storedSettings.getValue,
    async updateSettings(changes) {
      const settings = await storedSettings.updateValue(current => ({ ...current, ...changes }));
      events.emit('settingsChanged', settings);
    },
  };
}
