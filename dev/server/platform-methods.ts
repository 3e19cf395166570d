import { copyFile } from 'node:fs/promises';
import { resolve, sep } from 'node:path';

import type { RecordWrite, SqlDatabase } from '@/src/types/platform';

import { type Device, getAssetPath } from './device';

type PathSelector = (args: unknown[]) => unknown[];

const selectNone: PathSelector = () => [];
const selectFirst: PathSelector = args => [args[0]];
const selectSecond: PathSelector = args => [args[1]];
const selectFirstTwo: PathSelector = args => args.slice(0, 2).flat();

/** The arguments that are paths, for each method (or every method of a service) that has any. */
const PATH_SELECTORS: Record<string, PathSelector> = {
  fileStore: selectFirst,
  'fileStore.getFreeByteCount': selectNone,
  'fileStore.moveFile': selectFirstTwo,
  'fileStore.copyFile': selectFirstTwo,
  'fileStore.downloadFile': selectSecond,
  archiver: selectFirstTwo,
  imageCodec: selectFirstTwo,
  'imageCodec.readImageInfo': selectFirst,
  ocrService: selectFirst,
  shareSheet: selectFirstTwo,
  'clipboard.copyImage': selectFirst,
  'syncStore.downloadFile': selectSecond,
  'syncStore.pushChanges': ([writes]) =>
    (writes as RecordWrite[]).flatMap(({ file }) => (file.action === 'upload' ? file.path : [])),
  'photosAlbum.createAsset': selectFirst,
};

/** Statements that name a file, which could be outside the data directory. */
const FILE_STATEMENT_PATTERN = /^(\s|;|--.*\n|\/\*[^]*?\*\/)*(ATTACH|VACUUM\b[^]*\bINTO)\b/i;

function createDatabaseMethods(device: Device): SqlDatabase & { open(): Promise<void> } {
  return {
    async open() {
      await device.database?.close();
      device.database = await device.platform.openDatabase();
    },
    executeSql(sql, parameters) {
      if (!device.database) throw new Error('The database is not open');
      if (FILE_STATEMENT_PATTERN.test(sql)) throw new Error('sql must not name a file');
      return device.database.executeSql(sql, parameters);
    },
    close: async () => device.database?.close(),
  };
}

/** The services that the page calls. Callbacks do not cross the connection. */
export function getPlatformServices(device: Device): Record<string, object> {
  const { platform } = device;
  return {
    database: createDatabaseMethods(device),
    ocrService: device.ocrService,
    fileStore: platform.fileStore,
    keyValueStore: platform.keyValueStore,
    archiver: {
      ...platform.archiver,
      createArchive: (sourcePaths: string[], archivePath: string) =>
        platform.archiver.createArchive(sourcePaths, archivePath, () => undefined),
    },
    imageCodec: platform.imageCodec,
    shareSheet: platform.shareSheet,
    clipboard: platform.clipboard,
    syncStore: platform.syncStore,
    billingService: platform.billingService,
    photosAlbum: {
      ...platform.photosAlbum,
      async createAsset(path: string) {
        const assetId = await platform.photosAlbum.createAsset(path);
        await copyFile(path, getAssetPath(device, assetId));
        return assetId;
      },
    },
    system: platform.system,
  };
}

export function assertInsideDevice(device: Device, path: unknown): asserts path is string {
  if (typeof path !== 'string' || !resolve(path).startsWith(device.platform.directory + sep)) {
    throw new Error(`path is outside the device's data directory: ${String(path)}`);
  }
}

export function assertSafeArguments(
  device: Device,
  call: { service: string; method: string; args: unknown[] },
  serverOrigin: string,
): void {
  const name = `${call.service}.${call.method}`;
  const selectPaths = PATH_SELECTORS[name] ?? PATH_SELECTORS[call.service] ?? selectNone;
  for (const path of selectPaths(call.args)) assertInsideDevice(device, path);
  if (name === 'fileStore.downloadFile' && new URL(String(call.args[0])).origin !== serverOrigin) {
    throw new Error(`url is not on the dev server ${serverOrigin}`);
  }
}
