import type { Language } from './language.type';
import type { ImageInfo, MemeSource, OcrStatus } from './meme.type';
import type { OcrLanguage } from './platform';

export type RecordState = 'live' | 'softDeleted' | 'purged';

/** The history of one tag on one meme. The tag applies while `addedAt` exceeds `removedAt`. */
export interface TagEntry {
  nameKey: string;
  name: string;
  /** The catalog languages that supplied the tag. Empty when the user added it. */
  curatedLanguages: Language[];
  addedAt: number;
  removedAt: number | null;
}

export type NewTag = Pick<TagEntry, 'name' | 'curatedLanguages'>;

/** `user` marks a correction or an explicit Re-run. */
export type TextOrigin = 'automatic' | 'user';

export interface RecordText {
  value: string;
  languages: OcrLanguage[];
  origin: TextOrigin;
  updatedAt: number;
}

/** The state of a meme that is the same on every device. Every edit produces a new record. */
export interface MemeRecord {
  contentHash: string;
  state: RecordState;
  source: MemeSource;
  createdAt: number;
  /** Advances on a save, soft delete, restore or Erase now, and on nothing else. */
  updatedAt: number;
  deletedAt: number | null;
  curatedId: string | null;
  /** Sorted by `nameKey`. */
  tags: TagEntry[];
  /** Null until recognition finishes. */
  text: RecordText | null;
}

/** The fields of a meme row that a record does not determine. */
export interface LocalFields extends ImageInfo {
  id: string;
  sortKey: number;
  filePath: string;
  ocrStatus: OcrStatus;
}

/** A record with its device-local bookkeeping. */
export interface StoredRecord {
  record: MemeRecord;
  /** Null for a tombstone. */
  row: LocalFields | null;
  needsPush: boolean;
  remoteVersion: string | null;
}
