import { DAY_MILLISECONDS } from '@/src/libs/time';
import {
  createFilledAlbum,
  createSubscriber,
  enableAlbum,
  endUndoPeriod,
  getHashes,
  listAlbumHashes,
  relaunchApp,
  triggerForeground,
} from '@/test/support/album';
import { saveMeme, saveMemes } from '@/test/support/test-services';

describe('enabling', () => {
  it('adds every meme, oldest first, across several batches', async () => {
    const { services, memes } = await createFilledAlbum(30);

    expect(await listAlbumHashes(services)).toEqual(getHashes(memes));
    expect(services.albumService.getStatus()).toMatchObject({ addedCount: 30, progress: null });
  });

  it('reports its progress', async () => {
    const services = await createSubscriber();
    await saveMemes(services, 2);
    const reports = new Set();
    services.events.on('albumChanged', ({ progress }) => progress && reports.add(progress));

    await enableAlbum(services);

    expect([...reports]).toEqual([
      { phase: 'adding', completedCount: 0, totalCount: 2 },
      { phase: 'adding', completedCount: 1, totalCount: 2 },
    ]);
  });

  it('creates the album for an empty library', async () => {
    const { services } = await createFilledAlbum(0);

    expect(services.platform.photosAlbum.library.album.title).toBe('Quipbox');
  });

  it('leaves out deleted memes', async () => {
    const services = await createSubscriber();
    const [deleted, live] = await saveMemes(services, 2);
    await services.memeService.softDeleteMemes([deleted.id]);

    await enableAlbum(services);

    expect(await listAlbumHashes(services)).toEqual([live.contentHash]);
  });

  it.each(['limited', 'denied'])('stays off with %s access', async access => {
    const services = await createSubscriber();
    services.platform.photosAlbum.state.promptAnswer = access;

    expect(await services.albumService.enableAlbum({ withFavorites: false })).toBe(access);
    expect(services.settingsService.getSettings().albumEnabled).toBe(false);
  });

  it('stops when the album is turned off during the run', async () => {
    const services = await createSubscriber();
    await saveMemes(services, 5);
    services.events.on('albumChanged', ({ progress }) => {
      if (progress?.completedCount === 1) void services.albumService.disableAlbum();
    });

    await enableAlbum(services);

    expect(await listAlbumHashes(services)).toHaveLength(2);
  });
});

describe('new memes', () => {
  it.each(['import', 'share', 'curated'])('adds a meme from the source %s', async source => {
    const { services } = await createFilledAlbum(0);

    const meme = await saveMeme(services, { source });

    expect(await listAlbumHashes(services)).toEqual([meme.contentHash]);
  });

  it('adds a meme without listing the album', async () => {
    const { services } = await createFilledAlbum(3);
    const listAssetIds = jest.spyOn(services.platform.photosAlbum, 'listAssetIds');

    await saveMeme(services);

    expect(await listAlbumHashes(services)).toHaveLength(4);
    expect(listAssetIds).not.toHaveBeenCalled();
  });

  it('continues past a meme whose file is missing', async () => {
    const services = await createSubscriber();
    const [broken, intact] = await saveMemes(services, 2);
    await services.platform.fileStore.deletePath(services.files.getLibraryPath(broken.filePath));

    await enableAlbum(services);

    expect(await listAlbumHashes(services)).toEqual([intact.contentHash]);
    expect(services.albumService.getStatus().failedCount).toBe(1);
  });

  it('adds a refused meme on Retry, and not on foreground', async () => {
    const { services } = await createFilledAlbum(0);
    const { state } = services.platform.photosAlbum;
    state.refusesChanges = true;
    await saveMeme(services);
    await services.jobs.waitUntilIdle();
    state.refusesChanges = false;

    await triggerForeground(services);
    expect(await listAlbumHashes(services)).toHaveLength(0);

    await services.albumService.retryAlbum();
    expect(await listAlbumHashes(services)).toHaveLength(1);
  });
});

describe('photo access', () => {
  it('notices revoked access on foreground', async () => {
    const { services } = await createFilledAlbum(1);
    services.platform.photosAlbum.state.access = 'limited';

    await triggerForeground(services);

    expect(services.albumService.getStatus()).toMatchObject({ access: 'limited', errorCode: null });
  });

  it('catches up when access is granted again', async () => {
    const { services } = await createFilledAlbum(1);
    const { state } = services.platform.photosAlbum;
    state.access = 'denied';
    await saveMeme(services);
    expect(await listAlbumHashes(services)).toHaveLength(1);

    state.access = 'full';
    await triggerForeground(services);

    expect(await listAlbumHashes(services)).toHaveLength(2);
  });
});

describe('expiry', () => {
  async function changeLibraryAfterExpiry() {
    const { services, memes } = await createFilledAlbum(2);
    services.platform.billingService.expireSubscription();
    const newMeme = await saveMeme(services);
    await services.memeService.softDeleteMemes([memes[0].id]);
    await endUndoPeriod(services);
    return { services, memes, newMeme };
  }

  it('adds nothing and removes nothing', async () => {
    const { services, memes } = await changeLibraryAfterExpiry();

    expect(await listAlbumHashes(await relaunchApp(services))).toEqual(getHashes(memes));
  });

  it('catches up after resubscribing', async () => {
    const { services, memes, newMeme } = await changeLibraryAfterExpiry();

    await services.entitlementService.purchasePremium();

    expect(await listAlbumHashes(services)).toEqual(getHashes([memes[1], newMeme]));
  });

  it('notices an expiry while the app stays open', async () => {
    const { services } = await createFilledAlbum(1);
    services.platform.clock.advanceTime(30 * DAY_MILLISECONDS);

    await saveMeme(services);

    expect(await listAlbumHashes(services)).toHaveLength(1);
  });
});
