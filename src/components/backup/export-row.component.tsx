import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar, SettingsRow } from '@/src/components/ui';
import { useLibraryTotals } from '@/src/hooks/use-memes';
import { useToast } from '@/src/hooks/use-toast';
import { useServices } from '@/src/providers/services.provider';
import type { ExportResult } from '@/src/service/backup/export.service';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const { exportService } = useServices();
  const { showToast, showErrorToast } = useToast();
  const liveCount = useLibraryTotals().data?.liveCount ?? 0;
  const [percent, setPercent] = useState(0);

  function showResult({ outcome, exportedCount, missingCount }: ExportResult): void {
    if (outcome === 'cancelled') {
      return;
    }
    showToast(
      missingCount > 0
        ? { kind: 'error', message: t('backup.exportIncomplete', { count: missingCount }) }
        : { message: t('backup.exported', { count: exportedCount }) },
    );
  }

  const { mutate: exportLibrary, isPending } = useMutation({
    mutationFn: () =>
      exportService.exportLibrary(fraction => setPercent(Math.floor(fraction * 100))),
    onSuccess: showResult,
    onError: showErrorToast,
    onSettled: () => setPercent(0),
  });
  const progressLabel = t('backup.exportProgress', { percent });

  return (
    <SettingsRow
      icon="archive-arrow-up-outline"
      title={t('backup.export')}
      subtitle={isPending ? progressLabel : t('backup.exportHint')}
      isLoading={isPending}
      isDisabled={liveCount === 0}
      onPress={exportLibrary}
    >
      {isPending && <ProgressBar aria-label={progressLabel} fraction={percent / 100} />}
    </SettingsRow>
  );
}
