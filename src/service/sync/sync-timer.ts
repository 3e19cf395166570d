export const CHANGE_DELAY_MILLISECONDS = 2_000;
const FIRST_RETRY_DELAY_MILLISECONDS = 5_000;
const MAX_RETRY_DELAY_MILLISECONDS = 15 * 60_000;

/** Holds at most one scheduled call. */
export interface SyncTimer {
  /** Leaves a scheduled call as it is, so that edits neither postpone a sync nor cut a back-off. */
  scheduleAfterChange(callback: () => void): void;
  /** Replaces a scheduled call. The delay doubles with each consecutive failure. */
  scheduleRetry(callback: () => void, retryAfterSeconds: number | undefined): void;
  /** Makes the next retry use the first delay. */
  resetBackoff(): void;
  cancelCall(): void;
}

export function createSyncTimer(): SyncTimer {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function cancelCall(): void {
    clearTimeout(timeout);
    timeout = undefined;
  }

  function scheduleCall(callback: () => void, delayMilliseconds: number): void {
    cancelCall();
    timeout = setTimeout(() => {
      timeout = undefined;
      callback();
    }, delayMilliseconds);
  }

  return {
    scheduleAfterChange(callback) {
      if (timeout === undefined) {
        scheduleCall(callback, CHANGE_DELAY_MILLISECONDS);
      }
    },
    scheduleRetry(callback, retryAfterSeconds = 0) {
      const backoffMilliseconds = Math.min(
        FIRST_RETRY_DELAY_MILLISECONDS * 2 ** failureCount,
        MAX_RETRY_DELAY_MILLISECONDS,
      );
      failureCount += 1;
      scheduleCall(callback, Math.max(backoffMilliseconds, retryAfterSeconds * 1000));
    },
    resetBackoff() {
      failureCount = 0;
    },
    cancelCall,
  };
}
