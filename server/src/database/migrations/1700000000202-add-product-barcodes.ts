import type { MigrationInterface, QueryRunner } from "typeorm";

/** The back office writes barcodes in any notation. `parse_barcode` mirrors `parseBarcode`. */
export class AddProductBarcodes1700000000202 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(String.raw`
      CREATE FUNCTION parse_barcode(barcode text, OUT main_code text, OUT add_on text)
      LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
      DECLARE
        digit_groups text := btrim(regexp_replace(
          barcode, '[\s\u00A0\u200B-\u2015\u202A-\u202F\uFEFF+-]+', ' ', 'g'));
        parts text[] := coalesce(
          regexp_match(digit_groups, '^([01][0-9]{7}) ([0-9]{5})$'),
          regexp_match(replace(digit_groups, ' ', ''),
            '^([0-9]{13}|[0-9]{12}|[01][0-9]{7})([0-9]{2}|[0-9]{5})?$'));
        code text := parts[1];
        mode text := substr(code, 7, 1);
      BEGIN
        IF length(code) = 8 THEN
          code := CASE
            WHEN mode <= '2' THEN left(code, 3) || mode || '0000' || substr(code, 4, 3)
            WHEN mode = '3' THEN left(code, 4) || '00000' || substr(code, 5, 2)
            WHEN mode = '4' THEN left(code, 5) || '00000' || substr(code, 6, 1)
            ELSE left(code, 6) || '0000' || mode
          END || right(code, 1);
        END IF;
        main_code := lpad(code, 13, '0');
        add_on := parts[2];
      END $$;

      ALTER TABLE products
        ADD barcode_main_code text COLLATE "C"
          GENERATED ALWAYS AS ((parse_barcode(barcode)).main_code) STORED,
        ADD barcode_add_on text COLLATE "C"
          GENERATED ALWAYS AS ((parse_barcode(barcode)).add_on) STORED;

      CREATE INDEX products_by_barcode ON products (distributor_id, barcode_main_code)
        INCLUDE (barcode_add_on, edition_date, kind, id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE products DROP barcode_main_code, DROP barcode_add_on;
      DROP FUNCTION parse_barcode;
    `);
  }
}
