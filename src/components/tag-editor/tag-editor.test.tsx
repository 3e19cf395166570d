import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findButton, getButton, openMeme, renderLibrary } from '@/test/support/screens';
import { getMeme } from '@/test/support/test-services';

const TWENTY_TAGS = Array.from({ length: 20 }, (_, index) => `tag ${index}`);

const findField = () => screen.findByLabelText('Add a tag');

async function renderEditor(tags = [], ...otherMemeOptions) {
  const rendered = await renderLibrary(...otherMemeOptions, { tags, text: 'monday again' });
  await openMeme(rendered.user, /monday again$/);
  await rendered.user.press(getButton('Edit tags'));
  return { ...rendered, meme: rendered.memes.at(-1) };
}

async function submitText(text) {
  const field = await findField();
  fireEvent.changeText(field, text);
  fireEvent(field, 'submitEditing');
}

function expectTags(services, meme, tags) {
  return waitFor(async () => expect((await getMeme(services, meme.id)).tags).toEqual(tags));
}

describe('for one meme', () => {
  it('offers the tags in the text first, then the most used', async () => {
    await renderEditor([], { tags: ['cats', 'monday'] }, { tags: ['cats'] });

    await findButton('cats, 2');

    const rows = screen.getAllByRole('button', { name: /^\w+, \d$/ });
    expect(rows.map(row => row.props.accessibilityLabel)).toEqual(['monday, 1', 'cats, 2']);
  });

  it('adds the suggestion for a typed prefix', async () => {
    const { meme, services, user } = await renderEditor([], { tags: ['Reaction'] });
    fireEvent.changeText(await findField(), 'rea');

    await user.press(await findButton('Reaction, 1'));

    await expectTags(services, meme, ['Reaction']);
  });

  it('splits pasted text on Return and clears the field', async () => {
    const { meme, services } = await renderEditor();

    await submitText('#cats, 貓，ねこ、work');

    await expectTags(services, meme, ['cats', '貓', 'ねこ', 'work']);
    expect(await findField()).toHaveDisplayValue('');
  });

  it('removes a tag with its chip', async () => {
    const { meme, services, user } = await renderEditor(['cats', 'work']);

    await user.press(await findButton('Remove cats'));

    await expectTags(services, meme, ['work']);
  });

  it('keeps a typed tag on Done', async () => {
    const { meme, services, user } = await renderEditor();
    fireEvent.changeText(await findField(), 'cats');

    await user.press(getButton('Done'));

    await expectTags(services, meme, ['cats']);
  });

  it.each([
    ['A tag can have up to 32 characters.', [], 'x'.repeat(33)],
    ['A meme can have up to 20 tags.', TWENTY_TAGS, 'cats'],
  ])('shows "%s" and keeps the typed text', async (message, tags, text) => {
    await renderEditor(tags);

    await submitText(text);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await findField()).toHaveDisplayValue(text);
  });
});

describe('for several memes', () => {
  async function renderBulkEditor() {
    const rendered = await renderLibrary({ tags: ['cats', 'work'] }, { tags: ['cats'] });
    for (const name of ['Select', 'Select all']) {
      await rendered.user.press(await findButton(name));
    }
    await screen.findByText('2 selected');
    await rendered.user.press(getButton('Tag'));
    return rendered;
  }

  it('shows a tag that all have as a chip, and one that some have with its count', async () => {
    await renderBulkEditor();

    expect(await findButton('Remove cats')).toBeOnTheScreen();
    expect(getButton('work, 1 of 2')).toBeOnTheScreen();
  });

  it('adds a tag that some have to all', async () => {
    const { memes, services, user } = await renderBulkEditor();

    await user.press(await findButton('work, 1 of 2'));

    await expectTags(services, memes[1], ['cats', 'work']);
  });
});

it('tags the untagged memes one by one with Next', async () => {
  const { memes, services, user } = await renderLibrary({ text: 'older' }, { text: 'newer' });
  await user.press(await screen.findByRole('radio', { name: 'Untagged, 2' }));
  await openMeme(user, 'newer');
  await user.press(getButton('Edit tags'));
  fireEvent.changeText(await findField(), 'first');

  await user.press(getButton('Next'));
  await waitFor(() => expect(getButton('Next')).toBeDisabled());
  await submitText('second');

  await expectTags(services, memes[1], ['first']);
  await expectTags(services, memes[0], ['second']);
});
