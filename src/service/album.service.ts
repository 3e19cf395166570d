import { getErrorCode } from '@/src/libs/app-error';
import {
  countEntries,
  requeueFailedEntries,
  requeueLiveEntries,
} from '@/src/models/album-entry.model';
import { selectAlbumState } from '@/src/models/album-state.model';
import type { AlbumStatus } from '@/src/types/album.type';
import type { PhotoAccess } from '@/src/types/platform';

import { createAlbumAdder } from './album/add-memes';
import { ALBUM_TITLE, type AlbumRun } from './album/album-run';
import { removeDeletedMemes } from './album/remove-memes';
import { markFavorites, unmarkFavorites } from './album/update-favorites';
import type { EntitlementService } from './entitlement.service';
import type { ServiceContext } from './service-context';
import type { SettingsService } from './settings.service';

/** One job works through the queues in `albumEntries`, so any run resumes an interrupted one. */
export interface AlbumService {
  /** Runs the job in the background, now and after each change that concerns the album. */
  startReconciling(): void;
  getStatus(): AlbumStatus;
  refreshAccess(): Promise<PhotoAccess>;
  /** Asks for photo access, and turns the album on only when the returned access is `full`. */
  enableAlbum(options: { withFavorites: boolean }): Promise<PhotoAccess>;
  /** Also turns Favorites off. The album keeps its photos. */
  disableAlbum(): Promise<void>;
  /** Queues the failed memes again, and resolves when the job has run. */
  retryAlbum(): Promise<void>;
}

export function createAlbumService(
  context: ServiceContext,
  settingsService: SettingsService,
  entitlementService: EntitlementService,
): AlbumService {
  const { platform, database, events, jobs } = context;
  const { getSettings, updateSettings } = settingsService;
  const adder = createAlbumAdder();
  let latestRun = Promise.resolve();
  let removalTimer: ReturnType<typeof setTimeout> | undefined;
  let status: AlbumStatus = {
    access: null,
    addedCount: 0,
    failedCount: 0,
    progress: null,
    errorCode: null,
  };

  function updateStatus(changes: Partial<AlbumStatus>): void {
    status = { ...status, ...changes };
    events.emit('albumChanged', status);
  }

  async function refreshAccess(): Promise<PhotoAccess> {
    const access = await platform.photosAlbum.getAccess();
    updateStatus({ access });
    return access;
  }

  async function refreshTotals(): Promise<void> {
    const { addedCount } = await selectAlbumState(database);
    updateStatus({ addedCount, failedCount: await countEntries(database, 'failed') });
  }

  function isAlbumActive(): boolean {
    return getSettings().albumEnabled && entitlementService.getEntitlement().premiumActive;
  }

  /** A run that has stopped stays stopped, so that no step follows a half-finished one. */
  function createRun(isRequired: () => boolean): AlbumRun {
    let isStopped = false;
    return {
      ...context,
      shouldContinue() {
        isStopped ||= jobs.isStopping() || !isRequired();
        return !isStopped;
      },
      reportProgress: progress => updateStatus({ progress }),
    };
  }

  async function updateAlbum(): Promise<void> {
    const run = createRun(isAlbumActive);
    await adder.addMemes(run);
    const remainingUndoTime = await removeDeletedMemes(run);
    clearTimeout(removalTimer);
    if (remainingUndoTime > 0 && run.shouldContinue()) {
      removalTimer = setTimeout(requestRun, remainingUndoTime);
    }
    await unmarkFavorites(run, 'checkedAndDeleted');
    await markFavorites(createRun(() => isAlbumActive() && getSettings().favoritesEnabled));
  }

  async function applyChanges(): Promise<void> {
    // A subscription can expire with no event while the app is open.
    if (
      getSettings().albumEnabled &&
      (await entitlementService.refreshEntitlement()).premiumActive
    ) {
      await updateAlbum();
    }
    if (!getSettings().favoritesEnabled) {
      await unmarkFavorites(
        createRun(() => !getSettings().favoritesEnabled),
        'checked',
      );
    }
  }

  const queueRun = jobs.createSerialJob(async () => {
    try {
      if ((await refreshAccess()) === 'full') {
        updateStatus({ errorCode: null });
        await applyChanges();
      }
    } catch (error) {
      updateStatus({ errorCode: getErrorCode(error) });
      throw error;
    } finally {
      await refreshTotals().finally(() => updateStatus({ progress: null }));
    }
  });

  function requestRun(): Promise<void> {
    latestRun = queueRun();
    return latestRun;
  }

  async function retryAlbum(): Promise<void> {
    await requeueFailedEntries(database);
    await requestRun();
  }

  async function handleForeground(): Promise<void> {
    adder.invalidateScan();
    await refreshAccess();
    // Closing a system prompt foregrounds the app, so a run would repeat the refused change.
    await latestRun;
    if (status.errorCode !== 'photoChangeRefused') {
      await requestRun();
    }
  }

  return {
    startReconciling() {
      events.on('libraryChanged', ({ aspects }) => {
        if (aspects.includes('state') && getSettings().albumEnabled) {
          void requestRun();
        }
      });
      events.on('settingsChanged', requestRun);
      events.on('entitlementChanged', requestRun);
      events.on('foregrounded', () => jobs.runJob(handleForeground));
      events.on('stopping', () => clearTimeout(removalTimer));
      void jobs.runJob(() => refreshTotals().then(retryAlbum));
    },
    getStatus: () => status,
    refreshAccess,
    async enableAlbum({ withFavorites }) {
      const access = await platform.photosAlbum.requestAccess();
      updateStatus({ access });
      if (access === 'full') {
        await platform.photosAlbum.ensureAlbum(ALBUM_TITLE);
        await requeueLiveEntries(database);
        adder.invalidateScan();
        await updateSettings({ albumEnabled: true, favoritesEnabled: withFavorites });
      }
      return access;
    },
    disableAlbum: () => updateSettings({ albumEnabled: false, favoritesEnabled: false }),
    retryAlbum,
  };
}
