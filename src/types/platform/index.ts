import type { BillingService } from './billing.type';
import type {
  Clipboard,
  DocumentPicker,
  ImageCodec,
  ImagePicker,
  OcrService,
  ShareSheet,
} from './image.type';
import type { PhotosAlbum } from './photos.type';
import type { Archiver, FileStore, KeyValueStore, SqlDatabase } from './storage.type';
import type { SyncStore } from './sync.type';
import type { BuildConfiguration, Clock, SystemService } from './system.type';

export type * from './billing.type';
export type * from './image.type';
export type * from './photos.type';
export type * from './storage.type';
export type * from './sync.type';
export type * from './system.type';

/** Everything outside JavaScript. Expected failures reject with an `AppError`. */
export interface Platform {
  /** Opens a new connection. Rejects with `databaseUnreadable`. */
  openDatabase(): Promise<SqlDatabase>;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  archiver: Archiver;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  imageCodec: ImageCodec;
  ocrService: OcrService;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  syncStore: SyncStore;
  billingService: BillingService;
  photosAlbum: PhotosAlbum;
  clock: Clock;
  system: SystemService;
  configuration: BuildConfiguration;
}
