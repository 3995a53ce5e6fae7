import assert from "node:assert";
import {
  type CalendarDate,
  type DocumentQuery,
  getMonthRange,
  type Money,
  type MonthlySummaryQuery,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { AccountMovementEntity } from "../database/entities/account-movement.entity.ts";
import { OrderEntity } from "../database/entities/order.entity.ts";
import { prepareQuery } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import {
  type MonthlySummary,
  PdfService,
  type Receipt,
  type SummaryMovement,
} from "../pdf/pdf.service.ts";
import { Settings } from "../settings.ts";
import { mapMovementRow } from "./movement-rows.ts";
import { readStoredReceipt } from "./stored-receipts.ts";

interface MonthRow {
  opening_balance: Money;
  movements: SummaryMovement[];
}

// One statement, so that the opening balance and the movements come from the same snapshot.
const selectMonth = prepareQuery<
  { vendorId: string; from: CalendarDate; to: CalendarDate },
  MonthRow
>(`
  SELECT (
    SELECT coalesce(sum(net), 0.00) FROM monthly_movement_totals
    WHERE vendor_id = :vendorId AND month < :from
  ) AS opening_balance, to_json(ARRAY(
    SELECT json_build_object(
      'entry_number', seq::text, 'date', date, 'concept', concept,
      'debit', debit::text, 'credit', credit::text)
    FROM account_movements
    WHERE vendor_id = :vendorId AND date BETWEEN :from AND :to
    ORDER BY date, seq
  )) AS movements`);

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
    return this.pdf.renderDocument(scope, () => this.loadReceipt(movement), query);
  }

  getMonthlySummary(scope: VendorScope, query: MonthlySummaryQuery): Promise<Uint8Array> {
    return this.pdf.renderDocument(scope, () => this.loadMonthlySummary(scope, query), query);
  }

  private async loadReceipt(movement: AccountMovementEntity): Promise<Receipt> {
    const order = movement.order_id
      ? await this.manager.findOneBy(OrderEntity, { id: movement.order_id })
      : null;
    return {
      kind: "receipt",
      movement: mapMovementRow(movement),
      entryNumber: movement.seq,
      orderNumber: order?.number ?? null,
    };
  }

  private async loadMonthlySummary(
    scope: VendorScope,
    query: MonthlySummaryQuery,
  ): Promise<MonthlySummary> {
    const { from, to } = getMonthRange(query.month);
    const [row] = await selectMonth(this.manager, { vendorId: scope.vendorId, from, to });
    assert(row, "an aggregate query returned no row");
    return {
      kind: "monthly-summary",
      month: query.month,
      openingBalance: row.opening_balance,
      movements: row.movements,
    };
  }
}
