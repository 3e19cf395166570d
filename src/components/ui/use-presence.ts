import { useEffect, useEffectEvent, useState } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS } from '@/src/theme';

interface Presence {
  /** Stays true until the exit animation has finished. */
  isMounted: boolean;
  /** From 0 (closed) to 1 (open). */
  progress: SharedValue<number>;
}

export function usePresence(isOpen: boolean, onClosed?: () => void): Presence {
  const [isMounted, setIsMounted] = useState(isOpen);
  const progress = useSharedValue(0);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }

  const finishClosing = useEffectEvent(() => {
    setIsMounted(false);
    onClosed?.();
  });

  useEffect(() => {
    if (!isMounted) {
      return;
    }
    const handleExit = (): void => finishClosing();
    const config = { duration: DURATIONS.slide, easing: Easing.out(Easing.cubic) };
    progress.set(
      withTiming(isOpen ? 1 : 0, config, isFinished => {
        if (isFinished && !isOpen) {
          scheduleOnRN(handleExit);
        }
      }),
    );
  }, [isOpen, isMounted, progress]);

  return { isMounted, progress };
}
