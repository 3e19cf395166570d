import { type Locator, type Page, type Route } from '@playwright/test';

import { createRemote, type DeviceAddress, getDevicePath, type Remote } from '@/dev/protocol';
import type { DeviceControls, DeviceStateChanges } from '@/dev/server/controls';
import type { SeedMeme } from '@/dev/server/seed';
import type { ErrorCode } from '@/src/libs/app-error';
import type { Language } from '@/src/types/language.type';
import type { Meme } from '@/src/types/meme.type';
import { hashBytes } from '@/test/support/images';

export interface MemeSeed extends SeedMeme {
  bytes?: Buffer;
}

export interface FileToPick {
  bytes: Buffer;
  name?: string;
  /** What the fixed-text OCR engine returns for this image. */
  text?: string;
}

interface CallFilter {
  /** Tested against the JSON of the call's arguments, such as an SQL statement. */
  pattern?: RegExp;
  /** The number of matching calls that pass first. */
  skipCount?: number;
}

/** One simulated iPhone and the page that shows it. */
export class Preview {
  /** The developer panel's controls. Each call also applies its effect to the running app. */
  readonly controls: Remote<DeviceControls>;
  readonly shareSheet: Locator;
  private readonly serverControls: Remote<DeviceControls>;

  constructor(
    readonly page: Page,
    readonly address: DeviceAddress,
    private readonly language: Language,
    baseUrl: string,
  ) {
    this.shareSheet = page.getByRole('dialog', { name: 'System share sheet' });
    this.serverControls = createRemote(`${baseUrl}${getDevicePath(address)}/controls`);
    this.controls = new Proxy(this.serverControls, {
      get:
        (target, name) =>
        async (...args: unknown[]) => {
          const result: unknown = await Reflect.get(target, name)(...args);
          await page.evaluate(() => window.previewPage?.synchronizeState());
          return result;
        },
    });
  }

  /** Launches the app. A second call restarts it on the same data. */
  async openApp(): Promise<void> {
    await this.page.goto(`/?${new URLSearchParams({ ...this.address, framed: '' })}`);
    await this.page.waitForFunction(() => window.previewPage, null, { timeout: 60_000 });
  }

  updateState(changes: DeviceStateChanges): Promise<void> {
    return this.controls.updateState(changes);
  }

  triggerForeground(): Promise<void> {
    return this.page.evaluate(() => window.previewPage?.triggerForeground());
  }

  /** Saves the memes in order, so the last one is the newest. Restarts the app if it is open. */
  async seedMemes(seeds: MemeSeed[]): Promise<Meme[]> {
    const isAppOpen = this.page.url() !== 'about:blank';
    if (isAppOpen) await this.page.goto('about:blank');
    const memes = await this.serverControls.seedMemes(
      seeds.map(({ bytes, ...seed }) => ({ imageBase64: bytes?.toString('base64'), ...seed })),
    );
    if (isAppOpen) await this.openApp();
    return memes;
  }

  /**
   * Seeds curated images, tagged in the test's language. `overrides[0]` and the first result are
   * those of the newest meme, which is the first tile.
   */
  async seedSampleMemes(memeCount: number, overrides: MemeSeed[] = []): Promise<Meme[]> {
    const samples = await this.serverControls.listSampleMemes(memeCount, this.language);
    const seeds = samples.map((sample, index) => {
      const override = overrides[index];
      return override?.bytes ? override : { ...sample, ...override };
    });
    return (await this.seedMemes(seeds.reverse())).reverse();
  }

  /** Runs `openPicker`, then chooses `files` in the photo or document picker that it opened. */
  async pickFiles(openPicker: () => Promise<unknown>, files: FileToPick[]): Promise<void> {
    for (const { bytes, text } of files) {
      if (text !== undefined) await this.serverControls.setOcrText(hashBytes(bytes), text);
    }
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles(
      files.map(({ bytes, name }, index) => ({
        name: name ?? `photo-${index + 1}.png`,
        mimeType: 'application/octet-stream',
        buffer: bytes,
      })),
    );
  }

  async closeShareSheet(buttonName: 'Send' | 'Cancel'): Promise<void> {
    const isSend = buttonName === 'Send';
    await Promise.all([
      isSend && this.page.waitForResponse('**/shareSheet.shareFiles'),
      this.shareSheet.getByRole('button', { name: buttonName }).click(),
    ]);
  }

  /** Keeps calls of a platform method, such as `imageCodec.readImageInfo`, pending until released. */
  async holdCalls(method: string, filter: CallFilter = {}): Promise<() => Promise<void>> {
    const heldRoutes: Route[] = [];
    const stopIntercepting = await this.interceptCalls(method, filter, route => {
      heldRoutes.push(route);
    });
    return async () => {
      stopIntercepting();
      await Promise.all(heldRoutes.splice(0).map(route => route.fallback()));
    };
  }

  /** Rejects calls of a platform method, such as `database.open`, until the result is called. */
  failCalls(method: string, code: ErrorCode, filter: CallFilter = {}): Promise<() => void> {
    const error = { code, message: `Injected failure of ${method}` };
    return this.interceptCalls(method, filter, route => route.fulfill({ json: { error } }));
  }

  private async interceptCalls(
    method: string,
    { pattern = /^/, skipCount = 0 }: CallFilter,
    handleRoute: (route: Route) => unknown,
  ): Promise<() => void> {
    let isActive = true;
    let matchCount = 0;
    await this.page.route(`**/sessions/*/${method}`, route => {
      const isMatch = isActive && pattern.test(route.request().postData() ?? '');
      return isMatch && ++matchCount > skipCount ? handleRoute(route) : route.fallback();
    });
    return () => {
      isActive = false;
    };
  }
}
