import { extname } from "node:path";
import { Logger } from "@nestjs/common";
import { Piscina } from "piscina";
import type { PdfTask } from "./pdf.worker.ts";

const IDLE_TIMEOUT_MS = 60_000;
/** V8's default would add up to 48 MB to the process for each thread. */
const YOUNG_GENERATION_MB = 12;

/** One worker thread, started on demand. Its failure fails only the document that it was given. */
export class PdfThread {
  private readonly logger = new Logger(PdfThread.name);
  private failureController = new AbortController();
  private readonly pool = new Piscina<PdfTask, Uint8Array>({
    filename: new URL(`pdf.worker${extname(import.meta.filename)}`, import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_MB },
  });

  constructor() {
    // Piscina emits this when a thread fails to start, and leaves the task in its queue.
    this.pool.on("error", (error: Error) => {
      this.logger.error(`A PDF thread failed: ${error.message}`);
      this.failureController.abort(error);
    });
  }

  /** Call it for one task at a time. When `signal` aborts, the thread is terminated. */
  async drawDocument(task: PdfTask, signal: AbortSignal): Promise<Uint8Array> {
    this.failureController = new AbortController();
    const taskSignal = AbortSignal.any([signal, this.failureController.signal]);
    try {
      return await this.pool.run(task, { signal: taskSignal });
    } catch (error) {
      taskSignal.throwIfAborted();
      throw error;
    }
  }

  destroy(): Promise<void> {
    return this.pool.destroy();
  }
}
