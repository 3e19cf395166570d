import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@/src/components/ui';
import { useLibraryTotals } from '@/src/hooks/use-memes';

/** Explains that results can be incomplete while recognition is running. */
export function RecognitionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const count = useLibraryTotals().data?.pendingOcrCount ?? 0;

  return count === 0 ? null : (
    <View className="mx-9 my-2 flex-row items-center justify-center gap-2 rounded-control bg-background px-4 py-2.5">
      <Icon name="progress-clock" size={18} color="muted" />
      <Text variant="chip" color="muted" className="shrink font-normal">
        {t('search.stillReading', { count })}
      </Text>
    </View>
  );
}
