import fc from 'fast-check';

import { sortTagEntries } from '@/src/libs/record-edits';
import { getTagNameKey } from '@/src/libs/tag-name';
import type { Language } from '@/src/types/language.type';
import type { OcrLanguage } from '@/src/types/platform';
import type { MemeRecord, RecordText, TagEntry } from '@/src/types/record.type';

// The value ranges are small, so that ties are frequent.
const timestamp = fc.integer({ min: 0, max: 3 });

const tagEntry: fc.Arbitrary<TagEntry> = fc
  .record({
    name: fc.constantFrom('cat', 'Cat', 'ＣＡＴ', 'dog', '貓'),
    curatedLanguages: fc.subarray<Language>(['en', 'zh-Hant', 'ja']),
    addedAt: timestamp,
    removedAt: fc.option(timestamp),
  })
  .map(entry => ({ nameKey: getTagNameKey(entry.name), ...entry }));

const text: fc.Arbitrary<RecordText> = fc.record({
  value: fc.constantFrom('', 'monday', '月曜日'),
  languages: fc.subarray<OcrLanguage>(['en', 'ja', 'zh']),
  origin: fc.constantFrom('automatic', 'user'),
  updatedAt: timestamp,
});

/** Valid records of one image. */
export const recordArbitrary: fc.Arbitrary<MemeRecord> = fc
  .record({
    contentHash: fc.constant('a'.repeat(64)),
    state: fc.constantFrom('live', 'softDeleted', 'purged'),
    source: fc.constantFrom('import', 'share', 'curated'),
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt: timestamp,
    curatedId: fc.constantFrom(null, 'c_0001', 'c_0002'),
    tags: fc.uniqueArray(tagEntry, { selector: entry => entry.nameKey }).map(sortTagEntries),
    text: fc.option(text),
  })
  .map(record => ({ ...record, deletedAt: record.state === 'live' ? null : record.deletedAt }));
