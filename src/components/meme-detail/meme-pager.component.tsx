import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { MemeImage } from './meme-image.component';

interface MemePagerProps {
  memeIds: string[];
  index: number;
  'aria-label': string;
  onIndexChange: (index: number) => void;
  onPress: () => void;
}

/** Swipes between memes and zooms in place. VoiceOver gets the same moves as custom actions. */
export function MemePager({
  memeIds,
  index,
  'aria-label': ariaLabel,
  onIndexChange,
  onPress,
}: MemePagerProps): ReactElement {
  const { t } = useTranslation();
  const galleryRef = useRef<GalleryRefType>(null);
  const galleryIndex = useRef(index);
  const [container, setContainer] = useState<LayoutRectangle | null>(null);

  useEffect(() => {
    if (galleryIndex.current !== index) {
      galleryRef.current?.setIndex(index);
    }
  }, [index]);

  function handleSwipe(newIndex: number): void {
    galleryIndex.current = newIndex;
    onIndexChange(newIndex);
  }

  function handleAccessibilityAction(actionName: string): void {
    const newIndex = index + (actionName === 'next' ? 1 : -1);
    if (newIndex >= 0 && newIndex < memeIds.length) {
      onIndexChange(newIndex);
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={ariaLabel}
      accessibilityActions={[
        { name: 'next', label: t('detail.nextMeme') },
        { name: 'previous', label: t('detail.previousMeme') },
      ]}
      onAccessibilityAction={event => handleAccessibilityAction(event.nativeEvent.actionName)}
      onAccessibilityTap={onPress}
      onLayout={event => setContainer(event.nativeEvent.layout)}
      className="h-[43%] overflow-hidden bg-black"
    >
      {container && (
        <Gallery
          ref={galleryRef}
          data={memeIds}
          initialIndex={index}
          windowSize={3}
          gap={12}
          tapOnEdgeToItem={false}
          keyExtractor={memeId => memeId}
          renderItem={memeId => <MemeImage memeId={memeId} container={container} />}
          onIndexChange={handleSwipe}
          onTap={onPress}
        />
      )}
      {/* Leaves the screen's edge to the back swipe. */}
      <View collapsable={false} className="absolute inset-y-0 left-0 w-5" />
    </View>
  );
}
