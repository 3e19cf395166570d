import { processInBatches } from '@/src/libs/batches';
import { getFileNameHash, getLibraryFileName } from '@/src/libs/image-format';
import { convertToTombstone } from '@/src/libs/record-edits';
import { getPurgeCutoff } from '@/src/libs/retention';
import { selectUnusedValues } from '@/src/models/meme-record.model';
import { selectExpiredMemeIds } from '@/src/models/meme.model';
import { selectTombstones } from '@/src/models/tombstone.model';
import type { MemeRecord } from '@/src/types/record.type';

import { inspectImage } from './library/inspect-image';
import type { ServiceContext } from './service-context';

const ORPHAN_CHECK_BATCH_SIZE = 1000;

export interface MaintenanceService {
  /** Runs both jobs in the background now, and the purge again on each foreground. */
  startMaintenance(): void;
  purgeExpiredMemes(): Promise<void>;
  /** Deletes each library file that has a tombstone, and gives a row to each that has no record. */
  reconcileOrphanFiles(): Promise<void>;
}

export function createMaintenanceService({
  platform,
  database,
  events,
  files,
  jobs,
  recordWriter,
}: ServiceContext): MaintenanceService {
  const { clock, fileStore, system } = platform;

  async function purgeExpiredMemes(): Promise<void> {
    const cutoff = getPurgeCutoff(clock.getTime());
    // The user can restore a meme between the query and its batch, so each edit checks again.
    await recordWriter.editMemes(await selectExpiredMemeIds(database, cutoff), record =>
      record.deletedAt !== null && record.deletedAt <= cutoff ? convertToTombstone(record) : record,
    );
  }

  async function adoptFile(fileName: string): Promise<void> {
    const stagedImage = await inspectImage(platform, files.getLibraryPath(fileName));
    const { contentHash } = stagedImage.info;
    if (getLibraryFileName(stagedImage.info) !== fileName) {
      throw new Error(`Library file ${fileName} has the content hash ${contentHash}`);
    }
    const record: MemeRecord = {
      contentHash,
      state: 'live',
      source: 'import',
      createdAt: clock.getTime(),
      // Any synced state of the same image outranks this record.
      updatedAt: 0,
      deletedAt: null,
      curatedId: null,
      tags: [],
      text: null,
    };
    await recordWriter.updateRecords([contentHash], storedRecords =>
      storedRecords.has(contentHash) ? [] : [{ record, stagedImage }],
    );
  }

  async function reconcileBatch(fileNames: string[]): Promise<void> {
    const contentHashes = fileNames.map(getFileNameHash);
    for (const contentHash of await selectUnusedValues(database, 'contentHash', contentHashes)) {
      const fileName = fileNames[contentHashes.indexOf(contentHash)];
      if ((await selectTombstones(database, [contentHash])).length > 0) {
        await recordWriter.deleteUnreferencedFiles([fileName]);
      } else {
        await adoptFile(fileName).catch(system.logError);
      }
    }
  }

  async function reconcileOrphanFiles(): Promise<void> {
    const fileNames = await fileStore.listDirectory(fileStore.directories.library);
    await processInBatches(fileNames, reconcileBatch, ORPHAN_CHECK_BATCH_SIZE);
  }

  return {
    startMaintenance() {
      const requestPurge = jobs.createSerialJob(purgeExpiredMemes);
      events.on('foregrounded', requestPurge);
      void requestPurge();
      void jobs.runJob(reconcileOrphanFiles);
    },
    purgeExpiredMemes,
    reconcileOrphanFiles,
  };
}
