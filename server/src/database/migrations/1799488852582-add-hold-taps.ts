import type { MigrationInterface, QueryRunner } from "typeorm";

export class AddHoldTaps1799488852582 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE hold_outcomes
        ADD collection_ids uuid[] NOT NULL DEFAULT '{}',
        ADD release_ids uuid[] NOT NULL DEFAULT '{}',
        ADD sale_date date
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      "ALTER TABLE hold_outcomes DROP collection_ids, DROP release_ids, DROP sale_date",
    );
  }
}
