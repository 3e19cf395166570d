import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon, Pressable, Text, WholeImage, ZoomViewer } from '@/src/components/ui';

/** Leaves room for the tags on a short screen. */
const MAX_HEIGHT_FRACTION = 0.5;

interface CuratedImageProps {
  uri: string;
  'aria-label': string;
}

/** A press opens the zoom viewer, or loads a failed image again. */
export function CuratedImage({ uri, 'aria-label': ariaLabel }: CuratedImageProps): ReactElement {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const [isZoomed, setIsZoomed] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const height = Math.min(window.width, window.height * MAX_HEIGHT_FRACTION);

  return (
    <View className="bg-black" style={{ height }}>
      {hasFailed ? (
        <Pressable
          aria-label={t('browse.imageFailed')}
          onPress={() => setHasFailed(false)}
          className="flex-1 items-center justify-center gap-2 px-10"
        >
          <Icon name="image-off-outline" size={44} color="white" />
          <Text variant="secondary" color="white" className="text-center">
            {t('browse.imageFailed')}
          </Text>
        </Pressable>
      ) : (
        <Pressable aria-label={ariaLabel} onPress={() => setIsZoomed(true)} className="flex-1">
          <WholeImage uri={uri} cachePolicy="memory-disk" onError={() => setHasFailed(true)} />
        </Pressable>
      )}
      <ZoomViewer
        isOpen={isZoomed}
        uri={uri}
        aria-label={ariaLabel}
        onClose={() => setIsZoomed(false)}
      />
    </View>
  );
}
