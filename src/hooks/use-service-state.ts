import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/src/providers/services.provider';
import type { ServiceEventName } from '@/src/service/events';

/** Returns a service's in-memory state, and renders again on each `eventName` that changes it. */
export function useServiceState<State>(eventName: ServiceEventName, getState: () => State): State {
  const { events } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      events.on(eventName, listener);
      return () => events.off(eventName, listener);
    },
    [events, eventName],
  );
  return useSyncExternalStore(subscribe, getState);
}
