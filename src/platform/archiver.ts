import { getFSInfo, readDir } from '@dr.pogodin/react-native-fs';
import { BEST_SPEED, getUncompressedSize, subscribe, unzip, zip } from 'react-native-zip-archive';

import { AppError, type ErrorCode } from '@/src/libs/app-error';
import { MAX_IMAGE_BYTE_COUNT } from '@/src/libs/limits';
import type { Archiver } from '@/src/types/platform';

import { mapNativeErrors, type NativeError } from './native-error';

/** The library gives a full volume no code of its own, so the free space identifies that cause. */
async function mapWriteErrors(operation: Promise<string>, defaultCode: ErrorCode): Promise<void> {
  try {
    await operation;
  } catch (error) {
    const { freeSpace } = await getFSInfo();
    const code = freeSpace < MAX_IMAGE_BYTE_COUNT ? 'diskFull' : defaultCode;
    throw new AppError(code, (error as NativeError).message, { cause: error });
  }
}

async function listFiles(directory: string, prefix = ''): Promise<string[]> {
  const pathGroups: string[][] = [];
  for (const entry of await readDir(directory)) {
    if (entry.isFile()) pathGroups.push([prefix + entry.name]);
    if (entry.isDirectory()) {
      pathGroups.push(await listFiles(`${directory}/${entry.name}`, `${prefix}${entry.name}/`));
    }
  }
  return pathGroups.flat();
}

export const archiver: Archiver = {
  async createArchive(sourcePaths, archivePath, onProgress) {
    const subscription = subscribe(({ progress }) => onProgress(progress));
    try {
      await mapWriteErrors(zip(sourcePaths, archivePath, BEST_SPEED), 'unexpected');
    } finally {
      subscription.remove();
    }
  },

  getUncompressedByteCount: archivePath =>
    mapNativeErrors(getUncompressedSize(archivePath), {}, 'archiveDamaged'),

  // The library skips links, and rejects the whole archive when an entry leaves the directory.
  async extractArchive(archivePath, outputDirectory) {
    await mapWriteErrors(unzip(archivePath, outputDirectory), 'archiveDamaged');
    return (await listFiles(outputDirectory)).sort();
  },
};
