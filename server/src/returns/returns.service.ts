import {
  type DocumentQuery,
  getCalendarDate,
  type MovementRecord,
  type Page,
  reconcileReturnCounts,
  type ReturnQuery,
  type ReturnSummary,
  type VendorReturn,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { ReturnEventEntity } from "../database/entities/return-event.entity.ts";
import { ReturnLineEntity } from "../database/entities/return-line.entity.ts";
import { ReturnEntity } from "../database/entities/return.entity.ts";
import { loadPage, sortDescending } from "../database/index.ts";
import { RuleError, type VendorScope } from "../http/index.ts";
import { MovementsService } from "../movements/movements.service.ts";
import { type PackingSlip, PdfService } from "../pdf/pdf.service.ts";
import { ProductsService } from "../products/products.service.ts";
import { mapReturnPeriod } from "./map-return-period.ts";
import { selectReturnDifferences } from "./return-queries.ts";

const COLUMNS_WITHOUT_LINES = [
  "id",
  "form_id",
  "vendor_id",
  "copy_count",
  "submitted_copy_count",
  "state",
  "submitted_at",
  "created_at",
].map((column) => `vendor_return.${column}`);

const DETAIL_COLUMNS = [
  "version",
  "lines",
  "counts",
  "submitted_lines",
  "check_note",
  "is_check_unread",
].map((column) => `vendor_return.${column}`);

const NEWEST_FIRST = [
  sortDescending("vendor_return.created_at", "timestamptz"),
  sortDescending("vendor_return.id", "uuid"),
];

/** Selects neither a return's `lines` nor its form's `product_ids`: each can hold thousands. */
function createReturnQuery(manager: EntityManager, scope: VendorScope) {
  return manager
    .createQueryBuilder(ReturnEntity, "vendor_return")
    .select(COLUMNS_WITHOUT_LINES)
    .innerJoin("vendor_return.form", "form")
    .addSelect(["form.period_start", "form.period_end", "form.deadline"])
    .where({ vendor_id: scope.vendorId });
}

function mapReturnSummary(entity: ReturnEntity, credits: MovementRecord[]): ReturnSummary {
  return {
    id: entity.id,
    form_id: entity.form_id,
    vendor_id: entity.vendor_id,
    lines: entity.lines,
    copy_count: entity.copy_count,
    submitted_copy_count: entity.state === "draft" ? null : entity.submitted_copy_count,
    state: entity.state,
    submitted_at: entity.submitted_at?.toISOString() ?? null,
    form: mapReturnPeriod(entity.form),
    credits: credits.filter((movement) => movement.return_id === entity.id),
  };
}

@Injectable()
export class ReturnsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly movements: MovementsService,
    private readonly pdf: PdfService,
    private readonly products: ProductsService,
  ) {}

  async listReturns(scope: VendorScope, pageQuery: ReturnQuery): Promise<Page<ReturnSummary>> {
    const query = createReturnQuery(this.manager, scope);
    if (pageQuery.omit !== "lines") query.addSelect("vendor_return.lines");
    const page = await loadPage(query, NEWEST_FIRST, pageQuery, (entity) => entity);

    const returnIds = page.items.map(({ id }) => id);
    const credits = await this.movements.loadReturnCredits(this.manager, scope, returnIds);
    return { ...page, items: page.items.map((entity) => mapReturnSummary(entity, credits)) };
  }

  getReturn(scope: VendorScope, id: string): Promise<VendorReturn> {
    return this.loadReturn(this.manager, scope, id);
  }

  /** As `getReturn`, inside the caller's transaction. */
  async loadReturn(manager: EntityManager, scope: VendorScope, id: string): Promise<VendorReturn> {
    const entity = await createReturnQuery(manager, scope)
      .addSelect(DETAIL_COLUMNS)
      .andWhere({ id })
      .getOneOrFail();
    // A join would repeat the lines for each event.
    const events = await manager.find(ReturnEventEntity, {
      where: { return_id: id },
      order: { seq: "ASC" },
    });
    const credits = await this.movements.loadReturnCredits(manager, scope, [id]);
    const frozenLines = await manager.findBy(ReturnLineEntity, { return_id: id });
    const frozenPrices = new Map(frozenLines.map((line) => [line.product_id, line.unit_price]));
    const productIds = [...entity.lines, ...frozenLines].map((line) => line.product_id);
    const products = await this.products.loadProductsById(manager, scope, productIds);
    return {
      ...mapReturnSummary(entity, credits),
      version: entity.version,
      lines: entity.lines,
      counts: reconcileReturnCounts(entity.submitted_lines ?? entity.lines, entity.counts),
      submitted_lines: entity.submitted_lines,
      differences: await selectReturnDifferences(manager, { returnId: id }),
      check_note: entity.check_note?.trim() || null,
      is_check_unread: entity.is_check_unread,
      products: [...products.values()].map((product) => ({
        ...product,
        price: frozenPrices.get(product.id) ?? product.price,
      })),
      events: events.map(({ state, at }) => ({ state, at: at.toISOString() })),
    };
  }

  getPackingSlip(scope: VendorScope, id: string, query: DocumentQuery): Promise<Uint8Array> {
    return this.pdf.renderDocument(scope, () => this.loadPackingSlip(scope, id), query);
  }

  private async loadPackingSlip(scope: VendorScope, id: string): Promise<PackingSlip> {
    const vendorReturn = await this.getReturn(scope, id);
    // A draft's slip would send a bundle that the distributor does not expect.
    if (vendorReturn.submitted_at === null) throw new RuleError("return_not_submitted");
    const submittedOn = getCalendarDate(vendorReturn.submitted_at, scope.timeZone);
    return { kind: "packing-slip", vendorReturn, submittedOn };
  }
}
