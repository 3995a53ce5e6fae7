import type { CalendarDate } from "@dawnstand/contract";
import { prepareQuery } from "../database/index.ts";
import type { PastAllocation } from "./usual-allocation.ts";

interface SupplyParameters {
  vendorId: string;
  posId: string;
  publicationIds: string[];
  /** How many editions to read of each of `publicationIds`. */
  editionCounts: number[];
  today: CalendarDate;
}

interface EditionParameters extends Pick<SupplyParameters, "vendorId" | "posId"> {
  productIds: string[];
  /** The range of the products' edition dates. */
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

interface EditionSupplyRow {
  product_id: string;
  /** Copies on submitted orders and allocations. */
  already_ordered: number;
  /** Copies on allocations alone: null until one is inserted, and 0 if it is cancelled. */
  allocated: number | null;
  /** 0 at a closed point of sale. Otherwise null unless a confirmed request covers the edition. */
  standing_copies: number | null;
}

/** A subquery for `already_ordered` and `allocated` of the outer `products.id` at `:posId`. */
const EDITION_SUPPLY = `
  SELECT coalesce(sum(copy_count), 0)::integer AS already_ordered,
    (sum(copy_count) FILTER (WHERE origin = 'allocation'))::integer AS allocated
  FROM (
    SELECT origin,
      CASE WHEN orders.state = 'cancelled' THEN 0 ELSE coalesce(delivered_qty, qty) END AS copy_count
    FROM order_lines JOIN orders ON orders.id = order_id
    WHERE product_id = products.id AND order_vendor_id = :vendorId AND order_pos_id = :posId
      AND orders.state <> 'draft'
  ) AS lines`;

/**
 * What a point of sale was allocated of each publication's released editions, newest first. Today's
 * edition is left out while its allocation may still be inserted.
 */
export const selectAllocationHistories = prepareQuery<
  SupplyParameters,
  { publication_id: string; history: PastAllocation[] }
>(`
  SELECT publication_id, json_agg(json_build_object(
    'edition_date', edition_date, 'allocated', coalesce(allocated, 0)
  ) ORDER BY edition_date DESC) AS history
  FROM unnest(:publicationIds::uuid[], :editionCounts::integer[]) AS listed (publication_id, edition_count),
  LATERAL (
    SELECT id, edition_date FROM products
    WHERE publication_id = listed.publication_id AND edition_date <= :today
    ORDER BY edition_date DESC LIMIT edition_count
  ) AS products, LATERAL (${EDITION_SUPPLY}) AS supply
  WHERE edition_date < :today OR allocated IS NOT NULL
  GROUP BY publication_id`);

export const selectEditionSupplies = prepareQuery<EditionParameters, EditionSupplyRow>(`
  WITH standing AS MATERIALIZED (
    SELECT product_id AS id, copies FROM standing_order_copies
    WHERE pos_id = :posId AND edition_date BETWEEN :firstDate AND :lastDate
  )
  SELECT id AS product_id, supply.*, CASE
    WHEN (SELECT closed_at FROM points_of_sale WHERE id = :posId) IS NULL THEN copies ELSE 0
  END AS standing_copies
  FROM unnest(:productIds::uuid[]) AS products (id) LEFT JOIN standing USING (id),
    LATERAL (${EDITION_SUPPLY}) AS supply`);
