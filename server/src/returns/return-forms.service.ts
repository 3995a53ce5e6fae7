import {
  checkReturnEditable,
  getReturnTotals,
  type Holding,
  type Page,
  type ProductQuantity,
  type ReturnForm,
  type ReturnFormDetail,
  type ReturnFormListQuery,
  type ReturnFormQuery,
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
import { listHandledProductIds, loadReturnCaps } from "./return-queries.ts";

/** A form that closed without a submitted return stays listed this long, to show that it closed. */
const MISSED_FORM_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

const OPEN_FORMS_FIRST = [
  sortAscending("form.deadline <= :now", "boolean"),
  sortAscending("form.deadline", "timestamptz"),
  sortAscending("form.id", "uuid"),
];

function getUnsoldTotals(unsoldLines: readonly ProductQuantity[]) {
  const { copyCount, coverValue } = getReturnTotals(unsoldLines);
  return { unsold_count: copyCount, unsold_value: coverValue };
}

/** `unsoldLines` and `holdings` may cover other forms too. */
function mapForm(
  form: ReturnFormEntity,
  unsoldLines: readonly ProductQuantity[],
  holdings: readonly Holding[],
  earlierForms: readonly ReturnFormEntity[],
  omit: ReturnFormQuery["omit"],
): ReturnForm {
  const [vendorReturn] = form.returns;
  const productIds = new Set(form.product_ids);
  const earlierIds = new Set(earlierForms.flatMap((earlierForm) => earlierForm.product_ids));
  const formLines = unsoldLines.filter(({ product }) => productIds.has(product.id));
  const overlapLines = formLines.filter(
    ({ product, qty }) => qty > 0 && earlierIds.has(product.id),
  );
  const overlapIds = overlapLines.map(({ product }) => product.id);
  return {
    id: form.id,
    distributor_id: form.distributor_id,
    ...mapReturnPeriod(form),
    product_ids: omit ? undefined : form.product_ids,
    return_id: vendorReturn?.id ?? null,
    return_state: vendorReturn?.state ?? null,
    ...getUnsoldTotals(formLines),
    holdings: holdings.filter((holding) => productIds.has(holding.product_id)),
    ...(overlapIds.length > 0 && {
      overlap: { product_ids: overlapIds, ...getUnsoldTotals(overlapLines) },
    }),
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
  async listForms(
    scope: VendorScope,
    { omit, ...pageQuery }: ReturnFormListQuery,
  ): Promise<Page<ReturnForm>> {
    const { now } = scope;
    const query = this.createFormQuery(scope)
      .andWhere({ deadline: MoreThan(new Date(now.getTime() - MISSED_FORM_RETENTION_MS)) })
      .andWhere("(form.deadline > :now OR coalesce(vendor_return.state, 'draft') = 'draft')", {
        now,
      });
    const page = await loadPage(query, OPEN_FORMS_FIRST, pageQuery, (form) => form);

    const productIds = await listHandledProductIds(this.manager, scope, page.items);
    const holdings = await this.stock.listHoldings(scope, productIds);
    const unsoldCopies = sumUnsoldCopies(holdings);
    const products = await this.products.loadProductsById(this.manager, scope, [
      ...unsoldCopies.keys(),
    ]);
    const unsoldLines = [...products.values()].map((product) => ({
      product,
      qty: unsoldCopies.get(product.id)?.unsold ?? 0,
    }));

    const openForms = page.items.filter(
      (form) => form.deadline > now && !checkReturnEditable(form.returns[0]?.state ?? null),
    );
    const items = page.items.map((form) => {
      const earlierForms = openForms.slice(0, Math.max(0, openForms.indexOf(form)));
      return mapForm(form, unsoldLines, holdings, earlierForms, omit);
    });
    return { ...page, items };
  }

  async getForm(
    scope: VendorScope,
    id: string,
    { omit, max_unheld = Infinity }: ReturnFormQuery,
  ): Promise<ReturnFormDetail> {
    const form = await this.createFormQuery(scope)
      .addSelect(["vendor_return.lines", "vendor_return.counts", "vendor_return.version"])
      .andWhere({ id })
      .getOneOrFail();
    const productIds = await listHandledProductIds(this.manager, scope, [form]);
    const [holdings, caps] = await Promise.all([
      this.stock.listHoldings(scope, productIds),
      loadReturnCaps(this.manager, scope, productIds),
    ]);
    const [vendorReturn] = form.returns;

    const allIds = [...new Set(form.product_ids)];
    const knownIds = new Set(
      [...holdings, ...(vendorReturn?.lines ?? [])].map((row) => row.product_id),
    );
    const heldIds = allIds.filter((productId) => knownIds.has(productId) || caps.get(productId));
    const listedIds = allIds.length - heldIds.length > max_unheld ? heldIds : allIds;
    const products = await this.products.loadProductsById(this.manager, scope, listedIds);

    const unsoldCopies = sumUnsoldCopies(holdings);
    const items = listedIds.flatMap((productId) => {
      const product = products.get(productId);
      const { unsold = 0, stands = [] } = unsoldCopies.get(productId) ?? {};
      return product ? { product, cap: caps.get(productId) ?? 0, unsold, stands } : [];
    });
    const unsoldLines = items.map(({ product, unsold }) => ({ product, qty: unsold }));
    return {
      ...mapForm(form, unsoldLines, holdings, [], omit),
      items,
      omitted_count: allIds.length - listedIds.length,
      return_lines: vendorReturn?.lines ?? [],
      return_counts: vendorReturn?.counts ?? [],
      return_version: vendorReturn?.version ?? null,
    };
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
}
