import { AppError } from '@/src/libs/app-error';
import { processInBatches } from '@/src/libs/batches';
import { getAppliedTags } from '@/src/libs/record-edits';
import { selectStoredMemes, type StoredMeme } from '@/src/models/meme-record.model';
import { selectLibraryTotals, selectMemeIds } from '@/src/models/meme.model';
import { selectLiveTags } from '@/src/models/tag.model';
import {
  BACKUP_FORMAT_VERSION,
  BACKUP_MANIFEST_NAME,
  type BackupEntry,
} from '@/src/schema/backup.schema';
import type { ServiceContext } from '@/src/service/service-context';
import type { ShareOutcome } from '@/src/types/platform';

/** The share of the progress that the manifest takes. The archive takes the rest. */
const MANIFEST_PROGRESS_FRACTION = 0.2;

export interface ExportResult {
  outcome: ShareOutcome;
  exportedCount: number;
  /** Memes that were left out because their image file is absent. */
  missingCount: number;
}

export interface ExportService {
  /** Writes the live memes to one ZIP, hands it to the share sheet, and then deletes it. */
  exportLibrary(onProgress?: (fraction: number) => void): Promise<ExportResult>;
}

function buildEntry({ record, row }: StoredMeme, tagNames: Map<string, string>): BackupEntry {
  const { source, createdAt, curatedId, text } = record;
  const tags = getAppliedTags(record)
    .sort((left, right) => left.addedAt - right.addedAt)
    .map(({ nameKey, name, curatedLanguages }) => ({
      name: tagNames.get(nameKey) ?? name,
      curatedLanguages,
    }));
  return { file: row.filePath, source, createdAt, curatedId, tags, text };
}

function formatLocalDate(timestamp: number): string {
  const date = new Date(timestamp);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}

export function createExportService({
  platform: { archiver, clock, fileStore, shareSheet },
  database,
  files,
}: ServiceContext): ExportService {
  async function assertArchiveFits(): Promise<void> {
    const { byteCount } = await selectLibraryTotals(database);
    const freeByteCount = await fileStore.getFreeByteCount();
    if (byteCount > freeByteCount) {
      throw new AppError(
        'diskFull',
        `The export needs ${byteCount} bytes; ${freeByteCount} are free`,
      );
    }
  }

  /** Writes one entry a line, oldest first, and returns the paths of the entries' images. */
  async function writeManifest(
    manifestPath: string,
    memeIds: string[],
    onProgress: (fraction: number) => void,
  ): Promise<string[]> {
    const fileNames = new Set(await fileStore.listDirectory(fileStore.directories.library));
    const tagNames = new Map((await selectLiveTags(database)).map(tag => [tag.nameKey, tag.name]));
    const imagePaths: string[] = [];
    const lines: string[] = [];
    await processInBatches(memeIds, async batch => {
      const memes = await selectStoredMemes(database, 'id', batch);
      memes.sort((left, right) => left.row.sortKey - right.row.sortKey);
      for (const meme of memes.filter(({ row }) => fileNames.has(row.filePath))) {
        imagePaths.push(files.getLibraryPath(meme.row.filePath));
        lines.push(JSON.stringify(buildEntry(meme, tagNames)));
      }
      onProgress(lines.length / memeIds.length);
    });
    await fileStore.writeText(
      manifestPath,
      `{"version":${BACKUP_FORMAT_VERSION},"memes":[\n${lines.join(',\n')}\n]}\n`,
    );
    return imagePaths;
  }

  return {
    async exportLibrary(onProgress) {
      await assertArchiveFits();
      const memeIds = (await selectMemeIds(database, { type: 'all' })).reverse();
      return files.withTemporaryDirectory(async directory => {
        const manifestPath = `${directory}/${BACKUP_MANIFEST_NAME}`;
        const archivePath = `${directory}/Quipbox-${formatLocalDate(clock.getTime())}.zip`;
        const imagePaths = await writeManifest(manifestPath, memeIds, fraction =>
          onProgress?.(fraction * MANIFEST_PROGRESS_FRACTION),
        );
        await archiver.createArchive([manifestPath, ...imagePaths], archivePath, fraction =>
          onProgress?.(MANIFEST_PROGRESS_FRACTION + fraction * (1 - MANIFEST_PROGRESS_FRACTION)),
        );
        return {
          outcome: await shareSheet.shareFiles([archivePath]),
          exportedCount: imagePaths.length,
          missingCount: memeIds.length - imagePaths.length,
        };
      });
    },
  };
}
