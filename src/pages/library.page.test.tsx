import { act, screen, waitFor, within } from '@testing-library/react-native';

import { readFixture } from '@/test/support/images';
import { renderApp } from '@/test/support/render-app';
import { getButton, renderLibrary } from '@/test/support/screens';
import { createTestServices, saveMeme, saveMemes } from '@/test/support/test-services';

function expectTiles(labels) {
  return waitFor(() =>
    expect(
      screen
        .queryAllByTestId('tile')
        .map(tile => tile.props.accessibilityLabel)
        .sort(),
    ).toEqual([...labels].sort()),
  );
}

async function confirmDeletion(user) {
  await user.press(getButton('Delete'));
  const dialog = await screen.findByLabelText(/^Delete .*\?$/);
  await user.press(within(dialog).getByRole('button', { name: 'Delete' }));
}

describe('grid', () => {
  it('re-renders only the tile whose text arrives, and does not reload the list', async () => {
    const { services, memes } = await renderLibrary({ text: 'a' }, { text: 'b' });
    // A tile asks for its URI once in each render.
    const getImageUri = jest.spyOn(services.memeService, 'getImageUri');
    const listMemes = jest.spyOn(services.memeService, 'listMemes');

    await services.recognitionService.correctText(memes[0].id, 'c');

    await expectTiles(['c', 'b']);
    expect(getImageUri.mock.calls).toMatchObject([[{ id: memes[0].id }]]);
    expect(listMemes).not.toHaveBeenCalled();
  });

  it('labels a tile with its tags and its text', async () => {
    await renderLibrary({ tags: ['cats', 'work'], text: 'monday\nagain' });

    expect(getButton('cats, work, monday again')).toBeOnTheScreen();
  });

  it('marks only an animated meme as a GIF', async () => {
    await renderLibrary({ text: 'still' }, { bytes: readFixture('animated.gif'), text: 'moving' });

    expect(within(getButton('moving')).getByText('GIF')).toBeOnTheScreen();
    expect(within(getButton('still')).queryByText('GIF')).toBeNull();
  });

  it('replaces the empty state when a meme is saved', async () => {
    const { services } = await renderApp();
    await screen.findByText('No memes yet');

    await act(() => saveMeme(services, { text: 'first' }));

    await expectTiles(['first']);
  });
});

describe('filters', () => {
  it('shows only the memes of the selected tag', async () => {
    const { user } = await renderLibrary({ tags: ['cats'], text: 'a' }, { text: 'b' });

    await user.press(await screen.findByRole('radio', { name: 'cats, 1' }));

    await expectTiles(['cats, a']);
  });

  it('shows only memes without a tag under Untagged', async () => {
    const { user } = await renderLibrary({ tags: ['cats'], text: 'a' }, { text: 'b' });

    await user.press(screen.getByRole('radio', { name: 'Untagged, 1' }));

    await expectTiles(['b']);
  });

  it('returns to All when the selected tag disappears', async () => {
    const { services, memes, user } = await renderLibrary(
      { tags: ['cats'], text: 'a' },
      { text: 'b' },
    );
    await user.press(await screen.findByRole('radio', { name: 'cats, 1' }));

    await act(() => services.tagService.removeTag([memes[0].id], 'cats'));

    await expectTiles(['a', 'b']);
    expect(screen.getByRole('radio', { name: 'All, 2' })).toBeChecked();
  });

  it('shows a tag that is opened from Detail as a selected chip, though it is no top tag', async () => {
    const tags = [...'abcdefghijkl'];
    const { user } = await renderLibrary({ tags }, { tags }, { tags: ['rare'], text: 'x' });
    await screen.findByRole('radio', { name: 'a, 2' });
    expect(screen.queryByRole('radio', { name: 'rare, 1' })).toBeNull();
    await user.press(getButton('rare, x'));

    await user.press(await screen.findByRole('button', { name: 'rare' }));

    expect(await screen.findByRole('radio', { name: 'rare, 1' })).toBeChecked();
    await expectTiles(['rare, x']);
  });

  it('offers all memes from a filter that has none', async () => {
    const { user } = await renderLibrary({ text: 'a' });
    await user.press(screen.getByRole('radio', { name: 'Most sent' }));

    await user.press(await screen.findByRole('button', { name: 'Show all memes' }));

    await expectTiles(['a']);
  });

  it('shares a meme from its tile under Most sent', async () => {
    const { services, memes, user } = await renderLibrary({ text: 'a' });
    await act(() => services.shareService.shareMemes([memes[0].id]));
    await user.press(screen.getByRole('radio', { name: 'Most sent' }));

    await user.press(await screen.findByRole('button', { name: 'Share a' }));

    expect(await screen.findByText('Sent 2×')).toBeOnTheScreen();
  });
});

describe('multi-select', () => {
  it('starts on a long press and replaces the tab bar', async () => {
    const { services, user } = await renderLibrary({ text: 'a' }, { text: 'b' });

    await user.longPress(getButton('a'));

    expect(screen.getByRole('heading', { name: '1 selected' })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'a' })).toBeChecked();
    expect(screen.queryAllByTestId(/^tab-/)).toEqual([]);
    expect(services.platform.system.haptics).toEqual(['selection']);
  });

  it('re-renders only the tile that is selected', async () => {
    const { services, memes, user } = await renderLibrary({ text: 'a' }, { text: 'b' });
    await user.press(getButton('Select'));
    // A tile asks for its URI once in each render.
    const getImageUri = jest.spyOn(services.memeService, 'getImageUri');

    await user.press(screen.getByRole('checkbox', { name: 'a' }));

    expect(getImageUri.mock.calls).toEqual([[memes[0]]]);
  });

  it('selects the pages that are not loaded too', async () => {
    const services = await createTestServices();
    await saveMemes(services, 130, { text: '' });
    const { user } = await renderApp(services);
    await user.press(await screen.findByRole('button', { name: 'Select' }));

    await user.press(getButton('Select all'));

    expect(await screen.findByText('130 selected')).toBeOnTheScreen();
  });

  it('deselects everything when the filter changes', async () => {
    const { user } = await renderLibrary({ tags: ['cats'], text: 'a' }, { text: 'b' });
    await user.longPress(getButton('cats, a'));

    await user.press(screen.getByRole('radio', { name: 'Untagged, 1' }));

    expect(getButton('Delete')).toBeDisabled();
  });

  it('shares the selected memes in one sheet', async () => {
    const { services, user } = await renderLibrary({ text: 'a' }, { text: 'b' }, { text: 'c' });
    await user.longPress(getButton('a'));
    await user.press(screen.getByRole('checkbox', { name: 'c' }));

    await user.press(getButton('Share'));

    await screen.findAllByTestId(/^tab-/);
    expect(services.platform.shareSheet.shares.map(files => files.length)).toEqual([2]);
  });

  it('deletes nothing when the confirmation is cancelled', async () => {
    const { services, user } = await renderLibrary({ text: 'a' });
    await user.longPress(getButton('a'));
    await user.press(getButton('Delete'));

    await user.press(getButton('Cancel'));

    expect(await screen.findByRole('checkbox', { name: 'a' })).toBeChecked();
    expect(await services.memeService.getTotals()).toMatchObject({ liveCount: 1 });
  });

  it('restores the deleted memes on Undo', async () => {
    const { user } = await renderLibrary({ text: 'a' }, { text: 'b' });
    await user.longPress(getButton('a'));
    await confirmDeletion(user);
    await expectTiles(['b']);

    await user.press(await screen.findByRole('button', { name: 'Undo' }));

    await expectTiles(['a', 'b']);
  });
});
