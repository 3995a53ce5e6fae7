import type { MigrationInterface, QueryRunner } from "typeorm";

export class AddUncorrectedSales1799488852578 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query("ALTER TABLE daily_logs ADD uncorrected_sold integer");
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query("ALTER TABLE daily_logs DROP uncorrected_sold");
  }
}
