import { getErrorCode } from '@/src/libs/app-error';
import { getLibraryFileName } from '@/src/libs/image-format';
import { selectAssetIdByHash } from '@/src/models/album-asset.model';
import { updateEntries, type EntryToAdd } from '@/src/models/album-entry.model';
import { getCompatibleMimeType } from '@/src/service/share.service';

import type { AlbumRun } from './album-run';
import { readAssetHash } from './scan-album';

/** An asset that was created just before a crash is among the first to change after that time. */
const MAX_RECOVERY_CANDIDATE_COUNT = 10;

interface PhotoFile {
  path: string;
  fileHash: string;
}

/** Photos can refuse WebP, so it gets a converted copy. Every other format goes unchanged. */
async function preparePhotoFile(
  { platform, files }: AlbumRun,
  { contentHash, filePath, mimeType, isAnimated }: EntryToAdd,
  outputDirectory: string,
): Promise<PhotoFile> {
  const libraryPath = files.getLibraryPath(filePath);
  if (mimeType !== 'image/webp') {
    return { path: libraryPath, fileHash: contentHash };
  }
  const outputType = getCompatibleMimeType({ mimeType, isAnimated: isAnimated === 1 });
  const path = `${outputDirectory}/${getLibraryFileName({ contentHash, mimeType: outputType })}`;
  await platform.imageCodec.convertImage(libraryPath, path, outputType);
  return { path, fileHash: await platform.fileStore.hashFile(path) };
}

/** Finds the asset of a creation whose id was never stored. Such an asset is in no album. */
async function recoverAssetId(
  { platform: { photosAlbum } }: AlbumRun,
  { contentHash, creationStartedAt }: EntryToAdd,
  { fileHash }: PhotoFile,
): Promise<string | null> {
  if (creationStartedAt === null) {
    return null;
  }
  const candidateIds = await photosAlbum.listAssetIdsModifiedSince(
    creationStartedAt,
    MAX_RECOVERY_CANDIDATE_COUNT,
  );
  for (const assetId of candidateIds) {
    const assetHash = await readAssetHash(photosAlbum, assetId);
    if (assetHash === contentHash || assetHash === fileHash) {
      return assetId;
    }
  }
  return null;
}

async function createAsset(run: AlbumRun, entry: EntryToAdd, file: PhotoFile): Promise<string> {
  const { database, platform } = run;
  await updateEntries(database, [entry], { creationStartedAt: platform.clock.getTime() });
  try {
    return await platform.photosAlbum.createAsset(file.path);
  } catch (error) {
    if (getErrorCode(error) === 'photoChangeRefused') {
      await updateEntries(database, [entry], { creationStartedAt: null });
    }
    throw error;
  }
}

/**
 * Returns the id of the asset that shows the meme, and creates one only when there is none.
 * Returns null for a detached entry whose photo the user has deleted.
 */
export async function resolveAssetId(run: AlbumRun, entry: EntryToAdd): Promise<string | null> {
  const { database, files, platform } = run;
  const matchingId = await selectAssetIdByHash(database, entry.contentHash);
  for (const assetId of [matchingId, entry.photosAssetId]) {
    if (assetId !== null && (await platform.photosAlbum.assetExists(assetId))) {
      return assetId;
    }
  }
  return files.withTemporaryDirectory(async directory => {
    const file = await preparePhotoFile(run, entry, directory);
    const copyId =
      file.fileHash === entry.contentHash
        ? null
        : await selectAssetIdByHash(database, file.fileHash);
    const existingId = copyId ?? (await recoverAssetId(run, entry, file));
    return existingId ?? (entry.status === 'detached' ? null : createAsset(run, entry, file));
  });
}
