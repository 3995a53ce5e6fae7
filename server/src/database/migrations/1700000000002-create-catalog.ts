import type { MigrationInterface, QueryRunner } from "typeorm";

export class CreateCatalog1700000000002 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE products (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        distributor_id uuid NOT NULL REFERENCES distributors,
        barcode text NOT NULL DEFAULT '',
        title text NOT NULL CONSTRAINT title_is_not_blank CHECK (btrim(title) <> ''),
        description text NOT NULL DEFAULT '',
        edition integer NOT NULL,
        edition_date date NOT NULL
          CONSTRAINT edition_date_is_in_range CHECK (edition_date BETWEEN '1900-01-01' AND '2999-12-31'),
        price numeric(10, 2) NOT NULL
          CONSTRAINT price_is_not_negative CHECK (price >= 0 AND price <> 'NaN'),
        cover_url text,
        kind text NOT NULL DEFAULT 'current'
          CONSTRAINT kind_is_known CHECK (kind IN ('current', 'replacement', 'future')),
        orderable boolean NOT NULL DEFAULT true
      );
      CREATE INDEX products_by_date ON products (distributor_id, edition_date, id);
      CREATE INDEX products_by_title ON products (distributor_id, title, edition_date);

      CREATE FUNCTION assert_products_in_catalog(product_ids uuid[], owner_id uuid) RETURNS void
      LANGUAGE plpgsql AS $$
      DECLARE
        listed_id uuid;
      BEGIN
        -- A missing owner is left to the foreign key, whose message names it.
        IF owner_id IS NULL OR product_ids IS NULL THEN RETURN; END IF;
        FOREACH listed_id IN ARRAY product_ids LOOP
          IF owner_id IS DISTINCT FROM (SELECT distributor_id FROM products WHERE id = listed_id) THEN
            RAISE foreign_key_violation USING MESSAGE = format(
              'product %L is not in the catalog of distributor %s', listed_id, owner_id);
          END IF;
        END LOOP;
      END $$;

      -- Keeping superseded prices means that a price change never has to lock a vendor's rows.
      CREATE TABLE past_prices (
        product_id uuid NOT NULL REFERENCES products ON DELETE CASCADE,
        first_date date NOT NULL,
        last_date date NOT NULL,
        price numeric(10, 2) NOT NULL,
        PRIMARY KEY (product_id, last_date)
      );

      CREATE FUNCTION record_past_price() RETURNS trigger
      LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
      DECLARE
        yesterday date := (SELECT (now() AT TIME ZONE time_zone)::date - 1
                           FROM distributors WHERE id = NEW.distributor_id);
        start_date date := (SELECT coalesce(max(last_date) + 1, '-infinity')
                            FROM past_prices WHERE product_id = NEW.id);
      BEGIN
        IF start_date <= yesterday THEN
          INSERT INTO past_prices VALUES (NEW.id, start_date, yesterday, OLD.price);
        END IF;
        RETURN NULL;
      END $$;

      CREATE TRIGGER record_past_price AFTER UPDATE OF price ON products
        FOR EACH ROW WHEN (OLD.price <> NEW.price) EXECUTE FUNCTION record_past_price();

      CREATE TABLE news (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        distributor_id uuid NOT NULL REFERENCES distributors,
        topic text NOT NULL CONSTRAINT topic_is_known CHECK (topic IN ('product', 'delivery')),
        title text NOT NULL,
        body text NOT NULL DEFAULT '',
        published_at timestamptz(3) NOT NULL DEFAULT now()
      );
      CREATE INDEX news_by_date ON news (distributor_id, published_at, id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE news, past_prices, products;
      DROP FUNCTION record_past_price, assert_products_in_catalog;
    `);
  }
}
