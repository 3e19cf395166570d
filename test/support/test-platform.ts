import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createArchiver } from '@/dev/stand-ins/archiver';
import { createBillingService, type FakeBillingService } from '@/dev/stand-ins/billing-service';
import { createFileStore } from '@/dev/stand-ins/file-store';
import { createImageCodec } from '@/dev/stand-ins/image-codec';
import { openSqlDatabase } from '@/dev/stand-ins/sql-database';
import { createSyncStore, type DirectorySyncStore } from '@/dev/stand-ins/sync-store';
import { createVolume, type Volume } from '@/dev/stand-ins/volume';
import type { KeyValueStore, PickedFile, Platform, SqlDatabase } from '@/src/types/platform';

import { createFakeOcrService, type FakeOcrService } from './fake-ocr-service';
import {
  createFakePhotosAlbum,
  type FakePhotosAlbum,
  type PhotoLibrary,
} from './fake-photos-album';
import {
  createFakeClipboard,
  createFakePicker,
  createFakeShareSheet,
  type FakeClipboard,
  type FakePicker,
  type FakeShareSheet,
} from './fake-sheets';
import {
  createFakeClock,
  createFakeSystemService,
  createMemoryKeyValueStore,
  type FakeClock,
  type FakeSystemService,
} from './fake-system';

export interface TestPlatformOptions {
  /** The device's data. The default is a new temporary directory. */
  directory?: string;
  /** Another platform's `cloudDirectory`, to sync with it. */
  cloudDirectory?: string;
  /** Another platform's `photosAlbum.library`, to share its photos. */
  photoLibrary?: PhotoLibrary;
  keyValueStore?: KeyValueStore;
  clock?: FakeClock;
  catalogUrl?: string;
}

export interface TestPlatform extends Platform {
  imagePicker: FakePicker;
  documentPicker: FakePicker;
  ocrService: FakeOcrService;
  shareSheet: FakeShareSheet;
  clipboard: FakeClipboard;
  syncStore: DirectorySyncStore;
  billingService: FakeBillingService;
  photosAlbum: FakePhotosAlbum;
  clock: FakeClock;
  system: FakeSystemService;
  volume: Volume;
  directory: string;
  cloudDirectory: string;
  databasePath: string;
  /** Writes `bytes` to a new file, as a picker does. */
  createPickedFile(bytes: Uint8Array, name?: string): PickedFile;
  /** Closes the connections, as the end of the process does. The platform stays usable. */
  closeConnections(): Promise<void>;
  /** Closes the connections and deletes `directory`. */
  dispose(): Promise<void>;
}

/** To restart the app, call `closeConnections` and create the services again on the platform. */
export function createTestPlatform(options: TestPlatformOptions = {}): TestPlatform {
  const directory = options.directory ?? fs.mkdtempSync(join(tmpdir(), 'quipbox-'));
  const cloudDirectory = options.cloudDirectory ?? join(directory, 'cloud');
  const databasePath = join(directory, 'library.sqlite');
  const pickerDirectory = join(directory, 'picker');
  const clock = options.clock ?? createFakeClock();
  const volume = createVolume();
  const fileStore = createFileStore(directory, volume);
  const syncStore = createSyncStore(cloudDirectory, volume);
  const connections: SqlDatabase[] = [];
  fs.mkdirSync(pickerDirectory, { recursive: true });

  async function closeConnections(): Promise<void> {
    syncStore.close();
    await Promise.all(connections.splice(0).map(connection => connection.close()));
  }

  return {
    async openDatabase() {
      const connection = await openSqlDatabase(databasePath, volume);
      connections.push(connection);
      return connection;
    },
    fileStore,
    keyValueStore: options.keyValueStore ?? createMemoryKeyValueStore(),
    archiver: createArchiver(volume),
    imagePicker: createFakePicker(),
    documentPicker: createFakePicker(),
    imageCodec: createImageCodec(volume),
    ocrService: createFakeOcrService(fileStore),
    shareSheet: createFakeShareSheet(),
    clipboard: createFakeClipboard(),
    syncStore,
    billingService: createBillingService(clock),
    photosAlbum: createFakePhotosAlbum(fileStore, clock, options.photoLibrary),
    clock,
    system: createFakeSystemService(),
    configuration: {
      appVersion: '1.0.0',
      // The client rejects this scheme, so a test that starts no catalog server opens no socket.
      catalogUrl: options.catalogUrl ?? 'unreachable://catalog/catalog.json',
      termsUrl: 'https://quipbox.example/terms',
      privacyUrl: 'https://quipbox.example/privacy',
    },

    volume,
    directory,
    cloudDirectory,
    databasePath,
    createPickedFile(bytes, name) {
      const path = join(pickerDirectory, randomUUID());
      fs.writeFileSync(path, bytes);
      return { path, name: name ?? null };
    },
    closeConnections,
    async dispose() {
      await closeConnections();
      fs.rmSync(directory, { recursive: true, force: true });
    },
  };
}
