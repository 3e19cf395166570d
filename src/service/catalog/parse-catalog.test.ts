import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { getTagNameKey, parseTagName } from '@/src/libs/tag-name';
import { buildRecord } from '@/test/support/catalog-server';

import { parseCatalog } from './parse-catalog';

const CATALOG_URL = 'https://static.example/v1/catalog.json';

function parseRecords(records, catalogUrl = CATALOG_URL) {
  return parseCatalog(JSON.stringify(records), catalogUrl);
}

async function parseIds(records) {
  return (await parseRecords(records)).items.map(item => item.id);
}

it('reads a record, and ignores its unknown fields', async () => {
  expect((await parseRecords([buildRecord('c_1', { author: 'x' })])).items).toEqual([
    {
      id: 'c_1',
      imageUrl: 'https://static.example/v1/m/c_1.png',
      tags: { en: ['monday', 'cat'], 'zh-Hant': ['星期一', '貓'], ja: ['月曜日', '猫'] },
      addedAt: Date.UTC(2024, 4, 1),
    },
  ]);
});

it('reads every record of the published catalog', async () => {
  const json = readFileSync(join(__dirname, '../../../catalog/public/catalog.json'), 'utf8');

  const { items, problems } = await parseCatalog(json, CATALOG_URL);

  expect(problems).toEqual([]);
  expect(items).toHaveLength(JSON.parse(json).length);
});

it('orders items newest first, and keeps the document order on a tie', async () => {
  const records = [buildRecord('b'), buildRecord('a'), buildRecord('c', { addedAt: '2025-01-01' })];

  expect(await parseIds(records)).toEqual(['c', 'b', 'a']);
});

it('keeps the first record of a duplicate id', async () => {
  const { items } = await parseRecords([buildRecord('a'), buildRecord('a', { imageUrl: 'b.png' })]);

  expect(items).toMatchObject([{ imageUrl: expect.stringContaining('m/a.png') }]);
});

it.each([
  ['null', null],
  ['an empty id', buildRecord(' ')],
  ['a NUL in its id', buildRecord('a\0b')],
  ['no tags', buildRecord('x', { tags: undefined })],
  ['an ambiguous date', buildRecord('x', { addedAt: '01/02/2024' })],
  ['a cleartext image URL', buildRecord('x', { imageUrl: 'http://static.example/x.png' })],
  ['a file URL', buildRecord('x', { imageUrl: 'file:///x.png' })],
  ['a data URL', buildRecord('x', { imageUrl: 'data:image/png;base64,AA' })],
  ['a blob URL', buildRecord('x', { imageUrl: 'blob:https://static.example/x' })],
  ['a malformed URL', buildRecord('x', { imageUrl: 'https://' })],
])('skips a record with %s', async (_name, record) => {
  expect(await parseIds([record, buildRecord('valid')])).toEqual(['valid']);
});

it('accepts a cleartext image URL only on the origin of the catalog', async () => {
  const imageUrls = ['a.png', 'http://localhost:9/b.png', 'https://cdn.example/c 1.png'];
  const records = imageUrls.map(imageUrl => buildRecord(imageUrl, { imageUrl }));

  const { items } = await parseRecords(records, 'http://localhost:8081/catalog.json');

  expect(items.map(item => item.imageUrl)).toEqual([
    'http://localhost:8081/a.png',
    'https://cdn.example/c%201.png',
  ]);
});

it.each([
  ['padding and number signs', [' #cat ', 'so\u00A0 tired'], ['cat', 'so tired']],
  ['another spelling of the same tag', ['Cat', 'ｃａｔ'], ['Cat']],
  ['empty and overlong names', ['', 'x'.repeat(33), 'cat'], ['cat']],
  ['a comma-separated string', 'monday, cat', ['monday', 'cat']],
  ['null', null, []],
])('cleans a tag list with %s', async (_name, en, expectedTags) => {
  const { items } = await parseRecords([buildRecord('a', { tags: { en, ja: ['猫'] } })]);

  expect(items[0].tags).toEqual({ en: expectedTags, 'zh-Hant': [], ja: ['猫'] });
});

it('accepts an empty catalog', async () => {
  expect(await parseIds([])).toEqual([]);
});

it.each(['[{', '{"items":[]}', 'null', '[{"id":"a"}]'])('rejects the document %s', async json => {
  await expect(parseCatalog(json, CATALOG_URL)).rejects.toMatchObject({ code: 'catalogInvalid' });
});

describe('fuzzing', () => {
  const FUZZ_OPTIONS = { seed: 20_240_501, numRuns: 500 };
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }));
  const mixInInvalid = valid => fc.oneof({ arbitrary: valid, weight: 6 }, fc.jsonValue(), text);
  const tagList = mixInInvalid(fc.array(fc.oneof(text, fc.constantFrom('#a', 'A', '# #b', 'a,b'))));
  const record = fc.record({
    id: mixInInvalid(fc.constantFrom('a', 'b', 'c', '__proto__')),
    imageUrl: mixInInvalid(fc.oneof(fc.webUrl(), fc.webPath())),
    tags: mixInInvalid(fc.record({ en: tagList, zhHant: tagList, ja: tagList })),
    addedAt: mixInInvalid(fc.date()),
  });

  function expectUsableItems(items) {
    expect(new Set(items.map(item => item.id)).size).toBe(items.length);
    for (const { imageUrl, addedAt, tags } of items) {
      expect(imageUrl).toMatch(/^https:\/\//);
      expect(addedAt).not.toBeNaN();
      for (const names of Object.values<string[]>(tags)) {
        names.forEach(name => expect(() => parseTagName(name)).not.toThrow());
        expect(new Set(names.map(getTagNameKey)).size).toBe(names.length);
      }
    }
  }

  it('returns only usable items, and accounts for every record', () =>
    fc.assert(
      fc.asyncProperty(fc.array(mixInInvalid(record)), async records => {
        const { items, problems } = await parseRecords([buildRecord('valid'), ...records]);

        expectUsableItems(items);
        expect(items.map(item => item.id)).toContain('valid');
        expect(items.length + problems.length).toBe(records.length + 1);
      }),
      FUZZ_OPTIONS,
    ));

  it('returns usable items or rejects with catalogInvalid for a damaged document', () => {
    const json = JSON.stringify([buildRecord('a'), buildRecord('b')]);
    return fc.assert(
      fc.asyncProperty(fc.nat(json.length), fc.nat(8), text, (index, deleteCount, insertion) =>
        parseCatalog(
          json.slice(0, index) + insertion + json.slice(index + deleteCount),
          CATALOG_URL,
        ).then(
          ({ items }) => expectUsableItems(items),
          error => expect(error.code).toBe('catalogInvalid'),
        ),
      ),
      FUZZ_OPTIONS,
    );
  });
});
