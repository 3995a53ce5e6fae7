import { HttpStatus } from "@nestjs/common";
import PQueue from "p-queue";
import { HttpError, RateLimitError } from "./http/errors.ts";

const RETRY_AFTER_SECONDS = 10;

interface FairQueueOptions {
  /** A plural noun for error messages, such as "PDFs". */
  taskName: string;
  concurrency: number;
  maxTasksPerCaller: number;
  /** A task that has waited longer for its turn is refused with a 503 instead of run. */
  maxWaitMs: number;
}

/** Shares `concurrency` slots among callers in round-robin order. A caller holds at most one. */
export class FairQueue {
  private readonly sharedQueue: PQueue;
  private readonly queuesByCallerId = new Map<string, PQueue>();

  constructor(private readonly options: FairQueueOptions) {
    this.sharedQueue = new PQueue({ concurrency: options.concurrency });
  }

  /** Rejects with the reason of `signal`, without running `task`, if it aborts during the wait. */
  async runTask<Result>(
    callerId: string,
    task: () => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    const { taskName, maxTasksPerCaller, maxWaitMs } = this.options;
    const callerQueue = this.queuesByCallerId.get(callerId) ?? this.createCallerQueue(callerId);
    if (callerQueue.size + callerQueue.pending >= maxTasksPerCaller) {
      const limit = `${maxTasksPerCaller} ${taskName} at once for each caller`;
      throw new RateLimitError("too_many_requests", limit, RETRY_AFTER_SECONDS);
    }

    const deadlineMs = performance.now() + maxWaitMs;
    // p-queue's own `signal` option would free the slot of a task that is still running.
    function assertRunnable(): void {
      signal?.throwIfAborted();
      if (performance.now() <= deadlineMs) return;
      const message = `Too many ${taskName} are queued. Retry the request.`;
      throw new HttpError(HttpStatus.SERVICE_UNAVAILABLE, "service_unavailable", message);
    }

    return callerQueue.add(() => {
      assertRunnable();
      return this.sharedQueue.add(() => {
        assertRunnable();
        return task();
      });
    });
  }

  private createCallerQueue(callerId: string): PQueue {
    const queue = new PQueue({ concurrency: 1 });
    queue.once("idle", () => this.queuesByCallerId.delete(callerId));
    this.queuesByCallerId.set(callerId, queue);
    return queue;
  }
}
