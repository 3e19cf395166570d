import { act, screen, waitFor } from '@testing-library/react-native';

import { generateImage } from '@/test/support/images';
import { renderApp } from '@/test/support/render-app';
import { createTestServices, listMemes } from '@/test/support/test-services';

function queuePhotos({ platform }, photos) {
  platform.imagePicker.queueFiles(photos.map(bytes => platform.createPickedFile(bytes)));
}

async function importPhotos(services, photos) {
  const { user } = await renderApp(services);
  queuePhotos(services, photos);
  await user.press(screen.getByRole('button', { name: 'Add memes' }));
  return user;
}

it('counts imported, duplicate and failed photos, and gives each failure a reason', async () => {
  const services = await createTestServices();
  const photo = await generateImage();

  await importPhotos(services, [photo, photo, Buffer.alloc(0), Buffer.from('not an image')]);

  expect(await screen.findByLabelText('Imported, 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Duplicates skipped, 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Failed, 2')).toBeOnTheScreen();
  expect(screen.getByText('Photo 3 of 4 is an empty file')).toBeOnTheScreen();
  expect(screen.getByText('Photo 4 of 4 isn’t a JPEG, PNG, HEIC, WebP or GIF')).toBeOnTheScreen();
  expect(services.platform.system.haptics).toEqual(['success']);
});

it('shows progress, and keeps the photo being saved when stopped', async () => {
  const services = await createTestServices();
  const { imageCodec } = services.platform;
  const { readImageInfo } = imageCodec;
  let resumeImport;
  const resumed = new Promise(resolve => (resumeImport = resolve));
  imageCodec.readImageInfo = (...args) => resumed.then(() => readImageInfo(...args));
  const user = await importPhotos(services, [await generateImage(), await generateImage()]);
  await screen.findByText('Importing 1/2…');

  await user.press(screen.getByRole('button', { name: 'Stop' }));
  await act(async () => resumeImport());

  expect(await screen.findByRole('heading', { name: 'Import stopped' })).toBeOnTheScreen();
  expect(await listMemes(services)).toHaveLength(1);
});

it('shows no summary when the picker is cancelled', async () => {
  await importPhotos(await createTestServices(), []);

  await waitFor(() => expect(screen.getByRole('button', { name: 'Add memes' })).toBeEnabled());
  expect(screen.queryByText('Imported')).toBeNull();
});

it('opens the picker again from Import more', async () => {
  const services = await createTestServices();
  const user = await importPhotos(services, [await generateImage()]);
  queuePhotos(services, [await generateImage(), await generateImage()]);

  await user.press(await screen.findByRole('button', { name: 'Import more' }));

  expect(await screen.findByLabelText('Imported, 2')).toBeOnTheScreen();
});

it('offers no tagging when nothing was imported', async () => {
  await importPhotos(await createTestServices(), [Buffer.alloc(0)]);

  expect(await screen.findByRole('heading', { name: 'Nothing imported' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Tag/ })).toBeNull();
});
