import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { NativeModules } from 'react-native';

import { createRejection } from './rejection';

/** The app's sandbox. It holds an empty `Library/Caches` and `tmp` at the start of each test. */
export const containerDirectory = fs.mkdtempSync(join(tmpdir(), 'quipbox-container-'));

beforeEach(() => {
  fs.mkdirSync(join(containerDirectory, 'Library/Caches'), { recursive: true });
  fs.mkdirSync(join(containerDirectory, 'tmp'));
});
afterEach(() => fs.rmSync(containerDirectory, { recursive: true }));

function assertExists(path: string, code: string): void {
  if (!fs.existsSync(path)) throw createRejection(code);
}

function assertAbsent(path: string): void {
  if (fs.existsSync(path)) throw createRejection('NSCocoaErrorDomain:516');
}

function readFile(path: string): Buffer {
  assertExists(path, 'ENOENT');
  return fs.readFileSync(path);
}

function describePath(path: string) {
  assertExists(path, 'NSCocoaErrorDomain:260');
  const stats = fs.lstatSync(path);
  return { size: stats.size, type: stats.isDirectory() ? 'directory' : 'regular' };
}

/** A model of ReactNativeFs.mm with its error codes. Import it before the library. */
export const fsModule = {
  getConstants: () => ({
    CachesDirectoryPath: join(containerDirectory, 'Library/Caches'),
    LibraryDirectoryPath: join(containerDirectory, 'Library'),
    TemporaryDirectoryPath: `/private${containerDirectory}/tmp/`,
    FileTypeDirectory: 'directory',
    FileTypeRegular: 'regular',
  }),
  getFSInfo: jest.fn(async () => ({ freeSpace: 1e9, totalSpace: 2e9 })),
  exists: async (path: string) => fs.existsSync(path),
  stat: async (path: string) => describePath(path),
  mkdir: async (path: string) => fs.mkdirSync(path, { recursive: true }),
  readFile: async (path: string) => readFile(path).toString('base64'),
  read: async (path: string, length: number, position: number) =>
    readFile(path).toString('base64', position, length > 0 ? position + length : undefined),
  hash: async (path: string, algorithm: string) =>
    createHash(algorithm).update(readFile(path)).digest('hex'),
  async readDir(path: string) {
    assertExists(path, 'NSCocoaErrorDomain:260');
    return fs.readdirSync(path).map(name => ({ name, ...describePath(join(path, name)) }));
  },
  async unlink(path: string) {
    assertExists(path, 'ENOENT');
    fs.rmSync(path, { recursive: true });
  },
  async moveFile(sourcePath: string, destinationPath: string) {
    assertExists(sourcePath, 'NSCocoaErrorDomain:4');
    assertAbsent(destinationPath);
    fs.renameSync(sourcePath, destinationPath);
  },
  copyFile: jest.fn(async (sourcePath: string, destinationPath: string) => {
    assertExists(sourcePath, 'NSCocoaErrorDomain:260');
    assertAbsent(destinationPath);
    fs.copyFileSync(sourcePath, destinationPath);
  }),
};

NativeModules.ReactNativeFs = fsModule;
