import { createSerialQueue } from "@/src/utils/create-serial-queue";

/** Runs storage tasks one at a time, so that a save cannot overlap the deletion of its data. */
export class StorageQueue {
  readonly enqueue = createSerialQueue();
  private isFailing = false;

  constructor(private readonly reportFailure: (error: unknown) => void) {}

  /** Resolves to false when `task` fails. Only the first failure of a series is reported. */
  async enqueueReported(task: () => Promise<void>): Promise<boolean> {
    try {
      await this.enqueue(task);
      this.isFailing = false;
    } catch (error) {
      if (!this.isFailing) this.reportFailure(error);
      this.isFailing = true;
    }
    return !this.isFailing;
  }
}
