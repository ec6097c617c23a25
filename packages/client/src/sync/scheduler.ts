const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 5 * 60_000;

/** Runs rounds of sync one at a time and, once started, retries a failed one with backoff. */
export class SyncScheduler {
  /** Why the last round failed, or null if it didn't. */
  failure: Error | null = null;

  private running: Promise<unknown> = Promise.resolve();
  private waiting: Promise<boolean> | null = null;
  private failures = 0;
  private started = false;
  private retry: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly round: () => Promise<void>) {}

  /** Resolves, never rejects, when a round that began after this call has ended: true if it succeeded. */
  now(): Promise<boolean> {
    this.waiting ??= this.running.then(() => {
      this.waiting = null;
      return this.run();
    });
    this.running = this.waiting;
    return this.waiting;
  }

  /** Syncs in the background, unless stopped. */
  nudge(): void {
    if (this.started) void this.now();
  }

  start(): void {
    this.started = true;
    this.nudge();
  }

  /** Resolves when the round under way has ended. */
  async stop(): Promise<void> {
    this.started = false;
    clearTimeout(this.retry);
    await this.running;
  }

  private async run(): Promise<boolean> {
    clearTimeout(this.retry);
    try {
      await this.round();
      this.failures = 0;
      this.failure = null;
    } catch (error) {
      this.failure = error as Error;
      // The jitter keeps a recovering server's devices from all returning at once.
      const delay =
        Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LAST_RETRY_MS) * (0.5 + Math.random() / 2);
      if (this.started) this.retry = setTimeout(() => this.nudge(), delay);
    }
    return this.failure === null;
  }
}
