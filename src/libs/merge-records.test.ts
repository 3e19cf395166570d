import fc from 'fast-check';

import { recordArbitrary } from '@/test/support/record-arbitrary';

import { mergeRecords } from './merge-records';
import {
  addRecordTags,
  convertToTombstone,
  getAppliedTags,
  removeRecordTag,
  restoreRecord,
  setRecordText,
  softDeleteRecord,
} from './record-edits';

const PARAMETERS = { seed: 1, numRuns: 2000 };
const RECORD = {
  contentHash: 'a'.repeat(64),
  state: 'live',
  source: 'import',
  createdAt: 10,
  updatedAt: 10,
  deletedAt: null,
  curatedId: null,
  tags: [],
  text: null,
};

const addTag = (record, name, now) => addRecordTags(record, [{ name, curatedLanguages: [] }], now);
const setText = (value, origin, now) =>
  setRecordText(RECORD, { value, languages: [], origin }, now);

it('is commutative', () => {
  const property = fc.property(recordArbitrary, recordArbitrary, (left, right) => {
    expect(mergeRecords(left, right)).toEqual(mergeRecords(right, left));
  });

  fc.assert(property, PARAMETERS);
});

it('is associative', () => {
  const property = fc.property(recordArbitrary, recordArbitrary, recordArbitrary, (a, b, c) => {
    expect(mergeRecords(mergeRecords(a, b), c)).toEqual(mergeRecords(a, mergeRecords(b, c)));
  });

  fc.assert(property, PARAMETERS);
});

it('is idempotent', () => {
  const property = fc.property(recordArbitrary, record => {
    expect(mergeRecords(record, record)).toEqual(record);
  });

  fc.assert(property, PARAMETERS);
});

it('prefers the later state when updatedAt ties', () => {
  const softDeleted = softDeleteRecord(RECORD, 20);

  expect(mergeRecords({ ...RECORD, updatedAt: 20 }, softDeleted).state).toBe('softDeleted');
  expect(mergeRecords(softDeleted, convertToTombstone(softDeleted)).state).toBe('purged');
});

it('prefers a restore to the 30-day purge of the same deletion', () => {
  const softDeleted = softDeleteRecord(RECORD, 20);

  const merged = mergeRecords(convertToTombstone(softDeleted), restoreRecord(softDeleted, 21));

  expect(merged.state).toBe('live');
});

it('keeps a curatedId that only the older record has', () => {
  const merged = mergeRecords({ ...RECORD, curatedId: 'c_1' }, { ...RECORD, updatedAt: 20 });

  expect(merged.curatedId).toBe('c_1');
});

it('applies a tag that was added again after its removal', () => {
  const removed = removeRecordTag(addTag(RECORD, 'cat', 20), 'cat', 30);

  const merged = mergeRecords(removed, addTag(RECORD, 'Cat', 40));

  expect(getAppliedTags(merged)).toMatchObject([{ name: 'Cat' }]);
});

it('prefers a correction to later automatic text', () => {
  const merged = mergeRecords(setText('monday', 'user', 20), setText('m0nday', 'automatic', 30));

  expect(merged.text.value).toBe('monday');
});
