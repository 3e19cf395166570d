import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { IconButton } from './icon-button.component';
import { ModalLayer } from './modal-layer.component';
import { usePresence } from './use-presence';
import { WholeImage } from './whole-image.component';

/** Large enough to read a screenshot that is many screens tall. */
const MAX_SCALE = 12;

interface ZoomViewerProps {
  isOpen: boolean;
  uri: string;
  'aria-label': string;
  onClose: () => void;
}

function ZoomableImage({
  uri,
  'aria-label': ariaLabel,
  onClose,
}: Omit<ZoomViewerProps, 'isOpen'>): ReactElement {
  const [container, setContainer] = useState<LayoutRectangle | null>(null);
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);

  return (
    <View className="flex-1" onLayout={event => setContainer(event.nativeEvent.layout)}>
      {container && (
        <ResumableZoom
          extendGestures
          maxScale={MAX_SCALE}
          onSwipe={direction => (direction === 'up' || direction === 'down') && onClose()}
        >
          <View
            accessible
            role="img"
            aria-label={ariaLabel}
            className={aspectRatio ? 'bg-matte' : ''}
            style={fitContainer(aspectRatio ?? 1, container)}
          >
            <WholeImage
              uri={uri}
              allowDownscaling={false}
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            />
          </View>
        </ResumableZoom>
      )}
    </View>
  );
}

/** A black full-screen viewer: pinch or double-tap to zoom, and swipe down to close. */
export function ZoomViewer({ isOpen, ...imageProps }: ZoomViewerProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isMounted, progress } = usePresence(isOpen);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const { 'aria-label': ariaLabel, onClose } = imageProps;

  if (!isMounted) {
    return null;
  }

  return (
    <ModalLayer role="dialog" aria-label={ariaLabel} {...{ isOpen, progress, onClose }}>
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <View className="flex-1 overflow-hidden bg-black">
          <ZoomableImage {...imageProps} />
          <View className="absolute left-3" style={{ top: insets.top + 6 }}>
            <IconButton
              icon="close"
              color="white"
              aria-label={t('common.close')}
              onPress={onClose}
              className="rounded-full bg-toast/80"
            />
          </View>
        </View>
      </Animated.View>
    </ModalLayer>
  );
}
