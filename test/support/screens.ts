import { screen } from '@testing-library/react-native';

import { renderApp } from './render-app';
import { createTestServices, saveMeme } from './test-services';

export const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
export const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

/** Saves one meme for each of `memeOptions`, oldest first, and renders the Library. */
export async function renderLibrary(...memeOptions: Parameters<typeof saveMeme>[1][]) {
  const services = await createTestServices();
  const memes = [];
  for (const options of memeOptions) {
    memes.push(await saveMeme(services, options));
  }
  const { user } = await renderApp(services);
  await screen.findAllByTestId('tile');
  return { services, memes, user };
}

/** Opens the tile whose label is `tileLabel` in Meme Detail. */
export async function openMeme(user, tileLabel: string | RegExp) {
  await user.press(await findButton(tileLabel));
  await findButton('Remove from library');
}

export async function openSettingsRow(user, title: string) {
  await user.press(screen.getByTestId('tab-Settings'));
  await user.press(await findButton(new RegExp(`^${title}`)));
}
