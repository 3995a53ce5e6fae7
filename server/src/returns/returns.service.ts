import {
  type DocumentQuery,
  getCalendarDate,
  type Page,
  type ReturnQuery,
  type ReturnSummary,
  type VendorReturn,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { ReturnEntity } from "../database/entities/return.entity.ts";
import { loadNewestFirst } from "../database/index.ts";
import { RuleError, type VendorScope } from "../http/index.ts";
import { PdfService } from "../pdf/pdf.service.ts";
import { loadReturn, loadReturnSummaries } from "./return-rows.ts";

const COLUMNS_WITHOUT_LINES = [
  "id",
  "form_id",
  "vendor_id",
  "copy_count",
  "state",
  "submitted_at",
  "created_at",
].map((column) => `vendor_return.${column}`);

@Injectable()
export class ReturnsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly pdf: PdfService,
  ) {}

  async listReturns(scope: VendorScope, pageQuery: ReturnQuery): Promise<Page<ReturnSummary>> {
    const query = this.manager
      .createQueryBuilder(ReturnEntity, "vendor_return")
      .where({ vendor_id: scope.vendorId });
    if (pageQuery.omit === "lines") query.select(COLUMNS_WITHOUT_LINES);
    const page = await loadNewestFirst(query, "created_at", pageQuery, (row) => row);
    return { ...page, items: await loadReturnSummaries(this.manager, page.items) };
  }

  getReturn(scope: VendorScope, id: string): Promise<VendorReturn> {
    return loadReturn(this.manager, scope, id);
  }

  async getPackingSlip(scope: VendorScope, id: string, query: DocumentQuery): Promise<Uint8Array> {
    const vendorReturn = await this.getReturn(scope, id);
    // A draft's slip would send a bundle that the distributor does not expect.
    if (vendorReturn.submitted_at === null) throw new RuleError("return_not_submitted");
    const submittedOn = getCalendarDate(vendorReturn.submitted_at, scope.timeZone);
    return this.pdf.renderDocument(
      scope,
      { kind: "packing-slip", vendorReturn, submittedOn },
      query,
    );
  }
}
