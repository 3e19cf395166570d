import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

const port = Number(process.env.PORT ?? 8181);
const baseURL = `http://localhost:${port}`;
const outputDirectory = join(__dirname, 'test-results', String(port));

function findChromium(): string | undefined {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory => ['chromium', 'chromium-browser'].map(name => join(directory, name)))
    .find(path => existsSync(path));
}

export default defineConfig({
  outputDir: outputDirectory,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 393, height: 852 },
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      use: {
        deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 2),
        contextOptions: { reducedMotion: 'reduce' },
      },
    },
  ],
  webServer: {
    command: 'npm run dev -- --export',
    url: baseURL,
    env: { PORT: String(port), DATA_DIRECTORY: join(outputDirectory, 'data') },
    // With PORT set to that of a running `npm run dev`, the tests use it and skip the export.
    reuseExistingServer: process.env.PORT !== undefined,
    timeout: 900_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5_000 },
  },
});
