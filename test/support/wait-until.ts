import { setImmediate } from 'node:timers/promises';

const TIMEOUT_MILLISECONDS = 20_000;

/** Polls `isDone` on each turn of the event loop. Works under Jest's fake timers. */
export async function waitUntil(isDone: () => boolean | Promise<boolean>): Promise<void> {
  const timeout = AbortSignal.timeout(TIMEOUT_MILLISECONDS);
  while (!(await isDone())) {
    timeout.throwIfAborted();
    await setImmediate();
  }
}
