import { Semaphore } from 'async-mutex';

import { getErrorCode, type ErrorCode } from '@/src/libs/app-error';
import { inspectImage, type StagedImage } from '@/src/service/library/inspect-image';

import { SyncAbortedError } from './guarded-store';
import type { SyncSession } from './sync-session';

const MAX_CONCURRENT_DOWNLOADS = 4;

/** These would fail every download, so they end the run. Any other failure concerns one file. */
const RUN_ERROR_CODES: ErrorCode[] = [
  'cloudSignedOut',
  'cloudUnreachable',
  'cloudBusy',
  'cloudDataDeleted',
  'diskFull',
];

async function downloadImage(
  { platform, store }: SyncSession,
  contentHash: string,
  directory: string,
): Promise<StagedImage> {
  const path = `${directory}/${contentHash}`;
  await store.downloadFile(contentHash, path);
  const image = await inspectImage(platform, path);
  if (image.info.contentHash !== contentHash) {
    throw new Error(`Cloud file ${contentHash} has the content hash ${image.info.contentHash}`);
  }
  return image;
}

/** Returns the verified images by `contentHash`. Omits a file that is missing or damaged. */
export async function downloadImages(
  session: SyncSession,
  contentHashes: string[],
  directory: string,
): Promise<Map<string, StagedImage>> {
  const semaphore = new Semaphore(MAX_CONCURRENT_DOWNLOADS);
  const images = new Map<string, StagedImage>();
  const runErrors: unknown[] = [];

  async function collectImage(contentHash: string): Promise<void> {
    if (runErrors.length > 0) {
      return;
    }
    try {
      images.set(contentHash, await downloadImage(session, contentHash, directory));
    } catch (error) {
      if (error instanceof SyncAbortedError || RUN_ERROR_CODES.includes(getErrorCode(error))) {
        runErrors.push(error);
      } else {
        session.platform.system.logError(error);
      }
    }
  }

  await Promise.all(contentHashes.map(hash => semaphore.runExclusive(() => collectImage(hash))));
  if (runErrors.length > 0) {
    throw runErrors[0];
  }
  return images;
}
