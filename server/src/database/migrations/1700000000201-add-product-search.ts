import type { MigrationInterface, QueryRunner } from "typeorm";

/**
 * The back office writes the catalog by SQL, so the database derives the search data itself.
 * Editions share their title and often their description, so the trigram indexes cover each
 * distinct text once. `normalize_search_text` mirrors `normalizeSearchText`.
 */
export class AddProductSearch1700000000201 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(String.raw`
      CREATE EXTENSION IF NOT EXISTS pg_trgm;

      -- The character class lists the combining marks, then the invisible characters.
      -- The ICU collation makes lower() independent of the database's locale.
      CREATE FUNCTION normalize_search_text(original text) RETURNS text
      LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
      DECLARE
        result text := regexp_replace(original, '[‘’‛ʼʻ′´\u0060]', '''', 'g');
      BEGIN
        result := regexp_replace(normalize(result, NFKD),
          '[\u0300-\u036F\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u206F\uFE00-\uFE0F\uFEFF]', '', 'g');
        result := translate(lower(result COLLATE "und-x-icu"), 'øłđðıς', 'olddiσ');
        RETURN replace(replace(replace(result, 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe');
      END $$;

      ALTER TABLE products
        ADD search_title text GENERATED ALWAYS AS (normalize_search_text(title)) STORED,
        ADD search_text text
          GENERATED ALWAYS AS (normalize_search_text(title || ' ' || description)) STORED,
        ADD title_key uuid GENERATED ALWAYS AS (md5(distributor_id::text || title)::uuid) STORED,
        ADD text_key uuid
          GENERATED ALWAYS AS (md5(distributor_id::text || md5(title) || description)::uuid) STORED;

      CREATE INDEX products_by_title_key ON products (title_key, edition_date, id) INCLUDE (kind);
      CREATE INDEX products_by_text_key ON products (text_key, edition_date, id) INCLUDE (kind);

      -- The included columns let a search for a common word read the index alone.
      DROP INDEX products_by_date;
      CREATE INDEX products_by_date ON products (distributor_id, edition_date, id)
        INCLUDE (kind, search_title);

      -- A row that no edition refers to any more joins to nothing, so it is never deleted.
      CREATE TABLE product_titles (
        title_key uuid PRIMARY KEY,
        distributor_id uuid NOT NULL,
        search_title text NOT NULL
      );
      CREATE TABLE product_texts (
        text_key uuid PRIMARY KEY,
        distributor_id uuid NOT NULL,
        search_title text NOT NULL,
        search_text text NOT NULL
      );

      -- With fastupdate on, every search would scan the index's pending list.
      CREATE INDEX product_titles_by_trigram ON product_titles
        USING gin (search_title gin_trgm_ops) WITH (fastupdate = off);
      CREATE INDEX product_texts_by_trigram ON product_texts
        USING gin (search_text gin_trgm_ops) WITH (fastupdate = off);

      CREATE FUNCTION index_product_texts() RETURNS trigger
      LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
      BEGIN
        INSERT INTO product_titles
        SELECT DISTINCT ON (title_key) title_key, distributor_id, search_title
        FROM written_products ON CONFLICT DO NOTHING;

        INSERT INTO product_texts
        SELECT DISTINCT ON (text_key) text_key, distributor_id, search_title, search_text
        FROM written_products ON CONFLICT DO NOTHING;
        RETURN NULL;
      END $$;

      CREATE TRIGGER index_inserted_product_texts AFTER INSERT ON products
        REFERENCING NEW TABLE AS written_products EXECUTE FUNCTION index_product_texts();
      CREATE TRIGGER index_updated_product_texts AFTER UPDATE ON products
        REFERENCING NEW TABLE AS written_products EXECUTE FUNCTION index_product_texts();
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP FUNCTION index_product_texts CASCADE;
      DROP TABLE product_texts, product_titles;
      ALTER TABLE products DROP search_title, DROP search_text, DROP title_key, DROP text_key;
      CREATE INDEX products_by_date ON products (distributor_id, edition_date, id);
      DROP FUNCTION normalize_search_text;
    `);
  }
}
