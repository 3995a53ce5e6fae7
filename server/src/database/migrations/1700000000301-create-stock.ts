import type { MigrationInterface, QueryRunner } from "typeorm";

/**
 * Stock is never stored. The three tables only index the source rows by vendor and product, and
 * no two writers share a row, so an open back-office transaction cannot block a sale.
 */
export class CreateStock1700000000301 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE INDEX daily_logs_by_product ON daily_logs (vendor_id, product_id);

      -- Lets a foreign key carry a change of an order's owner into vendor_order_lines.
      CREATE UNIQUE INDEX orders_with_owner ON orders (id, vendor_id, pos_id);

      CREATE TABLE vendor_order_lines (
        line_id uuid PRIMARY KEY REFERENCES order_lines ON UPDATE CASCADE ON DELETE CASCADE,
        order_id uuid NOT NULL,
        vendor_id uuid NOT NULL,
        pos_id uuid NOT NULL,
        product_id uuid NOT NULL,
        FOREIGN KEY (order_id, vendor_id, pos_id) REFERENCES orders (id, vendor_id, pos_id)
          ON UPDATE CASCADE ON DELETE CASCADE
      );
      CREATE INDEX vendor_order_lines_by_order ON vendor_order_lines (order_id);
      CREATE INDEX vendor_order_lines_by_product ON vendor_order_lines (vendor_id, product_id);

      CREATE FUNCTION index_order_line() RETURNS trigger
      LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
      BEGIN
        INSERT INTO vendor_order_lines (line_id, order_id, vendor_id, pos_id, product_id)
        SELECT NEW.id, id, vendor_id, pos_id, NEW.product_id FROM orders WHERE id = NEW.order_id
        ON CONFLICT (line_id) DO UPDATE SET
          order_id = excluded.order_id,
          vendor_id = excluded.vendor_id,
          pos_id = excluded.pos_id,
          product_id = excluded.product_id;
        RETURN NULL;
      END $$;

      CREATE TRIGGER index_order_line AFTER INSERT OR UPDATE OF order_id, product_id ON order_lines
        FOR EACH ROW EXECUTE FUNCTION index_order_line();

      CREATE TABLE vendor_return_lines (
        return_id uuid NOT NULL REFERENCES returns ON UPDATE CASCADE ON DELETE CASCADE,
        vendor_id uuid NOT NULL,
        product_id uuid NOT NULL,
        qty integer NOT NULL
      );
      CREATE INDEX vendor_return_lines_by_return ON vendor_return_lines (return_id);
      CREATE INDEX vendor_return_lines_by_product ON vendor_return_lines (vendor_id, product_id);

      CREATE FUNCTION index_return_lines() RETURNS trigger
      LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
      BEGIN
        DELETE FROM vendor_return_lines WHERE return_id = NEW.id;
        INSERT INTO vendor_return_lines (return_id, vendor_id, product_id, qty)
        SELECT NEW.id, NEW.vendor_id, product_id, qty
        FROM jsonb_to_recordset(NEW.lines) AS line (product_id uuid, qty integer);
        RETURN NULL;
      END $$;

      CREATE TRIGGER index_return_lines AFTER INSERT OR UPDATE OF vendor_id, lines, state ON returns
        FOR EACH ROW WHEN (NEW.state <> 'draft') EXECUTE FUNCTION index_return_lines();

      -- The paging order of the editions at each point of sale; pos_id is null for a return.
      -- A unique constraint would make one writer wait for another, so concurrent writers may
      -- each add a row. Readers keep an edition's lowest id.
      CREATE TABLE vendor_editions (
        id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
        vendor_id uuid NOT NULL REFERENCES vendors ON DELETE CASCADE,
        pos_id uuid,
        product_id uuid NOT NULL REFERENCES products ON DELETE CASCADE,
        sort_date date NOT NULL,
        sort_title text NOT NULL
      );
      CREATE INDEX vendor_editions_by_product ON vendor_editions (product_id, vendor_id);
      CREATE INDEX vendor_editions_by_date
        ON vendor_editions (vendor_id, sort_date DESC, sort_title, product_id);
      CREATE INDEX vendor_editions_by_pos_and_date
        ON vendor_editions (pos_id, sort_date DESC, sort_title, product_id);

      CREATE FUNCTION index_vendor_edition() RETURNS trigger
      LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
      DECLARE
        row_pos_id uuid := to_jsonb(NEW) ->> 'pos_id';
      BEGIN
        INSERT INTO vendor_editions (vendor_id, pos_id, product_id, sort_date, sort_title)
        SELECT NEW.vendor_id, row_pos_id, id, edition_date, left(title, 40) FROM products
        WHERE id = NEW.product_id AND NOT EXISTS (
          SELECT FROM vendor_editions WHERE product_id = NEW.product_id AND vendor_id = NEW.vendor_id
            AND (row_pos_id IS NULL OR pos_id = row_pos_id));
        RETURN NULL;
      END $$;

      CREATE TRIGGER index_vendor_edition AFTER INSERT OR UPDATE OF vendor_id, pos_id, product_id
        ON vendor_order_lines FOR EACH ROW EXECUTE FUNCTION index_vendor_edition();
      CREATE TRIGGER index_vendor_edition AFTER INSERT OR UPDATE OF vendor_id, pos_id, product_id
        ON daily_logs FOR EACH ROW EXECUTE FUNCTION index_vendor_edition();
      CREATE TRIGGER index_vendor_edition AFTER INSERT
        ON vendor_return_lines FOR EACH ROW EXECUTE FUNCTION index_vendor_edition();

      CREATE FUNCTION update_edition_sort_keys() RETURNS trigger
      LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
      BEGIN
        UPDATE vendor_editions SET sort_date = NEW.edition_date, sort_title = left(NEW.title, 40)
        WHERE product_id = NEW.id;
        RETURN NULL;
      END $$;
      CREATE TRIGGER update_edition_sort_keys AFTER UPDATE OF edition_date, title ON products
        FOR EACH ROW WHEN ((OLD.edition_date, OLD.title) <> (NEW.edition_date, NEW.title))
        EXECUTE FUNCTION update_edition_sort_keys();

      -- The one definition of stock. A null for_pos_id means the whole vendor.
      CREATE FUNCTION get_stock_levels(for_vendor_id uuid, for_pos_id uuid, product_ids uuid[])
      RETURNS TABLE (
        product_id uuid, received integer, sold integer, delivered integer, returned integer,
        on_hand integer, vendor_on_hand integer
      ) LANGUAGE sql STABLE AS $$
        SELECT product.id, received.at_pos, logged.sold_at_pos, logged.delivered_at_pos, returned.total,
          least(
            received.at_pos - logged.sold_at_pos - logged.delivered_at_pos,
            received.total - logged.total - returned.total),
          received.total - logged.total - returned.total
        FROM (SELECT DISTINCT id FROM unnest(product_ids) AS id) AS product,
        LATERAL (
          SELECT coalesce(sum(copy_count), 0)::integer AS total,
            coalesce(sum(copy_count) FILTER (WHERE is_at_pos), 0)::integer AS at_pos
          FROM vendor_order_lines AS line
          JOIN order_lines ON order_lines.id = line.line_id
          JOIN orders ON orders.id = line.order_id AND orders.state = 'delivered',
          LATERAL (SELECT coalesce(delivered_qty, qty), for_pos_id IS NULL OR line.pos_id = for_pos_id)
            AS delivery (copy_count, is_at_pos)
          WHERE line.vendor_id = for_vendor_id AND line.product_id = product.id
        ) AS received,
        LATERAL (
          SELECT coalesce(sum(counter_sold + subscription_delivered), 0)::integer AS total,
            coalesce(sum(counter_sold) FILTER (WHERE is_at_pos), 0)::integer AS sold_at_pos,
            coalesce(sum(subscription_delivered) FILTER (WHERE is_at_pos), 0)::integer AS delivered_at_pos
          FROM daily_logs, LATERAL (SELECT for_pos_id IS NULL OR pos_id = for_pos_id) AS scope (is_at_pos)
          WHERE daily_logs.vendor_id = for_vendor_id AND daily_logs.product_id = product.id
        ) AS logged,
        LATERAL (
          SELECT coalesce(sum(qty), 0)::integer AS total FROM vendor_return_lines AS line
          WHERE line.vendor_id = for_vendor_id AND line.product_id = product.id
        ) AS returned
      $$;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP FUNCTION get_stock_levels, update_edition_sort_keys, index_vendor_edition,
        index_return_lines, index_order_line CASCADE;
      DROP TABLE vendor_editions, vendor_return_lines, vendor_order_lines;
      DROP INDEX daily_logs_by_product, orders_with_owner;
    `);
  }
}
