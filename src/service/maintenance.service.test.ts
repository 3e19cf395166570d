import { writeFileSync } from 'node:fs';

import { DAY_MILLISECONDS } from '@/src/libs/time';
import { generateImage, hashBytes } from '@/test/support/images';
import {
  createTestServices,
  listLibraryFiles,
  listMemes,
  saveMeme,
} from '@/test/support/test-services';

async function softDeleteNewMeme(services, options) {
  const meme = await saveMeme(services, options);
  await services.memeService.softDeleteMemes([meme.id]);
  const [{ deletedAt }] = await listMemes(services, { type: 'deleted' });
  return { ...meme, purgeAt: deletedAt + 30 * DAY_MILLISECONDS };
}

describe('the purge', () => {
  it('counts from the deletion when the meme was saved with a fast clock', async () => {
    const services = await createTestServices();
    const { clock } = services.platform;
    await softDeleteNewMeme(services, { createdAt: clock.getTime() + 365 * DAY_MILLISECONDS });
    clock.advanceTime(30 * DAY_MILLISECONDS);

    await services.maintenanceService.purgeExpiredMemes();

    expect(await listMemes(services, { type: 'deleted' })).toEqual([]);
  });

  it('keeps a meme until 30 days after its deletion', async () => {
    const services = await createTestServices();
    const { purgeAt } = await softDeleteNewMeme(services);
    services.platform.clock.setTime(purgeAt - 1);

    await services.maintenanceService.purgeExpiredMemes();

    expect(await listMemes(services, { type: 'deleted' })).toHaveLength(1);
  });

  it('removes the row and the file on a foreground 30 days after the deletion', async () => {
    const services = await createTestServices();
    const { purgeAt } = await softDeleteNewMeme(services);
    services.maintenanceService.startMaintenance();
    await services.jobs.waitUntilIdle();
    services.platform.clock.setTime(purgeAt);

    services.events.emit('foregrounded');
    await services.jobs.waitUntilIdle();

    expect(await listMemes(services, { type: 'deleted' })).toEqual([]);
    expect(await listLibraryFiles(services)).toEqual([]);
  });
});

describe('an orphan file', () => {
  it('gets a row when it has no record', async () => {
    const services = await createTestServices();
    const bytes = await generateImage();
    writeFileSync(services.files.getLibraryPath(`${hashBytes(bytes)}.png`), bytes);

    await services.maintenanceService.reconcileOrphanFiles();

    expect(await listMemes(services)).toMatchObject([{ contentHash: hashBytes(bytes) }]);
  });

  it('is deleted when it has a tombstone', async () => {
    const services = await createTestServices();
    const bytes = await generateImage();
    const meme = await softDeleteNewMeme(services, { bytes });
    await services.memeService.eraseMemes([meme.id]);
    writeFileSync(services.files.getLibraryPath(meme.filePath), bytes);

    await services.maintenanceService.reconcileOrphanFiles();

    expect(await listLibraryFiles(services)).toEqual([]);
  });

  it('stays, without a row, when its name is not its hash', async () => {
    const services = await createTestServices();
    writeFileSync(services.files.getLibraryPath('unknown.png'), await generateImage());

    await services.maintenanceService.reconcileOrphanFiles();

    expect(await listMemes(services)).toEqual([]);
    expect(await listLibraryFiles(services)).toEqual(['unknown.png']);
  });
});
