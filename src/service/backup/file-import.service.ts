import { filetypename } from 'magic-bytes.js';

import { getErrorCode } from '@/src/libs/app-error';
import type { ImportItem, ImportService } from '@/src/service/import.service';
import type { ServiceContext } from '@/src/service/service-context';
import type { ImportOptions, ImportSummary } from '@/src/types/import.type';
import type { PickedFile } from '@/src/types/platform';

import { unpackArchive } from './unpack-archive';

const ZIP_SIGNATURE_BYTE_COUNT = 4;

export interface FileImportService {
  /** Imports images, plain ZIPs of images and backups. An archive that is refused fails alone. */
  importDocuments(documents: PickedFile[], options?: ImportOptions): Promise<ImportSummary>;
}

export function createFileImportService(
  { platform, files }: ServiceContext,
  importService: ImportService,
): FileImportService {
  async function listItems(document: PickedFile, outputDirectory: string): Promise<ImportItem[]> {
    try {
      const signature = await platform.fileStore.readBytes(document.path, ZIP_SIGNATURE_BYTE_COUNT);
      if (!filetypename(signature).includes('zip')) {
        return [document];
      }
      const items = await unpackArchive(platform, document.path, outputDirectory);
      await files.discardPath(document.path);
      return items;
    } catch (error) {
      platform.system.logError(error);
      await files.discardPath(document.path);
      await files.discardPath(outputDirectory);
      return [{ name: document.name, errorCode: getErrorCode(error) }];
    }
  }

  return {
    importDocuments: (documents, options = {}) =>
      files.withTemporaryDirectory(async directory => {
        options.onProgress?.({ position: 0, totalCount: documents.length });
        const itemGroups: ImportItem[][] = [];
        for (const [index, document] of documents.entries()) {
          const isStopped = options.signal?.aborted;
          itemGroups.push(
            isStopped ? [document] : await listItems(document, `${directory}/${index}`),
          );
        }
        return importService.importFiles(itemGroups.flat(), options);
      }),
  };
}
