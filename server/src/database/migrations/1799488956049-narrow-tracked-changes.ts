import type { MigrationInterface, QueryRunner } from "typeorm";
import { CHANGE_QUERIES as PREVIOUS_CHANGE_QUERIES } from "./1799481757230-track-changes.ts";

/** Selects `columns` of the rows that were inserted, deleted, or updated in one of those columns. */
const selectChangedValues = (columns: string) =>
  `SELECT ${columns} FROM changed_rows GROUP BY id, ${columns} HAVING count(*) = 1`;

// OFFSET 0 keeps the join an index look-up, whatever the table's size when it was planned.
const joinOrders = (linesSql: string) => `
  (SELECT DISTINCT order_id FROM (${linesSql}) AS line) AS lines,
  LATERAL (SELECT vendor_id, state FROM orders WHERE id = order_id OFFSET 0) AS parent`;

/**
 * Whether the new row `counted` equals its line of a recent delivery, and so changes no stock. The
 * lock keeps that true until the commit. A line that the back office is changing is skipped.
 */
const CONFIRMS_DELIVERED_LINE = `EXISTS (
  SELECT FROM orders JOIN order_lines AS line ON line.order_id = orders.id
  WHERE orders.id = counted.order_id AND state = 'delivered'
    AND delivered_at > counted_at - interval '2 days'
    AND line.product_id = counted.product_id AND coalesce(delivered_qty, qty) = counted_qty
    AND line_index = (
      SELECT count(*) FILTER (WHERE seq < line.seq) FROM order_lines
      WHERE order_id = line.order_id AND product_id = line.product_id)
  FOR SHARE SKIP LOCKED)`;

const CHANGE_QUERIES = {
  delivery_counts: `
    SELECT vendor_id, 'orders' FROM changed_rows
    UNION ALL SELECT vendor_id, 'stock' FROM changed_rows AS counted
    WHERE TG_OP <> 'INSERT' OR NOT ${CONFIRMS_DELIVERED_LINE}`,
  order_lines: `
    SELECT vendor_id, unnest(CASE
      WHEN state = 'delivered' OR (SELECT true FROM delivery_counts WHERE order_id = lines.order_id LIMIT 1)
      THEN ARRAY['orders', 'stock'] ELSE ARRAY['orders'] END)
    FROM ${joinOrders("TABLE changed_rows")}
    UNION ALL SELECT vendor_id, 'assortment'
    FROM ${joinOrders(selectChangedValues("order_id, product_id"))} WHERE state = 'dispatched'`,
  orders: `
    SELECT vendor_id, 'orders' FROM changed_rows
    UNION ALL SELECT vendor_id, CASE state WHEN 'delivered' THEN 'stock' ELSE 'assortment' END
    FROM (${selectChangedValues("vendor_id, pos_id, state, delivered_at")}) AS changed
    WHERE state IN ('dispatched', 'delivered')`,
  products: `
    SELECT distributor_id, 'products' FROM changed_rows
    UNION ALL SELECT distributor_id, CASE TG_OP WHEN 'INSERT' THEN 'editions' ELSE 'product-details' END
    FROM (
      ${selectChangedValues("distributor_id, publication_id, title, edition, edition_date, kind")}
    ) AS changed`,
  subscribers: "SELECT vendor_id, unnest(ARRAY['route-stops', 'subscribers']) FROM changed_rows",
};

/** Counts a change of stock or of the catalog's lists only when their contents can differ. */
export class NarrowTrackedChanges1799488956049 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      -- A writer holds the product's row lock already, so it waits for no row of this table.
      CREATE TABLE product_edits (
        product_id uuid PRIMARY KEY REFERENCES products ON UPDATE CASCADE ON DELETE CASCADE,
        distributor_id uuid NOT NULL,
        transaction_id bigint NOT NULL
      );
      CREATE INDEX product_edits_by_transaction ON product_edits (distributor_id, transaction_id);

      CREATE FUNCTION record_product_edits() RETURNS trigger
      LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
      BEGIN
        INSERT INTO product_edits
        SELECT id, distributor_id, pg_current_xact_id()::text::bigint FROM edited_products
        ON CONFLICT (product_id) DO UPDATE
        SET distributor_id = excluded.distributor_id, transaction_id = excluded.transaction_id;
        RETURN NULL;
      END $$;

      CREATE TRIGGER record_product_edits AFTER UPDATE ON products
        REFERENCING NEW TABLE AS edited_products EXECUTE FUNCTION record_product_edits();
    `);
    for (const tableAndQuery of Object.entries(CHANGE_QUERIES)) {
      await queryRunner.query("CALL track_changes($1, $2)", tableAndQuery);
    }
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query("DROP FUNCTION record_product_edits CASCADE; DROP TABLE product_edits");
    for (const [table, query] of Object.entries(PREVIOUS_CHANGE_QUERIES)) {
      if (table in CHANGE_QUERIES) {
        await queryRunner.query("CALL track_changes($1, $2)", [table, query]);
      }
    }
  }
}
