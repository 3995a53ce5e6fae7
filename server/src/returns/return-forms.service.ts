import {
  getReturnTotals,
  type Holding,
  type Page,
  type PageQuery,
  type ReturnForm,
  type ReturnFormDetail,
  type ReturnFormItem,
  sumUnsoldCopies,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager, MoreThan } from "typeorm";
import { ReturnFormEntity } from "../database/entities/return-form.entity.ts";
import { loadPage, sortAscending } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import { ProductsService } from "../products/products.service.ts";
import { StockService } from "../stock/stock.service.ts";
import { mapReturnPeriod } from "./map-return-period.ts";
import { getReturnCap } from "./return-rules.ts";

/** A form that closed without a submitted return stays listed this long, to show that it closed. */
const MISSED_FORM_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

const OPEN_FORMS_FIRST = [
  sortAscending("form.deadline <= :now", "boolean"),
  sortAscending("form.deadline", "timestamptz"),
  sortAscending("form.id", "uuid"),
];

type ItemsByProductId = ReadonlyMap<string, ReturnFormItem>;

function getFormItems(
  form: ReturnFormEntity,
  itemsByProductId: ItemsByProductId,
): ReturnFormItem[] {
  return [...new Set(form.product_ids)].flatMap(
    (productId) => itemsByProductId.get(productId) ?? [],
  );
}

function mapForm(form: ReturnFormEntity, items: ReturnFormItem[], holdings: Holding[]): ReturnForm {
  const productIds = new Set(form.product_ids);
  const [vendorReturn] = form.returns;
  const unsold = getReturnTotals(items.map(({ product, unsold }) => ({ product, qty: unsold })));
  return {
    id: form.id,
    distributor_id: form.distributor_id,
    ...mapReturnPeriod(form),
    product_ids: form.product_ids,
    return_id: vendorReturn?.id ?? null,
    return_state: vendorReturn?.state ?? null,
    unsold_count: unsold.copyCount,
    unsold_value: unsold.coverValue,
    holdings: holdings.filter((holding) => productIds.has(holding.product_id)),
  };
}

@Injectable()
export class ReturnFormsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly products: ProductsService,
    private readonly stock: StockService,
  ) {}

  /** Lists the open forms, the nearest deadline first, and then the recently missed ones. */
  async listForms(scope: VendorScope, pageQuery: PageQuery): Promise<Page<ReturnForm>> {
    const { now } = scope;
    const query = this.createFormQuery(scope)
      .andWhere({ deadline: MoreThan(new Date(now.getTime() - MISSED_FORM_RETENTION_MS)) })
      .andWhere("(form.deadline > :now OR coalesce(vendor_return.state, 'draft') = 'draft')", {
        now,
      });
    const page = await loadPage(query, OPEN_FORMS_FIRST, pageQuery, (form) => form);

    const productIds = page.items.flatMap((form) => form.product_ids);
    const holdings = await this.stock.listHoldings(scope, productIds);
    const items = await this.loadItems(scope, productIds, holdings);
    return {
      ...page,
      items: page.items.map((form) => mapForm(form, getFormItems(form, items), holdings)),
    };
  }

  async getForm(scope: VendorScope, id: string): Promise<ReturnFormDetail> {
    const form = await this.createFormQuery(scope)
      .addSelect("vendor_return.lines")
      .andWhere({ id })
      .getOneOrFail();
    const holdings = await this.stock.listHoldings(scope, form.product_ids);
    const items = getFormItems(form, await this.loadItems(scope, form.product_ids, holdings));
    return { ...mapForm(form, items, holdings), items, return_lines: form.returns[0]?.lines ?? [] };
  }

  /** Each form's `returns` holds only the vendor's own, of which there is at most one. */
  private createFormQuery({ vendorId, distributorId }: VendorScope) {
    return this.manager
      .createQueryBuilder(ReturnFormEntity, "form")
      .leftJoin("form.returns", "vendor_return", "vendor_return.vendor_id = :vendorId", {
        vendorId,
      })
      .addSelect(["vendor_return.id", "vendor_return.state"])
      .where({ distributor_id: distributorId });
  }

  private async loadItems(
    scope: VendorScope,
    productIds: string[],
    holdings: Holding[],
  ): Promise<ItemsByProductId> {
    const [products, levels] = await Promise.all([
      this.products.loadProductsById(this.manager, scope, productIds),
      this.stock.loadStockLevels(this.manager, scope, productIds),
    ]);
    const unsoldByProductId = sumUnsoldCopies(holdings);
    const items = new Map<string, ReturnFormItem>();
    for (const [productId, level] of levels) {
      const product = products.get(productId);
      if (!product) continue;
      const { unsold = 0, stands = [] } = unsoldByProductId.get(productId) ?? {};
      items.set(productId, { product, cap: getReturnCap(level), unsold, stands });
    }
    return items;
  }
}
