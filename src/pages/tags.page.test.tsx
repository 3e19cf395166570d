import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findButton, getButton, openSettingsRow, renderLibrary } from '@/test/support/screens';

async function renderTags() {
  const { user } = await renderLibrary(
    { tags: ['cats', 'ネコ'] },
    { tags: ['cats'] },
    { tags: ['kitty'] },
  );
  await openSettingsRow(user, 'Tags');
  await findButton('cats, 2');
  return user;
}

async function renameTag(user, name, newName) {
  await user.press(getButton(`Edit ${name}`));
  fireEvent.changeText(await screen.findByLabelText('Tag name'), newName);
  await user.press(getButton('Rename'));
}

it('filters the tags as search does', async () => {
  await renderTags();

  fireEvent.changeText(screen.getByLabelText('Filter tags'), 'ねこ');

  await waitFor(() => expect(screen.queryByRole('button', { name: 'cats, 2' })).toBeNull());
  expect(getButton('ネコ, 1')).toBeOnTheScreen();
});

it('opens the memes of a tag', async () => {
  const user = await renderTags();

  await user.press(getButton('kitty, 1'));

  expect(await screen.findByRole('radio', { name: 'kitty, 1', checked: true })).toBeOnTheScreen();
});

it('renames a tag', async () => {
  await renameTag(await renderTags(), 'kitty', 'kitten');

  expect(await findButton('kitten, 1')).toBeOnTheScreen();
});

it('refuses an empty name', async () => {
  await renameTag(await renderTags(), 'kitty', ' ');

  expect(await screen.findByText('Type a tag first.')).toBeOnTheScreen();
});

it('merges into an existing tag after a confirmation', async () => {
  const user = await renderTags();
  await renameTag(user, 'kitty', 'Cats');

  await user.press(await findButton('Merge'));

  expect(await findButton('cats, 3')).toBeOnTheScreen();
});

it('brings a deleted tag back on Undo', async () => {
  const user = await renderTags();
  await user.press(getButton('Edit cats'));
  await user.press(await findButton('Delete tag'));
  await findButton('kitty, 1');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'cats, 2' })).toBeNull());

  await user.press(await findButton('Undo'));

  expect(await findButton('cats, 2')).toBeOnTheScreen();
});
