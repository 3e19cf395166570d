import { type ErrorCode, getErrorCode } from '@/src/libs/app-error';
import { type StoredCatalog, storedCatalogSchema } from '@/src/schema/catalog.schema';
import type { CuratedItem } from '@/src/types/catalog.type';

import { parseCatalog } from './catalog/parse-catalog';
import { requestCatalog } from './catalog/request-catalog';
import type { ServiceContext } from './service-context';
import { loadStoredValue, type StoredValue } from './stored-value';

export interface CatalogSnapshot {
  /** Null until a valid catalog has been received once. */
  items: CuratedItem[] | null;
  /** Why the refresh failed. `items` is then the cache. */
  errorCode: ErrorCode | null;
}

/** Reads no storage and makes no request until one of its methods is called. */
export interface CatalogService {
  /** Makes no request. */
  getCachedItems(): Promise<CuratedItem[] | null>;
  refreshCatalog(): Promise<CatalogSnapshot>;
}

interface CachedCatalog {
  etag: string | null;
  items: CuratedItem[];
}

interface CatalogCache {
  storage: StoredValue<StoredCatalog | null>;
  current: CachedCatalog | null;
}

export function createCatalogService({ platform }: ServiceContext): CatalogService {
  const { catalogUrl } = platform.configuration;
  const { logError } = platform.system;
  let cachePromise: Promise<CatalogCache> | undefined;

  // Storage holds the document as received, so a later app version can read the records that this
  // one skips, although the server answers 304.
  async function parseStoredCatalog(stored: StoredCatalog | null): Promise<CachedCatalog | null> {
    if (stored?.url !== catalogUrl) {
      return null;
    }
    try {
      return { etag: stored.etag, items: (await parseCatalog(stored.json, catalogUrl)).items };
    } catch (error) {
      logError(error);
      return null;
    }
  }

  async function loadCache(): Promise<CatalogCache> {
    const storage = await loadStoredValue(platform, {
      key: 'catalog',
      schema: storedCatalogSchema,
      defaultValue: null,
    });
    return { storage, current: await parseStoredCatalog(storage.getValue()) };
  }

  function getCache(): Promise<CatalogCache> {
    cachePromise ??= loadCache().catch((error: unknown) => {
      cachePromise = undefined;
      throw error;
    });
    return cachePromise;
  }

  async function updateCache(cache: CatalogCache): Promise<void> {
    const response = await requestCatalog(catalogUrl, cache.current?.etag ?? null);
    if (!response) {
      return;
    }
    const { items, problems } = await parseCatalog(response.json, catalogUrl);
    if (problems.length > 0) {
      logError(new Error(`Skipped ${problems.length} catalog records. ${problems[0]}`));
    }
    cache.current = { etag: response.etag, items };
    // A full disk must not hide a catalog that has arrived.
    await cache.storage.updateValue(() => ({ url: catalogUrl, ...response })).catch(logError);
  }

  return {
    getCachedItems: async () => (await getCache()).current?.items ?? null,
    async refreshCatalog() {
      const cache = await getCache();
      let errorCode: ErrorCode | null = null;
      try {
        await updateCache(cache);
      } catch (error) {
        logError(error);
        errorCode = getErrorCode(error);
      }
      return { items: cache.current?.items ?? null, errorCode };
    },
  };
}
