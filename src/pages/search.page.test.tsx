import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { seedLibrary } from '@/bench/support/seed-library';
import { renderApp } from '@/test/support/render-app';
import { findButton } from '@/test/support/screens';
import { createTestServices, saveMeme } from '@/test/support/test-services';

const MONDAY = { text: 'MONDAY AGAIN' };
const CATS = { text: 'no thanks', tags: ['cats'] };

async function openSearch(services) {
  const { user } = await renderApp(services);
  await user.press(screen.getByTestId('tab-Search'));
  return user;
}

async function renderSearch(...memeOptions) {
  const services = await createTestServices();
  const memes = [];
  for (const options of memeOptions) {
    memes.push(await saveMeme(services, options));
  }
  return { services, memes, user: await openSearch(services) };
}

const getField = () => screen.getByRole('searchbox');
const typeQuery = query => fireEvent.changeText(getField(), query);
const findHeading = name => screen.findByRole('heading', { name });
const listLabels = testId =>
  screen.queryAllByTestId(testId).map(element => element.props.accessibilityLabel);
const expectLabels = (testId, labels) => waitFor(() => expect(listLabels(testId)).toEqual(labels));

function submitQuery(query) {
  typeQuery(query);
  fireEvent(getField(), 'submitEditing');
}

/** Keeps the response to `heldQuery` pending. The result releases it and waits for it. */
function holdResponse({ searchService }, heldQuery) {
  const { searchMemes } = searchService;
  let release;
  const released = new Promise(resolve => (release = resolve));
  const heldResponse = released.then(() => searchMemes(heldQuery));
  jest
    .spyOn(searchService, 'searchMemes')
    .mockImplementation((query, options) =>
      query === heldQuery ? heldResponse : searchMemes(query, options),
    );
  return () =>
    act(async () => {
      release();
      await heldResponse;
    });
}

describe('empty field', () => {
  it('introduces search on first use, and searches a top tag', async () => {
    const { user } = await renderSearch(MONDAY, CATS);
    await findHeading('Find any meme in seconds');

    await user.press(await findButton('cats, 1'));

    await expectLabels('tile', ['cats, no thanks']);
  });

  it('offers a meme again after it was sent', async () => {
    const { user } = await renderSearch(MONDAY, CATS);
    typeQuery('mon');

    await user.press(await findButton('Share MONDAY AGAIN'));
    await user.press(await findButton('Cancel'));

    await findHeading('Recently sent');
    await expectLabels('tile', ['MONDAY AGAIN']);
    await expectLabels('recent-search', ['mon']);
  });
});

describe('recent searches', () => {
  async function renderRecentSearches() {
    const rendered = await renderSearch(MONDAY);
    ['monday', 'giraffe'].forEach(submitQuery);
    typeQuery('');
    await expectLabels('recent-search', ['giraffe', 'monday']);
    return rendered;
  }

  it('records a query only when a result is opened', async () => {
    const { services, user } = await renderSearch(MONDAY);
    const { listRecentSearches } = services.recentSearchService;
    typeQuery('mond');
    await findHeading('1 meme');
    expect(listRecentSearches()).toEqual([]);

    await user.press(screen.getByTestId('tile'));

    await waitFor(() => expect(listRecentSearches()).toMatchObject([{ query: 'mond' }]));
  });

  it('reruns a search and moves it to the top', async () => {
    const { user } = await renderRecentSearches();

    await user.press(await findButton('monday'));
    await findHeading('1 meme');
    await user.press(await findButton('Clear the search field'));

    await expectLabels('recent-search', ['monday', 'giraffe']);
  });

  it('copies a search into the field for editing', async () => {
    const { user } = await renderRecentSearches();

    await user.press(await findButton('Edit “monday”'));

    expect(getField()).toHaveDisplayValue('monday ');
  });

  it('removes a search through the VoiceOver action', async () => {
    await renderRecentSearches();

    fireEvent(await findButton('giraffe'), 'accessibilityAction');

    await expectLabels('recent-search', ['monday']);
  });

  it('clears all searches', async () => {
    const { user } = await renderRecentSearches();

    await user.press(await findButton('Clear recent searches'));

    await expectLabels('recent-search', []);
  });
});

describe('typing', () => {
  it('suggests tags before text, and shows why each result matched', async () => {
    await renderSearch(CATS, { text: 'CALL ME' });

    typeQuery('ca');

    await expectLabels('suggestion', ['Tag: cats, 1 meme', 'Text: call me']);
    await expectLabels('tile', ['cats, no thanks', 'CALL ME']);
    expect(screen.getByText('#cats')).toBeOnTheScreen();
  });

  it('keeps the previous results until the next response arrives', async () => {
    const { services } = await renderSearch(MONDAY, CATS);
    const releaseResponse = holdResponse(services, 'cat');
    typeQuery('mon');
    await findHeading('1 meme');

    typeQuery('cat');

    expect(listLabels('tile')).toEqual(['MONDAY AGAIN']);
    await releaseResponse();
    await expectLabels('tile', ['cats, no thanks']);
  });

  it('ignores a slow response to an earlier query', async () => {
    const { services } = await renderSearch(MONDAY, CATS);
    const releaseResponse = holdResponse(services, 'mon');
    typeQuery('mon');
    typeQuery('cat');
    await findHeading('1 meme');

    await releaseResponse();

    expect(listLabels('tile')).toEqual(['cats, no thanks']);
  });

  it('keeps the results for 今 in the middle of Zhuyin input', async () => {
    await renderSearch({ text: '今天不想上班' });

    typeQuery('今ㄊㄧ');

    await findHeading('1 meme for ‘今’');
    await expectLabels('tile', ['今天不想上班']);
  });

  it('stops the count at 999+', async () => {
    const services = await createTestServices();
    await seedLibrary(services, Array(1_001).fill({ text: 'ok', tags: [] }));
    await openSearch(services);

    typeQuery('ok');

    expect(await findHeading('999+ memes')).toBeOnTheScreen();
  });

  it('names the limit of an over-long query and keeps its text', async () => {
    await renderSearch(MONDAY);

    typeQuery('a'.repeat(201));

    await screen.findByText('A search can have up to 200 characters.');
    expect(getField()).toHaveDisplayValue('a'.repeat(201));
  });

  it('retries a failed search', async () => {
    const { services, user } = await renderSearch(MONDAY);
    jest.spyOn(services.searchService, 'searchMemes').mockRejectedValueOnce(new Error('I/O error'));
    typeQuery('mon');

    await user.press(await findButton('Retry'));

    await expectLabels('tile', ['MONDAY AGAIN']);
  });
});

describe('results', () => {
  it.each([
    ['a tag is added', (services, id) => services.tagService.addTags([id], ['cats']), '3 memes'],
    [
      'text is corrected',
      (services, id) => services.recognitionService.correctText(id, 'cat'),
      '3 memes',
    ],
    [
      'a meme is removed',
      (services, _, id) => services.memeService.softDeleteMemes([id]),
      '1 meme',
    ],
  ])('update when %s', async (_, editLibrary, heading) => {
    const { services, memes } = await renderSearch(MONDAY, CATS, CATS);
    typeQuery('cat');
    await findHeading('2 memes');

    await act(() => editLibrary(services, memes[0].id, memes[1].id));

    expect(await findHeading(heading)).toBeOnTheScreen();
  });

  it('start multi-select on a long press, and record the search when shared', async () => {
    const { user } = await renderSearch(MONDAY, CATS, CATS);
    typeQuery('cat');
    await findHeading('2 memes');

    await user.longPress(screen.getAllByTestId('tile')[0]);
    await user.press(await findButton('Select all'));
    await findHeading('2 selected');
    await user.press(await findButton('Share'));

    await user.press(await findButton('Clear the search field'));
    await expectLabels('recent-search', ['cat']);
  });
});

describe('no results', () => {
  it('links to all tags', async () => {
    const { user } = await renderSearch(CATS);
    typeQuery('giraffe');
    await findHeading('Nothing matches ‘giraffe’');

    await user.press(await findButton('Browse all tags'));

    expect(await findHeading('Tags')).toBeOnTheScreen();
  });

  it('offers a close match, which runs when it is pressed', async () => {
    const { user } = await renderSearch(MONDAY);
    typeQuery('mondya');
    await findHeading('Nothing matches ‘mondya’');
    await findHeading('Close matches');

    await user.press(await findButton('monday'));

    await findHeading('1 meme');
    expect(getField()).toHaveDisplayValue('monday');
  });

  it('shows a notice until recognition has finished', async () => {
    const services = await createTestServices();
    const { ocrService } = services.platform;
    ocrService.holdJobs();
    ocrService.setText((await saveMeme(services)).contentHash, 'giraffe');
    await openSearch(services);
    typeQuery('giraffe');
    await screen.findByText('Still reading the text in 1 meme');

    ocrService.releaseJobs();

    await findHeading('1 meme');
    await waitFor(() => expect(screen.queryByText(/Still reading/)).toBeNull());
  });
});

it('rebuilds the index from Settings', async () => {
  const { services, user } = await renderSearch(MONDAY);
  await services.database.queryRows('DELETE FROM searchIndex');
  typeQuery('monday');
  await findHeading('Nothing matches ‘monday’');
  await user.press(screen.getByTestId('tab-Settings'));

  await user.press(await findButton(/^Rebuild text index/));

  await screen.findByText('The index is up to date');
  await user.press(screen.getByTestId('tab-Search'));
  expect(await findHeading('1 meme')).toBeOnTheScreen();
});
