import { useAppState } from '@react-native-community/hooks';
import { useEffect, useRef } from 'react';

import type { ServiceEvents } from '@/src/service/events';

/** Emits `foregrounded` each time the app becomes active again. */
export function useForegroundEvent(events: ServiceEvents): void {
  const appState = useAppState();
  const previousAppState = useRef(appState);

  useEffect(() => {
    if (appState === 'active' && previousAppState.current !== 'active') {
      events.emit('foregrounded');
    }
    previousAppState.current = appState;
  }, [appState, events]);
}
