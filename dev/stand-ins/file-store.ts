import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';

import type { Directories, FileStore } from '@/src/types/platform';

import { downloadBytes } from './download';
import { mapNodeErrors } from './node-error';
import { assertFreeSpace, type Volume } from './volume';

function readLeadingBytes(path: string, maxByteCount: number): Uint8Array {
  const descriptor = fs.openSync(path, 'r');
  try {
    const bytes = new Uint8Array(Math.min(maxByteCount, fs.fstatSync(descriptor).size));
    fs.readSync(descriptor, bytes);
    return bytes;
  } finally {
    fs.closeSync(descriptor);
  }
}

export function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export function createFileStore(rootDirectory: string, volume: Volume): FileStore {
  const directories: Directories = {
    library: join(rootDirectory, 'library'),
    temporary: join(rootDirectory, 'temporary'),
    appGroup: join(rootDirectory, 'app-group'),
  };
  for (const directory of Object.values(directories)) fs.mkdirSync(directory, { recursive: true });

  function writeAtomically(path: string, bytes: Uint8Array): void {
    assertFreeSpace(volume, bytes.length);
    const partialPath = `${path}.${randomUUID()}.partial`;
    fs.writeFileSync(partialPath, bytes);
    fs.renameSync(partialPath, path);
  }

  return {
    directories,
    getFileUri: path => `file://${path}`,
    pathExists: async path => fs.existsSync(path),
    getByteCount: path => mapNodeErrors(() => fs.statSync(path).size),
    getFreeByteCount: async () => volume.freeByteCount,
    readBytes: (path, maxByteCount) => mapNodeErrors(() => readLeadingBytes(path, maxByteCount)),
    readText: path => mapNodeErrors(() => fs.readFileSync(path, 'utf8')),
    writeText: (path, text) => mapNodeErrors(() => writeAtomically(path, Buffer.from(text))),
    hashFile: path => mapNodeErrors(() => hashBytes(fs.readFileSync(path))),
    moveFile: (sourcePath, destinationPath) =>
      mapNodeErrors(() => {
        if (fs.existsSync(destinationPath)) {
          throw new Error(`destinationPath already exists: ${destinationPath}`);
        }
        fs.renameSync(sourcePath, destinationPath);
      }),
    copyFile: (sourcePath, destinationPath) =>
      mapNodeErrors(() => {
        assertFreeSpace(volume, fs.statSync(sourcePath).size);
        fs.copyFileSync(sourcePath, destinationPath, fs.constants.COPYFILE_EXCL);
      }),
    deletePath: async path => fs.rmSync(path, { recursive: true, force: true }),
    createDirectory: path =>
      mapNodeErrors(() => {
        fs.mkdirSync(path, { recursive: true });
      }),
    listDirectory: path => mapNodeErrors(() => fs.readdirSync(path)),
    downloadFile: async (url, destinationPath, limits) => {
      const bytes = await downloadBytes(url, limits);
      await mapNodeErrors(() => writeAtomically(destinationPath, bytes));
    },
  };
}
