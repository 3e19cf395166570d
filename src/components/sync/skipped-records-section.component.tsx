import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow, SettingsSection } from '@/src/components/ui';
import { useFormat } from '@/src/hooks/use-format';
import type { SyncStatus } from '@/src/types/sync.type';

const REASONS = [
  { reason: 'newerFormat', icon: 'update' },
  { reason: 'invalid', icon: 'file-alert-outline' },
  { reason: 'fileUnavailable', icon: 'image-off-outline' },
  { reason: 'localFileUnavailable', icon: 'image-broken-variant' },
] as const;

export function SkippedRecordsSection({
  skippedCounts,
}: Pick<SyncStatus, 'skippedCounts'>): ReactElement | null {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const rows = REASONS.filter(({ reason }) => skippedCounts[reason] > 0);

  if (rows.length === 0) {
    return null;
  }

  return (
    <SettingsSection title={t('sync.skipped.title')} footnote={t('sync.skipped.footnote')}>
      {rows.map(({ reason, icon }) => (
        <SettingsRow
          key={reason}
          icon={icon}
          title={t(`sync.skipped.${reason}.title`)}
          subtitle={t(`sync.skipped.${reason}.hint`)}
          value={formatCount(skippedCounts[reason])}
        />
      ))}
    </SettingsSection>
  );
}
