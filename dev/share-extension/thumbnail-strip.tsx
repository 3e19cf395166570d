import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { getFileUri } from '@/dev/browser/device';

import type { SharedImage } from './inbox-writer';
import type { GetText } from './strings';

interface ThumbnailStripProps {
  images: SharedImage[];
  getText: GetText;
}

export function ThumbnailStrip({ images, getText }: ThumbnailStripProps): ReactElement {
  const isSingle = images.length === 1;
  const thumbnails = images.map(({ path }, index) => (
    <img
      key={path}
      src={`${getFileUri(path)}&format=png`}
      alt={getText('image', index + 1)}
      className={
        isSingle
          ? 'max-h-full rounded-card'
          : 'h-[104px] w-[104px] rounded-tile bg-background object-contain'
      }
    />
  ));

  return isSingle ? (
    <View className="h-[200px] items-center justify-center px-4">{thumbnails}</View>
  ) : (
    <ScrollView horizontal contentContainerClassName="gap-2 px-4">
      {thumbnails}
    </ScrollView>
  );
}
