import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  defineScreenState,
  expect,
  getButton,
  openFirstMeme,
  openTagEditor,
  type Preview,
} from '../support';
import type { MemeSeed } from '../support/preview';

const TYPED_PREFIXES = { en: 're', 'zh-Hant': '上', ja: 'あ' };

async function openEditor(page: Page, preview: Preview, t: TFunction, seed: MemeSeed = {}) {
  await preview.seedSampleMemes(24, [seed]);
  await preview.openApp();
  await openFirstMeme(page, t);
  return openTagEditor(page, t);
}

defineScreenState('tag-editor-empty', async ({ page, preview, t }) => {
  await openEditor(page, preview, t, { tags: [], text: 'monday 星期一 月曜日' });
  await expect(
    page
      .getByRole('dialog')
      .getByRole('button', { name: /, \d+$/ })
      .first(),
  ).toBeVisible();
});

defineScreenState('tag-editor-first-use', async ({ page, preview, t }) => {
  await preview.seedSampleMemes(1, [{ tags: [] }]);
  await preview.openApp();
  await openFirstMeme(page, t);
  await openTagEditor(page, t);
  await expect(page.getByText(t('tags.editor.firstUse'))).toBeVisible();
});

defineScreenState('tag-editor-typing', async ({ page, preview, t, language }) => {
  const field = await openEditor(page, preview, t, { tags: ['cats', 'monday', '星期一'] });
  const name = TYPED_PREFIXES[language];
  await field.fill(name);
  await expect(getButton(page, t('tags.editor.add', { name }))).toBeAttached();
});

defineScreenState('tag-editor-too-long', async ({ page, preview, t }) => {
  const field = await openEditor(page, preview, t);
  await field.fill('when the meeting could have been an email');
  await field.press('Enter');
  await expect(page.getByText(t('errors.tagTooLong'))).toBeVisible();
});

defineScreenState('tag-editor-limit-reached', async ({ page, preview, t }) => {
  const tags = Array.from({ length: 20 }, (_, index) => `mood ${index + 1}`);
  const field = await openEditor(page, preview, t, { tags });
  await field.fill('cats');
  await field.press('Enter');
  await expect(page.getByText(t('errors.tagLimitReached'))).toBeVisible();
});

defineScreenState('tag-editor-several', async ({ page, preview, t }) => {
  await preview.seedSampleMemes(12, [
    { tags: ['reaction', 'work'] },
    { tags: ['reaction', 'work', '傻眼'] },
    { tags: ['reaction'] },
  ]);
  await preview.openApp();
  await getButton(page, t('library.select')).click();
  for (const index of [0, 1, 2]) {
    await page.getByRole('checkbox').nth(index).click();
  }
  await getButton(page, t('library.selection.tag')).click();
  await expect(page.getByText(t('tags.editor.partialTitle'))).toBeAttached();
});

defineScreenState('tag-editor-next', async ({ page, preview, t }) => {
  await preview.seedSampleMemes(12, [{ tags: [], text: 'THIS IS TOTALLY OK' }, { tags: [] }]);
  await preview.openApp();
  await page.getByRole('radio', { name: t('library.filters.untagged') }).click();
  await expect(page.getByTestId('tile')).toHaveCount(2);
  await openFirstMeme(page, t);
  await openTagEditor(page, t);
  await expect(getButton(page, t('tags.editor.next'))).toBeVisible();
});
