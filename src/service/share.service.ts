import { Mutex } from 'async-mutex';

import { AppError } from '@/src/libs/app-error';
import { IMAGE_FORMATS } from '@/src/libs/image-format';
import { MAX_IMAGE_PIXEL_COUNT, MAX_IMAGES_PER_TRANSFER } from '@/src/libs/limits';
import { incrementShareCounts, selectMemesByIds } from '@/src/models/meme.model';
import type { Meme } from '@/src/types/meme.type';
import type { OutputMimeType, ShareOutcome } from '@/src/types/platform';

import type { ServiceContext } from './service-context';

export interface ShareService {
  /** Resolves with `cancelled` at once while an earlier call's sheet is still open. */
  shareMemes(memeIds: string[]): Promise<ShareOutcome>;
  copyMeme(memeId: string): Promise<void>;
}

/** Chat apps and Photos mishandle WebP, and chat apps HEIC too. */
export function getCompatibleMimeType({
  mimeType,
  isAnimated,
}: Pick<Meme, 'mimeType' | 'isAnimated'>): OutputMimeType {
  switch (mimeType) {
    case 'image/webp':
      return isAnimated ? 'image/gif' : 'image/png';
    case 'image/heic':
      return 'image/jpeg';
    default:
      return mimeType;
  }
}

export function createShareService({
  platform: { clipboard, clock, fileStore, imageCodec, shareSheet, system },
  database,
  events,
  files,
}: ServiceContext): ShareService {
  const sheetMutex = new Mutex();

  async function loadMemes(memeIds: string[]): Promise<Meme[]> {
    const memes = await selectMemesByIds(database, memeIds);
    if (memes.length === 0) {
      throw new AppError('fileMissing', `None of the ${memeIds.length} memeIds has a row`);
    }
    return memes;
  }

  /** Returns the original's path, or that of a copy in a compatible format without metadata. */
  async function prepareOutgoingFile(meme: Meme, outputDirectory: string): Promise<string> {
    const path = files.getLibraryPath(meme.filePath);
    if (!(await fileStore.pathExists(path))) {
      throw new AppError('fileMissing', `Meme ${meme.id} has no file at ${meme.filePath}`);
    }
    const mimeType = getCompatibleMimeType(meme);
    if (mimeType === meme.mimeType) {
      const { hasLocation } = await imageCodec.readImageInfo(path, MAX_IMAGE_PIXEL_COUNT);
      if (!hasLocation) {
        return path;
      }
    }
    const outputPath = `${outputDirectory}/${meme.contentHash}.${IMAGE_FORMATS[mimeType].extension}`;
    await imageCodec.convertImage(path, outputPath, mimeType);
    return outputPath;
  }

  /** The memes have already gone out, so a failure to count them is logged and not reported. */
  async function recordShare(memeIds: string[]): Promise<void> {
    await incrementShareCounts(database, memeIds, clock.getTime()).catch(system.logError);
    events.emit('libraryChanged', { memeIds, aspects: ['shares'] });
  }

  async function presentSheet(memeIds: string[]): Promise<ShareOutcome> {
    const memes = await loadMemes(memeIds);
    const outcome = await files.withTemporaryDirectory(async directory => {
      const paths: string[] = [];
      for (const meme of memes) {
        paths.push(await prepareOutgoingFile(meme, directory));
      }
      return shareSheet.shareFiles(paths);
    });
    if (outcome === 'completed') {
      await recordShare(memeIds);
    }
    return outcome;
  }

  return {
    async shareMemes(memeIds) {
      if (memeIds.length > MAX_IMAGES_PER_TRANSFER) {
        throw new AppError(
          'tooManyImages',
          `memeIds has ${memeIds.length} entries; the maximum is ${MAX_IMAGES_PER_TRANSFER}`,
        );
      }
      return sheetMutex.isLocked()
        ? 'cancelled'
        : sheetMutex.runExclusive(() => presentSheet(memeIds));
    },
    async copyMeme(memeId) {
      const [meme] = await loadMemes([memeId]);
      await files.withTemporaryDirectory(async directory => {
        const path = await prepareOutgoingFile(meme, directory);
        await clipboard.copyImage(path, getCompatibleMimeType(meme));
      });
      await recordShare([memeId]);
    },
  };
}
