import type { Page } from '@playwright/test';

import { expect, getButton, openFirstMeme, openTagEditor, test } from './support';

/** Drives Chromium's input method, as a Japanese or Chinese keyboard does. */
async function composeText(page: Page, readings: string[], convertedText: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const text of [...readings, convertedText]) {
    const offset = text.length;
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: offset,
      selectionEnd: offset,
    });
  }
  // The Return that confirms a composition has the key code 229.
  await session.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await session.send('Input.insertText', { text: convertedText });
}

test.beforeEach(async ({ page, preview, t }) => {
  await preview.seedMemes([{}]);
  await preview.openApp();
  await openFirstMeme(page, t);
});

test('adds one tag when ねこ is converted to 猫 and Return is pressed', async ({ page, t }) => {
  const field = await openTagEditor(page, t);
  await field.focus();
  await composeText(page, ['ね', 'ねこ'], '猫');

  await field.press('Enter');

  await expect(getButton(page, 'Remove 猫')).toBeVisible();
  await expect(page.getByText('1 of 20')).toBeVisible();
});

test('accepts 31 characters followed by huang composed into 黃', async ({ page, t }) => {
  const field = await openTagEditor(page, t);
  await field.pressSequentially('a'.repeat(31));
  await composeText(page, ['hu', 'huang'], '黃');

  await field.press('Enter');

  await expect(getButton(page, `Remove ${'a'.repeat(31)}黃`)).toBeVisible();
});

test('keeps a tag across a restart', async ({ page, preview, t }) => {
  await (await openTagEditor(page, t)).fill('cats');
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await preview.openApp();

  await expect(page.getByRole('radio', { name: 'cats, 1' })).toBeVisible();
});
