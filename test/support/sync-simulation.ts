import fc from 'fast-check';

import { AppError } from '@/src/libs/app-error';
import { getTagNameKey } from '@/src/libs/tag-name';
import { DAY_MILLISECONDS } from '@/src/libs/time';
import { readStoredRecords } from '@/src/service/library/stored-records';
import type { MemeRecord } from '@/src/types/record.type';

import { hashBytes } from './images';
import { restartServices, saveMeme, type TestServices } from './test-services';

export const DEVICE_COUNT = 3;
export const IMAGE_COUNT = 4;
const STEP_COUNT = 60;
const STORE_METHODS = [
  'getStatus',
  'ensureZone',
  'pullChanges',
  'pushChanges',
  'downloadFile',
] as const;

const tagName = fc.constantFrom('cat', 'Cat', 'dog', '貓');
const editArbitrary = fc.record({
  kind: fc.constantFrom(
    ...(['save', 'save', 'addTag', 'addTag', 'removeTag', 'renameTag', 'correctText'] as const),
    ...(['softDelete', 'softDelete', 'restore', 'erase', 'purge', 'skewClock'] as const),
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  imageIndex: fc.nat(IMAGE_COUNT - 1),
  name: tagName,
  newName: tagName,
  skewMilliseconds: fc.constantFrom(-40 * DAY_MILLISECONDS, -1000, 1, 1000, DAY_MILLISECONDS),
});
const syncArbitrary = fc.record({
  kind: fc.constant('sync' as const),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  /** The store call at which `fault` occurs. A shorter run has no fault. */
  faultCallIndex: fc.nat(11),
  fault: fc.constantFrom(
    ...(['lostRequest', 'lostResponse', 'partialPush', 'diskFull', 'concurrentEdit'] as const),
  ),
  concurrentEdit: editArbitrary,
  shouldRestart: fc.nat(9).map(value => value === 0),
});

type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Sync = typeof syncArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export interface Simulation {
  devices: TestServices[];
  images: Buffer[];
  /** Every record that an edit produced or left, on any device. */
  history: MemeRecord[];
}

async function applyEdit(device: TestServices, bytes: Buffer, edit: Edit): Promise<unknown> {
  const { memeService, tagService, platform } = device;
  const contentHash = hashBytes(bytes);
  const stored = await readStoredRecords(device.database, [contentHash]);
  const memeIds = [stored.get(contentHash)?.row?.id ?? []].flat();
  switch (edit.kind) {
    case 'save':
      return saveMeme(device, { bytes });
    case 'addTag':
      return tagService.addTags(memeIds, [edit.name]);
    case 'removeTag':
      return tagService.removeTag(memeIds, getTagNameKey(edit.name));
    case 'renameTag': {
      const tag = await tagService.findTagByName(edit.name);
      return tag && tagService.renameTag(tag, edit.newName);
    }
    case 'correctText':
      return memeIds[0] && device.recognitionService.correctText(memeIds[0], edit.name);
    case 'softDelete':
      return memeService.softDeleteMemes(memeIds);
    case 'restore':
      return memeService.restoreMemes(memeIds);
    case 'erase':
      return memeService.eraseMemes(memeIds);
    case 'purge':
      platform.clock.advanceTime(31 * DAY_MILLISECONDS);
      return device.maintenanceService.purgeExpiredMemes();
    case 'skewClock':
      return platform.clock.advanceTime(edit.skewMilliseconds);
  }
}

export async function readRecords(device: TestServices, images: Buffer[]): Promise<MemeRecord[]> {
  const contentHashes = images.map(hashBytes);
  const stored = await readStoredRecords(device.database, contentHashes);
  return contentHashes.flatMap(contentHash => stored.get(contentHash)?.record ?? []);
}

async function runEdit({ devices, images, history }: Simulation, edit: Edit): Promise<void> {
  const device = devices[edit.deviceIndex];
  await applyEdit(device, images[edit.imageIndex], edit);
  history.push(...(await readRecords(device, images)));
}

async function sendWithFault(
  simulation: Simulation,
  { deviceIndex, fault, concurrentEdit }: Sync,
  send: (...args: unknown[]) => Promise<unknown>,
  args: unknown[],
): Promise<unknown> {
  const { devices } = simulation;
  if (fault === 'concurrentEdit') {
    await runEdit(simulation, concurrentEdit);
    if (concurrentEdit.deviceIndex !== deviceIndex) {
      await devices[concurrentEdit.deviceIndex].syncService.syncNow();
    }
    return send(...args);
  }
  if (fault === 'diskFull') {
    devices[deviceIndex].platform.volume.freeByteCount = 0;
    return send(...args);
  }
  if (fault === 'lostResponse') await send(...args);
  if (fault === 'partialPush' && Array.isArray(args[0])) await send(args[0].slice(0, 1));
  throw new AppError('cloudUnreachable', `Injected fault: ${fault}`);
}

async function runSync(simulation: Simulation, step: Sync): Promise<void> {
  const device = simulation.devices[step.deviceIndex];
  const { syncStore, volume } = device.platform;
  const originalStore = { ...syncStore };
  const { freeByteCount } = volume;
  let callCount = 0;
  for (const method of STORE_METHODS) {
    const send = originalStore[method] as (...args: unknown[]) => Promise<unknown>;
    const sendCounted = (...args: unknown[]): Promise<unknown> =>
      callCount++ === step.faultCallIndex
        ? sendWithFault(simulation, step, send, args)
        : send(...args);
    Object.assign(syncStore, { [method]: sendCounted });
  }
  await device.syncService.syncNow();
  Object.assign(syncStore, originalStore);
  volume.freeByteCount = freeByteCount;
  if (step.shouldRestart) simulation.devices[step.deviceIndex] = await restartServices(device);
}

/** Runs the random history that `seed` determines. */
export async function runSimulation(simulation: Simulation, seed: number): Promise<void> {
  const stepArbitrary = fc.oneof(
    { arbitrary: editArbitrary, weight: 2 },
    { arbitrary: syncArbitrary, weight: 1 },
  );
  for (const { platform } of simulation.devices) platform.syncStore.state.pageSize = 2;
  for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })) {
    await (step.kind === 'sync' ? runSync(simulation, step) : runEdit(simulation, step));
  }
}
