import type { OcrLanguage } from './platform';

export type MimeType = 'image/jpeg' | 'image/png' | 'image/heic' | 'image/webp' | 'image/gif';

export type MemeSource = 'import' | 'share' | 'curated';

export type OcrStatus = 'pending' | 'done' | 'failed';

/** The properties that follow from an image's bytes. */
export interface ImageInfo {
  contentHash: string;
  mimeType: MimeType;
  width: number;
  height: number;
  byteCount: number;
  isAnimated: boolean;
}

/** A meme as the interface shows it. Timestamps are milliseconds since the epoch. */
export interface Meme extends ImageInfo {
  id: string;
  /** Relative to the library directory. */
  filePath: string;
  sortKey: number;
  source: MemeSource;
  curatedId: string | null;
  ocrText: string;
  ocrStatus: OcrStatus;
  ocrLang: OcrLanguage[];
  /** Tag names, in the order of addition. */
  tags: string[];
  shareCount: number;
  lastSharedAt: number | null;
  createdAt: number;
  deletedAt: number | null;
}

export interface Tag {
  id: string;
  name: string;
  nameKey: string;
  /** Counts live memes only. */
  memeCount: number;
}

export interface SelectionTag extends Tag {
  /** How many of the selected memes have the tag. */
  selectedCount: number;
}

export type MemeFilter =
  | { type: 'all' }
  | { type: 'untagged' }
  | { type: 'mostSent' }
  | { type: 'recentlySent' }
  | { type: 'deleted' }
  | { type: 'tag'; tagId: string };

export interface Page<Item, Cursor> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}

export interface LibraryTotals {
  liveCount: number;
  untaggedCount: number;
  sentCount: number;
  deletedCount: number;
  pendingOcrCount: number;
  /** Includes soft-deleted memes, whose files remain. */
  byteCount: number;
}
