import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { Icon, Text, WholeImage } from '@/src/components/ui';
import { useMeme } from '@/src/hooks/use-memes';
import { useServices } from '@/src/providers/services.provider';

interface MemeImageProps {
  memeId: string;
  container: LayoutRectangle;
}

export function MemeImage({ memeId, container }: MemeImageProps): ReactElement {
  const { t } = useTranslation();
  const { memeService } = useServices();
  const { data: meme } = useMeme(memeId);
  const [hasFailed, setHasFailed] = useState(false);

  if (meme === null || hasFailed) {
    return (
      <View className="items-center gap-2 px-10">
        <Icon name="image-off-outline" size={44} color="white" />
        <Text variant="headline" color="white" maxFontSizeMultiplier={1.5} className="text-center">
          {t('detail.missingTitle')}
        </Text>
        <Text variant="secondary" color="white" maxFontSizeMultiplier={1.5} className="text-center">
          {meme ? t('detail.missingMessage') : t('detail.erasedMessage')}
        </Text>
      </View>
    );
  }
  if (!meme) {
    return <View />;
  }

  return (
    <View className="bg-matte" style={fitContainer(meme.width / meme.height, container)}>
      <WholeImage
        uri={memeService.getImageUri(meme)}
        enforceEarlyResizing={!meme.isAnimated}
        onError={() => setHasFailed(true)}
      />
    </View>
  );
}
