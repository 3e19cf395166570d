import Joi from 'joi';

import { countCodePoints } from '@/src/libs/clean-text';
import { CONTENT_HASH_PATTERN } from '@/src/libs/image-format';
import { MAX_TAG_LENGTH, MAX_TEXT_LENGTH } from '@/src/libs/limits';
import { getTagNameKey } from '@/src/libs/tag-name';
import { LANGUAGES } from '@/src/types/language.type';
import type { MemeRecord, RecordText, TagEntry } from '@/src/types/record.type';

/** In the year 2223. A sortKey is `createdAt` × 1024, and must stay a safe integer. */
export const MAX_TIMESTAMP = 8_000_000_000_000;
/** Counts removed tags too. */
const MAX_TAG_ENTRY_COUNT = 1000;
const MAX_CURATED_ID_LENGTH = 256;
// NUL truncates a string in SQLite, and a lone surrogate has no UTF-8 encoding.
const UNSTORABLE_CHARACTER = /[\0\p{Cs}]/u;

function createStringSchema(maxCodePointCount: number): Joi.StringSchema {
  return Joi.string()
    .pattern(UNSTORABLE_CHARACTER, { invert: true })
    .custom((value: string, helpers) =>
      countCodePoints(value) > maxCodePointCount
        ? helpers.error('string.max', { limit: maxCodePointCount })
        : value,
    );
}

export const timestampSchema = Joi.number().integer().min(0).max(MAX_TIMESTAMP);
export const contentHashSchema = Joi.string().pattern(CONTENT_HASH_PATTERN);
export const sourceSchema = Joi.valid('import', 'share', 'curated');
export const curatedIdSchema = createStringSchema(MAX_CURATED_ID_LENGTH).allow(null);
export const tagNameSchema = createStringSchema(MAX_TAG_LENGTH);
export const curatedLanguagesSchema = Joi.array().items(Joi.valid(...LANGUAGES));

export const tagEntrySchema = Joi.object<TagEntry>({
  nameKey: Joi.string().required(),
  name: tagNameSchema.required(),
  curatedLanguages: curatedLanguagesSchema.required(),
  addedAt: timestampSchema.required(),
  removedAt: timestampSchema.allow(null).required(),
}).custom((entry: TagEntry, helpers) =>
  entry.nameKey === getTagNameKey(entry.name)
    ? entry
    : helpers.message({ custom: '{{#label}} has a nameKey that differs from the key of its name' }),
);

export const recordTextSchema = Joi.object<RecordText>({
  value: createStringSchema(MAX_TEXT_LENGTH).allow('').required(),
  languages: Joi.array()
    .items(Joi.valid('en', 'zh', 'ja'))
    .required(),
  origin: Joi.valid('automatic', 'user').required(),
  updatedAt: timestampSchema.required(),
});

export const memeRecordSchema = Joi.object<MemeRecord>({
  contentHash: contentHashSchema.required(),
  state: Joi.valid('live', 'softDeleted', 'purged').required(),
  source: sourceSchema.required(),
  createdAt: timestampSchema.required(),
  updatedAt: timestampSchema.required(),
  deletedAt: Joi.when('state', {
    is: 'live',
    then: Joi.valid(null),
    otherwise: timestampSchema,
  }).required(),
  curatedId: curatedIdSchema.required(),
  tags: Joi.array().items(tagEntrySchema).max(MAX_TAG_ENTRY_COUNT).unique('nameKey').required(),
  text: recordTextSchema.allow(null).required(),
}).prefs({ convert: false });
