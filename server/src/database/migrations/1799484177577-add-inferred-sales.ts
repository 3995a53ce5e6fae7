import type { MigrationInterface, QueryRunner } from "typeorm";

export class AddInferredSales1799484177577 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query("ALTER TABLE daily_logs ADD inferred_sold integer");
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query("ALTER TABLE daily_logs DROP inferred_sold");
  }
}
