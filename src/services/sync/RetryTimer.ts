export const FIRST_RETRY_DELAY_MS = 2_000;
export const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Exponential backoff. The jitter keeps devices from returning all at once after an outage. */
export class RetryTimer {
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | null = null;

  constructor(private readonly retry: () => void) {}

  get isPending(): boolean {
    return this.timer !== null;
  }

  schedule(): void {
    this.cancel();
    const maxDelay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.timer = setTimeout(
      () => {
        this.timer = null;
        this.retry();
      },
      maxDelay * (1 - Math.random() / 2),
    );
  }

  cancel(): void {
    if (this.timer !== null) clearTimeout(this.timer);
    this.timer = null;
  }

  reset(): void {
    this.cancel();
    this.failureCount = 0;
  }
}
