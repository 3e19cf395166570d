import { addRecordTags } from '@/src/libs/record-edits';
import {
  createTestServices,
  getMeme,
  listMemes,
  restartServices,
  saveMeme,
  saveMemes,
} from '@/test/support/test-services';
import { waitUntil } from '@/test/support/wait-until';

async function drainQueue(services) {
  services.recognitionService.startQueue();
  await services.jobs.waitUntilIdle();
}

async function startHeldQueue(services, activeCount) {
  const { ocrService } = services.platform;
  ocrService.holdJobs();
  services.recognitionService.startQueue();
  await waitUntil(() => ocrService.state.activeCount === activeCount);
}

async function releaseQueue(services) {
  services.platform.ocrService.releaseJobs();
  await services.jobs.waitUntilIdle();
}

afterEach(() => jest.useRealTimers());

it('recognises a meme that is saved after the queue has started', async () => {
  const services = await createTestServices();
  services.platform.ocrService.state.defaultText = 'monday again\nまた月曜日';
  await drainQueue(services);

  const { id } = await saveMeme(services);
  await services.jobs.waitUntilIdle();

  expect(await getMeme(services, id)).toMatchObject({
    ocrStatus: 'done',
    ocrText: 'monday again\nまた月曜日',
    ocrLang: ['en', 'ja'],
  });
});

it('runs at most two jobs at a time, and each meme once', async () => {
  const services = await createTestServices();
  await saveMemes(services, 3);
  await startHeldQueue(services, 2);
  await saveMemes(services, 4);

  await releaseQueue(services);

  expect(services.platform.ocrService.state).toMatchObject({ maxActiveCount: 2, callCount: 7 });
});

it('starts with the newest memes', async () => {
  const services = await createTestServices();
  const [, second, third] = await saveMemes(services, 3);
  const recognizeText = jest.spyOn(services.platform.ocrService, 'recognizeText');

  await startHeldQueue(services, 2);

  expect(recognizeText.mock.calls.flat()).toEqual(
    [third, second].map(meme => services.files.getLibraryPath(meme.filePath)),
  );
});

it('resumes the pending memes after a restart', async () => {
  const services = await createTestServices();
  await saveMemes(services, 2);

  const restartedServices = await restartServices(services);
  await drainQueue(restartedServices);

  expect(await listMemes(restartedServices)).toMatchObject([
    { ocrStatus: 'done' },
    { ocrStatus: 'done' },
  ]);
});

it('retries a job that timed out once, as after a suspension', async () => {
  const services = await createTestServices();
  const { id } = await saveMeme(services);
  jest.useFakeTimers();
  await startHeldQueue(services, 1);

  await jest.advanceTimersByTimeAsync(60_000);
  await releaseQueue(services);

  expect((await getMeme(services, id)).ocrStatus).toBe('done');
});

it('keeps a Re-run that overlaps a tag edit', async () => {
  const services = await createTestServices();
  const { id } = await saveMeme(services, { text: 'earlier' });
  let rerun;

  await services.recordWriter.editMemes([id], (record, now) => {
    rerun = services.recognitionService.rerunRecognition(id);
    return addRecordTags(record, [{ name: 'cats', curatedLanguages: [] }], now);
  });
  await rerun;

  expect((await getMeme(services, id)).ocrStatus).toBe('pending');
});

it('marks a meme as failed when its job times out twice', async () => {
  const services = await createTestServices();
  const { id } = await saveMeme(services);
  jest.useFakeTimers();
  await startHeldQueue(services, 1);

  await jest.advanceTimersByTimeAsync(60_000);
  await waitUntil(() => services.platform.ocrService.state.callCount === 2);
  await jest.advanceTimersByTimeAsync(60_000);
  await services.jobs.waitUntilIdle();

  expect((await getMeme(services, id)).ocrStatus).toBe('failed');
});

it('recognises a failed meme on Re-run', async () => {
  const services = await createTestServices();
  const { id } = await saveMeme(services);
  Object.assign(services.platform.ocrService.state, { isFailing: true, defaultText: 'hello' });
  await drainQueue(services);
  services.platform.ocrService.state.isFailing = false;

  await services.recognitionService.rerunRecognition(id);
  await services.jobs.waitUntilIdle();

  expect(await getMeme(services, id)).toMatchObject({ ocrStatus: 'done', ocrText: 'hello' });
});

it('keeps the earlier text when a Re-run fails', async () => {
  const services = await createTestServices();
  const { id } = await saveMeme(services, { text: 'earlier' });
  services.platform.ocrService.state.isFailing = true;

  await services.recognitionService.rerunRecognition(id);
  await drainQueue(services);

  expect(await getMeme(services, id)).toMatchObject({ ocrStatus: 'failed', ocrText: 'earlier' });
});

it('keeps a correction that was made while the job ran', async () => {
  const services = await createTestServices();
  const { id } = await saveMeme(services);
  await startHeldQueue(services, 1);

  await services.recognitionService.correctText(id, 'typed by the user');
  await releaseQueue(services);

  expect((await getMeme(services, id)).ocrText).toBe('typed by the user');
});

it('leaves a meme deleted when its job finishes after the deletion', async () => {
  const services = await createTestServices();
  const { id } = await saveMeme(services);
  await startHeldQueue(services, 1);

  await services.memeService.softDeleteMemes([id]);
  await releaseQueue(services);

  expect(await listMemes(services)).toEqual([]);
});

it('does not replace a correction when failed memes are queued again', async () => {
  const services = await createTestServices();
  const { recognitionService, platform } = services;
  const { id } = await saveMeme(services);
  await recognitionService.correctText(id, 'typed by the user');
  platform.ocrService.state.isFailing = true;
  await recognitionService.rerunRecognition(id);
  await drainQueue(services);
  platform.ocrService.state.isFailing = false;

  await recognitionService.requeueFailedMemes();
  await services.jobs.waitUntilIdle();

  expect((await getMeme(services, id)).ocrText).toBe('typed by the user');
});

it('stops, with the memes still pending, while the disk is full', async () => {
  const services = await createTestServices();
  await saveMemes(services, 3);
  services.platform.volume.freeByteCount = 0;

  await drainQueue(services);

  expect(await services.memeService.getTotals()).toMatchObject({ pendingOcrCount: 3 });
});

it('refuses a correction of more than 10,000 characters', async () => {
  const services = await createTestServices();
  const { id } = await saveMeme(services);

  const correcting = services.recognitionService.correctText(id, 'a'.repeat(10_001));

  await expect(correcting).rejects.toMatchObject({ code: 'textTooLong' });
});
