import type { MigrationInterface, QueryRunner } from "typeorm";
import { CreateSearchFunction1700000000203 } from "./1700000000203-create-search-function.ts";

const WORD_SEPARATORS = String.raw`'[\s!"#&''(),./:;?¡¿«»“”\u2010-\u2015-]+'`;

function buildIndexStatements(source: string): string {
  return `
    INSERT INTO publication_titles
    SELECT DISTINCT ON (title_key, publication_id) title_key, publication_id, distributor_id,
      get_compact_title(search_title), get_title_words(search_title)
    FROM ${source} AS edition WHERE NOT EXISTS (
      SELECT FROM publication_titles
      WHERE title_key = edition.title_key AND publication_id = edition.publication_id)
    ON CONFLICT DO NOTHING;

    INSERT INTO publication_texts
    SELECT text_key, publication_id, distributor_id, get_compact_title(search_title),
      get_title_words(search_title), remove_optional_marks(search_text)
    FROM (
      SELECT DISTINCT ON (publication_id, text_key)
        text_key, publication_id, distributor_id, search_title, search_text
      FROM ${source}
    ) AS edition
    ON CONFLICT DO NOTHING;`;
}

function buildTriggerFunction(statements: string): string {
  return `
    CREATE OR REPLACE FUNCTION index_product_texts() RETURNS trigger
    LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    BEGIN
      INSERT INTO product_titles
      SELECT DISTINCT ON (title_key) title_key, distributor_id, search_title
      FROM written_products ON CONFLICT DO NOTHING;
      ${statements}
      RETURN NULL;
    END $$;`;
}

function buildTrigramIndex(table: string, column: string): string {
  return `
    CREATE INDEX ${table}_by_trigram ON ${table} USING gin (${column} gin_trgm_ops);
    CREATE TRIGGER merge_pending_trigrams AFTER INSERT ON ${table}
      EXECUTE FUNCTION merge_pending_trigrams('${table}_by_trigram');`;
}

/**
 * Search finds and ranks publications in two small tables, and then reads only the editions that
 * the page needs. The three functions mirror `contract/src/products/text-search.ts`.
 */
export class SearchByPublication1799482196620 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(String.raw`
      DROP FUNCTION search_products;
      DROP TABLE product_texts;
      DROP TRIGGER merge_pending_trigrams ON product_titles;
      DROP INDEX product_titles_by_trigram, products_by_text_key, products_by_publication;

      CREATE INDEX products_by_publication ON products (publication_id, edition_date, id)
        INCLUDE (title_key, text_key, kind);
      CREATE INDEX products_by_edition ON products (publication_id, edition);

      CREATE FUNCTION remove_optional_marks(normalized_text text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN regexp_replace(normalized_text, '[.''\u2010-\u2015-]', '', 'g');

      CREATE FUNCTION get_compact_title(normalized_title text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN left(regexp_replace(normalized_title, ${WORD_SEPARATORS}, '', 'g'), 100);

      CREATE FUNCTION get_title_words(normalized_title text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN ' ' || remove_optional_marks(normalized_title)
          || ' ' || regexp_replace(normalized_title, ${WORD_SEPARATORS}, ' ', 'g');

      -- A row that no edition refers to any more joins to nothing, so it is never deleted.
      CREATE TABLE publication_titles (
        title_key uuid,
        publication_id uuid,
        distributor_id uuid NOT NULL,
        compact_title text COLLATE "C" NOT NULL,
        title_words text NOT NULL,
        PRIMARY KEY (title_key, publication_id)
      );
      CREATE TABLE publication_texts (
        text_key uuid,
        publication_id uuid,
        distributor_id uuid NOT NULL,
        compact_title text COLLATE "C" NOT NULL,
        title_words text NOT NULL,
        full_text text NOT NULL,
        PRIMARY KEY (text_key, publication_id)
      );

      ${buildIndexStatements("products")}
      ${buildTriggerFunction(buildIndexStatements("written_products"))}
      ${buildTrigramIndex("publication_titles", "title_words")}
      ${buildTrigramIndex("publication_texts", "full_text")}
      ANALYZE publication_titles, publication_texts;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    const insertTexts = (source: string) => `
      INSERT INTO product_texts
      SELECT DISTINCT ON (text_key) text_key, distributor_id, search_title, search_text
      FROM ${source} ON CONFLICT DO NOTHING;`;

    await queryRunner.query(`
      DROP TABLE publication_titles, publication_texts;
      DROP FUNCTION get_title_words, get_compact_title, remove_optional_marks, get_displayed_kind;
      DROP INDEX products_by_publication, products_by_edition;

      CREATE INDEX products_by_publication ON products (publication_id, edition_date);
      CREATE INDEX products_by_text_key ON products (text_key, edition_date, id) INCLUDE (kind);
      CREATE TABLE product_texts (
        text_key uuid PRIMARY KEY,
        distributor_id uuid NOT NULL,
        search_title text NOT NULL,
        search_text text NOT NULL
      );
      ${insertTexts("products")}
      ${buildTriggerFunction(insertTexts("written_products"))}
      ${buildTrigramIndex("product_titles", "search_title")}
      ${buildTrigramIndex("product_texts", "search_text")}
    `);
    await new CreateSearchFunction1700000000203().up(queryRunner);
  }
}
