import fs from 'node:fs';
import { join } from 'node:path';

import { createInboxWriter } from '@/dev/share-extension/inbox-writer';
import { INBOX_FORMAT } from '@/src/libs/inbox-format';

import { hashBytes } from './images';
import type { TestPlatform } from './test-platform';

/** Shares `bytes` as one run of the extension does, and returns what the extension shows. */
export function shareImage(platform: TestPlatform, bytes: Uint8Array, tags: string[] = []) {
  const { path } = platform.createPickedFile(bytes);
  platform.clock.advanceTime(1);
  return createInboxWriter(platform).addEntry({ path, contentHash: hashBytes(bytes) }, tags);
}

/** Returns absolute paths, oldest first. */
export function listInboxEntries({ fileStore }: TestPlatform): string[] {
  const directory = join(fileStore.directories.appGroup, INBOX_FORMAT.entriesPath);
  return fs
    .readdirSync(directory)
    .sort()
    .map(name => join(directory, name));
}

export function writeManifest(entryPath: string, content: string | Uint8Array): void {
  fs.writeFileSync(join(entryPath, INBOX_FORMAT.manifestName), content);
}
