import type { MigrationInterface, QueryRunner } from "typeorm";

const LINE_TOTALS = `
  order_id, count(*) AS line_count, sum(qty) AS item_count,
  sum(greatest(qty - delivered_qty, 0)) AS short_count,
  count(*) FILTER (WHERE note <> '') AS note_count`;

/**
 * An allocation can have thousands of lines, so the orders list reads stored totals. They are not
 * columns of `orders`, because editing a line would then lock the order against its vendor.
 */
export class CreateOrderTotals1700000000204 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE order_totals (
        order_id uuid PRIMARY KEY REFERENCES orders ON DELETE CASCADE,
        line_count integer NOT NULL,
        item_count integer NOT NULL,
        short_count integer NOT NULL,
        note_count integer NOT NULL
      );

      CREATE FUNCTION update_order_totals() RETURNS trigger
      LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
      BEGIN
        IF TG_OP <> 'INSERT' THEN
          UPDATE order_totals AS totals SET
            line_count = totals.line_count - removed.line_count,
            item_count = totals.item_count - removed.item_count,
            short_count = totals.short_count - removed.short_count,
            note_count = totals.note_count - removed.note_count
          FROM (SELECT ${LINE_TOTALS} FROM old_lines GROUP BY order_id) AS removed
          WHERE totals.order_id = removed.order_id;
        END IF;
        IF TG_OP <> 'DELETE' THEN
          INSERT INTO order_totals AS totals SELECT ${LINE_TOTALS} FROM new_lines GROUP BY order_id
          ON CONFLICT (order_id) DO UPDATE SET
            line_count = totals.line_count + excluded.line_count,
            item_count = totals.item_count + excluded.item_count,
            short_count = totals.short_count + excluded.short_count,
            note_count = totals.note_count + excluded.note_count;
        END IF;
        RETURN NULL;
      END $$;

      CREATE TRIGGER update_order_totals_on_insert AFTER INSERT ON order_lines
        REFERENCING NEW TABLE AS new_lines EXECUTE FUNCTION update_order_totals();
      CREATE TRIGGER update_order_totals_on_update AFTER UPDATE ON order_lines
        REFERENCING OLD TABLE AS old_lines NEW TABLE AS new_lines
        EXECUTE FUNCTION update_order_totals();
      CREATE TRIGGER update_order_totals_on_delete AFTER DELETE ON order_lines
        REFERENCING OLD TABLE AS old_lines EXECUTE FUNCTION update_order_totals();
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query("DROP FUNCTION update_order_totals CASCADE; DROP TABLE order_totals");
  }
}
