import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './button.component';
import { IconBadge } from './icon-badge.component';
import type { IconName } from './icon.component';
import { ModalLayer } from './modal-layer.component';
import { Text } from './text.component';
import { usePresence } from './use-presence';

interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  confirmLabel: string;
  /** Does not close the dialog: the caller sets `isOpen`. */
  onConfirm: () => void;
  /** Defaults to "Cancel". Null hides the button. */
  cancelLabel?: string | null;
  onClose: () => void;
  /** Called after the exit animation. */
  onClosed?: () => void;
  isDanger?: boolean;
  isLoading?: boolean;
}

export function Dialog({
  isOpen,
  title,
  message,
  icon,
  confirmLabel,
  onConfirm,
  cancelLabel,
  onClose,
  onClosed,
  isDanger,
  isLoading,
  children,
}: PropsWithChildren<DialogProps>): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isMounted, progress } = usePresence(isOpen, onClosed);
  const zoomStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.94 + 0.06 * progress.get() }],
  }));

  if (!isMounted) {
    return null;
  }

  return (
    <ModalLayer role="alertdialog" aria-label={title} {...{ isOpen, progress, onClose }}>
      <Animated.View
        style={[{ margin: 'auto', width: '86%', maxWidth: 340, flexShrink: 1 }, zoomStyle]}
      >
        <View
          className="shrink overflow-hidden rounded-sheet border border-border bg-surface"
          style={{ marginBottom: insets.bottom + 8 }}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-5 p-5 pt-6"
          >
            <View className="items-center gap-2">
              {icon && <IconBadge icon={icon} size="medium" isDanger={isDanger} />}
              <Text role="heading" variant="title" className="mt-1 text-center">
                {title}
              </Text>
              {message ? (
                <Text variant="secondary" color="muted" className="text-center">
                  {message}
                </Text>
              ) : null}
            </View>
            {children}
            <View className="gap-2">
              <Button
                label={confirmLabel}
                variant={isDanger ? 'danger' : 'primary'}
                isLoading={isLoading}
                onPress={onConfirm}
              />
              {cancelLabel !== null && (
                <Button
                  label={cancelLabel ?? t('common.cancel')}
                  variant="tinted"
                  onPress={onClose}
                />
              )}
            </View>
          </ScrollView>
        </View>
      </Animated.View>
    </ModalLayer>
  );
}
