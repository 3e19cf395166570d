import fs from 'node:fs';
import { join } from 'node:path';

import { AppError } from '@/src/libs/app-error';
import type { SyncStore } from '@/src/types/platform';

import { type CloudZone, createZone, openZone, readZoneId } from './cloud-zone';
import { simulateDelay } from './delay';
import { mapNodeErrors } from './node-error';
import { assertFreeSpace, type Volume } from './volume';

const MAX_WRITE_COUNT = 400;
const RETRY_AFTER_SECONDS = 30;

export interface CloudState {
  /** Null when the device is signed out. */
  accountId: string | null;
  /** `full` saves the writes that upload no file, and then rejects. */
  fault: 'none' | 'unreachable' | 'busy' | 'full';
  delayMilliseconds: number;
  pageSize: number;
}

export interface DirectorySyncStore extends SyncStore {
  /** This device's view of the cloud. Assign to its fields to inject a fault. */
  state: CloudState;
  /** Deletes the current account's records and files, as the user can in the system settings. */
  deleteCloudData(): void;
  close(): void;
}

/** Devices that pass the same `cloudDirectory` share their records and files. */
export function createSyncStore(cloudDirectory: string, volume: Volume): DirectorySyncStore {
  const state: CloudState = {
    accountId: 'account-1',
    fault: 'none',
    delayMilliseconds: 0,
    pageSize: 200,
  };
  let openedZone: CloudZone | undefined;

  function getAccountDirectory(): string {
    if (state.accountId === null) throw new AppError('cloudSignedOut', 'No account is signed in');
    return join(cloudDirectory, `account=${encodeURIComponent(state.accountId)}`);
  }

  function getZone(directory: string): CloudZone {
    const zoneId = readZoneId(directory);
    if (zoneId === null) throw new AppError('cloudDataDeleted', 'The record zone does not exist');
    if (openedZone?.id !== zoneId) {
      openedZone?.close();
      openedZone = openZone(directory, zoneId);
    }
    return openedZone;
  }

  async function sendRequest<Result>(handle: (directory: string) => Result): Promise<Result> {
    await simulateDelay(state.delayMilliseconds);
    const directory = getAccountDirectory();
    if (state.fault === 'unreachable') {
      throw new AppError('cloudUnreachable', 'The cloud is unreachable');
    }
    if (state.fault === 'busy') {
      throw new AppError('cloudBusy', 'The request was rate limited', {
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      });
    }
    return mapNodeErrors(() => handle(directory));
  }

  return {
    state,
    deleteCloudData: () => fs.rmSync(getAccountDirectory(), { recursive: true, force: true }),
    close() {
      openedZone?.close();
      openedZone = undefined;
    },

    getStatus: async () =>
      state.accountId === null
        ? { state: 'signedOut' }
        : { state: 'available', accountId: state.accountId },

    ensureZone: () =>
      sendRequest(directory => {
        if (readZoneId(directory) === null) createZone(directory);
      }),

    pullChanges: cursor =>
      sendRequest(directory => getZone(directory).readPage(cursor, state.pageSize)),

    pushChanges: writes =>
      sendRequest(directory => {
        if (writes.length > MAX_WRITE_COUNT) {
          throw new RangeError(`${writes.length} writes exceed the limit of ${MAX_WRITE_COUNT}`);
        }
        const zone = getZone(directory);
        const results = writes
          .filter(write => state.fault !== 'full' || write.file.action !== 'upload')
          .map(write => zone.writeRecord(write));
        if (results.length < writes.length) {
          throw new AppError('cloudFull', 'The storage quota is exceeded');
        }
        return results;
      }),

    downloadFile: (contentHash, destinationPath) =>
      sendRequest(directory => {
        const filePath = getZone(directory).getFilePath(contentHash);
        if (!fs.existsSync(filePath)) {
          throw new AppError('cloudFileMissing', `The record ${contentHash} has no file`);
        }
        assertFreeSpace(volume, fs.statSync(filePath).size);
        fs.copyFileSync(filePath, destinationPath, fs.constants.COPYFILE_EXCL);
      }),
  };
}
