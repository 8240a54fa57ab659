export type DownloadFailure =
  'offline' | 'server' | 'unavailable' | 'corrupt' | 'unsupportedFormat' | 'storage' | 'interrupted';

export class DownloadError extends Error {
  constructor(
    readonly failure: DownloadFailure,
    message: string,
  ) {
    super(message);
  }
}

/** Runs `work` and reports any error of it that is not already classified as `failure`. */
export async function classifyErrors<Result>(
  failure: DownloadFailure,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    throw error instanceof DownloadError ? error : new DownloadError(failure, String(error));
  }
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new DownloadError('interrupted', 'The download was aborted');
}
