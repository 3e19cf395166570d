import type { Entitlement } from '@/src/types/platform';

import { DAY_MILLISECONDS } from './time';

const OFFLINE_GRACE_MILLISECONDS = 7 * DAY_MILLISECONDS;

/** Offline, a renewal cannot be seen, so `entitlement` holds until 7 days past `expiresAt`. */
export function applyOfflineGrace(entitlement: Entitlement, now: number): Entitlement {
  const { expiresAt } = entitlement;
  return expiresAt !== null && now > expiresAt + OFFLINE_GRACE_MILLISECONDS
    ? { premiumActive: false, expiresAt, inTrial: false }
    : entitlement;
}
