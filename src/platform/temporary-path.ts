import { randomUUID } from 'expo-crypto';

import type { FileStore } from '@/src/types/platform';

/** Returns an unused path. Creates the temporary directory, which each launch deletes. */
export async function prepareTemporaryPath(fileStore: FileStore): Promise<string> {
  await fileStore.createDirectory(fileStore.directories.temporary);
  return `${fileStore.directories.temporary}/${randomUUID()}`;
}
