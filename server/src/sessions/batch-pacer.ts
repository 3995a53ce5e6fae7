import { setTimeout } from "node:timers";

const MIN_BATCH_SIZE = 8;
const BATCH_INTERVAL_MS = 2;

/**
 * Schedules a DataLoader's batches. Under steady load most turns of the event loop hold one request,
 * so a small batch waits for more keys until `BATCH_INTERVAL_MS` after the previous one started.
 * With a key that is not deferrable, it also starts as soon as the previous one has ended.
 */
export class BatchPacer {
  private keyCount = 0;
  private interval = Promise.resolve();
  private previousBatch: Promise<unknown> = Promise.resolve();
  private endInterval?: () => void;

  countKey(isDeferrable: boolean): void {
    this.keyCount += 1;
    if (this.keyCount >= MIN_BATCH_SIZE) this.endInterval?.();
    else if (!isDeferrable) void this.previousBatch.then(this.endInterval, this.endInterval);
  }

  /** Call it with the result of each batch that is dispatched. */
  trackBatch<Result>(batch: Promise<Result>): Promise<Result> {
    this.previousBatch = batch;
    return batch;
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
