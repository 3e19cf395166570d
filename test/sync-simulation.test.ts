import { getAppliedTags } from '@/src/libs/record-edits';

import { generateImage } from './support/images';
import { createDevices, syncDevices } from './support/sync-devices';
import { DEVICE_COUNT, IMAGE_COUNT, readRecords, runSimulation } from './support/sync-simulation';
import { listLibraryFiles, listMemes } from './support/test-services';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 25);
const STATES = ['live', 'softDeleted', 'purged'];

// The expected values follow from the history alone, without `mergeRecords`.

function getExpectedState(history) {
  const latestTime = Math.max(...history.map(record => record.updatedAt));
  const latestRecords = history.filter(record => record.updatedAt === latestTime);
  return STATES.findLast(state => latestRecords.some(record => record.state === state));
}

function getExpectedTagKeys(history) {
  const entries = history.flatMap(record => record.tags);
  const isRemoved = ({ nameKey, addedAt }) =>
    entries.some(entry => entry.nameKey === nameKey && entry.removedAt >= addedAt);
  return [
    ...new Set(entries.filter(entry => !isRemoved(entry)).map(entry => entry.nameKey)),
  ].sort();
}

function expectRecordsToMatchHistory(records, history) {
  for (const contentHash of new Set(history.map(record => record.contentHash))) {
    const imageHistory = history.filter(record => record.contentHash === contentHash);
    const record = records.find(candidate => candidate.contentHash === contentHash);
    expect(record.state).toBe(getExpectedState(imageHistory));
    // A purge drops tags, so their outcome is fixed only for an image that was never purged.
    if (imageHistory.every(({ state }) => state !== 'purged')) {
      const tagKeys = getAppliedTags(record).map(entry => entry.nameKey);
      expect(tagKeys).toEqual(getExpectedTagKeys(imageHistory));
    }
  }
}

async function expectOneFileForEachRow(device) {
  const memes = [...(await listMemes(device)), ...(await listMemes(device, { type: 'deleted' }))];
  expect((await listLibraryFiles(device)).sort()).toEqual(memes.map(meme => meme.filePath).sort());
  for (const { filePath, contentHash } of memes) {
    const path = device.files.getLibraryPath(filePath);
    expect(await device.platform.fileStore.hashFile(path)).toBe(contentHash);
  }
}

it.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'converges without losing a meme after the history of seed %i',
  async seed => {
    const images = await Promise.all(
      Array.from({ length: IMAGE_COUNT }, (_, index) => generateImage({ seed: index })),
    );
    // The extra device joins at the end, so it shows what the cloud alone holds.
    const simulation = { devices: await createDevices(DEVICE_COUNT + 1), images, history: [] };

    await runSimulation(simulation, seed);
    const { devices, history } = simulation;
    const activeDevices = devices.slice(0, DEVICE_COUNT);
    await syncDevices(...activeDevices, ...activeDevices, ...devices);

    const records = await readRecords(devices[0], images);
    expectRecordsToMatchHistory(records, history);
    for (const device of devices) {
      expect(await readRecords(device, images)).toEqual(records);
      await expectOneFileForEachRow(device);
    }
  },
);
