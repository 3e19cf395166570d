export type CloudStatus =
  | { state: 'available'; /** Opaque, and stable for one cloud account. */ accountId: string }
  | { state: 'signedOut' };

export interface RemoteRecord {
  contentHash: string;
  /** The serialised record. Unvalidated. */
  json: string;
  /** Opaque token of this revision, for a later conditional write. */
  version: string;
}

export interface PulledPage {
  records: RemoteRecord[];
  cursor: string;
  hasMore: boolean;
}

export type FileChange =
  { action: 'keep' } | { action: 'delete' } | { action: 'upload'; path: string };

export interface RecordWrite {
  contentHash: string;
  json: string;
  /** The revision that this write replaces, or null when no record is expected. */
  expectedVersion: string | null;
  /** Applied atomically with the record. */
  file: FileChange;
}

export type WriteResult =
  | { contentHash: string; outcome: 'saved'; version: string }
  | { contentHash: string; outcome: 'conflict' };

/**
 * The user's private cloud container. Methods reject with `cloudSignedOut`, `cloudUnreachable`,
 * `cloudBusy` (with `retryAfterSeconds`), `cloudFull`, `cloudCursorExpired` or `cloudDataDeleted`.
 */
export interface SyncStore {
  getStatus(): Promise<CloudStatus>;
  /** Creates the record zone if it is absent. The methods below reject without it. */
  ensureZone(): Promise<void>;
  /** Returns records changed after `cursor`, without files. A null cursor starts from the beginning. */
  pullChanges(cursor: string | null): Promise<PulledPage>;
  /** Each write succeeds or conflicts on its own. A rejection can follow some saved writes. */
  pushChanges(writes: RecordWrite[]): Promise<WriteResult[]>;
  /** Rejects with `cloudFileMissing` when the record is absent or has no available file. */
  downloadFile(contentHash: string, destinationPath: string): Promise<void>;
}
