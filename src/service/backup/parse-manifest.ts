import Joi from 'joi';

import { AppError } from '@/src/libs/app-error';
import { processInBatches } from '@/src/libs/batches';
import { parseTagName } from '@/src/libs/tag-name';
import {
  BACKUP_FORMAT_VERSION,
  backupEntrySchema,
  backupManifestSchema,
  backupVersionSchema,
  type BackupEntry,
} from '@/src/schema/backup.schema';

function parseEntry(value: unknown): BackupEntry {
  const entry = Joi.attempt(value, backupEntrySchema);
  return { ...entry, tags: entry.tags.map(tag => ({ ...tag, name: parseTagName(tag.name) })) };
}

async function parseEntries(json: string): Promise<BackupEntry[]> {
  // `trim` also removes a byte order mark.
  const document: unknown = JSON.parse(json.trim());
  const { version } = Joi.attempt(document, backupVersionSchema);
  if (version > BACKUP_FORMAT_VERSION) {
    throw new AppError(
      'backupTooNew',
      `Backup version ${version} exceeds the supported version ${BACKUP_FORMAT_VERSION}`,
    );
  }
  const entries: BackupEntry[] = [];
  await processInBatches(Joi.attempt(document, backupManifestSchema).memes, async batch => {
    entries.push(...batch.map(parseEntry));
  });
  return entries;
}

/** Rejects with `backupTooNew` or `backupInvalid`, rather than import images without their tags. */
export async function parseBackupManifest(json: string): Promise<BackupEntry[]> {
  try {
    return await parseEntries(json);
  } catch (error) {
    if (error instanceof AppError && error.code === 'backupTooNew') {
      throw error;
    }
    throw new AppError('backupInvalid', 'The backup manifest is invalid', { cause: error });
  }
}
