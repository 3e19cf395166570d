export interface JobRunner {
  /** Runs `task` in the background and logs its failure. Does nothing after `stopJobs`. */
  runJob(task: () => Promise<unknown>): Promise<void>;
  /**
   * Returns a function that requests a run of `task`. Runs never overlap, and all requests made
   * during a run share the next one. Its promise resolves when the requested run has ended.
   */
  createSerialJob(task: () => Promise<unknown>): () => Promise<void>;
  /** A long job checks this between batches. */
  isStopping(): boolean;
  waitUntilIdle(): Promise<void>;
  stopJobs(): Promise<void>;
}

export function createJobRunner(logError: (error: unknown) => void): JobRunner {
  const activeJobs = new Set<Promise<void>>();
  let isStopping = false;

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    try {
      await task();
    } catch (error) {
      logError(error);
    }
  }

  async function runJob(task: () => Promise<unknown>): Promise<void> {
    if (isStopping) {
      return;
    }
    const job = runTask(task);
    activeJobs.add(job);
    await job;
    activeJobs.delete(job);
  }

  function createSerialJob(task: () => Promise<unknown>): () => Promise<void> {
    let latestRun = Promise.resolve();
    let hasQueuedRun = false;
    return () => {
      if (!hasQueuedRun) {
        hasQueuedRun = true;
        const previousRun = latestRun;
        latestRun = runJob(async () => {
          await previousRun;
          hasQueuedRun = false;
          if (!isStopping) {
            await task();
          }
        });
      }
      return latestRun;
    };
  }

  async function waitUntilIdle(): Promise<void> {
    while (activeJobs.size > 0) {
      await Promise.all(activeJobs);
    }
  }

  return {
    runJob,
    createSerialJob,
    isStopping: () => isStopping,
    waitUntilIdle,
    stopJobs() {
      isStopping = true;
      return waitUntilIdle();
    },
  };
}
