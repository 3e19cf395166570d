import { getErrorCode } from '@/src/libs/app-error';
import { yieldToEventLoop } from '@/src/libs/batches';
import { INBOX_FORMAT } from '@/src/libs/inbox-format';
import type { InboxReport } from '@/src/types/inbox.type';

import { importEntry } from './inbox/import-entry';
import { startInboxPublisher } from './inbox/inbox-publisher';
import type { SaveRequest, SaveResult, SaveService } from './save.service';
import type { ServiceContext } from './service-context';
import type { SettingsService } from './settings.service';

/** The app's side of the exchange with the share extension. */
export interface InboxService {
  /** Imports now and on each foreground, and publishes each change to the library. */
  startInbox(): void;
  /** Imports the entries in the order of sharing, then emits `inboxImported`. */
  importEntries(): Promise<void>;
  /** Returns what was imported or failed since the previous call. */
  consumeReport(): InboxReport;
}

export function createInboxService(
  context: ServiceContext,
  saveService: SaveService,
  settingsService: SettingsService,
): InboxService {
  const { platform, events, jobs } = context;
  const { fileStore, system } = platform;
  // A kept entry fails again on each foreground, but is reported once per launch.
  const reportedFailures = new Set<string>();
  let report: InboxReport = { importedCount: 0, failureCodes: [] };
  let requestPublication: (() => Promise<void>) | undefined;

  /** The entry stays until its hash is published, so the extension always finds one of the two. */
  async function saveImage(request: SaveRequest): Promise<SaveResult> {
    const result = await saveService.saveImage(request);
    await requestPublication?.();
    return result;
  }

  async function importAndReport(entryName: string): Promise<void> {
    try {
      if ((await importEntry(context, { saveImage }, entryName)) === 'imported') {
        report.importedCount += 1;
      }
    } catch (error) {
      system.logError(error);
      const code = getErrorCode(error);
      if (!reportedFailures.has(`${entryName}:${code}`)) {
        reportedFailures.add(`${entryName}:${code}`);
        report.failureCodes.push(code);
      }
    }
  }

  const importEntries = jobs.createSerialJob(async () => {
    const directory = `${fileStore.directories.appGroup}/${INBOX_FORMAT.entriesPath}`;
    await fileStore.createDirectory(directory);
    for (const entryName of (await fileStore.listDirectory(directory)).sort()) {
      if (jobs.isStopping()) {
        return;
      }
      await importAndReport(entryName);
      await yieldToEventLoop();
    }
    events.emit('inboxImported');
  });

  return {
    startInbox() {
      events.on('foregrounded', importEntries);
      void importEntries();
      requestPublication = startInboxPublisher(context, settingsService);
    },
    importEntries,
    consumeReport() {
      const consumedReport = report;
      report = { importedCount: 0, failureCodes: [] };
      return consumedReport;
    },
  };
}
