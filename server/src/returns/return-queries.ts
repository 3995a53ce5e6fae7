import type { ReturnDifference } from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import { prepareQuery } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";

const selectHandledProducts = prepareQuery<
  { vendorId: string; formIds: string[] },
  { product_id: string }
>(`
  SELECT DISTINCT product_id FROM return_forms AS form, LATERAL (
    SELECT unnest(product_ids) AS product_id
    EXCEPT (
      SELECT id FROM products
      WHERE distributor_id = form.distributor_id AND edition_date BETWEEN period_start AND period_end
      EXCEPT SELECT product_id FROM stock_entries
      WHERE pos_id = ANY (ARRAY(SELECT id FROM points_of_sale WHERE vendor_id = :vendorId))
        AND edition_date BETWEEN period_start AND period_end)
  ) AS handled
  WHERE form.id = ANY (:formIds)`);

/**
 * Lists the products of `forms`, less those dated in a form's period that have no stock entry. A form
 * can list the whole catalog, and two scans of its period cost far less than a look-up per product.
 */
export async function listHandledProductIds(
  manager: EntityManager,
  { vendorId }: VendorScope,
  forms: readonly { id: string }[],
): Promise<string[]> {
  const formIds = forms.map(({ id }) => id);
  return (await selectHandledProducts(manager, { vendorId, formIds })).map((row) => row.product_id);
}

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
