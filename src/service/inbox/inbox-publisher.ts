import { getShardPath, INBOX_FORMAT, SHARD_PREFIXES } from '@/src/libs/inbox-format';
import { resolveLanguage } from '@/src/locales/resolve-language';
import { selectHashPrefixes, selectLiveHashLines } from '@/src/models/inbox.model';
import { selectTopTags } from '@/src/models/tag.model';
import type { ServiceContext } from '@/src/service/service-context';
import type { SettingsService } from '@/src/service/settings.service';
import type { InboxSummary } from '@/src/types/inbox.type';

const PUBLISHED_TAG_COUNT = 12;

/**
 * Keeps the share extension's copy of the live hashes, the top tags and the language current.
 * Returns a function that resolves when the changes so far have been published.
 */
export function startInboxPublisher(
  { platform: { fileStore, system }, database, events, jobs }: ServiceContext,
  settingsService: SettingsService,
): () => Promise<void> {
  const { appGroup } = fileStore.directories;
  const changedMemeIds = new Set<string>();
  // The previous run can have ended between a commit and its publication.
  const stalePrefixes = new Set(SHARD_PREFIXES);
  let publishedSummary: string | undefined;

  async function publishSummary(): Promise<void> {
    const { uiLanguage } = settingsService.getSettings();
    const language = resolveLanguage(uiLanguage, system.getLanguageTags());
    const tags = await selectTopTags(database, language, PUBLISHED_TAG_COUNT);
    const summary = JSON.stringify({
      version: INBOX_FORMAT.version,
      language: uiLanguage === 'system' ? null : uiLanguage,
      tags: tags.map(tag => tag.name),
    } satisfies InboxSummary);
    if (summary !== publishedSummary) {
      await fileStore.writeText(`${appGroup}/${INBOX_FORMAT.summaryPath}`, summary);
      publishedSummary = summary;
    }
  }

  async function markChangedShards(): Promise<void> {
    const memeIds = [...changedMemeIds];
    const prefixes = await selectHashPrefixes(database, memeIds);
    memeIds.forEach(memeId => changedMemeIds.delete(memeId));
    // A purged meme has no row, so its shard is unknown.
    for (const prefix of prefixes.flatMap(prefix => prefix ?? SHARD_PREFIXES)) {
      stalePrefixes.add(prefix);
    }
  }

  async function publishChanges(): Promise<void> {
    await fileStore.createDirectory(`${appGroup}/${INBOX_FORMAT.hashesPath}`);
    await publishSummary();
    await markChangedShards();
    for (const prefix of [...stalePrefixes]) {
      const lines = await selectLiveHashLines(database, prefix);
      await fileStore.writeText(getShardPath(appGroup, prefix), lines);
      stalePrefixes.delete(prefix);
    }
  }

  const requestPublication = jobs.createSerialJob(publishChanges);
  events.on('libraryChanged', ({ memeIds, aspects }) => {
    if (aspects.includes('state')) {
      memeIds.forEach(memeId => changedMemeIds.add(memeId));
    }
    if (aspects.includes('state') || aspects.includes('tags')) {
      void requestPublication();
    }
  });
  events.on('settingsChanged', requestPublication);
  // Retries whatever a failed run left stale.
  events.on('foregrounded', requestPublication);
  void requestPublication();
  return requestPublication;
}
