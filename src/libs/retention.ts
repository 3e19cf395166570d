import { DELETED_RETENTION_DAYS } from './limits';
import { DAY_MILLISECONDS } from './time';

/** Returns the number of days until a soft-deleted meme is purged, rounded up. */
export function getRemainingDayCount(deletedAt: number, now: number): number {
  const elapsedDayCount = Math.floor(Math.max(0, now - deletedAt) / DAY_MILLISECONDS);
  return Math.max(0, DELETED_RETENTION_DAYS - elapsedDayCount);
}

/** Returns the latest `deletedAt` that is due for the purge. */
export function getPurgeCutoff(now: number): number {
  return now - DELETED_RETENTION_DAYS * DAY_MILLISECONDS;
}
