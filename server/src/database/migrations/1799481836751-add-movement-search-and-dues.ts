import type { MigrationInterface, QueryRunner } from "typeorm";

export class AddMovementSearchAndDues1799481836751 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE account_movements
        ADD search_concept text GENERATED ALWAYS AS (normalize_search_text(concept)) STORED;
      CREATE INDEX debits_by_due_date ON account_movements (vendor_id, coalesce(due_date, date), seq)
        WHERE debit > 0;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP INDEX debits_by_due_date;
      ALTER TABLE account_movements DROP search_concept;
    `);
  }
}
