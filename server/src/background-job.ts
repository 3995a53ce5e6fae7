import type { BeforeApplicationShutdown } from "@nestjs/common";

/** Periodic work in batches. Runs never overlap, and a shutdown waits for the current batch. */
export abstract class BackgroundJob implements BeforeApplicationShutdown {
  private currentRun: Promise<void> | undefined;
  private isShuttingDown = false;

  /** Returns true when more work may remain. */
  protected abstract processBatch(): Promise<boolean>;

  protected runBatches(): Promise<void> {
    this.currentRun ??= this.processUntilDone().finally(() => {
      this.currentRun = undefined;
    });
    return this.currentRun;
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.isShuttingDown = true;
    // The scheduler logs a failed run.
    await Promise.allSettled([this.currentRun]);
  }

  private async processUntilDone(): Promise<void> {
    let hasMoreWork = true;
    while (hasMoreWork && !this.isShuttingDown) hasMoreWork = await this.processBatch();
  }
}
