import fc from 'fast-check';

import { generateImage, hashBytes } from '@/test/support/images';
import { listInboxEntries, shareImage, writeManifest } from '@/test/support/inbox';
import { createTestPlatform } from '@/test/support/test-platform';
import {
  createTestServices,
  listLibraryFiles,
  listMemes,
  restartServices,
} from '@/test/support/test-services';

/** Counts file and SQL calls while `fault.isArmed`, and rejects those that `shouldFail` selects. */
function createFaultyPlatform(shouldFail) {
  const platform = createTestPlatform();
  const fault = { isArmed: false, callCount: 0 };

  function interceptMethods(target, names) {
    for (const name of names) {
      const method = target[name];
      target[name] = async (...parameters) => {
        if (fault.isArmed && shouldFail(fault.callCount++)) throw new Error(`Injected in ${name}`);
        return method(...parameters);
      };
    }
    return target;
  }

  const { openDatabase, fileStore } = platform;
  platform.openDatabase = async () => interceptMethods(await openDatabase(), ['executeSql']);
  const { directories, getFileUri, ...asyncMethods } = fileStore;
  interceptMethods(fileStore, Object.keys(asyncMethods));
  return { platform, fault };
}

async function importWithFault(bytes, shouldFail) {
  const { platform, fault } = createFaultyPlatform(shouldFail);
  const services = await createTestServices(platform);
  await shareImage(platform, bytes, ['cats']);
  fault.isArmed = true;
  await services.inboxService.importEntries();
  fault.isArmed = false;
  return { services, callCount: fault.callCount };
}

it.each([
  ['one call fails', (callIndex, faultIndex) => callIndex === faultIndex],
  ['the process ends', (callIndex, faultIndex) => callIndex >= faultIndex],
])('holds exactly one copy after a restart when %s at any point', async (_, shouldFail) => {
  const bytes = await generateImage();
  const { callCount } = await importWithFault(bytes, () => false);
  expect(callCount).toBeGreaterThan(20);

  for (let faultIndex = 0; faultIndex < callCount; faultIndex++) {
    const interrupted = await importWithFault(bytes, callIndex =>
      shouldFail(callIndex, faultIndex),
    );
    const services = await restartServices(interrupted.services);
    services.platform.clock.advanceTime(48 * 60 * 60 * 1000);

    await services.inboxService.importEntries();

    expect({
      faultIndex,
      memes: await listMemes(services),
      files: await listLibraryFiles(services),
      entries: listInboxEntries(services.platform),
      failureCodes: services.inboxService.consumeReport().failureCodes,
    }).toMatchObject({
      faultIndex,
      memes: [{ source: 'share', tags: ['cats'] }],
      files: [`${hashBytes(bytes)}.png`],
      entries: [],
      failureCodes: [],
    });
  }
});

it('imports any manifest or names the cause, and keeps only a newer one', async () => {
  const services = await createTestServices();
  const { inboxService, platform } = services;
  const tags = fc.array(fc.string({ unit: 'binary', maxLength: 40 }), { maxLength: 30 });
  const version = fc.oneof(fc.integer({ min: -1, max: 3 }), fc.jsonValue());
  const manifests = fc.oneof(
    fc.uint8Array(),
    fc.json(),
    fc.record({ version: fc.constant(1), tags }).map(value => JSON.stringify(value)),
    fc
      .record({ version, tags: fc.oneof(tags, fc.jsonValue()) })
      .map(value => JSON.stringify(value)),
  );
  const seenOutcomes = new Set();

  await fc.assert(
    fc.asyncProperty(manifests, async manifest => {
      await shareImage(platform, await generateImage());
      const [entryPath] = listInboxEntries(platform);
      writeManifest(entryPath, manifest);

      await inboxService.importEntries();

      const { importedCount, failureCodes } = inboxService.consumeReport();
      seenOutcomes.add(failureCodes[0] ?? 'imported');
      expect(importedCount + failureCodes.length).toBe(1);
      expect(listInboxEntries(platform)).toHaveLength(
        failureCodes[0] === 'inboxEntryTooNew' ? 1 : 0,
      );
      await platform.fileStore.deletePath(entryPath);
    }),
    { seed: 5, numRuns: 300 },
  );

  expect(seenOutcomes).toEqual(new Set(['imported', 'inboxEntryDamaged', 'inboxEntryTooNew']));
});
