import type { Preview } from './preview';

/** Opens the share extension's sheet with `images`, as another app's share sheet does. */
export function shareFromAnotherApp(preview: Preview, images: Buffer[]): Promise<void> {
  return preview.pickFiles(
    () => preview.page.evaluate(() => void window.previewPage?.shareFromAnotherApp()),
    images.map(bytes => ({ bytes })),
  );
}

/** The sheet deletes its staged files before it closes. The result lets it close. */
export function holdSheetOpen(preview: Preview): Promise<() => Promise<void>> {
  return preview.holdCalls('fileStore.deletePath', { pattern: /\/picker\// });
}

/** Resolves when the app next publishes a file to the extension that contains `text`. */
export async function waitForPublication({ page }: Preview, text: string): Promise<void> {
  await page.waitForResponse(
    response =>
      response.url().endsWith('fileStore.writeText') &&
      Boolean(response.request().postData()?.includes(text)),
    // The wait can include the app's launch.
    { timeout: 90_000 },
  );
}
