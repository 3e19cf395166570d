import { AppError } from '@/src/libs/app-error';
import type { SyncStore } from '@/src/types/platform';
import type { PauseReason } from '@/src/types/sync.type';

export class SyncAbortedError extends Error {
  constructor() {
    super('The sync run was aborted');
  }
}

export class SyncPausedError extends Error {
  readonly reason: PauseReason;
  /** The account that is signed in. */
  readonly accountId: string;

  constructor(reason: PauseReason, accountId: string) {
    super(`An upload needs the user's permission: ${reason}`);
    this.reason = reason;
    this.accountId = accountId;
  }
}

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new SyncAbortedError();
  }
}

/** Rejects as soon as `signal` aborts. The request continues, which a conditional write allows. */
function sendAbortable<Result>(signal: AbortSignal, send: () => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    assertNotAborted(signal);
    const handleAbort = (): void => reject(new SyncAbortedError());
    signal.addEventListener('abort', handleAbort);
    send()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}

/** Rejects with `cloudSignedOut`. */
export async function getAccountId(store: SyncStore, signal: AbortSignal): Promise<string> {
  const status = await sendAbortable(signal, () => store.getStatus());
  if (status.state === 'signedOut') {
    throw new AppError('cloudSignedOut', 'No cloud account is signed in');
  }
  return status.accountId;
}

/** Returns a store that rejects once `signal` aborts or another account than `accountId` signs in. */
export function createGuardedStore(
  store: SyncStore,
  accountId: string,
  signal: AbortSignal,
): SyncStore {
  async function sendToAccount<Result>(send: () => Promise<Result>): Promise<Result> {
    const currentAccountId = await getAccountId(store, signal);
    if (currentAccountId !== accountId) {
      throw new SyncPausedError('accountChanged', currentAccountId);
    }
    return sendAbortable(signal, send);
  }

  return {
    getStatus: () => sendAbortable(signal, () => store.getStatus()),
    ensureZone: () => sendToAccount(() => store.ensureZone()),
    pullChanges: cursor => sendToAccount(() => store.pullChanges(cursor)),
    pushChanges: writes => sendToAccount(() => store.pushChanges(writes)),
    // A downloaded file is checked against its hash, so the account does not matter.
    downloadFile: (contentHash, destinationPath) =>
      sendAbortable(signal, () => store.downloadFile(contentHash, destinationPath)),
  };
}
