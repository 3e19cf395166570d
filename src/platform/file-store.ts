import * as fs from '@dr.pogodin/react-native-fs';

import { filesModule } from '@/modules/quipbox-files';
import type { FileStore } from '@/src/types/platform';

import { convertPathToUri } from './file-uri';
import {
  FILE_ERROR_CODES,
  mapNativeErrors,
  type NativeErrorCodes,
  resolveOnErrorCode,
} from './native-error';

const DOWNLOAD_ERROR_CODES: NativeErrorCodes = {
  ...FILE_ERROR_CODES,
  ERR_TOO_LARGE: 'fileTooLarge',
};

function mapFileErrors<Result>(operation: Promise<Result>): Promise<Result> {
  return mapNativeErrors(operation, FILE_ERROR_CODES);
}

function decodeBase64(base64: string): Uint8Array {
  const characters = atob(base64);
  const bytes = new Uint8Array(characters.length);
  for (let index = 0; index < bytes.length; index += 1) {
    bytes[index] = characters.charCodeAt(index);
  }
  return bytes;
}

export function createFileStore(appGroupPath: string): FileStore {
  return {
    directories: {
      library: `${fs.LibraryDirectoryPath}/Memes`,
      // Not under tmp/: that path starts with /private on a device, and react-native-zip-archive
      // then takes every entry for a path traversal.
      temporary: `${fs.CachesDirectoryPath}/Temporary`,
      appGroup: appGroupPath,
    },
    getFileUri: convertPathToUri,
    pathExists: path => mapFileErrors(fs.exists(path)),
    getByteCount: async path => (await mapFileErrors(fs.stat(path))).size,
    getFreeByteCount: () => mapFileErrors(filesModule.getAvailableByteCount()),
    readBytes: async (path, maxByteCount) =>
      decodeBase64(await mapFileErrors(fs.read(path, maxByteCount, 0, 'base64'))),
    readText: path => mapFileErrors(fs.readFile(path, 'utf8')),
    writeText: (path, text) => mapFileErrors(filesModule.writeText(path, text)),
    hashFile: path => mapFileErrors(fs.hash(path, 'sha256')),
    moveFile: (sourcePath, destinationPath) =>
      mapFileErrors(fs.moveFile(sourcePath, destinationPath)),
    copyFile: (sourcePath, destinationPath) =>
      mapFileErrors(fs.copyFile(sourcePath, destinationPath)),
    deletePath: path => mapFileErrors(resolveOnErrorCode(fs.unlink(path), 'ENOENT', undefined)),
    createDirectory: path => mapFileErrors(fs.mkdir(path)),
    listDirectory: path => mapFileErrors(fs.readdir(path)),
    downloadFile: (url, destinationPath, { timeoutMilliseconds, maxByteCount }) =>
      mapNativeErrors(
        filesModule.downloadFile(url, destinationPath, timeoutMilliseconds / 1000, maxByteCount),
        DOWNLOAD_ERROR_CODES,
        'downloadFailed',
      ),
  };
}
