import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsSection } from '@/src/components/ui';
import { useAlbumSetup } from '@/src/hooks/use-album-setup';

import { AlbumDialogs } from './album-dialogs.component';
import { AlbumRow } from './album-row.component';
import { FavoritesRow } from './favorites-row.component';
import { ManageSubscriptionRow } from './manage-subscription-row.component';
import { PremiumStatusRow } from './premium-status-row.component';

export function PremiumSection(): ReactElement {
  const { t } = useTranslation();
  const setup = useAlbumSetup();

  return (
    <>
      <SettingsSection title={t('premium.title')}>
        <PremiumStatusRow />
        <AlbumRow onTurnOn={() => setup.requestFeature('album')} />
        <FavoritesRow onTurnOn={() => setup.requestFeature('favorites')} />
        <ManageSubscriptionRow />
      </SettingsSection>
      <AlbumDialogs setup={setup} />
    </>
  );
}
