import { OverlayContainer } from '@gluestack-ui/core/overlay/aria';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from './use-announcement';
import { useIsTopLayer } from './use-is-top-layer';

interface ModalLayerProps {
  role: 'dialog' | 'alertdialog';
  'aria-label': string;
  isOpen: boolean;
  progress: SharedValue<number>;
  onClose: () => void;
}

/** What sheets and dialogs share: the portal, backdrop, keyboard avoidance and modality. */
export function ModalLayer({
  role,
  'aria-label': ariaLabel,
  isOpen,
  progress,
  onClose,
  children,
}: PropsWithChildren<ModalLayerProps>): ReactElement {
  const insets = useSafeAreaInsets();
  // Two modal siblings, such as a dialog over a sheet, would hide each other from VoiceOver.
  const isTopLayer = useIsTopLayer();
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useAnnouncement(ariaLabel);

  // The layer avoids only a keyboard that appears after it, so a dialog closes an earlier one.
  useEffect(() => {
    if (!isOpen || role === 'alertdialog') {
      Keyboard.dismiss();
    }
  }, [isOpen, role]);

  return (
    <OverlayContainer
      role={role}
      aria-modal={isTopLayer}
      // A plain view does not map `aria-modal` to this on iOS.
      accessibilityViewIsModal={isTopLayer}
      aria-label={ariaLabel}
      onAccessibilityEscape={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="backdrop"
          onPress={() => onClose()}
          className="flex-1 bg-black/50"
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, for which the content already has padding.
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={{ flex: 1, paddingTop: insets.top + 8 }}
      >
        {children}
      </KeyboardAvoidingView>
      {/* Blocks a second press while the exit animation runs. */}
      {!isOpen && <View collapsable={false} className="absolute inset-0" />}
    </OverlayContainer>
  );
}
