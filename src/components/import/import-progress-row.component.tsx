import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ProgressBar, Text } from '@/src/components/ui';
import { useImportStore } from '@/src/store/import.store';

export function ImportProgressRow(): ReactElement | null {
  const { t } = useTranslation();
  const { progress, abortController } = useImportStore();

  if (!progress) {
    return null;
  }

  const { position, totalCount } = progress;
  const label =
    position === 0 ? t('import.preparing') : t('import.progress', { position, totalCount });
  return (
    <View className="px-4 pb-1">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="secondary" className="shrink font-semibold">
          {label}
        </Text>
        <Button label={t('common.stop')} variant="plain" onPress={() => abortController?.abort()} />
      </View>
      <ProgressBar aria-label={label} fraction={position / totalCount} />
    </View>
  );
}
