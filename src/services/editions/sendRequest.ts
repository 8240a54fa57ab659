import { runWithTimeout } from '../api/runWithTimeout';
import { classifyErrors, throwIfAborted } from './DownloadError';

/** Reports a request that fails or times out as a failure of the server. */
export function sendRequest<Result>(
  signal: AbortSignal,
  request: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  return classifyErrors('server', () => {
    throwIfAborted(signal);
    return runWithTimeout(request, signal);
  });
}
