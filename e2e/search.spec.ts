import type { Locator, Page } from '@playwright/test';

import { expect, type Preview, readFixture, test } from './support';

const RECOGNITION_TIMEOUT_MILLISECONDS = 90_000;

async function openSearch(page: Page): Promise<Locator> {
  await page.getByRole('tab', { name: 'Search' }).click();
  return page.getByRole('searchbox');
}

function getTiles(page: Page): Locator {
  return page.getByRole('button').and(page.getByTestId('tile'));
}

async function importWithRealOcr(page: Page, preview: Preview, fixtureName: string): Promise<void> {
  test.slow();
  await preview.updateState({ preview: { ocrEngine: 'real' } });
  await preview.openApp();
  await preview.pickFiles(
    () => page.getByRole('button', { name: 'Import from Photos' }).click(),
    [{ bytes: readFixture(fixtureName) }],
  );
  await page.getByRole('button', { name: 'Done' }).click();
}

async function submitSearches(field: Locator, queries: string[]): Promise<void> {
  for (const query of queries) {
    await field.fill(query);
    await field.press('Enter');
  }
  await field.fill('');
}

test('acceptance 3: finds a meme by its recognised text', async ({ page, preview }) => {
  await importWithRealOcr(page, preview, 'monday.png');

  await (await openSearch(page)).fill('monday');

  await expect(page.getByRole('heading', { name: '1 meme' })).toBeVisible({
    timeout: RECOGNITION_TIMEOUT_MILLISECONDS,
  });
  await expect(getTiles(page)).toHaveAccessibleName(/monday again/i);
});

test('acceptance 4: finds Japanese text by two of its characters', async ({ page, preview }) => {
  await importWithRealOcr(page, preview, 'japanese.png');

  await (await openSearch(page)).fill('眠い');

  await expect(page.getByRole('heading', { name: '1 meme' })).toBeVisible({
    timeout: RECOGNITION_TIMEOUT_MILLISECONDS,
  });
  await expect(getTiles(page)).toHaveAccessibleName(/眠い/);
});

test('acceptance 5: suggests a tag first, and reuses it in any case', async ({ page, preview }) => {
  async function addTag(memeLabel: string, tagName: string): Promise<void> {
    await page.getByRole('tab', { name: 'Library' }).click();
    await page.getByRole('button', { name: memeLabel, exact: true }).click();
    await page.getByRole('button', { name: 'Add tag', exact: true }).click();
    await page.getByRole('textbox', { name: 'Add a tag' }).fill(tagName);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('button', { name: 'Remove cats' })).toBeVisible();
    await page.getByRole('button', { name: 'Done' }).click();
    await page.getByRole('button', { name: 'Back' }).click();
  }
  await preview.seedMemes([{ text: 'no thanks' }, { text: 'call me' }]);
  await preview.openApp();
  await addTag('no thanks', 'cats');

  await (await openSearch(page)).fill('ca');
  await expect(page.getByTestId('suggestion')).toHaveText([/cats/, /call me/]);
  await page.getByRole('button', { name: 'Tag: cats, 1 meme' }).click();
  await expect(getTiles(page)).toHaveCount(1);
  await expect(getTiles(page)).toHaveAccessibleName('cats, no thanks');

  await addTag('call me', 'Cats');
  await (await openSearch(page)).fill('ca');
  await expect(page.getByRole('button', { name: /^Tag: / })).toHaveAccessibleName(
    'Tag: cats, 2 memes',
  );
});

test('acceptance 6: an 11th search evicts the oldest recent search', async ({ page, preview }) => {
  const queries = Array.from({ length: 11 }, (_, index) => `query ${index + 1}.`);
  await preview.openApp();
  const field = await openSearch(page);
  await submitSearches(field, queries.slice(0, 10));
  await expect(page.getByTestId('recent-search')).toHaveCount(10);

  await submitSearches(field, queries.slice(10));

  await expect(page.getByTestId('recent-search')).toContainText(queries.slice(1).reverse());
  await expect(page.getByTestId('recent-search')).toHaveCount(10);
});

test('a swipe removes a recent search', async ({ page, preview }) => {
  await preview.openApp();
  const field = await openSearch(page);
  await submitSearches(field, ['keep', 'remove']);

  await page.getByRole('button', { name: 'remove', exact: true }).hover();
  await page.mouse.down();
  await page.mouse.move(
    10,
    (await page.getByTestId('recent-search').first().boundingBox())!.y + 20,
    {
      steps: 10,
    },
  );
  await page.mouse.up();

  await expect(page.getByTestId('recent-search')).toHaveText([/keep/]);
  await expect(field).toHaveValue('');
});

test('the tab focuses the field, and a return from a meme does not', async ({ page, preview }) => {
  await preview.seedMemes([{ text: 'monday again' }]);
  await preview.openApp();
  const field = await openSearch(page);
  await expect(field).toBeFocused();
  await page.keyboard.type('mon');

  await getTiles(page).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(field).toHaveValue('mon');
  await expect(field).not.toBeFocused();

  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(await openSearch(page)).toBeFocused();
});

test('loads more results on scroll, and starts a new query at the top', async ({
  page,
  preview,
}) => {
  await preview.seedMemes(Array.from({ length: 70 }, (_, index) => ({ text: `meme ${index}.` })));
  await preview.openApp();
  const field = await openSearch(page);
  await field.fill('meme');
  await page.getByRole('heading', { name: '70 memes' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(page.getByRole('button', { name: 'meme 0.', exact: true })).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
  await field.fill('mem');

  await expect(page.getByRole('button', { name: 'meme 69.', exact: true })).toBeInViewport();
});
