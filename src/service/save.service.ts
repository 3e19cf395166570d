import { mergeText } from '@/src/libs/merge-text';
import { addRecordTags, getNextTimestamp } from '@/src/libs/record-edits';
import { selectGreatestCreatedAt } from '@/src/models/meme-record.model';
import type { MemeSource } from '@/src/types/meme.type';
import type { MemeRecord, NewTag, RecordText } from '@/src/types/record.type';

import { inspectImage } from './library/inspect-image';
import { resolveTagSpellings } from './library/resolve-tags';
import type { ServiceContext } from './service-context';

export interface SaveRequest {
  /** A temporary file. The save moves or deletes it, whatever the outcome. */
  path: string;
  source: MemeSource;
  /** Cleaned names. The limit on tags per meme does not apply. */
  tags?: NewTag[];
  curatedId?: string | null;
  /** From a backup. Without it, the meme goes to the top of the library. */
  createdAt?: number;
  /** From a backup. Without it, a new meme is queued for recognition. */
  text?: RecordText | null;
}

export interface SaveResult {
  /** A soft-deleted meme that is saved again counts as imported. */
  status: 'imported' | 'duplicate';
  memeId: string;
}

/** The one save path, for imports, the share inbox, curated memes and backups. */
export interface SaveService {
  saveImage(request: SaveRequest): Promise<SaveResult>;
}

export function createSaveService({
  platform,
  database,
  files,
  recordWriter,
}: ServiceContext): SaveService {
  async function getCreatedAt(request: SaveRequest, now: number): Promise<number> {
    return request.createdAt ?? Math.max(now, (await selectGreatestCreatedAt(database)) + 1);
  }

  async function buildRecord(
    contentHash: string,
    previous: MemeRecord | undefined,
    request: SaveRequest,
  ): Promise<MemeRecord> {
    const now = platform.clock.getTime();
    const isDuplicate = previous?.state === 'live';
    const record: MemeRecord = {
      contentHash,
      state: 'live',
      source: isDuplicate ? previous.source : request.source,
      createdAt: isDuplicate ? previous.createdAt : await getCreatedAt(request, now),
      updatedAt: previous ? getNextTimestamp(previous, now) : now,
      deletedAt: null,
      curatedId: request.curatedId ?? previous?.curatedId ?? null,
      tags: previous?.tags ?? [],
      text: mergeText(previous?.text ?? null, request.text ?? null),
    };
    return addRecordTags(record, await resolveTagSpellings(database, request.tags ?? []), now);
  }

  async function saveImage(request: SaveRequest): Promise<SaveResult> {
    const stagedImage = await inspectImage(platform, request.path);
    const { contentHash } = stagedImage.info;
    const [{ previous, next }] = await recordWriter.updateRecords([contentHash], async stored => [
      {
        record: await buildRecord(contentHash, stored.get(contentHash)?.record, request),
        stagedImage,
      },
    ]);
    if (!next.row) {
      throw new Error(`Saved record ${contentHash} has no row`);
    }
    const status = previous?.record.state === 'live' ? 'duplicate' : 'imported';
    return { status, memeId: next.row.id };
  }

  return {
    saveImage: request => saveImage(request).finally(() => files.discardPath(request.path)),
  };
}
