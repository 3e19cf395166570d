import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Spinner, Text } from '@/src/components/ui';
import type { Meme } from '@/src/types/meme.type';

/** Explains why there is no text, or why the text shown may be out of date. */
export function TextStatus({ meme }: { meme: Meme }): ReactElement | null {
  const { t } = useTranslation();
  const { ocrStatus, ocrText } = meme;

  if (ocrStatus === 'done' && ocrText !== '') {
    return null;
  }

  return (
    <View role="status" className="flex-row items-center gap-2">
      {ocrStatus === 'pending' && <Spinner />}
      {ocrStatus === 'failed' && <Icon name="alert-circle-outline" size={18} color="danger" />}
      <Text
        variant="secondary"
        color={ocrStatus === 'failed' ? 'danger' : 'muted'}
        className="flex-1"
      >
        {t(`detail.text.status.${ocrStatus}`)}
      </Text>
    </View>
  );
}
