import { waitUntil } from '@/test/support/wait-until';

import { createJobRunner } from './job-runner';

it('logs the failure of a job and does not reject', async () => {
  const logError = jest.fn();
  const error = new Error('Injected failure');

  await createJobRunner(logError).runJob(() => Promise.reject(error));

  expect(logError).toHaveBeenCalledWith(error);
});

it('combines the requests made during a serial job into one more run', async () => {
  const jobs = createJobRunner(jest.fn());
  let finishFirstRun;
  const task = jest.fn().mockReturnValueOnce(new Promise(resolve => (finishFirstRun = resolve)));
  const requestRun = jobs.createSerialJob(task);
  requestRun();
  await waitUntil(() => task.mock.calls.length === 1);

  requestRun();
  requestRun();
  finishFirstRun();
  await jobs.waitUntilIdle();

  expect(task).toHaveBeenCalledTimes(2);
});

it('starts no job after stopJobs', async () => {
  const jobs = createJobRunner(jest.fn());
  const task = jest.fn();
  await jobs.stopJobs();

  await jobs.runJob(task);

  expect(task).not.toHaveBeenCalled();
});
