import { randomUUID } from 'expo-crypto';

import type { FileStore } from '@/src/types/platform';

export function createTemporaryPath(fileStore: FileStore): string {
  return `${fileStore.directories.temporary}/${randomUUID()}`;
}
