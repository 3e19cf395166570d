import { getShardPath, INBOX_FORMAT } from '@/src/libs/inbox-format';
import type { InboxManifest, InboxSummary } from '@/src/types/inbox.type';
import type { Platform } from '@/src/types/platform';

export interface SharedImage {
  path: string;
  contentHash: string;
}

/** The counterpart of ios/ShareExtension/Inbox/Inbox.swift. It never opens the database. */
export interface InboxWriter {
  /** Returns null until the app has run once. */
  readSummary(): Promise<InboxSummary | null>;
  addEntry(image: SharedImage, tags: string[]): Promise<'saved' | 'duplicate'>;
}

export function createInboxWriter({ fileStore, clock, system }: Platform): InboxWriter {
  const { appGroup } = fileStore.directories;
  const entriesPath = `${appGroup}/${INBOX_FORMAT.entriesPath}`;
  let lastTimestamp = 0;

  async function readOptionalText(path: string): Promise<string | null> {
    return (await fileStore.pathExists(path)) ? fileStore.readText(path) : null;
  }

  async function isDuplicate(contentHash: string): Promise<boolean> {
    const shard = await readOptionalText(getShardPath(appGroup, contentHash));
    const manifestChecks = (await fileStore.listDirectory(entriesPath))
      .filter(name => name.endsWith(contentHash))
      .map(name => fileStore.pathExists(`${entriesPath}/${name}/${INBOX_FORMAT.manifestName}`));
    return (await Promise.all(manifestChecks)).includes(true) || !!shard?.includes(contentHash);
  }

  return {
    async readSummary() {
      const text = await readOptionalText(`${appGroup}/${INBOX_FORMAT.summaryPath}`);
      return text === null ? null : JSON.parse(text);
    },
    async addEntry({ path, contentHash }, tags) {
      await fileStore.createDirectory(entriesPath);
      const outcome = (await isDuplicate(contentHash)) ? 'duplicate' : 'saved';

      lastTimestamp = Math.max(lastTimestamp + 1, clock.getTime());
      const entryPath = `${entriesPath}/${lastTimestamp}_${system.createUuid()}_${contentHash}`;
      const manifest: InboxManifest = { version: INBOX_FORMAT.version, tags };
      await fileStore.createDirectory(entryPath);
      await fileStore.copyFile(path, `${entryPath}/${INBOX_FORMAT.imageName}`);
      await fileStore.writeText(
        `${entryPath}/${INBOX_FORMAT.manifestName}`,
        JSON.stringify(manifest),
      );
      return outcome;
    },
  };
}
