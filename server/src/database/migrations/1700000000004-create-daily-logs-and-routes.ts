import type { MigrationInterface, QueryRunner } from "typeorm";

export class CreateDailyLogsAndRoutes1700000000004 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE daily_logs (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        vendor_id uuid NOT NULL,
        pos_id uuid NOT NULL,
        date date NOT NULL,
        product_id uuid NOT NULL REFERENCES products,
        counter_sold integer NOT NULL DEFAULT 0
          CONSTRAINT counter_sold_is_not_negative CHECK (counter_sold >= 0),
        subscription_delivered integer NOT NULL DEFAULT 0
          CONSTRAINT subscription_delivered_is_not_negative CHECK (subscription_delivered >= 0),
        updated_at timestamptz(3) NOT NULL DEFAULT now(),
        CONSTRAINT one_log_per_pos_date_and_product UNIQUE (pos_id, date, product_id),
        CONSTRAINT point_of_sale_belongs_to_vendor
          FOREIGN KEY (vendor_id, pos_id) REFERENCES points_of_sale (vendor_id, id)
      );
      CREATE INDEX daily_logs_by_date ON daily_logs (vendor_id, date);

      CREATE VIEW priced_daily_logs AS
        SELECT daily_logs.*, coalesce(past_prices.price, products.price) AS price
        FROM daily_logs
        JOIN products ON products.id = daily_logs.product_id
        LEFT JOIN past_prices ON past_prices.product_id = daily_logs.product_id
          AND daily_logs.date BETWEEN past_prices.first_date AND past_prices.last_date;

      CREATE TABLE subscribers (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        vendor_id uuid NOT NULL REFERENCES vendors,
        name text NOT NULL,
        phone text,
        address text NOT NULL,
        lat double precision CONSTRAINT lat_is_in_range CHECK (lat BETWEEN -90 AND 90),
        lng double precision CONSTRAINT lng_is_in_range CHECK (lng BETWEEN -180 AND 180),
        note text,
        UNIQUE (vendor_id, id)
      );

      CREATE FUNCTION clear_blank_phone() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        NEW.phone := NULL;
        RETURN NEW;
      END $$;

      CREATE TRIGGER clear_blank_phone BEFORE INSERT OR UPDATE OF phone ON subscribers
        FOR EACH ROW WHEN (NEW.phone !~ '[[:alnum:]]') EXECUTE FUNCTION clear_blank_phone();

      CREATE TABLE route_stops (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        vendor_id uuid NOT NULL,
        date date NOT NULL,
        seq integer NOT NULL,
        subscriber_id uuid NOT NULL,
        product_ids uuid[] NOT NULL,
        delivered boolean NOT NULL DEFAULT false,
        delivered_at timestamptz(3),
        -- What marking the stop added to a daily log; product_ids can change afterwards.
        counted_pos_id uuid REFERENCES points_of_sale,
        counted_product_ids uuid[] NOT NULL DEFAULT '{}',
        CONSTRAINT subscriber_belongs_to_vendor
          FOREIGN KEY (vendor_id, subscriber_id) REFERENCES subscribers (vendor_id, id)
      );
      CREATE INDEX route_stops_by_date ON route_stops (vendor_id, date, seq, id);

      CREATE FUNCTION check_route_stop_products() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        PERFORM assert_products_in_catalog(
          NEW.product_ids, (SELECT distributor_id FROM vendors WHERE id = NEW.vendor_id));
        RETURN NULL;
      END $$;

      CREATE TRIGGER check_route_stop_products AFTER INSERT OR UPDATE OF vendor_id, product_ids
        ON route_stops FOR EACH ROW EXECUTE FUNCTION check_route_stop_products();
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP VIEW priced_daily_logs;
      DROP TABLE route_stops, subscribers, daily_logs;
      DROP FUNCTION check_route_stop_products, clear_blank_phone;
    `);
  }
}
