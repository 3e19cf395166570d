import { AppError } from '@/src/libs/app-error';
import { processInBatches } from '@/src/libs/batches';
import { MAX_TAGS_PER_MEME } from '@/src/libs/limits';
import { getTagNameKey, isTagNameTooLong, splitTagInput } from '@/src/libs/tag-name';
import { catalogRecordSchema } from '@/src/schema/catalog.schema';
import type { CuratedItem } from '@/src/types/catalog.type';

interface ParsedCatalog {
  /** Newest first. */
  items: CuratedItem[];
  /** One message for each skipped record. */
  problems: string[];
}

function cleanTags(inputs: string[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of inputs.flatMap(splitTagInput)) {
    const nameKey = getTagNameKey(name);
    if (!isTagNameTooLong(name) && !namesByKey.has(nameKey)) {
      namesByKey.set(nameKey, name);
    }
  }
  return [...namesByKey.values()].slice(0, MAX_TAGS_PER_MEME);
}

function resolveImageUrl(imageUrl: string, catalogUrl: URL): string {
  const url = new URL(imageUrl, catalogUrl.href);
  const isSameOrigin = url.protocol === catalogUrl.protocol && url.host === catalogUrl.host;
  if (url.protocol !== 'https:' && !isSameOrigin) {
    throw new Error(`"imageUrl" ${imageUrl} is neither HTTPS nor on the catalog's origin`);
  }
  return url.href;
}

function parseRecord(record: unknown, catalogUrl: URL): CuratedItem {
  const { value, error } = catalogRecordSchema.validate(record);
  if (error) {
    throw error;
  }
  const { en, zhHant, ja } = value.tags;
  return {
    id: value.id,
    imageUrl: resolveImageUrl(value.imageUrl, catalogUrl),
    tags: { en: cleanTags(en), 'zh-Hant': cleanTags(zhHant), ja: cleanTags(ja) },
    addedAt: value.addedAt.getTime(),
  };
}

function parseDocument(json: string): unknown[] {
  let document: unknown;
  try {
    document = JSON.parse(json);
  } catch (error) {
    throw new AppError('catalogInvalid', `Catalog is not JSON: ${error}`, { cause: error });
  }
  if (!Array.isArray(document)) {
    throw new AppError('catalogInvalid', 'Catalog is not an array of records');
  }
  return document;
}

/**
 * Skips an invalid record and any later record with the same id. Rejects with `catalogInvalid`
 * when `json` is not an array, or when it has records and none is valid.
 */
export async function parseCatalog(json: string, catalogUrl: string): Promise<ParsedCatalog> {
  const baseUrl = new URL(catalogUrl);
  const itemsById = new Map<string, CuratedItem>();
  const problems: string[] = [];

  await processInBatches([...parseDocument(json).entries()], async entries => {
    for (const [index, record] of entries) {
      try {
        const item = parseRecord(record, baseUrl);
        if (itemsById.has(item.id)) {
          throw new Error(`"id" ${item.id} is a duplicate`);
        }
        itemsById.set(item.id, item);
      } catch (error) {
        problems.push(`Record at index ${index}: ${error}`);
      }
    }
  });

  if (itemsById.size === 0 && problems.length > 0) {
    throw new AppError('catalogInvalid', `Catalog has no valid record. ${problems[0]}`);
  }
  const items = [...itemsById.values()].sort((left, right) => right.addedAt - left.addedAt);
  return { items, problems };
}
