import { classifyErrors, throwIfAborted } from './DownloadError';

export const REQUEST_TIMEOUT_MS = 30_000;

/** Runs a request, body included, until it ends, `signal` aborts or the timeout passes. */
export async function sendRequest<Result>(
  signal: AbortSignal,
  request: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);
  try {
    return await classifyErrors('server', () => request(controller.signal));
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
  }
}
