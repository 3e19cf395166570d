import { screen, within } from '@testing-library/react-native';

import { DAY_MILLISECONDS } from '@/src/libs/time';
import { renderApp } from '@/test/support/render-app';
import { getButton, openSettingsRow } from '@/test/support/screens';
import {
  createTestServices,
  listLibraryFiles,
  listMemes,
  saveMeme,
} from '@/test/support/test-services';

async function renderRecentlyDeleted() {
  const services = await createTestServices();
  const memes = [
    await saveMeme(services, { text: 'one' }),
    await saveMeme(services, { text: 'two' }),
  ];
  await services.memeService.softDeleteMemes(memes.map(meme => meme.id));
  services.platform.clock.advanceTime(3.5 * DAY_MILLISECONDS);
  const { user } = await renderApp(services);
  await openSettingsRow(user, 'Recently deleted');
  await screen.findAllByRole('checkbox');
  return { services, user };
}

it('shows the days left for each meme', async () => {
  await renderRecentlyDeleted();

  expect(screen.getAllByText('27 days left')).toHaveLength(2);
});

it('restores only the selected meme', async () => {
  const { services, user } = await renderRecentlyDeleted();
  await user.press(screen.getByRole('checkbox', { name: /^one/ }));

  await user.press(getButton('Restore'));

  await screen.findByText('Back in your library');
  expect(await listMemes(services)).toMatchObject([{ ocrText: 'one' }]);
});

it('erases every meme after a confirmation', async () => {
  const { services, user } = await renderRecentlyDeleted();
  await user.press(getButton('Erase all'));
  const dialog = await screen.findByLabelText('Erase 2 memes for good?');

  await user.press(within(dialog).getByRole('button', { name: 'Erase now' }));

  await screen.findByText('Nothing deleted');
  expect(await listLibraryFiles(services)).toEqual([]);
});
