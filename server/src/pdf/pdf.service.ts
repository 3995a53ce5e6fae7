import assert from "node:assert";
import { type DocumentQuery, getToday, languageSchema } from "@dawnstand/contract";
import { Injectable, type OnApplicationShutdown } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { DistributorEntity } from "../database/entities/distributor.entity.ts";
import { VendorEntity } from "../database/entities/vendor.entity.ts";
import { FairQueue } from "../fair-queue.ts";
import type { VendorScope } from "../http/index.ts";
import type { DocumentContext } from "./documents/document-context.ts";
import { PdfThread } from "./pdf-thread.ts";
import type { DocumentContent, PdfTask } from "./pdf.worker.ts";

export type { MonthlySummary, SummaryMovement } from "./documents/monthly-summary.ts";
export type { PackingSlip } from "./documents/packing-slip.ts";
export type { Receipt, ReceiptLine } from "./documents/receipt.ts";

const THREAD_COUNT = 2;
const MAX_DOCUMENTS_PER_VENDOR = 100;
const MAX_WAIT_MS = 60_000;

/** Draws documents in worker threads: a long one takes seconds and would stall every poll. */
@Injectable()
export class PdfService implements OnApplicationShutdown {
  private readonly threads = Array.from({ length: THREAD_COUNT }, () => new PdfThread());
  /** A stack, so that a second thread starts only when the first is busy. */
  private readonly idleThreads = [...this.threads];
  private readonly queue = new FairQueue({
    taskName: "PDFs",
    concurrency: THREAD_COUNT,
    maxTasksPerCaller: MAX_DOCUMENTS_PER_VENDOR,
    maxWaitMs: MAX_WAIT_MS,
  });

  constructor(private readonly manager: EntityManager) {}

  /** `loadContent` runs in the vendor's turn, so a queued document costs no query and no memory. */
  renderDocument(
    scope: VendorScope,
    loadContent: () => Promise<DocumentContent>,
    { locale = scope.language }: DocumentQuery,
  ): Promise<Uint8Array> {
    const signal = scope.createDisconnectSignal();
    const loadAndDraw = async () => {
      const task = { content: await loadContent(), context: await this.loadContext(scope, locale) };
      return this.drawDocument(task, signal);
    };
    return this.queue.runTask(scope.vendorId, loadAndDraw, signal);
  }

  async onApplicationShutdown(): Promise<void> {
    await Promise.all(this.threads.map((thread) => thread.destroy()));
  }

  private async drawDocument(task: PdfTask, signal: AbortSignal): Promise<Uint8Array> {
    const thread = this.idleThreads.pop();
    assert(thread, "the queue started more tasks than there are threads");
    try {
      return await thread.drawDocument(task, signal);
    } finally {
      this.idleThreads.push(thread);
    }
  }

  private async loadContext(scope: VendorScope, locale: string): Promise<DocumentContext> {
    const [vendor, distributor] = await Promise.all([
      this.manager.findOneByOrFail(VendorEntity, { id: scope.vendorId }),
      this.manager.findOneByOrFail(DistributorEntity, { id: scope.distributorId }),
    ]);
    return {
      language: languageSchema.parse(new Intl.Locale(locale).language),
      locale,
      currency: scope.currency,
      today: getToday(scope),
      distributorName: distributor.name,
      vendorEmail: vendor.auth_subject,
      vendorName: vendor.name,
    };
  }
}
