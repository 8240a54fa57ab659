export const REQUEST_TIMEOUT_MS = 30_000;

/** Runs a request, body included, until it ends, the timeout passes or `signal` aborts. */
export async function runWithTimeout<Result>(
  request: (signal: AbortSignal) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  if (signal?.aborted) throw new Error('The request was aborted before it started');
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  // On Android, expo/fetch does not reject an aborted body read: it returns a part of the body, or stays pending.
  const abortPromise = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  try {
    return await Promise.race([request(controller.signal), abortPromise]);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
