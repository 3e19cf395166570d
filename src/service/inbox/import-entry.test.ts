import fc from 'fast-check';

import { DAY_MILLISECONDS } from '@/src/libs/time';
import { FAULT_MODES, injectFaultAtEachCall } from '@/test/support/fault-injection';
import { generateImage, hashBytes } from '@/test/support/images';
import { listInboxEntries, shareImage, writeManifest } from '@/test/support/inbox';
import {
  createTestServices,
  listLibraryFiles,
  listMemes,
  restartServices,
} from '@/test/support/test-services';

it.each(FAULT_MODES)('holds exactly one copy after a restart when %s at any point', async mode => {
  const bytes = await generateImage();
  await injectFaultAtEachCall(mode, async ({ platform, runWithFault }) => {
    const interruptedServices = await createTestServices(platform);
    await shareImage(platform, bytes, ['cats']);
    await runWithFault(interruptedServices.inboxService.importEntries);
    const services = await restartServices(interruptedServices);
    platform.clock.advanceTime(2 * DAY_MILLISECONDS);

    await services.inboxService.importEntries();

    expect(await listMemes(services)).toMatchObject([{ source: 'share', tags: ['cats'] }]);
    expect(await listLibraryFiles(services)).toEqual([`${hashBytes(bytes)}.png`]);
    expect(listInboxEntries(platform)).toEqual([]);
    expect(services.inboxService.consumeReport().failureCodes).toEqual([]);
  });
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
