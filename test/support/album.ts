import { UNDO_PERIOD_MILLISECONDS } from '@/src/service/album/remove-memes';
import type { Meme } from '@/src/types/meme.type';

import { createTestPlatform, type TestPlatformOptions } from './test-platform';
import { createTestServices, restartServices, saveMemes, type TestServices } from './test-services';

async function startAlbumJobs(services: TestServices): Promise<TestServices> {
  services.entitlementService.startChecks();
  services.albumService.startReconciling();
  await services.jobs.waitUntilIdle();
  return services;
}

/** A subscriber with the album off. */
export async function createSubscriber(options?: TestPlatformOptions): Promise<TestServices> {
  const services = await createTestServices(createTestPlatform(options));
  services.platform.billingService.grantSubscription();
  return startAlbumJobs(services);
}

export async function relaunchApp(services: TestServices): Promise<TestServices> {
  return startAlbumJobs(await restartServices(services));
}

export async function enableAlbum(services: TestServices, withFavorites = false): Promise<void> {
  await services.albumService.enableAlbum({ withFavorites });
  await services.jobs.waitUntilIdle();
}

/** A subscriber whose album holds `memeCount` memes, which are returned oldest first. */
export async function createFilledAlbum(
  memeCount: number,
): Promise<{ services: TestServices; memes: Meme[] }> {
  const services = await createSubscriber();
  const memes = await saveMemes(services, memeCount);
  await enableAlbum(services);
  return { services, memes };
}

export async function triggerForeground({ events, jobs }: TestServices): Promise<void> {
  await jobs.waitUntilIdle();
  events.emit('foregrounded');
  await jobs.waitUntilIdle();
}

export async function endUndoPeriod(services: TestServices): Promise<void> {
  await services.jobs.waitUntilIdle();
  // A deletion's timestamp can be a few milliseconds ahead of the clock.
  services.platform.clock.advanceTime(UNDO_PERIOD_MILLISECONDS + 1000);
  await triggerForeground(services);
}

/** Waits for the job, then returns the content hash of each photo in the album. */
export async function listAlbumHashes({ jobs, platform }: TestServices): Promise<string[]> {
  await jobs.waitUntilIdle();
  return platform.photosAlbum.listAlbumAssets().map(asset => asset.contentHash);
}

export function getHashes(items: { contentHash: string }[]): string[] {
  return items.map(item => item.contentHash);
}
