import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/src/components/ui';
import { useFormat } from '@/src/hooks/use-format';
import { IMAGE_FORMATS } from '@/src/libs/image-format';
import type { Meme } from '@/src/types/meme.type';

export function MemeFacts({ meme }: { meme: Meme }): ReactElement {
  const { t } = useTranslation();
  const { formatByteCount, formatDate } = useFormat();
  const facts = [
    t(`detail.source.${meme.source}`),
    formatDate(meme.createdAt),
    `${IMAGE_FORMATS[meme.mimeType].label}, ${formatByteCount(meme.byteCount)}`,
  ];

  return (
    <Text variant="caption" color="muted" className="px-4 py-3">
      {facts.join(' · ')}
    </Text>
  );
}
