import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/src/components/ui';
import type { AlbumSetup } from '@/src/hooks/use-album-setup';
import { useToast } from '@/src/hooks/use-toast';
import { useServices } from '@/src/providers/services.provider';
import { ALBUM_TITLE } from '@/src/service/album/album-run';

export function AlbumDialogs({ setup }: { setup: AlbumSetup }): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices().platform;
  const { showErrorToast } = useToast();

  function openSettings(): void {
    setup.closeDialog();
    system.openSettings().catch(showErrorToast);
  }

  return (
    <>
      <Dialog
        isOpen={setup.dialog === 'confirmation'}
        icon="image-album"
        title={t('premium.album.enable.title')}
        message={t('premium.album.enable.message', { albumTitle: ALBUM_TITLE })}
        confirmLabel={t('premium.album.enable.confirm')}
        isLoading={setup.isEnabling}
        onConfirm={setup.confirmAlbum}
        onClose={setup.closeDialog}
      />
      <Dialog
        isOpen={setup.dialog === 'access'}
        icon="image-lock-outline"
        title={t('premium.album.access.title')}
        message={t('premium.album.access.message')}
        confirmLabel={t('premium.album.access.openSettings')}
        cancelLabel={t('premium.album.access.notNow')}
        onConfirm={openSettings}
        onClose={setup.closeDialog}
      />
    </>
  );
}
