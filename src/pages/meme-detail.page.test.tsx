import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findButton, getButton, openMeme, renderLibrary } from '@/test/support/screens';
import { getMeme, listMemes } from '@/test/support/test-services';

async function renderDetail(...olderMemeOptions) {
  const rendered = await renderLibrary(...olderMemeOptions, { tags: ['cats'], text: 'monday' });
  await openMeme(rendered.user, 'cats, monday');
  return { ...rendered, meme: rendered.memes.at(-1) };
}

it('shows the position, tags, text and source of the meme', async () => {
  await renderDetail({ text: 'older' });

  expect(screen.getByRole('heading', { name: '1 of 2' })).toBeOnTheScreen();
  expect(getButton('cats')).toBeOnTheScreen();
  expect(screen.getByText('monday')).toBeOnTheScreen();
  expect(screen.getByText(/^Imported · .* · PNG, /)).toBeOnTheScreen();
});

it('moves to the next meme on the VoiceOver action', async () => {
  await renderDetail({ text: 'older' });

  fireEvent(screen.getByRole('img'), 'accessibilityAction', {
    nativeEvent: { actionName: 'next' },
  });

  expect(await screen.findByText('older')).toBeOnTheScreen();
});

it('shows the memes of a tag when its chip is pressed', async () => {
  const { user } = await renderDetail({ text: 'older' });

  await user.press(getButton('cats'));

  expect(await screen.findByRole('radio', { name: 'cats, 1', checked: true })).toBeOnTheScreen();
});

describe('the heart', () => {
  it('removes the meme at once and offers Undo', async () => {
    const { services, user } = await renderDetail();

    await user.press(getButton('Remove from library'));

    expect(await findButton('Undo')).toBeOnTheScreen();
    expect(await listMemes(services)).toEqual([]);
  });

  it('is filled again after Undo', async () => {
    const { user } = await renderDetail();
    await user.press(getButton('Remove from library'));

    await user.press(await findButton('Undo'));

    expect(await findButton('Remove from library')).toBeOnTheScreen();
  });

  it('ends in the state of the last of several taps', async () => {
    const { services, user } = await renderDetail();

    for (const name of ['Remove from library', 'Save to library', 'Remove from library']) {
      await user.press(await findButton(name));
    }

    expect(await findButton('Save to library')).toBeOnTheScreen();
    await waitFor(async () => expect(await listMemes(services)).toEqual([]));
  });

  it('stays filled and names the cause when the removal fails', async () => {
    const { services, user } = await renderDetail();
    services.platform.volume.freeByteCount = 0;

    await user.press(getButton('Remove from library'));

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(await findButton('Remove from library')).toBeOnTheScreen();
  });
});

describe('sending', () => {
  it('confirms a copy', async () => {
    const { services, user } = await renderDetail();

    await user.press(getButton('Copy image'));

    expect(await screen.findByText('Copied. Paste it into any chat.')).toBeOnTheScreen();
    expect(services.platform.clipboard.copiedImages).toHaveLength(1);
  });

  it('names the cause of a failed share', async () => {
    const { services, user } = await renderDetail();
    services.platform.shareSheet.state.outcome = 'failed';

    await user.press(getButton('Share'));

    expect(await screen.findByText(/didn’t accept the image/)).toBeOnTheScreen();
  });
});

describe('the text', () => {
  it('collapses', async () => {
    const { user } = await renderDetail();

    await user.press(getButton('Text in this meme'));

    expect(screen.queryByText('monday')).toBeNull();
  });

  it('is copied', async () => {
    const { services, user } = await renderDetail();

    await user.press(getButton('Copy text'));

    await screen.findByText('Text copied');
    expect(services.platform.clipboard.copiedTexts).toEqual(['monday']);
  });

  it('is replaced by a Re-run', async () => {
    const { services, user } = await renderDetail();
    services.platform.ocrService.state.defaultText = 'tuesday';

    await user.press(getButton('Re-run'));

    expect(await screen.findByText('tuesday')).toBeOnTheScreen();
  });

  it('is replaced by a correction', async () => {
    const { meme, services, user } = await renderDetail();
    await user.press(getButton('Correct'));
    fireEvent.changeText(await screen.findByDisplayValue('monday'), 'friday');

    await user.press(getButton('Save'));

    await screen.findByText('friday');
    expect((await getMeme(services, meme.id)).ocrText).toBe('friday');
  });

  it('asks before an unsaved correction is discarded', async () => {
    const { user } = await renderDetail();
    await user.press(getButton('Correct'));
    fireEvent.changeText(await screen.findByDisplayValue('monday'), 'friday');

    await user.press(getButton('Cancel'));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
