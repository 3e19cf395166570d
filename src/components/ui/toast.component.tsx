import { useAccessibilityInfo, useKeyboard } from '@react-native-community/hooks';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Toast, useToastStore } from '@/src/store/toast.store';
import type { ColorToken } from '@/src/theme';

import { FadeIn } from './fade-in.component';
import { Icon, type IconName } from './icon.component';
import { Pressable } from './pressable.component';
import { Text } from './text.component';
import { useAnnouncement } from './use-announcement';

const ICONS: Record<NonNullable<Toast['kind']>, { name: IconName; color: ColorToken }> = {
  success: { name: 'check-circle', color: 'toast-accent' },
  info: { name: 'information', color: 'toast-accent' },
  removed: { name: 'heart-broken', color: 'toast-danger' },
  deleted: { name: 'trash-can', color: 'toast-danger' },
  error: { name: 'alert-circle', color: 'toast-danger' },
};

function getTimeoutMilliseconds({ action, kind }: Toast, isScreenReaderEnabled: boolean): number {
  if (action && isScreenReaderEnabled) {
    return 15_000;
  }
  return action || kind === 'error' ? 6000 : 3000;
}

function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const { message, kind = 'success', action } = toast;
  const hideToast = useToastStore(state => state.hideToast);
  const { screenReaderEnabled = false } = useAccessibilityInfo();

  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(hideToast, getTimeoutMilliseconds(toast, screenReaderEnabled));
    return () => clearTimeout(timer);
  }, [toast, screenReaderEnabled, hideToast]);

  return (
    <View
      role="alert"
      className="min-h-[52px] flex-row items-center gap-2.5 rounded-control bg-toast px-4 shadow-raised"
    >
      <Icon size={20} {...ICONS[kind]} />
      <Text
        variant="secondary"
        color="on-toast"
        className="min-w-0 flex-1 py-3 font-medium"
        role="none"
        suppressHighlighting
        onPress={hideToast}
      >
        {message}
      </Text>
      {action && (
        <Pressable
          aria-label={action.label}
          className="items-end justify-center"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="secondary" color="toast-accent" className="font-bold">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

/** Draws the current toast above the keyboard, the focused screen's bottom bar or the inset. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore(state => state.toast);
  const barHeight = useToastStore(state => Math.max(0, ...Object.values(state.barHeights)));
  const insets = useSafeAreaInsets();
  const { keyboardShown, keyboardHeight } = useKeyboard();

  if (!toast) {
    return null;
  }

  const bottom = Math.max(barHeight, insets.bottom, keyboardShown ? keyboardHeight : 0) + 12;
  return (
    <FadeIn key={toast.id} style={{ position: 'absolute', left: 12, right: 12, bottom }}>
      <ToastCard toast={toast} />
    </FadeIn>
  );
}
