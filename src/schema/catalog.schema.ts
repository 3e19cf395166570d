import Joi from 'joi';

const MAX_ID_LENGTH = 128;
const MAX_URL_LENGTH = 2048;

/** One record of `catalog.json`, after validation. */
interface CatalogRecord {
  id: string;
  imageUrl: string;
  tags: Record<'en' | 'zhHant' | 'ja', string[]>;
  addedAt: Date;
}

/** The last valid response. */
export interface StoredCatalog {
  url: string;
  etag: string | null;
  json: string;
}

const tagListSchema = Joi.array().items(Joi.string().allow('')).single().empty(null).default([]);

/** Ignores unknown fields, so that a later catalog can add some. */
export const catalogRecordSchema = Joi.object<CatalogRecord>({
  id: Joi.string()
    .trim()
    .max(MAX_ID_LENGTH)
    .pattern(/^\P{C}+$/u, 'printable')
    .required(),
  imageUrl: Joi.string().trim().max(MAX_URL_LENGTH).required(),
  tags: Joi.object({ en: tagListSchema, zhHant: tagListSchema, ja: tagListSchema }).required(),
  addedAt: Joi.date().iso().required(),
})
  .required()
  .prefs({ stripUnknown: { objects: true } });

export const storedCatalogSchema = Joi.object<StoredCatalog | null>({
  url: Joi.string().required(),
  etag: Joi.string().allow(null).required(),
  json: Joi.string().required(),
});
