import type { FileStore, KeyValueStore } from '@/src/types/platform';

/** Keeps one file per key, so that a device's settings live and end with its data directory. */
export function createFileKeyValueStore(fileStore: FileStore, directory: string): KeyValueStore {
  function getPath(key: string): string {
    return `${directory}/key=${encodeURIComponent(key)}`;
  }

  return {
    getItem: async key =>
      (await fileStore.pathExists(getPath(key))) ? fileStore.readText(getPath(key)) : null,
    setItem: (key, value) => fileStore.writeText(getPath(key), value),
  };
}
