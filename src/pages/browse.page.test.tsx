import { act, screen, waitFor, within } from '@testing-library/react-native';

import { buildRecord, CATALOG_PATH, createCatalogServices } from '@/test/support/catalog-server';
import { renderApp } from '@/test/support/render-app';
import { listMemes, restartServices, saveMeme } from '@/test/support/test-services';

// The preset has no XMLHttpRequest, so the requests go through axios's Node build.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

const IMAGE_PATH = '/m/c_1.png';
const EMPTY_HEART = { name: 'Save to library' };
const FILLED_HEART = { name: 'Remove from library' };
const CAT_RECORD = buildRecord('c_1');
const RECORDS = [
  CAT_RECORD,
  buildRecord('c_2', { tags: { en: ['coffee'], zhHant: ['咖啡'], ja: ['コーヒー'] } }),
  buildRecord('c_3', {
    tags: { en: ['sleep', 'Cat'], zhHant: ['睡覺', '貓'], ja: ['睡眠', '猫'] },
  }),
];

async function openBrowse(services) {
  const { user } = await renderApp(services);
  await user.press(screen.getByTestId('tab-Browse'));
  const pressButton = async query => user.press(await screen.findByRole('button', query));
  return { user, pressButton };
}

async function renderBrowse(records = [CAT_RECORD]) {
  const { server, services } = await createCatalogServices(records);
  const actions = await openBrowse(services);
  await screen.findAllByRole('button', EMPTY_HEART);
  return { server, services, ...actions };
}

async function renderSavedItem() {
  const fixture = await renderBrowse();
  await fixture.pressButton(EMPTY_HEART);
  await screen.findByText('Saved to your library');
  const [meme] = await listMemes(fixture.services);
  return { ...fixture, meme };
}

async function createCachedServices() {
  const { server, services } = await createCatalogServices();
  await services.catalogService.refreshCatalog();
  return { server, services: await restartServices(services) };
}

function getTileLabels() {
  return screen.getAllByTestId('tile').map(tile => tile.props.accessibilityLabel);
}

describe('loading', () => {
  it('shows the cache while the request is pending, then the new catalog', async () => {
    const { server, services } = await createCachedServices();
    await server.publishRecords(RECORDS);
    const heldRequest = server.holdNextRequest(CATALOG_PATH);
    await openBrowse(services);
    await screen.findByRole('button', { name: 'monday, cat' });

    (await heldRequest)();

    expect(await screen.findByRole('button', { name: 'coffee' })).toBeOnTheScreen();
  });

  it('shows the cache with a notice when offline, until Retry succeeds', async () => {
    const { server, services } = await createCachedServices();
    server.state.isOffline = true;
    const { pressButton } = await openBrowse(services);
    await screen.findByText('Can’t check for new memes');
    await screen.findByRole('button', { name: 'monday, cat' });
    server.state.isOffline = false;

    await pressButton({ name: 'Retry' });

    await waitFor(() => expect(screen.queryByText('Can’t check for new memes')).toBeNull());
  });

  it('does not blame the connection for an invalid catalog', async () => {
    const { server, services } = await createCatalogServices();
    server.files.set(CATALOG_PATH, Buffer.from('{'));

    await openBrowse(services);

    expect(await screen.findByText(/has a problem on our side/)).toBeOnTheScreen();
  });

  it('shows new memes after a refresh', async () => {
    const { server, pressButton } = await renderBrowse();
    await server.publishRecords(RECORDS);

    await pressButton({ name: 'Check for new memes' });

    await screen.findByText('The collection is up to date');
    expect(await screen.findByRole('button', { name: 'coffee' })).toBeOnTheScreen();
  });

  it('does not request a fresh catalog again when the tab reopens', async () => {
    const { server, user } = await renderBrowse();

    await user.press(screen.getByTestId('tab-Library'));
    await user.press(screen.getByTestId('tab-Browse'));

    expect(screen.getByRole('button', { name: 'Check for new memes' })).toBeEnabled();
    expect(server.requests).toHaveLength(1);
  });
});

describe('filters', () => {
  it('shows the memes of the selected tag, in any letter case', async () => {
    const { user } = await renderBrowse(RECORDS);

    await user.press(screen.getByRole('radio', { name: 'cat' }));

    await waitFor(() => expect(getTileLabels()).toEqual(['monday, cat', 'sleep, Cat']));
  });

  it('follows the interface language, most used first, and returns to All', async () => {
    const { services, user } = await renderBrowse(RECORDS);
    await user.press(screen.getByRole('radio', { name: 'coffee' }));

    await act(() => services.settingsService.updateSettings({ uiLanguage: 'ja' }));

    expect(await screen.findByRole('radio', { name: 'すべて' })).toBeChecked();
    const labels = screen.getAllByRole('radio').map(chip => chip.props.accessibilityLabel);
    expect(labels).toEqual(['すべて', '猫', '月曜日', 'コーヒー', '睡眠']);
  });
});

describe('the heart', () => {
  it('fills before the download finishes', async () => {
    const { server, pressButton } = await renderBrowse();
    const heldDownload = server.holdNextRequest(IMAGE_PATH);

    await pressButton(EMPTY_HEART);

    expect(screen.getByRole('button', FILLED_HEART)).toBeOnTheScreen();
    expect(screen.getByText('Saving…')).toBeOnTheScreen();
    (await heldDownload)();
    await screen.findByText('Saved to your library');
  });

  it('opens the saved meme from the toast', async () => {
    const { pressButton } = await renderSavedItem();

    await pressButton({ name: 'View' });

    expect(await screen.findByText(/Saved from Browse/)).toBeOnTheScreen();
  });

  it('rolls back with a message when the download fails, and saves on Retry', async () => {
    const { server, services, pressButton } = await renderBrowse();
    server.handleNextRequest(IMAGE_PATH, (_request, response) => response.writeHead(500).end());
    await pressButton(EMPTY_HEART);
    await screen.findByText(/Not saved\. The download failed/);
    await screen.findByRole('button', EMPTY_HEART);

    await pressButton({ name: 'Retry' });

    await screen.findByText('Saved to your library');
    expect(await listMemes(services)).toMatchObject([{ curatedId: 'c_1' }]);
  });

  it('removes the meme, and Undo restores it', async () => {
    const { services, meme, pressButton } = await renderSavedItem();
    await pressButton(FILLED_HEART);
    await screen.findByText('Removed from your library');
    expect(await listMemes(services)).toEqual([]);

    await pressButton({ name: 'Undo' });

    expect(await screen.findByRole('button', FILLED_HEART)).toBeOnTheScreen();
    expect(await listMemes(services)).toMatchObject([{ id: meme.id }]);
  });

  it('stays filled when the download of an earlier tap fails last', async () => {
    const { server, services, pressButton } = await renderBrowse();
    const heldDownload = server.holdNextRequest(IMAGE_PATH);
    await pressButton(EMPTY_HEART);
    const finishFirstDownload = await heldDownload;
    await pressButton(FILLED_HEART);
    await pressButton(EMPTY_HEART);
    await screen.findByText('Saved to your library');

    server.files.delete(IMAGE_PATH);
    finishFirstDownload();
    await waitFor(() => expect(services.platform.system.loggedErrors).toHaveLength(1));

    expect(screen.getByRole('button', FILLED_HEART)).toBeOnTheScreen();
    expect(screen.queryByText(/Not saved/)).toBeNull();
    expect(await listMemes(services)).toHaveLength(1);
  });

  it('empties when the meme is deleted in the library', async () => {
    const { services, meme } = await renderSavedItem();

    await act(() => services.memeService.softDeleteMemes([meme.id]));

    expect(await screen.findByRole('button', EMPTY_HEART)).toBeOnTheScreen();
  });

  it('fills when the meme reaches the library another way', async () => {
    const { services } = await renderBrowse();

    await act(() => saveMeme(services, { curatedId: 'c_1' }));

    expect(await screen.findByRole('button', FILLED_HEART)).toBeOnTheScreen();
  });
});

describe('the large view', () => {
  it('offers Share only once the meme is saved', async () => {
    const { pressButton } = await renderBrowse();
    await pressButton({ name: 'monday, cat' });
    const actions = within(await screen.findByTestId('curated-actions'));
    expect(actions.queryByRole('button', { name: 'Share' })).toBeNull();

    await pressButton({ name: 'Save' });

    expect(await actions.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
    expect(actions.getByRole('button', FILLED_HEART)).toBeOnTheScreen();
  });

  it('lists the other memes that share a tag', async () => {
    const { pressButton } = await renderBrowse(RECORDS);

    await pressButton({ name: 'monday, cat' });

    await screen.findByText('More like this');
    expect(getTileLabels()).toEqual(['sleep, Cat']);
  });

  it('returns to Browse with the filter of a pressed tag', async () => {
    const { pressButton } = await renderBrowse(RECORDS);
    await pressButton({ name: 'monday, cat' });

    await pressButton({ name: 'monday' });

    expect(await screen.findByRole('radio', { name: 'monday' })).toBeChecked();
  });
});
