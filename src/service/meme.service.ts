import { Mutex } from 'async-mutex';

import { eraseRecord, restoreRecord, softDeleteRecord } from '@/src/libs/record-edits';
import {
  selectLibraryTotals,
  selectMemeIds,
  selectMemePage,
  selectMemesByIds,
} from '@/src/models/meme.model';
import type { LibraryTotals, Meme, MemeFilter, Page } from '@/src/types/meme.type';
import type { MemeRecord } from '@/src/types/record.type';

import type { ServiceContext } from './service-context';

const PAGE_SIZE = 60;

export interface MemeService {
  listMemes(filter: MemeFilter, cursor?: string | null): Promise<Page<Meme, string>>;
  /** Returns the ids of the whole list, in its order. */
  listMemeIds(filter: MemeFilter): Promise<string[]>;
  /** Includes soft-deleted memes, and omits purged ones. */
  getMemes(memeIds: string[]): Promise<Meme[]>;
  getTotals(): Promise<LibraryTotals>;
  getImageUri(meme: Pick<Meme, 'filePath'>): string;
  softDeleteMemes(memeIds: string[]): Promise<void>;
  /** Returns each meme to its former position, with its tags. */
  restoreMemes(memeIds: string[]): Promise<void>;
  /** Purges soft-deleted memes now. Ignores a live meme. */
  eraseMemes(memeIds: string[]): Promise<void>;
}

export function createMemeService({
  platform,
  database,
  files,
  recordWriter,
}: ServiceContext): MemeService {
  // Keeps a quick Undo from overtaking the later batches of the deletion that it reverses.
  const stateMutex = new Mutex();

  function changeState(
    memeIds: string[],
    edit: (record: MemeRecord, now: number) => MemeRecord,
  ): Promise<void> {
    return stateMutex.runExclusive(() => recordWriter.editMemes(memeIds, edit));
  }

  return {
    listMemes: (filter, cursor = null) => selectMemePage(database, filter, cursor, PAGE_SIZE),
    listMemeIds: filter => selectMemeIds(database, filter),
    getMemes: memeIds => selectMemesByIds(database, memeIds),
    getTotals: () => selectLibraryTotals(database),
    getImageUri: meme => platform.fileStore.getFileUri(files.getLibraryPath(meme.filePath)),
    softDeleteMemes: memeIds => changeState(memeIds, softDeleteRecord),
    restoreMemes: memeIds => changeState(memeIds, restoreRecord),
    eraseMemes: memeIds => changeState(memeIds, eraseRecord),
  };
}
