import { useEffect, useState } from 'react';

import { useServices } from '@/src/providers/services.provider';

import { useFormat } from './use-format';

const REFRESH_INTERVAL_MILLISECONDS = 20_000;

/** Returns text such as "2 minutes ago", and keeps it current. */
export function useRelativeTime(timestamp: number | null): string | null {
  const { events, platform } = useServices();
  const { formatRelativeTime } = useFormat();
  const [now, setNow] = useState(() => platform.clock.getTime());

  useEffect(() => {
    const refreshTime = (): void => setNow(platform.clock.getTime());
    const interval = setInterval(refreshTime, REFRESH_INTERVAL_MILLISECONDS);
    events.on('foregrounded', refreshTime);
    return () => {
      clearInterval(interval);
      events.off('foregrounded', refreshTime);
    };
  }, [events, platform]);

  return timestamp === null ? null : formatRelativeTime(timestamp, now);
}
