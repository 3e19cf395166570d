import { create } from 'zustand';

import type { ImportProgress, ImportSummary } from '@/src/types/import.type';

interface ImportState {
  /** Not null from the opening of the picker to the end of the import. */
  abortController: AbortController | null;
  progress: ImportProgress | null;
  /** Kept after its sheet closes, for the exit animation. */
  summary: ImportSummary | null;
  isSummaryOpen: boolean;
}

export const useImportStore = create<ImportState>()(() => ({
  abortController: null,
  progress: null,
  summary: null,
  isSummaryOpen: false,
}));
