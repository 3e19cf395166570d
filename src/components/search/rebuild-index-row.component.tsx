import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar, SettingsRow } from '@/src/components/ui';
import { useServiceState } from '@/src/hooks/use-service-state';
import { useServices } from '@/src/providers/services.provider';

export function RebuildIndexRow(): ReactElement {
  const { t } = useTranslation();
  const { indexRebuildService } = useServices();
  const status = useServiceState('rebuildStatusChanged', indexRebuildService.getStatus);
  const title = t('search.rebuild.title');

  function getSubtitle(): string {
    switch (status.state) {
      case 'running':
        return t('search.rebuild.running', status);
      case 'failed':
        return t(`errors.${status.errorCode}`);
      default:
        return t(`search.rebuild.${status.state}`);
    }
  }

  return (
    <SettingsRow
      icon="database-refresh-outline"
      title={title}
      subtitle={getSubtitle()}
      hasError={status.state === 'failed'}
      hasChevron={false}
      isLoading={status.state === 'running'}
      onPress={() => void indexRebuildService.startRebuild()}
    >
      {status.state === 'running' && (
        <ProgressBar
          aria-label={title}
          fraction={status.doneCount / Math.max(1, status.totalCount)}
        />
      )}
    </SettingsRow>
  );
}
