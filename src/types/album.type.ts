import type { ErrorCode } from '@/src/libs/app-error';

import type { PhotoAccess } from './platform';

/**
 * - `pending`: not in the album. A live meme is added, with a new asset if it has none.
 * - `detached`: its album was deleted. Added again only if its photo still exists.
 * - `added`: in the album.
 * - `skipped`: the user deleted its photo, or removed it from the album.
 * - `failed`: its file is unreadable, or Photos refused it.
 */
export type AlbumEntryStatus = 'pending' | 'detached' | 'added' | 'skipped' | 'failed';

export interface AlbumProgress {
  phase: 'matching' | 'adding' | 'favorites';
  completedCount: number;
  totalCount: number;
}

export interface AlbumStatus {
  addedCount: number;
  failedCount: number;
  /** Null until the first check. */
  access: PhotoAccess | null;
  /** Null while the job is idle. */
  progress: AlbumProgress | null;
  /** The error that ended the last run. */
  errorCode: ErrorCode | null;
}
