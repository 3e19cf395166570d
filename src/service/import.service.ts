import { AppError, getErrorCode, type ErrorCode } from '@/src/libs/app-error';
import { yieldToEventLoop } from '@/src/libs/batches';
import { MAX_IMAGES_PER_TRANSFER } from '@/src/libs/limits';
import type { ImportFailure, ImportOptions, ImportSummary } from '@/src/types/import.type';
import type { PickedFile } from '@/src/types/platform';

import type { SaveRequest, SaveService, StagedSave } from './save.service';
import type { ServiceContext } from './service-context';

/** A file to save, or an item that has already failed and is only reported. */
export type ImportItem =
  (PickedFile & Partial<SaveRequest>) | { name: string | null; errorCode: ErrorCode };

/** Each commit also updates the grid, so an import takes about this many, up to a batch limit. */
const TARGET_COMMIT_COUNT = 10;
const MAX_BATCH_SIZE = 50;

interface StagedItem extends Omit<ImportFailure, 'code'> {
  save: StagedSave;
}

export interface ImportService {
  /** Opens the photo picker. Returns an empty array when the user cancels. */
  pickPhotos(): Promise<PickedFile[]>;
  /** Saves the items in order, and deletes their files. An invalid item fails alone. */
  importFiles(items: ImportItem[], options?: ImportOptions): Promise<ImportSummary>;
}

export function createImportService(
  { platform, files }: ServiceContext,
  saveService: SaveService,
): ImportService {
  async function discardFiles(items: ImportItem[]): Promise<void> {
    for (const item of items) {
      if ('path' in item) {
        await files.discardPath(item.path);
      }
    }
  }

  async function pickPhotos(): Promise<PickedFile[]> {
    const pickedFiles = await platform.imagePicker.pickImages(MAX_IMAGES_PER_TRANSFER);
    if (pickedFiles.length > MAX_IMAGES_PER_TRANSFER) {
      await discardFiles(pickedFiles);
      throw new AppError(
        'tooManyImages',
        `The picker returned ${pickedFiles.length} images; the maximum is ${MAX_IMAGES_PER_TRANSFER}`,
      );
    }
    return pickedFiles;
  }

  async function stageItem(
    item: ImportItem,
    position: number,
    { failures }: ImportSummary,
  ): Promise<StagedItem[]> {
    const { name } = item;
    if ('errorCode' in item) {
      failures.push({ position, name, code: item.errorCode });
      return [];
    }
    try {
      return [
        { position, name, save: await saveService.stageImage({ source: 'import', ...item }) },
      ];
    } catch (error) {
      platform.system.logError(error);
      failures.push({ position, name, code: getErrorCode(error) });
      return [];
    }
  }

  async function commitBatch(batch: StagedItem[], summary: ImportSummary): Promise<void> {
    try {
      for (const { status, memeId } of await saveService.commitImages(
        batch.map(item => item.save),
      )) {
        if (status === 'imported') {
          summary.importedMemeIds.push(memeId);
        } else {
          summary.duplicateCount += 1;
        }
      }
    } catch (error) {
      platform.system.logError(error);
      const code = getErrorCode(error);
      summary.failures.push(...batch.map(({ position, name }) => ({ position, name, code })));
    }
  }

  async function importFiles(
    items: ImportItem[],
    { onProgress, signal }: ImportOptions = {},
  ): Promise<ImportSummary> {
    const totalCount = items.length;
    const batchSize = Math.min(MAX_BATCH_SIZE, Math.ceil(totalCount / TARGET_COMMIT_COUNT));
    const summary: ImportSummary = {
      totalCount,
      importedMemeIds: [],
      duplicateCount: 0,
      failures: [],
      wasStopped: false,
    };
    const batch: StagedItem[] = [];
    let position = 0;
    while (position < totalCount && !signal?.aborted) {
      position += 1;
      onProgress?.({ position, totalCount });
      batch.push(...(await stageItem(items[position - 1], position, summary)));
      if (batch.length === batchSize) {
        await commitBatch(batch.splice(0), summary);
      }
      await yieldToEventLoop();
    }
    if (batch.length > 0) {
      await commitBatch(batch, summary);
    }
    await discardFiles(items.slice(position));
    return { ...summary, wasStopped: position < totalCount };
  }

  return { pickPhotos, importFiles };
}
