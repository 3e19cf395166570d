import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import sharp from 'sharp';

import { defineScreenState, expect, getButton, openFirstMeme, type Preview } from '../support';
import type { MemeSeed } from '../support/preview';

const CAPTION = 'THIS IS\nTOTALLY OK';
const IMAGE_SHAPES = {
  wide: { width: 2400, height: 240, background: 'gold' },
  tall: { width: 600, height: 4000, background: 'gold' },
  transparent: { width: 600, height: 400, background: 'none' },
};

async function openDetail(page: Page, preview: Preview, t: TFunction, seed: MemeSeed) {
  await preview.seedSampleMemes(8, [seed]);
  await preview.openApp();
  await openFirstMeme(page, t);
}

function drawCaption({ width, height, background }: typeof IMAGE_SHAPES.wide): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${background}"/>
    <text x="50%" y="50%" font-size="90" font-weight="bold" text-anchor="middle">no thanks</text>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

defineScreenState('detail-text-done', ({ page, preview, t }) =>
  openDetail(page, preview, t, { text: CAPTION }),
);

defineScreenState('detail-text-pending', async ({ page, preview, t }) => {
  await preview.controls.holdOcrJobs();
  await openDetail(page, preview, t, { text: null });
});

defineScreenState('detail-text-none', ({ page, preview, t }) =>
  openDetail(page, preview, t, { text: '' }),
);

defineScreenState('detail-text-failed', async ({ page, preview, t }) => {
  await preview.updateState({ ocr: { isFailing: true } });
  await openDetail(page, preview, t, { text: null });
  await expect(page.getByText(t('detail.text.status.failed'))).toBeVisible();
});

defineScreenState('detail-text-correcting', async ({ page, preview, t }) => {
  await openDetail(page, preview, t, { text: CAPTION });
  await getButton(page, t('detail.text.correct')).click();
  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
});

defineScreenState('detail-no-tags', ({ page, preview, t }) =>
  openDetail(page, preview, t, { text: CAPTION, tags: [] }),
);

defineScreenState('detail-missing-file', async ({ page, preview, t }) => {
  await page.route('**/*.webp', route => route.fulfill({ status: 404 }));
  await openDetail(page, preview, t, { text: CAPTION });
  await expect(page.getByText(t('detail.missingTitle')).first()).toBeVisible();
});

defineScreenState('detail-removed', async ({ page, preview, t }) => {
  await openDetail(page, preview, t, { text: CAPTION });
  await getButton(page, t('detail.remove')).click();
  await expect(page.getByText(t('detail.removed'))).toBeVisible();
});

defineScreenState('detail-zoomed', async ({ page, preview, t }) => {
  await openDetail(page, preview, t, { text: CAPTION });
  await page.getByRole('img', { name: /TOTALLY OK/ }).click();
  await expect(getButton(page, t('common.close'))).toBeVisible();
});

for (const [shape, dimensions] of Object.entries(IMAGE_SHAPES)) {
  defineScreenState(`detail-image-${shape}`, async ({ page, preview, t }) =>
    openDetail(page, preview, t, { bytes: await drawCaption(dimensions) }),
  );
}

defineScreenState('library-image-shapes', async ({ page, preview }) => {
  const images = await Promise.all(Object.values(IMAGE_SHAPES).map(drawCaption));
  await preview.seedSampleMemes(
    9,
    images.map(bytes => ({ bytes })),
  );
  await preview.openApp();
  await expect(page.getByTestId('tile')).toHaveCount(9);
});
