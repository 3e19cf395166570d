import Joi from 'joi';

import type { MemeRecord, NewTag } from '@/src/types/record.type';

import {
  curatedIdSchema,
  curatedLanguagesSchema,
  recordTextSchema,
  sourceSchema,
  tagNameSchema,
  timestampSchema,
} from './record.schema';

export const BACKUP_MANIFEST_NAME = 'quipbox-backup.json';
export const BACKUP_FORMAT_VERSION = 1;

export interface BackupEntry extends Pick<
  MemeRecord,
  'source' | 'createdAt' | 'curatedId' | 'text'
> {
  /** The name of an image beside the manifest. */
  file: string;
  /** In the order of addition. */
  tags: NewTag[];
}

export interface BackupManifest<Entry = BackupEntry> {
  version: number;
  memes: Entry[];
}

export const backupVersionSchema = Joi.object<Pick<BackupManifest, 'version'>>({
  version: Joi.number().integer().min(1).required(),
}).unknown();

/** The entries are validated apart, in batches. */
export const backupManifestSchema = Joi.object<BackupManifest<unknown>>({
  memes: Joi.array().required(),
}).unknown();

export const backupEntrySchema = Joi.object<BackupEntry>({
  file: Joi.string().required(),
  source: sourceSchema.required(),
  createdAt: timestampSchema.required(),
  curatedId: curatedIdSchema.default(null),
  tags: Joi.array()
    .items({ name: tagNameSchema.required(), curatedLanguages: curatedLanguagesSchema.default([]) })
    .required(),
  text: recordTextSchema.allow(null).default(null),
}).prefs({ stripUnknown: { objects: true } });
