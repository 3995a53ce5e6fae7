import type { MigrationInterface, QueryRunner } from "typeorm";

/** Lets a list of returns show each one's size without reading up to 2,000 lines for it. */
export class AddReturnCopyCount1700000000502 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      -- A malformed line is skipped here, so that check_return_lines can name it in its error.
      CREATE FUNCTION count_return_copies(lines jsonb) RETURNS integer
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN (
          SELECT coalesce(sum(qty::integer), 0)
          FROM jsonb_path_query(lines, '$[*].qty ? (@ >= 0 && @ <= 99999)') AS qty);

      ALTER TABLE returns
        ADD copy_count integer NOT NULL GENERATED ALWAYS AS (count_return_copies(lines)) STORED;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE returns DROP copy_count;
      DROP FUNCTION count_return_copies;
    `);
  }
}
