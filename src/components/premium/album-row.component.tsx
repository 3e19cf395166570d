import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ProgressBar, SettingsRow } from '@/src/components/ui';
import { useAlbum } from '@/src/hooks/use-album';
import { useToast } from '@/src/hooks/use-toast';
import { useServices } from '@/src/providers/services.provider';

export function AlbumRow({ onTurnOn }: { onTurnOn: () => void }): ReactElement {
  const { t } = useTranslation();
  const { albumService } = useServices();
  const { showErrorToast } = useToast();
  const { mode, progress, errorCode, addedCount, failedCount } = useAlbum();
  const isOn = mode === 'on';
  const hasFailed = isOn && !progress && (errorCode !== null || failedCount > 0);

  function getSubtitle(): string {
    if (!isOn) {
      return t(`premium.album.${mode}`);
    }
    if (progress) {
      const { phase, completedCount, totalCount } = progress;
      return t(`premium.album.progress.${phase}`, {
        position: completedCount + 1,
        total: totalCount,
      });
    }
    if (errorCode) {
      return t(`errors.${errorCode}`);
    }
    return failedCount > 0
      ? t('premium.album.failed', { count: failedCount })
      : t('premium.album.count', { count: addedCount });
  }

  function renderDetail(): ReactElement | null {
    // A single new meme takes a moment, and a bar for it would only make the page jump.
    if (isOn && progress && progress.totalCount > 1) {
      const fraction = progress.completedCount / progress.totalCount;
      return <ProgressBar aria-label={t('premium.album.title')} fraction={fraction} />;
    }
    return hasFailed ? (
      <Button
        label={t('common.retry')}
        icon="refresh"
        variant="tinted"
        onPress={() => albumService.retryAlbum().catch(showErrorToast)}
      />
    ) : null;
  }

  return (
    <SettingsRow
      icon="image-album"
      title={t('premium.album.title')}
      subtitle={getSubtitle()}
      hasError={hasFailed || mode === 'noAccess'}
      toggle={{
        isOn,
        onChange: isOn ? () => albumService.disableAlbum().catch(showErrorToast) : onTurnOn,
      }}
    >
      {renderDetail()}
    </SettingsRow>
  );
}
