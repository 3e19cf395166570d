import { cloudModule, type CloudResult, type MemeWrite } from '@/modules/quipbox-cloud';
import type { RecordWrite, SyncStore, WriteResult } from '@/src/types/platform';

import { CLOUD_KIT_CODES, convertCloudFailure } from './cloud-error';

type Outcomes = Record<string, CloudResult<{ version: string }>>;

/** `unknownItem` means that the record which a write expects no longer exists. */
const CONFLICT_CODES = [CLOUD_KIT_CODES.serverRecordChanged, CLOUD_KIT_CODES.unknownItem];

function unwrapResult<Value extends object>(result: CloudResult<Value>): Value {
  if ('failure' in result) throw convertCloudFailure(result.failure);
  return result;
}

function hasFailureCode<Value extends object>(result: CloudResult<Value>, code: string): boolean {
  return 'failure' in result && result.failure.code === code;
}

function convertWrite({ contentHash, json, expectedVersion, file }: RecordWrite): MemeWrite {
  return {
    contentHash,
    json,
    expectedVersion,
    uploadPath: file.action === 'upload' ? file.path : null,
    deletesFile: file.action === 'delete',
  };
}

export function createSyncStore(containerId: string): SyncStore {
  /**
   * Returns each write's outcome by content hash. The request limits can change, so Apple advises
   * halving on `limitExceeded`, which CloudKit reports for the request or for each record.
   */
  async function saveWrites(writes: RecordWrite[]): Promise<Outcomes> {
    const result = await cloudModule.saveRecords(containerId, writes.map(convertWrite));
    const canSplit = writes.length > 1;
    const isRequestRefused = canSplit && hasFailureCode(result, CLOUD_KIT_CODES.limitExceeded);
    const outcomes: Outcomes = isRequestRefused ? {} : unwrapResult(result).outcomes;
    if (!canSplit) return outcomes;

    const refusedWrites = writes.filter(
      ({ contentHash }) =>
        isRequestRefused || hasFailureCode(outcomes[contentHash], CLOUD_KIT_CODES.limitExceeded),
    );
    const middle = Math.ceil(refusedWrites.length / 2);
    for (const half of [refusedWrites.slice(0, middle), refusedWrites.slice(middle)]) {
      if (half.length > 0) Object.assign(outcomes, await saveWrites(half));
    }
    return outcomes;
  }

  async function pushChanges(writes: RecordWrite[]): Promise<WriteResult[]> {
    const outcomes = await saveWrites(writes);
    return writes.map(({ contentHash }) => {
      const outcome = outcomes[contentHash];
      return CONFLICT_CODES.some(code => hasFailureCode(outcome, code))
        ? { contentHash, outcome: 'conflict' }
        : { contentHash, outcome: 'saved', version: unwrapResult(outcome).version };
    });
  }

  return {
    getStatus: async () => unwrapResult(await cloudModule.getAccount(containerId)),
    async ensureZone() {
      unwrapResult(await cloudModule.saveZone(containerId));
    },
    pullChanges: async cursor => unwrapResult(await cloudModule.fetchChanges(containerId, cursor)),
    pushChanges,
    async downloadFile(contentHash, destinationPath) {
      unwrapResult(await cloudModule.downloadFile(containerId, contentHash, destinationPath));
    },
  };
}
