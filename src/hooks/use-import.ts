import { useServices } from '@/src/providers/services.provider';
import { useImportStore } from '@/src/store/import.store';
import type { ImportOptions, ImportSummary } from '@/src/types/import.type';

import { useToast } from './use-toast';

/** Picks files and imports them. Returns null when the user cancels the picker. */
type ImportTask = (options: ImportOptions) => Promise<ImportSummary | null>;

interface ImportActions {
  isBusy: boolean;
  importPhotos: () => void;
  /** `onPicked` is called when the user has chosen files, before they are imported. */
  importDocuments: (onPicked?: () => void) => void;
}

/** Runs one import at a time. The Library shows its progress and then its summary. */
export function useImport(): ImportActions {
  const { fileImportService, importService, platform } = useServices();
  const { showErrorToast } = useToast();
  const isBusy = useImportStore(state => state.abortController !== null);

  function showSummary(summary: ImportSummary | null): void {
    if (summary) {
      useImportStore.setState({ summary, isSummaryOpen: true });
      platform.system.playHaptic('success');
    }
  }

  function startImport(task: ImportTask): void {
    if (useImportStore.getState().abortController) {
      return;
    }
    const abortController = new AbortController();
    useImportStore.setState({ abortController });
    task({
      signal: abortController.signal,
      onProgress: progress => useImportStore.setState({ progress }),
    })
      .finally(() => useImportStore.setState({ abortController: null, progress: null }))
      .then(showSummary, showErrorToast);
  }

  function importPhotos(): void {
    startImport(async options => {
      const photos = await importService.pickPhotos();
      return photos.length === 0 ? null : importService.importFiles(photos, options);
    });
  }

  function importDocuments(onPicked?: () => void): void {
    startImport(async options => {
      const documents = await platform.documentPicker.pickDocuments();
      if (documents.length === 0) {
        return null;
      }
      onPicked?.();
      return fileImportService.importDocuments(documents, options);
    });
  }

  return { isBusy, importPhotos, importDocuments };
}
