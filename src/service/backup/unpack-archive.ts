import { AppError } from '@/src/libs/app-error';
import { MAX_IMAGE_BYTE_COUNT } from '@/src/libs/limits';
import { BACKUP_MANIFEST_NAME } from '@/src/schema/backup.schema';
import type { ImportItem } from '@/src/service/import.service';
import type { Platform } from '@/src/types/platform';

import { parseBackupManifest } from './parse-manifest';

/** What macOS and Windows add to a directory. */
const SYSTEM_FILE_PATH = /(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/i;
/** Leaves room for the database to grow. */
const RESERVED_BYTE_COUNT = MAX_IMAGE_BYTE_COUNT;

function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/**
 * Extracts a ZIP into `outputDirectory`, and returns its files in the order to import them. A
 * manifest, at any depth, supplies the tags, text and dates of the images beside it.
 */
export async function unpackArchive(
  { archiver, fileStore }: Platform,
  archivePath: string,
  outputDirectory: string,
): Promise<ImportItem[]> {
  const byteCount = await archiver.getUncompressedByteCount(archivePath);
  const freeByteCount = await fileStore.getFreeByteCount();
  if (byteCount + RESERVED_BYTE_COUNT > freeByteCount) {
    throw new AppError(
      'archiveTooLarge',
      `Archive ${archivePath} needs ${byteCount} bytes, and ${freeByteCount} are free`,
    );
  }

  await fileStore.createDirectory(outputDirectory);
  const extractedPaths = await archiver.extractArchive(archivePath, outputDirectory);
  const paths = new Set(extractedPaths.filter(path => !SYSTEM_FILE_PATH.test(path)));
  if (paths.size === 0) {
    throw new AppError('archiveEmpty', `Archive ${archivePath} has no files`);
  }

  const items: ImportItem[] = [];
  for (const manifestPath of [...paths].filter(
    path => getBaseName(path) === BACKUP_MANIFEST_NAME,
  )) {
    paths.delete(manifestPath);
    const json = await fileStore.readText(`${outputDirectory}/${manifestPath}`);
    for (const { file, ...details } of await parseBackupManifest(json)) {
      // `file` only selects an extracted path, so it cannot name a file outside the directory.
      const path = manifestPath.slice(0, -BACKUP_MANIFEST_NAME.length) + file;
      items.push(
        paths.delete(path)
          ? { ...details, name: file, path: `${outputDirectory}/${path}` }
          : { name: file, errorCode: 'backupImageMissing' },
      );
    }
  }
  return items.concat(
    [...paths].map(path => ({ name: getBaseName(path), path: `${outputDirectory}/${path}` })),
  );
}
