import type { MigrationInterface, QueryRunner } from "typeorm";

export class AddPointOfSaleClosure1799479863430 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query("ALTER TABLE points_of_sale ADD closed_at timestamptz(3)");
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query("ALTER TABLE points_of_sale DROP closed_at");
  }
}
