import { getErrorCode } from '@/src/libs/app-error';
import { yieldToEventLoop } from '@/src/libs/batches';
import { SEARCH_INDEX_VERSION } from '@/src/libs/search/index-tokens';
import {
  rebuildNextBatch,
  resetRebuildCursor,
  selectRebuildCounts,
  selectSearchState,
} from '@/src/models/search-rebuild.model';
import type { RebuildStatus } from '@/src/types/search.type';

import type { RecognitionService } from './recognition.service';
import type { ServiceContext } from './service-context';

/** A keystroke waits for at most one batch. */
export const REBUILD_BATCH_SIZE = 100;

/**
 * A rebuild replaces rows in place and commits its cursor with each batch, so search keeps working
 * and an interrupted rebuild continues. A failure becomes the status; the promises never reject.
 */
export interface IndexRebuildService {
  /** Changes are emitted as `rebuildStatusChanged`. */
  getStatus(): RebuildStatus;
  /** Also queues the failed recognitions again. Does nothing while a rebuild is running. */
  startRebuild(): Promise<void>;
  /** Continues an interrupted rebuild, or starts one when the index has another version. */
  resumeRebuild(): Promise<void>;
}

export function createIndexRebuildService(
  { database, events, jobs }: ServiceContext,
  recognitionService: RecognitionService,
): IndexRebuildService {
  let status: RebuildStatus = { state: 'idle' };

  function setStatus(nextStatus: RebuildStatus): void {
    status = nextStatus;
    events.emit('rebuildStatusChanged', status);
  }

  async function rebuildBatches(): Promise<void> {
    let { doneCount, totalCount } = await selectRebuildCounts(database);
    while (!jobs.isStopping()) {
      // Memes that are saved during the rebuild can take `doneCount` past the initial total.
      totalCount = Math.max(totalCount, doneCount);
      setStatus({ state: 'running', doneCount, totalCount });
      const batchCount = await database.runTransaction(transaction =>
        rebuildNextBatch(transaction, REBUILD_BATCH_SIZE),
      );
      if (batchCount < REBUILD_BATCH_SIZE) {
        setStatus({ state: 'finished' });
        events.emit('libraryChanged', { memeIds: [], aspects: ['tags', 'text'] });
        return;
      }
      doneCount += batchCount;
      await yieldToEventLoop();
    }
  }

  async function runRebuild(prepareRebuild: () => Promise<void>): Promise<void> {
    if (status.state === 'running') {
      return;
    }
    setStatus({ state: 'running', doneCount: 0, totalCount: 0 });
    try {
      await prepareRebuild();
      await rebuildBatches();
    } catch (error) {
      setStatus({ state: 'failed', errorCode: getErrorCode(error) });
      throw error;
    }
  }

  async function prepareManualRebuild(): Promise<void> {
    await recognitionService.requeueFailedMemes();
    await resetRebuildCursor(database);
  }

  async function resumeRebuild(): Promise<void> {
    const { indexVersion, rebuildCursor } = await selectSearchState(database);
    const isOutdated = indexVersion !== SEARCH_INDEX_VERSION;
    if (isOutdated || rebuildCursor !== null) {
      await runRebuild(async () => (isOutdated ? resetRebuildCursor(database) : undefined));
    }
  }

  return {
    getStatus: () => status,
    startRebuild: () => jobs.runJob(() => runRebuild(prepareManualRebuild)),
    resumeRebuild: () => jobs.runJob(resumeRebuild),
  };
}
