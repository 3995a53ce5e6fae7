import type { MigrationInterface, QueryRunner } from "typeorm";

/** What the vendor reports about stock, apart from the rows that the back office writes and locks. */
export class CreateCountsAndAdjustments1799479964873 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      -- With vendor_id in a foreign key, its check could use an index of all the vendor's orders.
      CREATE UNIQUE INDEX orders_with_pos ON orders (id, pos_id);
      CREATE INDEX orders_placed_by_vendor ON orders (vendor_id, created_at, number)
        WHERE origin = 'vendor';

      -- line_index numbers an order's lines of one product from 0. Without the line's id in the key,
      -- a count outlives its line and matches one that is inserted again.
      CREATE TABLE delivery_counts (
        order_id uuid NOT NULL,
        product_id uuid NOT NULL REFERENCES products ON DELETE CASCADE,
        line_index integer NOT NULL,
        removed_line_id uuid NOT NULL DEFAULT gen_random_uuid(),
        vendor_id uuid NOT NULL,
        pos_id uuid NOT NULL,
        counted_qty integer NOT NULL CONSTRAINT counted_qty_is_not_negative CHECK (counted_qty >= 0),
        counted_at timestamptz(3) NOT NULL DEFAULT statement_timestamp(),
        PRIMARY KEY (order_id, product_id, line_index),
        CONSTRAINT count_follows_order FOREIGN KEY (order_id, pos_id) REFERENCES orders (id, pos_id)
          ON UPDATE CASCADE ON DELETE CASCADE
      );
      CREATE INDEX delivery_counts_by_time ON delivery_counts (pos_id, counted_at) WHERE counted_qty > 0;

      -- An order's lines with their counts. A count whose line was deleted is a line of 0 copies.
      CREATE FUNCTION list_counted_lines(for_order_id uuid)
      RETURNS TABLE (
        line_id uuid, product_id uuid, line_index integer, qty integer, delivered_qty integer,
        unit_price numeric, unit_cost numeric, counted_qty integer, is_removed boolean
      ) LANGUAGE sql STABLE AS $$
        SELECT coalesce(line.id, removed_line_id), product_id, line_index, coalesce(qty, 0),
          delivered_qty, unit_price, unit_cost, counted_qty, line.id IS NULL
        FROM (
          SELECT *, row_number() OVER (PARTITION BY product_id ORDER BY seq)::integer - 1 AS line_index
          FROM order_lines WHERE order_id = for_order_id
        ) AS line
        FULL JOIN (SELECT * FROM delivery_counts WHERE order_id = for_order_id) AS counted
          USING (product_id, line_index)
      $$;

      -- A phone chooses id, so that it can undo offline. It is therefore unique only for a vendor.
      CREATE TABLE stock_adjustments (
        id uuid NOT NULL,
        vendor_id uuid NOT NULL,
        pos_id uuid NOT NULL REFERENCES points_of_sale ON DELETE CASCADE,
        to_pos_id uuid REFERENCES points_of_sale ON DELETE CASCADE,
        product_id uuid NOT NULL REFERENCES products ON DELETE CASCADE,
        qty integer NOT NULL CONSTRAINT qty_is_positive CHECK (qty > 0),
        reason text NOT NULL CONSTRAINT reason_is_known CHECK (reason IN ('moved', 'damaged', 'lost')),
        date date NOT NULL,
        created_at timestamptz(3) NOT NULL DEFAULT now(),
        undone_at timestamptz(3),
        PRIMARY KEY (id, vendor_id),
        CONSTRAINT only_move_has_destination CHECK ((reason = 'moved') = (to_pos_id IS NOT NULL))
      );
      CREATE INDEX stock_adjustments_by_date ON stock_adjustments (pos_id, date);
      CREATE INDEX incoming_moves_by_time ON stock_adjustments (to_pos_id, created_at);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP FUNCTION list_counted_lines;
      DROP TABLE stock_adjustments, delivery_counts;
      DROP INDEX orders_placed_by_vendor, orders_with_pos;
    `);
  }
}
