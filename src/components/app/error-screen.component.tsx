import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '@/src/components/headers/header.component';
import { ListState } from '@/src/components/ui';
import { getErrorCode } from '@/src/libs/app-error';

interface ErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Replaces the whole app after a failed launch or a rendering error. */
export function ErrorScreen({ error, onRetry }: ErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const isUnexpected = getErrorCode(error) === 'unexpected';

  return (
    <View className="flex-1 bg-surface">
      <Header title={t('common.appName')} />
      <ListState
        status="error"
        error={error}
        icon={isUnexpected ? 'alert-circle-outline' : 'database-alert-outline'}
        title={isUnexpected ? t('common.app.crashed') : t('common.app.openFailed')}
        message={isUnexpected ? t('common.app.crashedMessage') : undefined}
        onRetry={onRetry}
      />
    </View>
  );
}
