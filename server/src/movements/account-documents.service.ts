import type { DocumentQuery, MonthlySummaryQuery } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { AccountMovementEntity } from "../database/entities/account-movement.entity.ts";
import type { VendorScope } from "../http/index.ts";
import { type MonthlySummary, PdfService } from "../pdf/pdf.service.ts";
import { Settings } from "../settings.ts";
import { loadAccountMonth } from "./load-account-month.ts";
import { loadReceipt } from "./load-receipt.ts";
import { readStoredReceipt } from "./stored-receipts.ts";

@Injectable()
export class AccountDocumentsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly pdf: PdfService,
    private readonly settings: Settings,
  ) {}

  async getReceipt(scope: VendorScope, id: string, query: DocumentQuery): Promise<Uint8Array> {
    const movement = await this.manager.findOneByOrFail(AccountMovementEntity, {
      id,
      vendor_id: scope.vendorId,
    });
    if (movement.receipt_path?.trim()) {
      return readStoredReceipt(this.settings.receiptsDirectory, movement.receipt_path);
    }
    return this.pdf.renderDocument(scope, () => loadReceipt(this.manager, movement), query);
  }

  getMonthlySummary(scope: VendorScope, query: MonthlySummaryQuery): Promise<Uint8Array> {
    return this.pdf.renderDocument(scope, () => this.loadMonthlySummary(scope, query), query);
  }

  private async loadMonthlySummary(
    scope: VendorScope,
    { month }: MonthlySummaryQuery,
  ): Promise<MonthlySummary> {
    return {
      kind: "monthly-summary",
      month,
      ...(await loadAccountMonth(this.manager, scope, month)),
    };
  }
}
