import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/src/components/ui';
import { useFormat } from '@/src/hooks/use-format';
import { useLibraryTotals } from '@/src/hooks/use-memes';

export function StorageRow(): ReactElement {
  const { t } = useTranslation();
  const { formatByteCount } = useFormat();
  const { data: totals, isPending, isError } = useLibraryTotals();

  return (
    <SettingsRow
      icon="harddisk"
      title={t('settings.storageUsed')}
      value={totals && formatByteCount(totals.byteCount)}
      subtitle={isError ? t('common.loadFailed') : undefined}
      hasError={isError}
      isLoading={isPending}
    />
  );
}
