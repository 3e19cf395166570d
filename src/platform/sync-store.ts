import { cloudModule, type CloudResult, type MemeWrite } from '@/modules/quipbox-cloud';
import type { RecordWrite, SyncStore, WriteResult } from '@/src/types/platform';

import { CLOUD_KIT_CODES, convertCloudFailure } from './cloud-error';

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
  async function pushChanges(writes: RecordWrite[]): Promise<WriteResult[]> {
    const result = await cloudModule.saveRecords(containerId, writes.map(convertWrite));

    // The request limits can change, so Apple advises halving a refused request.
    if (hasFailureCode(result, CLOUD_KIT_CODES.limitExceeded) && writes.length > 1) {
      const middle = Math.ceil(writes.length / 2);
      const firstResults = await pushChanges(writes.slice(0, middle));
      return [...firstResults, ...(await pushChanges(writes.slice(middle)))];
    }

    const { outcomes } = unwrapResult(result);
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
