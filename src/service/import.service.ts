import { AppError, getErrorCode, type ErrorCode } from '@/src/libs/app-error';
import { yieldToEventLoop } from '@/src/libs/batches';
import { MAX_IMAGES_PER_TRANSFER } from '@/src/libs/limits';
import type { ImportOptions, ImportSummary } from '@/src/types/import.type';
import type { PickedFile } from '@/src/types/platform';

import type { SaveRequest, SaveService } from './save.service';
import type { ServiceContext } from './service-context';

/** A file to save, or an item that has already failed and is only reported. */
export type ImportItem =
  (PickedFile & Partial<SaveRequest>) | { name: string | null; errorCode: ErrorCode };

export interface ImportService {
  /** Opens the photo picker. Returns an empty array when the user cancels. */
  pickPhotos(): Promise<PickedFile[]>;
  /** Saves the items in order, and deletes their files. An item that fails, fails alone. */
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

  async function importFiles(
    items: ImportItem[],
    { onProgress, signal }: ImportOptions = {},
  ): Promise<ImportSummary> {
    const summary: ImportSummary = {
      totalCount: items.length,
      importedMemeIds: [],
      duplicateCount: 0,
      failures: [],
      wasStopped: false,
    };
    for (const [index, item] of items.entries()) {
      if (signal?.aborted) {
        await discardFiles(items.slice(index));
        return { ...summary, wasStopped: true };
      }
      const position = index + 1;
      onProgress?.({ position, totalCount: items.length });
      if ('errorCode' in item) {
        summary.failures.push({ position, name: item.name, code: item.errorCode });
        continue;
      }
      try {
        const { status, memeId } = await saveService.saveImage({ source: 'import', ...item });
        if (status === 'imported') {
          summary.importedMemeIds.push(memeId);
        } else {
          summary.duplicateCount += 1;
        }
      } catch (error) {
        platform.system.logError(error);
        summary.failures.push({ position, name: item.name, code: getErrorCode(error) });
      }
      await yieldToEventLoop();
    }
    return summary;
  }

  return { pickPhotos, importFiles };
}
