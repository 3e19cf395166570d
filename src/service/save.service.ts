import { mergeText } from '@/src/libs/merge-text';
import { addRecordTags, getNextTimestamp } from '@/src/libs/record-edits';
import { selectGreatestCreatedAt } from '@/src/models/meme-record.model';
import type { MemeSource } from '@/src/types/meme.type';
import type { MemeRecord, NewTag, RecordText } from '@/src/types/record.type';

import { inspectImage, type StagedImage } from './library/inspect-image';
import type { RecordUpdate, StoredRecords } from './library/plan-transitions';
import { loadTagSpellings } from './library/tag-spellings';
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

export type StagedSave = SaveRequest & StagedImage;

export interface SaveResult {
  /** A soft-deleted meme that is saved again counts as imported. */
  status: 'imported' | 'duplicate';
  memeId: string;
}

/** The one save path, for imports, the share inbox, curated memes and backups. */
export interface SaveService {
  /** Stages and commits one image. */
  saveImage(request: SaveRequest): Promise<SaveResult>;
  /** Validates and hashes the file. */
  stageImage(request: SaveRequest): Promise<StagedSave>;
  /** Saves the images in order, in one transaction, and returns one result for each. */
  commitImages(saves: StagedSave[]): Promise<SaveResult[]>;
}

function buildRecord(
  save: StagedSave,
  previous: MemeRecord | undefined,
  newCreatedAt: number,
  now: number,
): MemeRecord {
  const isDuplicate = previous?.state === 'live';
  return {
    contentHash: save.info.contentHash,
    state: 'live',
    source: isDuplicate ? previous.source : save.source,
    createdAt: isDuplicate ? previous.createdAt : (save.createdAt ?? newCreatedAt),
    updatedAt: previous ? getNextTimestamp(previous, now) : now,
    deletedAt: null,
    curatedId: save.curatedId ?? previous?.curatedId ?? null,
    tags: previous?.tags ?? [],
    text: mergeText(previous?.text ?? null, save.text ?? null),
  };
}

export function createSaveService({
  platform,
  database,
  files,
  recordWriter,
}: ServiceContext): SaveService {
  async function stageImage(request: SaveRequest): Promise<StagedSave> {
    try {
      return { ...request, ...(await inspectImage(platform, request.path)) };
    } catch (error) {
      await files.discardPath(request.path);
      throw error;
    }
  }

  /** Returns one update for each distinct image. */
  async function buildUpdates(saves: StagedSave[], stored: StoredRecords): Promise<RecordUpdate[]> {
    const now = platform.clock.getTime();
    const respellTag = await loadTagSpellings(
      database,
      saves.flatMap(save => save.tags ?? []),
    );
    let greatestCreatedAt = await selectGreatestCreatedAt(database);
    const updates = new Map<string, RecordUpdate>();
    for (const save of saves) {
      const { contentHash } = save.info;
      const previous = (updates.get(contentHash) ?? stored.get(contentHash))?.record;
      const record = buildRecord(save, previous, Math.max(now, greatestCreatedAt + 1), now);
      greatestCreatedAt = Math.max(greatestCreatedAt, record.createdAt);
      const tags = (save.tags ?? []).map(respellTag);
      updates.set(contentHash, { record: addRecordTags(record, tags, now), stagedImage: save });
    }
    return [...updates.values()];
  }

  async function commitImages(saves: StagedSave[]): Promise<SaveResult[]> {
    const contentHashes = saves.map(save => save.info.contentHash);
    try {
      const transitions = await recordWriter.updateRecords(contentHashes, stored =>
        buildUpdates(saves, stored),
      );
      return contentHashes.map((contentHash, index) => {
        const transition = transitions.find(({ next }) => next.record.contentHash === contentHash);
        if (!transition?.next.row) {
          throw new Error(`Saved record ${contentHash} has no row`);
        }
        const isDuplicate =
          transition.previous?.record.state === 'live' ||
          contentHashes.indexOf(contentHash) < index;
        return { status: isDuplicate ? 'duplicate' : 'imported', memeId: transition.next.row.id };
      });
    } finally {
      await Promise.all(saves.map(save => files.discardPath(save.path)));
    }
  }

  return {
    saveImage: async request => (await commitImages([await stageImage(request)]))[0],
    stageImage,
    commitImages,
  };
}
