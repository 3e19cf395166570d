import fc from 'fast-check';

import { MAX_TIMESTAMP } from '@/src/schema/record.schema';
import { recordArbitrary } from '@/test/support/record-arbitrary';

import { parseRecord, serializeRecord } from './record-format';

const PARAMETERS = { seed: 1, numRuns: 2000 };
const contentHash = 'a'.repeat(64);
const TAG = { nameKey: 'cat', name: 'Cat', curatedLanguages: [], addedAt: 2, removedAt: null };
const TEXT = { value: 'monday', languages: ['en'], origin: 'automatic', updatedAt: 3 };
const VERSION_1 = {
  formatVersion: 1,
  contentHash,
  state: 'live',
  source: 'import',
  createdAt: 1,
  updatedAt: 1,
  deletedAt: null,
  curatedId: null,
  tags: [TAG],
  text: TEXT,
};

const parseJson = json => parseRecord({ contentHash, json });
const parseChanged = changes => parseJson(JSON.stringify({ ...VERSION_1, ...changes }));

/** Whatever the reader accepts must be safe to store, and must read back unchanged. */
function expectRejectedOrStable(json) {
  const parsed = parseJson(json);
  if (parsed.outcome === 'valid') {
    expect(Number.isSafeInteger(parsed.record.createdAt * 1024 + 1023)).toBe(true);
    expect(parseJson(serializeRecord(parsed.record))).toEqual(parsed);
  } else {
    expect(parsed.message).not.toBe('');
  }
}

it('reads and writes version 1 byte for byte', () => {
  const json = JSON.stringify(VERSION_1);

  expect(serializeRecord(parseJson(json).record)).toBe(json);
});

it('reads back every record that it writes', () => {
  const property = fc.property(recordArbitrary, record => {
    expect(parseJson(serializeRecord(record))).toEqual({ outcome: 'valid', record });
  });

  fc.assert(property, PARAMETERS);
});

it('ignores the order of keys', () => {
  const reverseKeys = object => Object.fromEntries(Object.entries(object).reverse());

  const { record } = parseChanged({ tags: [reverseKeys(TAG)], text: reverseKeys(TEXT) });

  expect(JSON.stringify([record.tags, record.text])).toBe(JSON.stringify([[TAG], TEXT]));
});

it('counts the length of a tag in code points', () => {
  const name = '😀'.repeat(32);

  expect(parseChanged({ tags: [{ ...TAG, name, nameKey: name }] }).outcome).toBe('valid');
});

it('reports a newer version whatever its fields', () => {
  expect(parseJson('{"formatVersion":2,"payload":[]}').outcome).toBe('newerFormat');
});

it.each(['', 'null', '[]', '{}', '{"formatVersion":"2"}', '{"formatVersion":1'])(
  'rejects the JSON %j',
  json => {
    expect(parseJson(json).outcome).toBe('invalid');
  },
);

it.each([
  ['another contentHash', { contentHash: 'b'.repeat(64) }],
  ['an unknown field', { color: 'red' }],
  ['an absent field', { text: undefined }],
  ['a timestamp past the maximum', { createdAt: MAX_TIMESTAMP + 1 }],
  ['a negative timestamp', { updatedAt: -1 }],
  ['a timestamp in a string', { updatedAt: '1' }],
  ['a live state with deletedAt', { deletedAt: 5 }],
  ['a purged state without deletedAt', { state: 'purged' }],
  ['a nameKey of another name', { tags: [{ ...TAG, nameKey: 'dog' }] }],
  ['a blank tag', { tags: [{ ...TAG, name: ' ', nameKey: '' }] }],
  ['a repeated tag', { tags: [TAG, TAG] }],
  ['a tag of 33 characters', { tags: [{ ...TAG, name: 'a'.repeat(33), nameKey: 'a'.repeat(33) }] }],
  ['text with NUL', { text: { ...TEXT, value: 'a\0b' } }],
  ['text with a lone surrogate', { text: { ...TEXT, value: '\ud800' } }],
])('rejects a record with %s', (_description, changes) => {
  expect(parseChanged(changes).outcome).toBe('invalid');
});

it('rejects a record name that is a path', () => {
  const path = '../library.sqlite';
  const json = JSON.stringify({ ...VERSION_1, contentHash: path });

  expect(parseRecord({ contentHash: path, json }).outcome).toBe('invalid');
});

it('handles any value in any field', () => {
  const replaceField = object =>
    fc
      .tuple(fc.constantFrom(...Object.keys(object), '__proto__'), fc.jsonValue())
      .map(([key, value]) => ({ ...object, [key]: value }));
  const document = fc.oneof(
    replaceField(VERSION_1),
    replaceField(TAG).map(tag => ({ ...VERSION_1, tags: [tag] })),
    replaceField(TEXT).map(text => ({ ...VERSION_1, text })),
  );

  fc.assert(fc.property(document.map(JSON.stringify), expectRejectedOrStable), PARAMETERS);
});

it('handles any splice of the JSON', () => {
  const json = JSON.stringify(VERSION_1);
  const splicedJson = fc
    .tuple(fc.nat(json.length), fc.nat(4), fc.string({ unit: 'binary-ascii', maxLength: 4 }))
    .map(([index, length, text]) => json.slice(0, index) + text + json.slice(index + length));

  fc.assert(fc.property(splicedJson, expectRejectedOrStable), PARAMETERS);
});
