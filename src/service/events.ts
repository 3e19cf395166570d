import mitt, { type Emitter } from 'mitt';

import type { AlbumStatus } from '@/src/types/album.type';
import type { Entitlement } from '@/src/types/platform';
import type { RebuildStatus } from '@/src/types/search.type';
import type { Settings } from '@/src/types/settings.type';
import type { SyncStatus } from '@/src/types/sync.type';

/**
 * - `state`: a meme was saved, soft-deleted, restored, purged, moved or linked to the catalog.
 * - `text`: its recognised text or its recognition status changed.
 */
export type ChangeAspect = 'state' | 'tags' | 'text' | 'shares';

export interface LibraryChange {
  memeIds: string[];
  aspects: ChangeAspect[];
}

type EventPayloads = {
  /** Emitted after the commit. */
  libraryChanged: LibraryChange;
  rebuildStatusChanged: RebuildStatus;
  settingsChanged: Settings;
  syncStatusChanged: SyncStatus;
  entitlementChanged: Entitlement;
  albumChanged: AlbumStatus;
  foregrounded: undefined;
  inboxImported: undefined;
  /** A service with a timer or a platform listener releases it on this event. */
  stopping: undefined;
};

export type ServiceEventName = keyof EventPayloads;

export type ServiceEvents = Emitter<EventPayloads>;

export function createServiceEvents(): ServiceEvents {
  return mitt<EventPayloads>();
}
