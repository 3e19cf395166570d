import type { Page } from '@playwright/test';

import type { Language } from '@/src/types/language.type';

import { defineScreenState, expect, type Preview } from '../support';

interface SearchFixtures {
  page: Page;
  preview: Preview;
  language: Language;
}

/** The captions of the first sample memes. */
const SAMPLES = [
  ...[
    'THIS IS TOTALLY OK',
    '我就爛',
    'WE DID IT SOMEHOW',
    'もう無理',
    'me, replying three days later',
  ],
  ...['收到', 'ME THINKING IT WAS FRIDAY', 'おつかれ', 'MONDAY AGAIN', '傻眼', 'I AM DECEASED'],
].map(text => ({ text }));
const QUERIES: Record<Language, string> = { en: 'm', 'zh-Hant': '上', ja: 'り' };
const RECENT_SEARCHES = ['傻眼', 'deadline cat', 'もう無理', 'monday'];

async function openSearch({ page, preview }: SearchFixtures, query = ''): Promise<void> {
  await preview.openApp();
  await page.getByRole('tab').nth(2).click();
  await page.getByRole('searchbox').fill(query);
}

async function typeQuery(fixtures: SearchFixtures): Promise<void> {
  await fixtures.preview.seedSampleMemes(SAMPLES.length, SAMPLES);
  await openSearch(fixtures, QUERIES[fixtures.language]);
  await expect(fixtures.page.getByTestId('suggestion').first()).toBeVisible();
}

async function submitQuery(fixtures: SearchFixtures): Promise<void> {
  await typeQuery(fixtures);
  await fixtures.page.keyboard.press('Enter');
  await expect(fixtures.page.getByTestId('suggestion')).toHaveCount(0);
}

defineScreenState('search-first-use', async fixtures => {
  await fixtures.preview.seedSampleMemes(12);
  await openSearch(fixtures);
  await expect(fixtures.page.getByText(fixtures.t('search.topTags.title'))).toBeVisible();
});

defineScreenState('search-recents', async fixtures => {
  const { page, preview, t } = fixtures;
  await preview.seedSampleMemes(SAMPLES.length, SAMPLES);
  await preview.openApp();
  await page.getByRole('button', { name: t('library.select'), exact: true }).click();
  for (const index of [0, 1, 2]) {
    await page.getByRole('checkbox').nth(index).click();
  }
  await page.getByRole('button', { name: t('common.share'), exact: true }).click();
  await preview.closeShareSheet('Send');
  await page.getByRole('tab').nth(2).click();
  for (const query of RECENT_SEARCHES) {
    await page.getByRole('searchbox').fill(query);
    await page.keyboard.press('Enter');
  }
  await page.getByRole('button', { name: t('common.cancel') }).click();
  await expect(page.getByTestId('recent-search')).toHaveCount(RECENT_SEARCHES.length);
});

defineScreenState('search-typing', typeQuery);

defineScreenState('search-results', submitQuery);

defineScreenState('search-multi-select', async fixtures => {
  const { page } = fixtures;
  await submitQuery(fixtures);
  await page.getByRole('button').and(page.getByTestId('tile')).first().hover();
  await page.mouse.down();
  await expect(page.getByRole('checkbox', { checked: true })).toBeVisible();
  await page.mouse.up();
});

defineScreenState('search-no-results', async fixtures => {
  await fixtures.preview.seedSampleMemes(6);
  await openSearch(fixtures, 'giraffe');
  await expect(fixtures.page.getByText(fixtures.t('search.noResults.message'))).toBeVisible();
});

defineScreenState('search-close-matches', async fixtures => {
  await fixtures.preview.seedSampleMemes(SAMPLES.length, SAMPLES);
  await openSearch(fixtures, 'mondya');
  await expect(fixtures.page.getByText(fixtures.t('search.noResults.closeMatches'))).toBeVisible();
});

defineScreenState('search-recognition-running', async fixtures => {
  const { page, preview, t } = fixtures;
  await preview.seedMemes(Array.from({ length: 12 }, () => ({ text: null })));
  await preview.controls.holdOcrJobs();
  await openSearch(fixtures, 'giraffe');
  await expect(page.getByText(t('search.stillReading', { count: 12 }))).toBeVisible();
});

defineScreenState('search-too-long', async fixtures => {
  await openSearch(fixtures, 'lol '.repeat(60));
  await expect(fixtures.page.getByText(fixtures.t('search.tooLong'))).toBeVisible();
});

defineScreenState('search-error', async fixtures => {
  const { page, preview, t } = fixtures;
  await preview.failCalls('database.executeSql', 'databaseUnreadable', { pattern: /tagTier/ });
  await openSearch(fixtures, 'monday');
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
});

defineScreenState('settings-rebuilding', async ({ page, preview, t }) => {
  await preview.seedMemes(Array.from({ length: 160 }, () => ({})));
  await preview.holdCalls('database.executeSql', { pattern: /AS text, /, skipCount: 1 });
  await preview.openApp();
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await page.getByRole('button', { name: t('search.rebuild.title') }).click();
  await expect(page.getByText(/100\/160/)).toBeVisible();
  await page.getByRole('progressbar', { name: t('search.rebuild.title') }).scrollIntoViewIfNeeded();
});
