import fc from 'fast-check';

import { createTestServices, getMeme } from '@/test/support/test-services';
import { generateImage } from '@/test/support/images';

import { parseBackupManifest } from './parse-manifest';

const FUZZ_OPTIONS = { seed: 6, numRuns: 300 };
const VERSION_1_ENTRY = {
  file: 'a.png',
  source: 'curated',
  createdAt: 1_768_471_200_000,
  curatedId: 'c_0064',
  tags: [{ name: '貓', curatedLanguages: ['zh-Hant'] }],
  text: { value: 'MONDAY AGAIN', languages: ['en'], origin: 'user', updatedAt: 1_768_471_200_001 },
};

function parseEntry(entry) {
  return parseBackupManifest(JSON.stringify({ version: 1, memes: [entry] }));
}

it('reads every field of a version 1 entry', async () => {
  expect(await parseEntry(VERSION_1_ENTRY)).toEqual([VERSION_1_ENTRY]);
});

it('drops a field that would redirect the save', async () => {
  expect(await parseEntry({ ...VERSION_1_ENTRY, path: '/elsewhere' })).toEqual([VERSION_1_ENTRY]);
});

it('rejects arbitrary text and JSON with backupInvalid', async () => {
  const property = fc.asyncProperty(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), json =>
    expect(parseBackupManifest(json)).rejects.toMatchObject({ code: 'backupInvalid' }),
  );

  await fc.assert(property, FUZZ_OPTIONS);
});

it('either rejects a corrupted entry or returns one that the save path stores', async () => {
  const services = await createTestServices();
  const corruptedFields = fc.oneof(
    fc.dictionary(fc.constantFrom(...Object.keys(VERSION_1_ENTRY)), fc.jsonValue(), { maxKeys: 2 }),
    fc.record({ createdAt: fc.maxSafeInteger() }),
    fc.record({
      tags: fc.array(fc.record({ name: fc.string({ unit: 'binary' }) }), { maxLength: 3 }),
    }),
  );
  const property = fc.asyncProperty(corruptedFields, async fields => {
    const [result] = await Promise.allSettled([parseEntry({ ...VERSION_1_ENTRY, ...fields })]);
    if (result.status === 'rejected') {
      return result.reason.code === 'backupInvalid';
    }
    const [entry] = result.value;
    const { path } = services.platform.createPickedFile(await generateImage());
    const { memeId } = await services.saveService.saveImage({ ...entry, path });
    return (await getMeme(services, memeId)).createdAt === entry.createdAt;
  });

  await fc.assert(property, FUZZ_OPTIONS);
});
