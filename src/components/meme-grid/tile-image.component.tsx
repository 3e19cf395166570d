import { useRecyclingState } from '@shopify/flash-list';
import { Image, type ImageLoadEventData } from 'expo-image';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/src/components/ui';
import type { ImageInfo } from '@/src/types/meme.type';

import { useShouldAnimate } from './visibility';

export interface TileImageProps {
  /** The item's id in its grid. */
  itemKey: string;
  uri: string;
  /** Given for a library file. Without it the image is remote: measured on load and disk-cached. */
  info?: ImageInfo;
}

/** Only an image between 3:4 and 4:3 is cropped, so that no caption is cut off. */
function getContentFit(size: { width: number; height: number } | undefined): 'cover' | 'contain' {
  const isNearlySquare =
    size && Math.max(size.width / size.height, size.height / size.width) <= 4 / 3;
  return isNearlySquare ? 'cover' : 'contain';
}

/** Covers exactly the image's area, so it shows only through transparent pixels. */
function Matte({ width, height }: ImageInfo): ReactElement {
  const tileSide =
    getContentFit({ width, height }) === 'cover'
      ? Math.min(width, height)
      : Math.max(width, height);
  const getPercentage = (length: number): `${number}%` => `${(100 * length) / tileSide}%`;

  return (
    <View className="absolute inset-0 items-center justify-center">
      <View
        className="bg-matte"
        style={{ width: getPercentage(width), height: getPercentage(height) }}
      />
    </View>
  );
}

export function TileImage({ itemKey, uri, info }: TileImageProps): ReactElement {
  const { t } = useTranslation();
  const imageRef = useRef<Image>(null);
  const [hasFailed, setHasFailed] = useRecyclingState(false, [uri]);
  const [loadedInfo, setLoadedInfo] = useRecyclingState<ImageLoadEventData['source'] | undefined>(
    undefined,
    [uri],
  );
  const knownInfo = info ?? loadedInfo;
  const isAnimated = knownInfo?.isAnimated ?? false;
  const shouldAnimate = useShouldAnimate(itemKey, isAnimated);

  // `autoplay` applies only when an image loads.
  useEffect(() => {
    if (isAnimated) {
      void (shouldAnimate ? imageRef.current?.startAnimating() : imageRef.current?.stopAnimating());
    }
  }, [isAnimated, shouldAnimate]);

  if (hasFailed) {
    return (
      <View className="flex-1 items-center justify-center gap-1 p-2">
        <Icon name="image-off-outline" size={28} color="muted" />
        <Text variant="small" color="muted" numberOfLines={2} className="text-center">
          {t('library.tile.unavailable')}
        </Text>
      </View>
    );
  }

  return (
    <>
      {info && info.mimeType !== 'image/jpeg' && <Matte {...info} />}
      <Image
        ref={imageRef}
        accessibilityLabel=""
        source={{ uri }}
        recyclingKey={itemKey}
        contentFit={getContentFit(knownInfo)}
        cachePolicy={info ? 'memory' : 'memory-disk'}
        enforceEarlyResizing={!isAnimated}
        useAppleWebpCodec={false}
        autoplay={shouldAnimate}
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
        onLoad={info ? undefined : event => setLoadedInfo(event.source, true)}
        onError={() => setHasFailed(true, true)}
      />
      {isAnimated && (
        <View className="absolute inset-y-0 left-1.5 justify-center">
          <View className="rounded-md bg-black/70 px-1.5 py-0.5">
            <Text variant="small" color="white" maxFontSizeMultiplier={1.2} className="font-bold">
              {t('library.tile.animated')}
            </Text>
          </View>
        </View>
      )}
    </>
  );
}
