import type { MigrationInterface, QueryRunner } from "typeorm";

/** The assortment lists the current editions, which are a small part of the catalog. */
export class IndexCurrentEditions1700000000302 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE INDEX current_products_by_date ON products (distributor_id, edition_date)
        WHERE kind IN ('current', 'future')`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query("DROP INDEX current_products_by_date");
  }
}
