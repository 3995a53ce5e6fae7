import type { ReturnPeriod, ReturnSummary, VendorReturn } from "@dawnstand/contract";
import { Any, type EntityManager } from "typeorm";
import { AccountMovementEntity } from "../database/entities/account-movement.entity.ts";
import { ReturnEventEntity } from "../database/entities/return-event.entity.ts";
import { ReturnFormEntity } from "../database/entities/return-form.entity.ts";
import { ReturnEntity } from "../database/entities/return.entity.ts";
import { NotFoundError, type VendorScope } from "../http/index.ts";
import { mapMovementRow } from "../movements/movement-rows.ts";
import { loadProductsById } from "../products/product-rows.ts";

export function mapReturnPeriod(form: Pick<ReturnFormEntity, keyof ReturnPeriod>): ReturnPeriod {
  const { period_start, period_end, deadline } = form;
  return { period_start, period_end, deadline: deadline.toISOString() };
}

/** Adds each return's period and credits, in two queries for all of `rows`. */
export async function loadReturnSummaries(
  manager: EntityManager,
  rows: ReturnEntity[],
): Promise<ReturnSummary[]> {
  const forms = await manager.find(ReturnFormEntity, {
    select: { id: true, period_start: true, period_end: true, deadline: true },
    where: { id: Any(rows.map((row) => row.form_id)) },
  });
  const credits = await manager.find(AccountMovementEntity, {
    where: { return_id: Any(rows.map((row) => row.id)) },
    order: { date: "ASC", seq: "ASC" },
  });
  return rows.flatMap((row) => {
    const form = forms.find(({ id }) => id === row.form_id);
    if (!form) return [];
    return {
      id: row.id,
      form_id: row.form_id,
      vendor_id: row.vendor_id,
      lines: row.lines,
      copy_count: row.copy_count,
      state: row.state,
      submitted_at: row.submitted_at?.toISOString() ?? null,
      form: mapReturnPeriod(form),
      credits: credits.filter((movement) => movement.return_id === row.id).map(mapMovementRow),
    };
  });
}

export async function loadReturn(
  manager: EntityManager,
  scope: VendorScope,
  id: string,
): Promise<VendorReturn> {
  const row = await manager.findOneByOrFail(ReturnEntity, { id, vendor_id: scope.vendorId });
  const [summary] = await loadReturnSummaries(manager, [row]);
  if (!summary) throw new NotFoundError();

  const productIds = row.lines.map((line) => line.product_id);
  const products = await loadProductsById(manager, scope, productIds);
  const events = await manager.find(ReturnEventEntity, {
    where: { return_id: id },
    order: { seq: "ASC" },
  });
  return {
    ...summary,
    lines: row.lines,
    products: [...products.values()],
    events: events.map(({ state, at }) => ({ state, at: at.toISOString() })),
  };
}
