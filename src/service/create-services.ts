import type { Platform } from '@/src/types/platform';

import { createExportService, type ExportService } from './backup/export.service';
import { createFileImportService, type FileImportService } from './backup/file-import.service';
import { createAlbumService, type AlbumService } from './album.service';
import { createCatalogService, type CatalogService } from './catalog.service';
import { createCuratedService, type CuratedService } from './curated.service';
import { createEntitlementService, type EntitlementService } from './entitlement.service';
import { createImportService, type ImportService } from './import.service';
import { createIndexRebuildService, type IndexRebuildService } from './index-rebuild.service';
import { createInboxService, type InboxService } from './inbox.service';
import { createMaintenanceService, type MaintenanceService } from './maintenance.service';
import { createMemeService, type MemeService } from './meme.service';
import { openServiceContext } from './open-context';
import { createRecentSearchService, type RecentSearchService } from './recent-search.service';
import { createRecognitionService, type RecognitionService } from './recognition.service';
import { createSaveService, type SaveService } from './save.service';
import { createSearchService, type SearchService } from './search.service';
import type { ServiceContext } from './service-context';
import { createSettingsService, type SettingsService } from './settings.service';
import { createShareService, type ShareService } from './share.service';
import { createSyncService, type SyncService } from './sync/sync.service';
import { createTagService, type TagService } from './tag.service';

export interface Services extends ServiceContext {
  albumService: AlbumService;
  catalogService: CatalogService;
  curatedService: CuratedService;
  exportService: ExportService;
  fileImportService: FileImportService;
  entitlementService: EntitlementService;
  importService: ImportService;
  indexRebuildService: IndexRebuildService;
  inboxService: InboxService;
  maintenanceService: MaintenanceService;
  memeService: MemeService;
  recentSearchService: RecentSearchService;
  recognitionService: RecognitionService;
  saveService: SaveService;
  searchService: SearchService;
  settingsService: SettingsService;
  shareService: ShareService;
  syncService: SyncService;
  tagService: TagService;
  /** Call once. Until then, the services work only on request. */
  startBackgroundJobs(): void;
  /** Waits for the running jobs, then closes the database. */
  stopServices(): Promise<void>;
}

export async function createServices(platform: Platform): Promise<Services> {
  const context = await openServiceContext(platform);
  const settingsService = await createSettingsService(context);
  const entitlementService = await createEntitlementService(context);
  const albumService = createAlbumService(context, settingsService, entitlementService);
  const memeService = createMemeService(context);
  const tagService = createTagService(context);
  const saveService = createSaveService(context);
  const importService = createImportService(context, saveService);
  const inboxService = createInboxService(context, saveService, settingsService);
  const fileImportService = createFileImportService(context, importService);
  const exportService = createExportService(context);
  const recognitionService = createRecognitionService(context);
  const searchService = createSearchService(context.database);
  const recentSearchService = await createRecentSearchService(platform);
  const indexRebuildService = createIndexRebuildService(context, recognitionService);
  const shareService = createShareService(context);
  const maintenanceService = createMaintenanceService(context);
  const syncService = await createSyncService(context, settingsService);

  return {
    ...context,
    albumService,
    catalogService: createCatalogService(context),
    curatedService: createCuratedService(context, saveService),
    exportService,
    fileImportService,
    entitlementService,
    importService,
    indexRebuildService,
    inboxService,
    maintenanceService,
    memeService,
    recentSearchService,
    recognitionService,
    saveService,
    searchService,
    settingsService,
    shareService,
    syncService,
    tagService,
    startBackgroundJobs() {
      recognitionService.startQueue();
      void indexRebuildService.resumeRebuild();
      inboxService.startInbox();
      entitlementService.startChecks();
      albumService.startReconciling();
      maintenanceService.startMaintenance();
      syncService.startSync();
    },
    async stopServices() {
      context.events.emit('stopping');
      await context.jobs.stopJobs();
      await context.database.close();
    },
  };
}
