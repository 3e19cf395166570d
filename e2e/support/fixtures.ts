import { randomUUID } from 'node:crypto';

import { test as baseTest, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { DeviceAddress } from '@/dev/protocol';
import { createI18n } from '@/src/locales';
import type { Language } from '@/src/types/language.type';

import { Preview } from './preview';

const BROWSER_LOCALES: Record<Language, string> = { en: 'en-US', 'zh-Hant': 'zh-TW', ja: 'ja-JP' };

export interface Fixtures {
  /** The device's system language. Set it with `test.use`. */
  language: Language;
  t: TFunction;
  /** A new device with its own cloud and the fixed-text OCR engine. The app is not open yet. */
  preview: Preview;
  /** A second device that shares the cloud of `preview`. */
  secondPreview: Preview;
  createPreview(page: Page, address: DeviceAddress): Promise<Preview>;
}

export const test = baseTest.extend<Fixtures>({
  language: ['en', { option: true }],
  locale: ({ language }, provide) => provide(BROWSER_LOCALES[language]),
  t: ({ language }, provide) => provide(createI18n(language).t),

  async createPreview({ language, baseURL }, provide) {
    const pageErrors: Error[] = [];
    await provide(async (page, address) => {
      page.on('pageerror', error => pageErrors.push(error));
      const preview = new Preview(page, address, language, String(baseURL));
      await preview.updateState({ preview: { ocrEngine: 'fixed' } });
      return preview;
    });
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  async preview({ page, createPreview }, provide) {
    await provide(await createPreview(page, { cloud: `test-${randomUUID()}`, device: 'a' }));
  },

  async secondPreview({ context, preview, createPreview }, provide) {
    await provide(
      await createPreview(await context.newPage(), { ...preview.address, device: 'b' }),
    );
  },
});

export { expect };
