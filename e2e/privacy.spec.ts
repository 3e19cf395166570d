import type { Page, Request } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getDevicePath } from '@/dev/protocol';

import {
  expect,
  getButton,
  openFirstMeme,
  openSettingsRow,
  openTagEditor,
  type Preview,
  readFixture,
  test,
} from './support';

/** What the browser itself adds to every request. None of these identifies a user of the app. */
const BROWSER_HEADER = /^(accept|connection|host|referer|sec-|user-agent)/;
/** The app's own bundle, fonts and images, which are inside the binary on the phone. */
const BUNDLED_PATH = /^\/($|_expo\/|assets\/|dev\/|favicon|index\.)/;

async function useEveryFeature(page: Page, preview: Preview, t: TFunction): Promise<void> {
  await preview.controls.grantSubscription();
  await preview.openApp();
  await preview.pickFiles(
    () => getButton(page, 'Import from Photos').click(),
    [{ bytes: readFixture('location.jpg'), text: 'private words' }],
  );
  await getButton(page, 'Done').click();

  await openFirstMeme(page, t);
  await (await openTagEditor(page, t)).fill('private tag');
  await getButton(page, 'Done').click();
  await getButton(page, 'Share').click();
  await preview.closeShareSheet('Send');
  await getButton(page, 'Back').click();

  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('private');
  await expect(page.getByText('1 meme', { exact: true })).toBeVisible();

  await page.getByRole('tab', { name: 'Browse' }).click();
  await getButton(page, 'Save to library').first().click();
  await expect(page.getByText('Saved to your library')).toBeVisible();

  await openSettingsRow(page, t, 'Export library');
  await preview.closeShareSheet('Send');
  await openSettingsRow(page, t, 'Cloud sync');
  await getButton(page, 'Sync now').click();
  await preview.triggerForeground();
  await expect(getButton(page, 'Sync now')).toBeEnabled();
}

test('requests only the catalog and its images, with no identifier or cookie', async ({
  baseURL,
  page,
  preview,
  t,
}) => {
  const devicePath = getDevicePath(preview.address);
  const requests: Request[] = [];
  page.on('request', request => requests.push(request));

  await useEveryFeature(page, preview, t);

  const isStandInOrBundled = (url: URL): boolean =>
    url.origin === baseURL &&
    (BUNDLED_PATH.test(url.pathname) ||
      (url.pathname.startsWith(devicePath) && !url.pathname.includes('/catalog/')));
  const appRequests = requests.filter(request => !isStandInOrBundled(new URL(request.url())));
  const downloadUrls = requests
    .filter(request => request.url().endsWith('/fileStore.downloadFile'))
    .map(request => request.postDataJSON()[0]);
  const catalogUrl = new RegExp(
    `^${baseURL}${devicePath}/catalog/(catalog\\.json|m/c_\\d+\\.\\w+)$`,
  );

  expect(downloadUrls).toEqual([expect.stringMatching(catalogUrl)]);
  expect(appRequests.length).toBeGreaterThan(1);
  for (const request of appRequests) {
    const headerNames = Object.keys(await request.allHeaders());
    expect({
      url: request.url(),
      method: request.method(),
      addedHeaders: headerNames.filter(name => !BROWSER_HEADER.test(name)),
    }).toEqual({ url: expect.stringMatching(catalogUrl), method: 'GET', addedHeaders: [] });
  }
  expect(await page.context().cookies()).toEqual([]);
});
