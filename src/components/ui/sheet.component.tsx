import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS } from '@/src/theme';

import { ModalLayer } from './modal-layer.component';
import { TitleBar } from './title-bar.component';
import { usePresence } from './use-presence';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

interface SheetProps {
  isOpen: boolean;
  /** Also the sheet's accessibility label. */
  title: string;
  /** Called for a drag, a press on the backdrop and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Called after the exit animation. Open a share sheet, picker or another sheet from here. */
  onClosed?: () => void;
  isTitleHidden?: boolean;
  /** Usually a plain `Button`. */
  left?: ReactNode;
  right?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Pass false when the content has its own list. */
  isScrollable?: boolean;
}

/**
 * A bottom sheet. Its children mount on open and receive new props one render late, so a field's
 * draft text must be state of a component inside the sheet.
 */
export function Sheet({
  isOpen,
  title,
  onClose,
  onClosed,
  isTitleHidden = false,
  left,
  right,
  footer,
  isScrollable = true,
  children,
}: PropsWithChildren<SheetProps>): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isMounted, progress } = usePresence(isOpen, onClosed);
  const height = useSharedValue(useWindowDimensions().height);
  const dragDistance = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height.get() + dragDistance.get() }],
  }));

  if (!isMounted) {
    return null;
  }

  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(event => dragDistance.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
      dragDistance.set(withTiming(0, { duration: DURATIONS.slide * 2 }));
    });

  return (
    <ModalLayer role="dialog" aria-label={title} {...{ isOpen, progress, onClose }}>
      <Animated.View
        style={[{ marginTop: 'auto', flexShrink: 1 }, slideStyle]}
        onLayout={event => height.set(event.nativeEvent.layout.height)}
      >
        <View
          className="shrink overflow-hidden rounded-t-sheet bg-surface"
          style={{ paddingBottom: insets.bottom + 8 }}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false}>
              <View
                accessible
                role="button"
                aria-label={t('common.dismiss')}
                onAccessibilityTap={onClose}
                className={`items-center pt-2 ${isTitleHidden ? 'pb-3' : ''}`}
              >
                <View className="h-[5px] w-10 rounded-full bg-track" />
              </View>
              {!isTitleHidden && (
                <View className="px-4">
                  <TitleBar title={title} variant="headline" left={left} right={right} />
                </View>
              )}
            </View>
          </GestureDetector>
          {isScrollable ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="always"
              className="grow-0"
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer}
        </View>
      </Animated.View>
    </ModalLayer>
  );
}
