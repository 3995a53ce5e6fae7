import { setTimeout } from "node:timers";

const MIN_BATCH_SIZE = 8;
const BATCH_INTERVAL_MS = 2;

/**
 * Schedules a DataLoader's batches. Under steady load most turns of the event loop hold one request,
 * so a small batch of deferrable keys starts no sooner than `BATCH_INTERVAL_MS` after the previous one.
 */
export class BatchPacer {
  private keyCount = 0;
  private interval = Promise.resolve();
  private endInterval?: () => void;

  countKey(isDeferrable: boolean): void {
    this.keyCount += 1;
    if (!isDeferrable || this.keyCount >= MIN_BATCH_SIZE) this.endInterval?.();
  }

  scheduleBatch(dispatch: () => void): void {
    void this.interval.then(() =>
      setImmediate(() => {
        this.startInterval();
        dispatch();
      }),
    );
  }

  private startInterval(): void {
    this.keyCount = 0;
    this.interval = new Promise((resolve) => {
      this.endInterval = resolve;
      setTimeout(resolve, BATCH_INTERVAL_MS);
    });
  }
}
