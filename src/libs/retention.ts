import { DELETED_RETENTION_DAYS } from './limits';

export const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** Returns the number of days until a soft-deleted meme is purged, rounded up. */
export function getRemainingDayCount(deletedAt: number, now: number): number {
  const elapsedDayCount = Math.floor(Math.max(0, now - deletedAt) / MILLISECONDS_PER_DAY);
  return Math.max(0, DELETED_RETENTION_DAYS - elapsedDayCount);
}

/** Returns the latest `deletedAt` that is due for the purge. */
export function getPurgeCutoff(now: number): number {
  return now - DELETED_RETENTION_DAYS * MILLISECONDS_PER_DAY;
}
