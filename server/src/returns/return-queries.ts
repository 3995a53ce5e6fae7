import type { ReturnDifference } from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import { prepareQuery } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";

const selectReturnCaps = prepareQuery<
  { vendorId: string; productIds: readonly string[] },
  { product_id: string; cap: number }
>(`
  SELECT product.id AS product_id, greatest(0, (
    SELECT coalesce(sum(coalesce(line.delivered_qty, line.qty)), 0) FROM order_lines AS line
    JOIN orders ON orders.id = line.order_id AND orders.state = 'delivered'
    WHERE line.product_id = product.id AND line.order_vendor_id = :vendorId
  ) - (
    SELECT coalesce(sum(counted_qty), 0) FROM return_lines
    WHERE product_id = product.id AND vendor_id = :vendorId
  ))::integer AS cap
  FROM unnest(:productIds::uuid[]) AS product (id)`);

/** Both terms of a cap are the distributor's figures, which can differ from the vendor's stock. */
export async function loadReturnCaps(
  manager: EntityManager,
  { vendorId }: VendorScope,
  productIds: readonly string[],
): Promise<Map<string, number>> {
  const rows = await selectReturnCaps(manager, { vendorId, productIds: [...new Set(productIds)] });
  return new Map(rows.map((row) => [row.product_id, row.cap]));
}

export const selectReturnDifferences = prepareQuery<{ returnId: string }, ReturnDifference>(`
  SELECT product_id, submitted_qty, counted_qty, unit_cost, (
    SELECT coalesce(sum(kept_qty), 0)::integer FROM return_shares AS share
    WHERE (share.return_id, share.product_id) = (line.return_id, line.product_id)
  ) AS kept_qty
  FROM return_lines AS line WHERE return_id = :returnId AND counted_qty <> submitted_qty
  ORDER BY (counted_qty - submitted_qty) * unit_price, product_id`);

/** `lines` is the JSON of `{ product_id, qty }` objects. */
export const keepReturnedCopies = prepareQuery<{ returnId: string; lines: string }>(
  "SELECT keep_returned_copies(:returnId, :lines)",
);
