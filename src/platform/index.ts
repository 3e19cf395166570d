import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { configurationModule } from '@/modules/quipbox-configuration';
import type { Platform } from '@/src/types/platform';

import { archiver } from './archiver';
import { createBillingService } from './billing-service';
import { clipboard } from './clipboard';
import { createFileStore } from './file-store';
import { imageCodec } from './image-codec';
import { ocrService } from './ocr-service';
import { createPhotosAlbum } from './photos-album';
import { createDocumentPicker, createImagePicker } from './pickers';
import { shareSheet } from './share-sheet';
import { openDatabase } from './sql-database';
import { createSyncStore } from './sync-store';
import { systemService } from './system-service';

export function createIosPlatform(): Platform {
  const { appGroupPath, cloudContainerId, productId, ...configuration } =
    configurationModule.getConfiguration();
  const fileStore = createFileStore(appGroupPath);

  return {
    openDatabase,
    fileStore,
    keyValueStore: createAsyncStorage('quipbox'),
    archiver,
    imagePicker: createImagePicker(fileStore),
    documentPicker: createDocumentPicker(fileStore),
    imageCodec,
    ocrService,
    shareSheet,
    clipboard,
    syncStore: createSyncStore(cloudContainerId),
    billingService: createBillingService(productId),
    photosAlbum: createPhotosAlbum(fileStore),
    clock: { getTime: Date.now },
    system: systemService,
    configuration,
  };
}
