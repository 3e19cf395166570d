import fc from 'fast-check';

import { SEARCH_PAGE_SIZE } from '@/src/libs/limits';
import { normalizeText } from '@/src/libs/search/normalize-text';
import { listLatinWords } from '@/src/libs/search/spelling';
import { cleanTagName, getTagNameKey } from '@/src/libs/tag-name';
import { searchByBruteForce } from '@/test/support/brute-force-search';
import { createTestServices, saveMeme, saveMemes } from '@/test/support/test-services';

// Few fragments, so that most queries have matches and near misses.
const FRAGMENTS = [
  ...['a', 'b', 'ab', 'cat', 'CAT', 'é', 'ａ', '1', 'OR'],
  ...['貓', '猫', '黑', 'ね', 'ネ', 'ﾊﾞ', 'は', 'ー', 'ㄏ', '𠮷', '😂'],
  ...[' ', ' ', '\n', '、', '-', '%', '_', '*', '"', '’', '(', ':', '\\', 'Ｔ'],
];

function createString(minLength, maxLength) {
  return fc.string({ unit: fc.constantFrom(...FRAGMENTS), minLength, maxLength, size: 'max' });
}

const text = createString(0, 14);
const tag = createString(1, 4)
  .map(cleanTagName)
  .filter(name => name !== '');
const tags = fc.array(tag, { maxLength: 3 });
const index = fc.nat();
const operation = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: fc.constant('save'), text, tags }) },
  fc.record({ type: fc.constant('addTags'), index, tags }),
  fc.record({ type: fc.constant('renameTag'), index, tag }),
  fc.record({ type: fc.constant('correctText'), index, text }),
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constantFrom('removeTag', 'softDelete', 'softDelete', 'restore', 'erase', 'rebuild'),
      index,
    }),
  },
);
const step = fc.record({
  operation,
  queries: fc.array(createString(1, 3), { minLength: 2, maxLength: 2 }),
  excerpt: fc.record({ index, start: fc.nat(8), length: fc.integer({ min: 1, max: 8 }) }),
});

async function applyOperation(services, memes, { type, index = 0, ...values }) {
  const { memeService, tagService } = services;
  const deletedMemes = memes.filter(meme => meme.deletedAt !== null);
  const candidates = ['restore', 'erase'].includes(type) ? deletedMemes : memes;
  const meme = candidates[index % candidates.length] ?? memes[0];
  const firstTag = await tagService.findTagByName(meme.tags[0] ?? '');
  const operations = {
    save: () => saveMeme(services, values),
    addTags: () => tagService.addTags([meme.id], values.tags),
    removeTag: () => tagService.removeTag([meme.id], getTagNameKey(meme.tags[0] ?? '')),
    renameTag: () => firstTag && tagService.renameTag(firstTag, values.tag),
    correctText: () => services.recognitionService.correctText(meme.id, values.text),
    softDelete: () => memeService.softDeleteMemes([meme.id]),
    restore: () => memeService.restoreMemes([meme.id]),
    erase: () => memeService.eraseMemes([meme.id]),
    rebuild: () => services.indexRebuildService.startRebuild(),
  };
  await operations[type]();
}

async function listAllMemes({ memeService }) {
  const liveIds = await memeService.listMemeIds({ type: 'all' });
  const deletedIds = await memeService.listMemeIds({ type: 'deleted' });
  return memeService.getMemes([...liveIds, ...deletedIds]);
}

/** Returns the number of matches. */
async function compareResults({ searchService }, memes, query) {
  const expectedIds = searchByBruteForce(memes, query);
  const response = await searchService.searchMemes(query);
  const items = response.matchType === 'exact' ? [...response.items] : [];
  for (let cursor = items.length > 0 ? response.nextCursor : null; cursor;) {
    const page = await searchService.getNextPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  }

  expect({ query, ids: items.map(item => item.id) }).toEqual({ query, ids: expectedIds });
  expect(await searchService.listResultIds(query)).toEqual(expectedIds);
  expect(items.filter(item => item.snippet.ranges.length === 0)).toEqual([]);
  if (response.matchType === 'exact') {
    expect(response.resultCount).toBe(expectedIds.length);
  }
  return expectedIds.length;
}

async function compareWords({ database }, memes) {
  const expectedWords = memes
    .filter(meme => meme.deletedAt === null)
    .flatMap(meme => listLatinWords([meme.ocrText, ...meme.tags].map(normalizeText).join(' ')));
  const rows = await database.queryRows('SELECT * FROM searchWords');

  expect(rows.flatMap(row => Array(row.memeCount).fill(row.word)).sort()).toEqual(
    expectedWords.sort(),
  );
}

it('agrees with a brute-force matcher after every edit of a random history', async () => {
  const matchCounts = [];
  const steps = fc.array(step, { minLength: 50, maxLength: 50 });
  const property = fc.asyncProperty(steps, async history => {
    const services = await createTestServices();
    await saveMemes(services, 20, { text: 'cat ab 黑貓', tags: ['ねは'] });
    await saveMemes(services, 20, { text: 'ねは 1', tags: ['cat 黑貓'] });
    let memes = await listAllMemes(services);

    for (const { operation: edit, queries, excerpt } of history) {
      await applyOperation(services, memes, edit);
      memes = await listAllMemes(services);
      const source = memes[excerpt.index % 10];
      const characters = [...`${source.tags.join(' ')} ${source.ocrText}`];
      const excerptQuery = characters.slice(excerpt.start).slice(0, excerpt.length).join('');
      for (const query of [...queries, excerptQuery]) {
        matchCounts.push(await compareResults(services, memes, query));
      }
    }
    await compareWords(services, memes);
  });

  await fc.assert(property, { seed: 20_270_110, numRuns: 8, endOnFailure: true });

  // The histories must reach several pages, one page and no match, or they prove little.
  expect(matchCounts.filter(count => count > SEARCH_PAGE_SIZE).length).toBeGreaterThan(50);
  expect(matchCounts.filter(count => count > 0 && count < 10).length).toBeGreaterThan(50);
  expect(matchCounts.filter(count => count === 0).length).toBeGreaterThan(50);
}, 180_000);
