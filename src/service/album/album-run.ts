import type { ServiceContext } from '@/src/service/service-context';
import type { AlbumProgress } from '@/src/types/album.type';

/** The album is found by its title, so the title is the same in every language. */
export const ALBUM_TITLE = 'Quipbox';
export const ALBUM_BATCH_SIZE = 25;

/** What each step of the reconcile job needs. */
export interface AlbumRun extends ServiceContext {
  /** A step checks this before each asset, and leaves the rest of its queue for a later run. */
  shouldContinue(): boolean;
  reportProgress(progress: AlbumProgress): void;
}

/** Returns a function that reports the start of the next item. */
export function trackProgress(
  run: AlbumRun,
  phase: AlbumProgress['phase'],
  expectedCount: number,
): () => void {
  let completedCount = 0;
  return () => {
    // Items can join the queue during the run.
    const totalCount = Math.max(expectedCount, completedCount + 1);
    run.reportProgress({ phase, completedCount, totalCount });
    completedCount += 1;
  };
}
