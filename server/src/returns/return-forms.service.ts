import {
  getReturnTotals,
  idSchema,
  instantSchema,
  type Page,
  type PageQuery,
  type ReturnForm,
  type ReturnFormDetail,
  type ReturnFormItem,
  type ReturnLine,
  type ReturnState,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { z } from "zod";
import { ReturnFormEntity } from "../database/entities/return-form.entity.ts";
import { ReturnEntity } from "../database/entities/return.entity.ts";
import { createPage, decodeCursor, NotFoundError, type VendorScope } from "../http/index.ts";
import { loadProductsById } from "../products/product-rows.ts";
import { loadStockLevels } from "../stock/stock-levels.ts";
import { mapReturnPeriod } from "./return-rows.ts";
import { getReturnCap, getUnsoldCopies } from "./return-rules.ts";

/** A form that closed without a submitted return stays listed this long, to show that it closed. */
const MISSED_FORM_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

const sortKeySchema = z.tuple([z.boolean(), instantSchema, idSchema]);

interface FormRow extends ReturnFormEntity {
  is_closed: boolean;
  return_id: string | null;
  return_state: ReturnState | null;
}

type ItemsByProductId = ReadonlyMap<string, ReturnFormItem>;

function getFormItems(row: FormRow, itemsByProductId: ItemsByProductId): ReturnFormItem[] {
  return [...new Set(row.product_ids)].flatMap(
    (productId) => itemsByProductId.get(productId) ?? [],
  );
}

function mapFormRow(row: FormRow, items: ReturnFormItem[]): ReturnForm {
  const unsold = getReturnTotals(items.map(({ product, unsold }) => ({ product, qty: unsold })));
  return {
    id: row.id,
    distributor_id: row.distributor_id,
    ...mapReturnPeriod(row),
    product_ids: row.product_ids,
    return_id: row.return_id,
    return_state: row.return_state,
    unsold_count: unsold.copyCount,
    unsold_value: unsold.coverValue,
  };
}

@Injectable()
export class ReturnFormsService {
  constructor(private readonly manager: EntityManager) {}

  /** Lists the open forms, the nearest deadline first, and then the recently missed ones. */
  async listForms(scope: VendorScope, { after, limit }: PageQuery): Promise<Page<ReturnForm>> {
    const query = this.createFormQuery(scope)
      .andWhere("form.deadline > :oldestDeadline", {
        oldestDeadline: new Date(scope.now.getTime() - MISSED_FORM_RETENTION_MS),
      })
      .andWhere("(form.deadline > :now OR coalesce(vendor_return.state, 'draft') = 'draft')")
      .orderBy({ is_closed: "ASC", "form.deadline": "ASC", "form.id": "ASC" })
      .limit(limit + 1);
    const cursor = decodeCursor(after, sortKeySchema);
    if (cursor) {
      const [isClosed, deadline, id] = cursor;
      query.andWhere(
        "(form.deadline <= :now, form.deadline, form.id) > (:isClosed, :deadline, :id)",
        {
          isClosed,
          deadline: new Date(deadline),
          id,
        },
      );
    }

    const rows = await query.getRawMany<FormRow>();
    const items = await this.loadItems(
      scope,
      rows.flatMap((row) => row.product_ids),
    );
    return createPage(
      rows,
      limit,
      (row) => [row.is_closed, row.deadline, row.id],
      (row) => mapFormRow(row, getFormItems(row, items)),
    );
  }

  async getForm(scope: VendorScope, id: string): Promise<ReturnFormDetail> {
    const row = await this.createFormQuery(scope)
      .addSelect("vendor_return.lines", "return_lines")
      .andWhere("form.id = :id", { id })
      .getRawOne<FormRow & { return_lines: ReturnLine[] | null }>();
    if (!row) throw new NotFoundError();

    const items = getFormItems(row, await this.loadItems(scope, row.product_ids));
    return { ...mapFormRow(row, items), items, return_lines: row.return_lines ?? [] };
  }

  private createFormQuery({ vendorId, distributorId, now }: VendorScope) {
    return this.manager
      .createQueryBuilder(ReturnFormEntity, "form")
      .leftJoin(
        ReturnEntity,
        "vendor_return",
        "vendor_return.form_id = form.id AND vendor_return.vendor_id = :vendorId",
      )
      .select("form.*")
      .addSelect("form.deadline <= :now", "is_closed")
      .addSelect("vendor_return.id", "return_id")
      .addSelect("vendor_return.state", "return_state")
      .where("form.distributor_id = :distributorId")
      .setParameters({ vendorId, distributorId, now });
  }

  private async loadItems(scope: VendorScope, productIds: string[]): Promise<ItemsByProductId> {
    const [products, levels] = await Promise.all([
      loadProductsById(this.manager, scope, productIds),
      loadStockLevels(this.manager, scope, productIds),
    ]);
    const items = new Map<string, ReturnFormItem>();
    for (const [productId, level] of levels) {
      const product = products.get(productId);
      if (!product) continue;
      items.set(productId, { product, cap: getReturnCap(level), unsold: getUnsoldCopies(level) });
    }
    return items;
  }
}
