import type { ServiceContext } from '@/src/service/service-context';
import type { SyncStore } from '@/src/types/platform';
import type { SyncProgress } from '@/src/types/sync.type';

/** The dependencies of one sync run. */
export interface SyncSession extends ServiceContext {
  /** Use it instead of `platform.syncStore`: it is bound to the run's account and abort signal. */
  store: SyncStore;
  signal: AbortSignal;
  reportProgress(progress: SyncProgress): void;
}
