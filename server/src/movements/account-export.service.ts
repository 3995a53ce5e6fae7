import { getMonthRange, type MonthlySummaryQuery } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { EarningsService } from "../earnings/earnings.service.ts";
import type { VendorScope } from "../http/index.ts";
import { createAccountCsv } from "./create-account-csv.ts";
import { loadAccountMonth } from "./load-account-month.ts";

@Injectable()
export class AccountExportService {
  constructor(
    private readonly manager: EntityManager,
    private readonly earnings: EarningsService,
  ) {}

  async exportMonth(
    scope: VendorScope,
    { month, locale = scope.language }: MonthlySummaryQuery,
  ): Promise<string> {
    return createAccountCsv({
      ...(await loadAccountMonth(this.manager, scope, month)),
      stands: await this.earnings.listStandEarnings(scope, month),
      lastDate: getMonthRange(month).to,
      currency: scope.currency,
      locale,
    });
  }
}
