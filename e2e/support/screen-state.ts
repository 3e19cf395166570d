import { join } from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { type Language, LANGUAGES } from '@/src/types/language.type';

import { expect, type Fixtures, test } from './fixtures';

type ScreenFixtures = Pick<Fixtures, 'preview' | 't' | 'language'> & { page: Page };

const languages = (process.env.SCREENSHOT_LANGUAGES?.split(',') ?? LANGUAGES) as Language[];
const isLargeText = process.env.SCREENSHOT_LARGE_TEXT === '1';
const outputDirectory = join(__dirname, '../../dist/screenshots', isLargeText ? 'large-text' : '');

/** Icons do not follow the text size on iOS. */
const LARGE_TEXT_STYLE = `
  #root :is([dir='auto'], input, textarea):not([style*='MaterialDesignIcons']) { zoom: 2; }`;

function waitForFrames(page: Page): Promise<unknown> {
  return page.evaluate(
    () => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Waits for the visible images and for every finite animation. */
async function waitForPaint(page: Page): Promise<void> {
  await waitForFrames(page);
  await page.waitForFunction(
    () =>
      [...document.images].every(
        image =>
          image.complete ||
          !image.checkVisibility() ||
          image.getBoundingClientRect().top > innerHeight,
      ) &&
      document
        .getAnimations()
        .every(
          ({ playState, effect }) =>
            playState !== 'running' || effect?.getTiming().iterations === Infinity,
        ),
  );
  await waitForFrames(page);
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .exclude('.preview-system-bars')
    // These rules concern the web page and its keyboard, which the phone does not have.
    .disableRules(['document-title', 'scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

async function captureScreen(page: Page, baseName: string): Promise<void> {
  // An image that has just loaded starts its fade-in, which the next wait covers.
  await waitForPaint(page);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    await page.screenshot({ path: join(outputDirectory, `${baseName}.${colorScheme}.png`) });
    expect.soft(await listSeriousViolations(page), `axe violations (${colorScheme})`).toEqual([]);
  }
}

/**
 * Captures one state in each language, in light and dark, and checks it with axe. `arrangeState`
 * opens the app and returns once the state is on screen.
 */
export function defineScreenState(
  stateName: string,
  arrangeState: (fixtures: ScreenFixtures) => Promise<unknown>,
): void {
  for (const language of languages) {
    test.describe(() => {
      test.use({ language, ...(isLargeText && { viewport: { width: 320, height: 693 } }) });

      test(`${stateName}.${language}`, async ({ page, preview, t }) => {
        if (isLargeText) {
          await page.addInitScript(style => {
            const sheet = new CSSStyleSheet();
            sheet.replaceSync(style);
            document.adoptedStyleSheets.push(sheet);
          }, LARGE_TEXT_STYLE);
        }
        await arrangeState({ page, preview, t, language });
        await captureScreen(page, `${stateName}.${language}`);
      });
    });
  }
}
