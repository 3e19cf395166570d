/** Rejects with `timeoutError` unless `promise` settles first. The operation itself continues. */
export async function awaitWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMilliseconds: number,
  timeoutError: Error,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(timeoutError), timeoutMilliseconds);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
