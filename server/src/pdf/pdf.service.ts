import { extname } from "node:path";
import { type DocumentQuery, getToday, languageSchema } from "@dawnstand/contract";
import { Injectable, type OnApplicationShutdown } from "@nestjs/common";
import { Piscina } from "piscina";
import { EntityManager } from "typeorm";
import { DistributorEntity } from "../database/entities/distributor.entity.ts";
import { VendorEntity } from "../database/entities/vendor.entity.ts";
import { RateLimitError } from "../http/errors.ts";
import type { VendorScope } from "../http/index.ts";
import type { DocumentContext } from "./documents/document-context.ts";
import type { DocumentContent, PdfTask } from "./pdf.worker.ts";

export type { MonthlySummary, SummaryMovement } from "./documents/monthly-summary.ts";
export type { Receipt } from "./documents/receipt.ts";

const MAX_THREAD_COUNT = 2;
const THREAD_IDLE_TIMEOUT_MS = 60_000;
/** V8's default would add up to 48 MB to the process for each thread. */
const THREAD_YOUNG_GENERATION_MB = 12;
const MAX_QUEUED_DOCUMENTS = 100;
const RETRY_AFTER_SECONDS = 10;

/** Draws documents in worker threads: a long one takes seconds and would stall every poll. */
@Injectable()
export class PdfService implements OnApplicationShutdown {
  private readonly workers = new Piscina<PdfTask, Uint8Array>({
    filename: new URL(`pdf.worker${extname(import.meta.filename)}`, import.meta.url).href,
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: THREAD_IDLE_TIMEOUT_MS,
    resourceLimits: { maxYoungGenerationSizeMb: THREAD_YOUNG_GENERATION_MB },
  });

  constructor(private readonly manager: EntityManager) {}

  async renderDocument(
    scope: VendorScope,
    content: DocumentContent,
    { locale = scope.language }: DocumentQuery,
  ): Promise<Uint8Array> {
    const context = await this.loadContext(scope, locale);
    if (this.workers.queueSize >= MAX_QUEUED_DOCUMENTS) {
      const limitDescription = `${MAX_QUEUED_DOCUMENTS} queued PDFs`;
      throw new RateLimitError("too_many_requests", limitDescription, RETRY_AFTER_SECONDS);
    }
    return this.workers.run({ context, content });
  }

  async onApplicationShutdown(): Promise<void> {
    await this.workers.destroy();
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
      vendorId: vendor.id,
      vendorName: vendor.name,
    };
  }
}
