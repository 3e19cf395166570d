import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTextExcerpt } from '@/src/components/meme-grid/get-meme-label';
import { Button, Text, WholeImage } from '@/src/components/ui';
import { useMeme } from '@/src/hooks/use-memes';
import { useServices } from '@/src/providers/services.provider';

interface NextMemeBarProps {
  memeId: string;
  hasNext: boolean;
  onNext: () => void;
}

/** Shows which meme is being tagged, because the sheet and the keyboard cover it. */
export function NextMemeBar({ memeId, hasNext, onNext }: NextMemeBarProps): ReactElement {
  const { t } = useTranslation();
  const { memeService } = useServices();
  const { data: meme } = useMeme(memeId);

  return (
    <View className="flex-row items-center gap-3 px-4 pb-2">
      <View className="h-16 w-16 overflow-hidden rounded-tile bg-background">
        {meme && (
          <WholeImage uri={memeService.getImageUri(meme)} enforceEarlyResizing={!meme.isAnimated} />
        )}
      </View>
      <Text variant="secondary" color="muted" numberOfLines={2} className="min-w-0 flex-1">
        {meme ? getTextExcerpt(meme) : ''}
      </Text>
      <Button
        variant="tinted"
        icon="arrow-right"
        label={t('tags.editor.next')}
        isDisabled={!hasNext}
        onPress={onNext}
      />
    </View>
  );
}
