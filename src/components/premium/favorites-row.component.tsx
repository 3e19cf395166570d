import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/src/components/ui';
import { useAlbum } from '@/src/hooks/use-album';
import { useSettings } from '@/src/hooks/use-settings';
import { useToast } from '@/src/hooks/use-toast';
import { useServices } from '@/src/providers/services.provider';

export function FavoritesRow({ onTurnOn }: { onTurnOn: () => void }): ReactElement {
  const { t } = useTranslation();
  const { settingsService } = useServices();
  const { showErrorToast } = useToast();
  const { favoritesEnabled } = useSettings();
  const isOn = useAlbum().mode === 'on' && favoritesEnabled;

  function turnOff(): void {
    settingsService.updateSettings({ favoritesEnabled: false }).catch(showErrorToast);
  }

  return (
    <SettingsRow
      icon="star-outline"
      title={t('premium.album.favorites')}
      toggle={{ isOn, onChange: isOn ? turnOff : onTurnOn }}
    />
  );
}
