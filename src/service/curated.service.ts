import { Mutex } from 'async-mutex';

import { mergeCuratedTags } from '@/src/libs/curated-tags';
import { MAX_IMAGE_BYTE_COUNT } from '@/src/libs/limits';
import {
  type CuratedMemeRow,
  selectCuratedMemes,
  selectLiveCuratedMemeIds,
} from '@/src/models/curated-meme.model';
import type { CuratedItem } from '@/src/types/catalog.type';
import type { Language } from '@/src/types/language.type';

import type { MemeService } from './meme.service';
import type { SaveService } from './save.service';
import type { ServiceContext } from './service-context';

const DOWNLOAD_LIMITS = { timeoutMilliseconds: 30_000, maxByteCount: MAX_IMAGE_BYTE_COUNT };

type SoftDeleteMemes = MemeService['softDeleteMemes'];

/** For each item, the library ends in the state of the latest call, whichever finishes last. */
export interface CuratedService {
  /** Maps the id of each saved item to the id of its live meme. */
  getSavedMemeIds(): Promise<Map<string, string>>;
  /**
   * Returns the meme's id, or null when a later call cancelled the save. The tags of `language`
   * come first on the meme.
   */
  saveItem(item: CuratedItem, language: Language): Promise<string | null>;
  /**
   * Cancels a pending save, and passes the item's live memes, if any, to `softDeleteMemes`. Later
   * calls wait for it.
   */
  removeItem(curatedId: string, softDeleteMemes: SoftDeleteMemes): Promise<void>;
}

export function createCuratedService(
  { platform: { fileStore }, database, files }: ServiceContext,
  saveService: SaveService,
): CuratedService {
  // Orders the library reads and writes by call. Downloads run outside it.
  const mutex = new Mutex();
  const latestSaveTokens = new Map<string, symbol>();

  /** Copies the file of a soft-deleted meme when there is one, which needs no network. */
  async function stageImage(
    item: CuratedItem,
    deletedMeme: CuratedMemeRow | undefined,
    path: string,
  ): Promise<void> {
    const libraryPath = deletedMeme && files.getLibraryPath(deletedMeme.filePath);
    if (libraryPath && (await fileStore.pathExists(libraryPath))) {
      await fileStore.copyFile(libraryPath, path);
    } else {
      await fileStore.downloadFile(item.imageUrl, path, DOWNLOAD_LIMITS);
    }
  }

  async function saveItem(item: CuratedItem, language: Language): Promise<string | null> {
    const token = Symbol(item.id);
    latestSaveTokens.set(item.id, token);

    const memes = await mutex.runExclusive(() => selectCuratedMemes(database, item.id));
    const liveMeme = memes.find(meme => meme.deletedAt === null);
    if (liveMeme) {
      return liveMeme.id;
    }

    return files.withTemporaryDirectory(async directory => {
      const path = `${directory}/image`;
      await stageImage(item, memes.at(0), path);
      return mutex.runExclusive(async () => {
        if (latestSaveTokens.get(item.id) !== token) {
          return null;
        }
        const tags = mergeCuratedTags(item, language);
        const request = { path, source: 'curated', curatedId: item.id, tags } as const;
        return (await saveService.saveImage(request)).memeId;
      });
    });
  }

  function removeItem(curatedId: string, softDeleteMemes: SoftDeleteMemes): Promise<void> {
    latestSaveTokens.delete(curatedId);
    return mutex.runExclusive(async () => {
      const memes = await selectCuratedMemes(database, curatedId);
      const memeIds = memes.filter(meme => meme.deletedAt === null).map(meme => meme.id);
      if (memeIds.length > 0) {
        await softDeleteMemes(memeIds);
      }
    });
  }

  return { getSavedMemeIds: () => selectLiveCuratedMemeIds(database), saveItem, removeItem };
}
