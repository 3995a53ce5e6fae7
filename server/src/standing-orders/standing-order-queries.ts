import type { CalendarDate } from "@dawnstand/contract";
import type { DatedEdition } from "../comparable-editions.ts";
import type { StandingOrderEntity } from "../database/entities/standing-order.entity.ts";
import { prepareQuery, PRODUCT_COLUMNS, type ProductRow } from "../database/index.ts";

/** Reaches the latest edition of a quarterly. */
const RECENT_ALLOCATION_DAY_COUNT = 100;
const FREQUENCY_EDITION_COUNT = 14;

export interface PublicationRow extends ProductRow {
  /** Newest first. */
  latest_editions: DatedEdition[];
}

export interface RequestRow extends Omit<StandingOrderEntity, "point_of_sale" | "product"> {
  state: Exclude<StandingOrderEntity["state"], "replaced">;
  publication_id: string;
  /** How often the publication's standing order was requested or answered. */
  change_count: number;
}

/** The publications that have a request and, if `includesUsual`, those allocated lately. */
export const selectSuppliedPublications = prepareQuery<
  { vendorId: string; posId: string; today: CalendarDate; includesUsual: boolean },
  { publication_id: string }
>(`
  SELECT DISTINCT publication_id FROM products WHERE id = ANY (ARRAY(
    SELECT product_id FROM standing_orders WHERE pos_id = :posId
    UNION ALL
    SELECT product_id FROM order_lines JOIN orders ON orders.id = order_id
    WHERE :includesUsual AND vendor_id = :vendorId AND origin = 'allocation' AND order_pos_id = :posId
      AND product_edition_date > :today::date - ${RECENT_ALLOCATION_DAY_COUNT}))`);

/** Each publication's latest released edition, or else its first one, from A to Z. */
export const selectPublications = prepareQuery<
  { publicationIds: string[]; today: CalendarDate },
  PublicationRow
>(`
  SELECT ${PRODUCT_COLUMNS}, (
    SELECT json_agg(latest ORDER BY edition_date DESC) FROM (
      SELECT DISTINCT edition_date FROM products WHERE publication_id = listed.publication_id
      ORDER BY edition_date DESC LIMIT ${FREQUENCY_EDITION_COUNT}
    ) AS latest
  ) AS latest_editions
  FROM unnest(:publicationIds::uuid[]) AS listed (publication_id), LATERAL (
    (SELECT * FROM products WHERE publication_id = listed.publication_id AND edition_date <= :today
     ORDER BY edition_date DESC LIMIT 1)
    UNION ALL
    (SELECT * FROM products WHERE publication_id = listed.publication_id AND edition_date > :today
     ORDER BY edition_date LIMIT 1)
    ORDER BY edition_date LIMIT 1
  ) AS products
  ORDER BY search_title, products.publication_id`);

/** The requests that were not replaced, newest first. */
export const selectRequests = prepareQuery<
  { posId: string; publicationIds: string[] },
  RequestRow
>(`
  SELECT * FROM (
    SELECT standing_orders.*, publication_id,
      (count(*) OVER publication + count(answered_at) OVER publication)::integer AS change_count
    -- OFFSET 0 keeps the planner from starting at every edition of the publications: 1 ms, not 8 ms.
    FROM standing_orders, LATERAL (SELECT publication_id FROM products WHERE id = product_id OFFSET 0) AS named
    WHERE pos_id = :posId AND publication_id = ANY(:publicationIds)
    WINDOW publication AS (PARTITION BY publication_id)
  ) AS requests
  WHERE state <> 'replaced' ORDER BY seq DESC`);

/** The lock orders a vendor's edit against the back office's answer to the same request. */
export const lockWaitingRequests = prepareQuery<
  { posId: string; publicationId: string },
  { id: string }
>(`
  SELECT standing_orders.id FROM standing_orders JOIN products ON products.id = product_id
  WHERE pos_id = :posId AND publication_id = :publicationId AND state = 'requested'
  FOR UPDATE OF standing_orders`);
