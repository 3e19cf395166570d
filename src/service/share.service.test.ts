import { readFileSync, rmSync } from 'node:fs';

import sharp from 'sharp';

import { readFixture } from '@/test/support/images';
import { createTestServices, listMemes, saveMeme, saveMemes } from '@/test/support/test-services';

async function shareMeme({ platform, shareService }, memeId) {
  await shareService.shareMemes([memeId]);
  return platform.shareSheet.shares[0][0].bytes;
}

async function copyMeme({ platform, shareService }, memeId) {
  await shareService.copyMeme(memeId);
  return platform.clipboard.copiedImages[0].bytes;
}

describe.each([
  ['share', shareMeme],
  ['copy', copyMeme],
])('a %s', (_action, sendMeme) => {
  it.each(['animated.gif', 'monday.png', 'orientation-6.jpg'])(
    'delivers the original bytes of %s',
    async fixture => {
      const services = await createTestServices();
      const { id } = await saveMeme(services, { bytes: readFixture(fixture) });

      expect(await sendMeme(services, id)).toEqual(readFixture(fixture));
    },
  );

  it.each([
    ['static.webp', { format: 'png' }],
    ['animated.webp', { format: 'gif', pages: 3 }],
    ['static.heic', { format: 'jpeg' }],
    ['location.jpg', { format: 'jpeg' }],
  ])('delivers %s as %j without metadata', async (fixture, expected) => {
    const services = await createTestServices();
    const { id } = await saveMeme(services, { bytes: readFixture(fixture) });

    const metadata = await sharp(await sendMeme(services, id)).metadata();

    expect(metadata).toMatchObject(expected);
    expect(metadata.exif ?? metadata.xmp).toBeUndefined();
  });

  it('leaves the original unchanged and no temporary copy', async () => {
    const services = await createTestServices();
    const { fileStore } = services.platform;
    const meme = await saveMeme(services, { bytes: readFixture('static.webp') });

    await sendMeme(services, meme.id);

    expect(readFileSync(services.files.getLibraryPath(meme.filePath))).toEqual(
      readFixture('static.webp'),
    );
    expect(await fileStore.listDirectory(fileStore.directories.temporary)).toEqual([]);
  });

  it('counts as sent', async () => {
    const services = await createTestServices();
    const { id } = await saveMeme(services);

    await sendMeme(services, id);

    expect(await listMemes(services, { type: 'mostSent' })).toMatchObject([{ id, shareCount: 1 }]);
  });

  it('rejects with fileMissing when the file is gone', async () => {
    const services = await createTestServices();
    const meme = await saveMeme(services);
    rmSync(services.files.getLibraryPath(meme.filePath));

    await expect(sendMeme(services, meme.id)).rejects.toMatchObject({ code: 'fileMissing' });
  });
});

it('shares several memes in the order of selection', async () => {
  const services = await createTestServices();
  const [first, second, third] = await saveMemes(services, 3);

  await services.shareService.shareMemes([second.id, third.id, first.id]);

  expect(services.platform.shareSheet.shares[0].map(file => file.name)).toEqual(
    [second, third, first].map(meme => meme.filePath),
  );
});

it('does not count a cancelled share', async () => {
  const services = await createTestServices();
  const { id } = await saveMeme(services);
  services.platform.shareSheet.state.outcome = 'cancelled';

  await services.shareService.shareMemes([id]);

  expect(await listMemes(services, { type: 'mostSent' })).toEqual([]);
});

it('opens one sheet for two overlapping calls', async () => {
  const services = await createTestServices();
  const { id } = await saveMeme(services);

  await Promise.all([id, id].map(memeId => services.shareService.shareMemes([memeId])));

  expect(services.platform.shareSheet.shares).toHaveLength(1);
});

it('orders Most sent by count and Recently sent by time', async () => {
  const services = await createTestServices();
  const [rare, frequent] = await saveMemes(services, 2);

  for (const { id } of [frequent, frequent, rare]) {
    await services.shareService.shareMemes([id]);
  }

  expect((await listMemes(services, { type: 'mostSent' }))[0].id).toBe(frequent.id);
  expect((await listMemes(services, { type: 'recentlySent' }))[0].id).toBe(rare.id);
});

it('refuses to share 51 memes', async () => {
  const services = await createTestServices();
  const { id } = await saveMeme(services);

  const sharing = services.shareService.shareMemes(Array(51).fill(id));

  await expect(sharing).rejects.toMatchObject({ code: 'tooManyImages' });
});
