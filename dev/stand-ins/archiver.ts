import fs from 'node:fs';
import { basename, dirname, relative, resolve, sep } from 'node:path';

import AdmZip, { type IZipEntry } from 'adm-zip';

import { AppError } from '@/src/libs/app-error';
import type { Archiver } from '@/src/types/platform';

import { mapNodeErrors } from './node-error';
import { assertFreeSpace, type Volume } from './volume';

const STORED_METHOD = 0;

function parseArchive<Result>(archivePath: string, parse: () => Result): Result {
  try {
    return parse();
  } catch (error) {
    throw new AppError('archiveDamaged', `Cannot read the archive ${archivePath}`, {
      cause: error,
    });
  }
}

function isRegularFile(entry: IZipEntry): boolean {
  const fileType = (entry.attr >>> 16) & fs.constants.S_IFMT;
  return !entry.isDirectory && fileType !== fs.constants.S_IFLNK;
}

function listEntries(archivePath: string): IZipEntry[] {
  const bytes = fs.readFileSync(archivePath);
  return parseArchive(archivePath, () => new AdmZip(bytes).getEntries().filter(isRegularFile));
}

export function createArchiver(volume: Volume): Archiver {
  return {
    createArchive: (sourcePaths, archivePath, onProgress) =>
      mapNodeErrors(() => {
        const archive = new AdmZip();
        sourcePaths.forEach((sourcePath, index) => {
          const entry = archive.addFile(basename(sourcePath), fs.readFileSync(sourcePath));
          entry.header.method = STORED_METHOD;
          onProgress((index + 1) / sourcePaths.length);
        });
        const bytes = archive.toBuffer();
        assertFreeSpace(volume, bytes.length);
        fs.writeFileSync(archivePath, bytes);
      }),

    getUncompressedByteCount: archivePath =>
      mapNodeErrors(() =>
        listEntries(archivePath).reduce((total, entry) => total + entry.header.size, 0),
      ),

    extractArchive: (archivePath, outputDirectory) =>
      mapNodeErrors(() => {
        const relativePaths = new Set<string>();
        let byteCount = 0;
        for (const entry of listEntries(archivePath)) {
          const outputPath = resolve(outputDirectory, entry.entryName);
          if (!outputPath.startsWith(resolve(outputDirectory) + sep)) continue;
          byteCount += entry.header.size;
          assertFreeSpace(volume, byteCount);
          const bytes = parseArchive(archivePath, () => entry.getData());
          fs.mkdirSync(dirname(outputPath), { recursive: true });
          fs.writeFileSync(outputPath, bytes);
          relativePaths.add(relative(outputDirectory, outputPath));
        }
        return [...relativePaths];
      }),
  };
}
